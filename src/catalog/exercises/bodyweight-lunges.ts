import type { ExerciseTable } from '@/catalog/exercise-builder';

export const BODYWEIGHT_LUNGES: ExerciseTable = {
  lunge: {
    lunge: {
      id: '3e094468-f030-4b2c-9bcd-5c8abfceb550',
      name: 'Lunge',
      aliases: ['Forward Lunge', 'Walking Lunge'],
      equipment: 'bodyweight',
      primary: ['quads', 'glutes'],
      secondary: ['adductors'],
      perSide: true,
      easier: 'reverse-lunge',
      harder: 'bulgarian-split-squat'
    },
    'reverse-lunge': {
      id: '56b11468-ab21-4487-bdd0-1217842ad08f',
      name: 'Reverse Lunge',
      aliases: ['Backward Lunge'],
      equipment: 'bodyweight',
      primary: ['quads', 'glutes'],
      secondary: ['adductors'],
      perSide: true,
      easier: 'split-squat',
      harder: 'lunge'
    },
    'split-squat': {
      id: 'e56516d9-62fe-4c96-a159-b85bab99a776',
      name: 'Split Squat',
      aliases: ['Static Lunge'],
      equipment: 'bodyweight',
      primary: ['quads', 'glutes'],
      secondary: ['adductors'],
      perSide: true,
      easier: 'bodyweight-squat',
      harder: 'bulgarian-split-squat'
    },
    'bulgarian-split-squat': {
      id: '95810f60-e8d2-4717-8fcc-1ad627a5e7ce',
      name: 'Bodyweight Bulgarian Split Squat',
      equipment: 'bodyweight',
      stations: ['box'],
      primary: ['quads', 'glutes'],
      secondary: ['adductors', 'abductors'],
      perSide: true,
      easier: 'split-squat',
      harder: 'pistol-squat'
    },
    'cossack-squat': {
      id: 'bb0b30ad-7ad0-474c-b7de-4e9f99467f39',
      name: 'Cossack Squat',
      equipment: 'bodyweight',
      primary: ['quads', 'adductors'],
      secondary: ['glutes'],
      perSide: true,
      easier: 'lateral-lunge'
    },
    'lateral-lunge': {
      id: '4e67e26b-af0d-44e1-9b4a-b79f9044b436',
      name: 'Lateral Lunge',
      aliases: ['Side Lunge'],
      equipment: 'bodyweight',
      primary: ['quads', 'glutes', 'adductors'],
      perSide: true,
      harder: 'cossack-squat'
    },
    'step-up': {
      id: 'acd55e60-6f67-4cf6-8621-749f1bf4c2c4',
      name: 'Step-Up',
      equipment: 'bodyweight',
      stations: ['box'],
      primary: ['quads', 'glutes'],
      secondary: ['abductors', 'calves'],
      perSide: true,
      harder: 'dumbbell-step-up'
    }
  }
};
