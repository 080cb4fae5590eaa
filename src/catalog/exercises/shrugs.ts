import type { ExerciseTable } from '@/catalog/exercise-builder';

export const SHRUGS: ExerciseTable = {
  shrug: {
    'barbell-shrug': {
      id: 'aacfa9cd-cac6-4cff-943a-594ed8b10733',
      name: 'Barbell Shrug',
      equipment: 'barbell',
      stations: ['barbell'],
      primary: ['traps'],
      secondary: ['forearms']
    },
    'trap-bar-shrug': {
      id: 'fe31c69f-4afb-4029-baa4-ddd06818f1d6',
      name: 'Trap Bar Shrug',
      aliases: ['Hex Bar Shrug'],
      equipment: 'barbell',
      stations: ['trap-bar'],
      primary: ['traps'],
      secondary: ['forearms']
    },
    'dumbbell-shrug': {
      id: '5aa48993-a5cd-42a8-bd00-6fa1da1202b2',
      name: 'Dumbbell Shrug',
      equipment: 'dumbbell',
      primary: ['traps'],
      secondary: ['forearms']
    },
    'smith-machine-shrug': {
      id: 'df2dc5c4-ce9f-4978-bb2f-8179a580ee8c',
      name: 'Smith Machine Shrug',
      equipment: 'machine',
      stations: ['smith-machine'],
      primary: ['traps'],
      secondary: ['forearms']
    },
    'cable-shrug': {
      id: '477e5280-1648-40b1-8771-c855558ab45a',
      name: 'Cable Shrug',
      equipment: 'cable',
      stations: ['cable-tower'],
      primary: ['traps'],
      secondary: ['forearms']
    }
  }
};
