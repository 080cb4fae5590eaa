import type { ExerciseTable } from '@/catalog/exercise-builder';

export const BODYWEIGHT_SQUATS: ExerciseTable = {
  squat: {
    'bodyweight-squat': {
      id: 'f98f4b9c-37fc-4716-8d8d-d14543795753',
      name: 'Bodyweight Squat',
      aliases: ['Air Squat'],
      equipment: 'bodyweight',
      primary: ['quads', 'glutes'],
      secondary: ['adductors'],
      easier: 'bodyweight-box-squat',
      harder: 'split-squat'
    },
    'bodyweight-box-squat': {
      id: '6b1101a2-f2eb-474b-8fca-0277be892b3a',
      name: 'Bodyweight Box Squat',
      aliases: ['Chair Squat', 'Sit-to-Stand'],
      equipment: 'bodyweight',
      stations: ['box'],
      primary: ['quads', 'glutes'],
      secondary: ['adductors'],
      harder: 'bodyweight-squat'
    },
    burpee: {
      id: 'f97a97f7-3d28-46d3-9e09-9ef480d71db2',
      name: 'Burpee',
      equipment: 'bodyweight',
      primary: ['quads', 'chest'],
      secondary: ['glutes', 'triceps', 'front-delts', 'abs']
    },
    'jump-squat': {
      id: 'f9e4ab70-40c7-4ed6-9888-26e6a301d8f3',
      name: 'Jump Squat',
      equipment: 'bodyweight',
      primary: ['quads', 'glutes'],
      secondary: ['calves'],
      easier: 'bodyweight-squat'
    },
    'pistol-squat': {
      id: '266c68a7-5bed-402e-86a9-6ff99ef4dde3',
      name: 'Pistol Squat',
      aliases: ['Single-Leg Squat'],
      equipment: 'bodyweight',
      primary: ['quads', 'glutes'],
      secondary: ['adductors', 'abductors', 'abs'],
      perSide: true,
      easier: 'bulgarian-split-squat'
    },
    'wall-sit': {
      id: '918bae0d-f83a-4112-b4d8-85f8d4d7b202',
      name: 'Wall Sit',
      aliases: ['Wall Squat'],
      equipment: 'bodyweight',
      primary: ['quads'],
      secondary: ['glutes'],
      loading: 'timed'
    }
  }
};
