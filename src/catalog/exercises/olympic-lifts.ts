import type { ExerciseTable } from '@/catalog/exercise-builder';

export const OLYMPIC_LIFTS: ExerciseTable = {
  olympic: {
    'power-clean': {
      id: '5505ed75-4769-4b7e-8364-536c15f14466',
      name: 'Power Clean',
      equipment: 'barbell',
      stations: ['barbell'],
      primary: ['glutes', 'hamstrings', 'traps'],
      secondary: ['quads', 'lower-back', 'calves', 'forearms'],
      easier: 'hang-power-clean',
      harder: 'power-snatch'
    },
    'hang-power-clean': {
      id: '5007abb4-7be7-4f5b-9b63-65fc0f68288e',
      name: 'Hang Power Clean',
      aliases: ['Hang Clean'],
      equipment: 'barbell',
      stations: ['barbell'],
      primary: ['glutes', 'hamstrings', 'traps'],
      secondary: ['quads', 'lower-back', 'forearms'],
      harder: 'power-clean'
    },
    'power-snatch': {
      id: '3c09760c-74e1-4450-9027-f3b6c98ea3bd',
      name: 'Power Snatch',
      equipment: 'barbell',
      stations: ['barbell'],
      primary: ['glutes', 'hamstrings', 'traps'],
      secondary: ['quads', 'lower-back', 'front-delts', 'side-delts'],
      easier: 'power-clean'
    },
    'kettlebell-clean': {
      id: '4a238649-11f0-41e3-965c-a4dafb8280cc',
      name: 'Kettlebell Clean',
      aliases: ['Kettlebell Hang Clean'],
      equipment: 'dumbbell',
      stations: ['kettlebell'],
      primary: ['glutes', 'hamstrings'],
      secondary: ['traps', 'lower-back', 'forearms'],
      perSide: true,
      easier: 'kettlebell-swing'
    },
    'dumbbell-hang-clean': {
      id: 'e37ea9f5-9739-4ba0-abe4-e2a44ef11c5f',
      name: 'Dumbbell Hang Clean',
      aliases: ['Dumbbell Hang Power Clean'],
      equipment: 'dumbbell',
      primary: ['glutes', 'hamstrings', 'traps'],
      secondary: ['quads', 'lower-back', 'forearms']
    }
  }
};
