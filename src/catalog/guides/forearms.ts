import type { ExerciseGuide } from '@/catalog/exercise.types';

export const FOREARMS: Record<string, ExerciseGuide> = {
  'barbell-wrist-curl': {
    steps: [
      'Sit with your forearms on your thighs, palms up and wrists past your knees.',
      'Let the bar bend your wrists down.',
      'Curl it as high as your wrists go.'
    ],
    mistakes: ['Lifting the forearms.', 'Dropping quickly into the stretch.']
  },
  'barbell-reverse-wrist-curl': {
    steps: [
      'Kneel and lay your forearms across a bench with a light bar, palms down.',
      'Raise your knuckles toward the ceiling.',
      'Lower them slowly below the edge of the bench.'
    ],
    mistakes: [
      'Lifting the elbows to help.',
      'Using the same load as for palms-up curls.'
    ]
  },
  'behind-the-back-wrist-curl': {
    steps: [
      'Stand with the bar behind your thighs, palms facing back.',
      'Let it roll a little into your fingers.',
      'Close your hands and curl your wrists up.'
    ],
    mistakes: [
      'Bending the elbows.',
      'Opening the fingers so far that the bar slips.'
    ]
  },
  'dumbbell-wrist-curl': {
    steps: [
      'Sit and lay your forearms along your thighs, palms up.',
      'Lower the dumbbells by letting your wrists extend.',
      'Flex your wrists fully and squeeze.'
    ],
    mistakes: [
      'Curling with the biceps.',
      'Resting the hands on the knees, which blocks the range.'
    ]
  },
  'dumbbell-reverse-wrist-curl': {
    steps: [
      'Support your forearms on a bench or your thighs, hands hanging palms down.',
      'Lift the backs of your hands as far as they go.',
      'Take two seconds to lower.'
    ],
    mistakes: ['Turning the thumbs up as you tire.', 'Flicking the weights.']
  },
  'cable-wrist-curl': {
    steps: [
      'Face a low pulley holding a bar palms up, elbows fixed at your sides.',
      'Let the cable draw your wrists back.',
      'Curl the bar toward your forearms.'
    ],
    mistakes: ['Moving at the elbows.', 'Letting the stack rest between reps.']
  },
  'dead-hang': {
    steps: [
      'Step up to the bar and wrap your thumbs around it.',
      'Take your weight gradually onto straight arms.',
      'Hang still and breathe, then step down.'
    ],
    mistakes: ['Swinging.', 'Holding on until the grip fails over a long drop.']
  }
};
