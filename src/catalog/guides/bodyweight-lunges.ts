import type { ExerciseGuide } from '@/catalog/exercise.types';

export const BODYWEIGHT_LUNGES: Record<string, ExerciseGuide> = {
  lunge: {
    steps: [
      'Stand with your feet hip-width apart.',
      'Step forward and bend both knees to about right angles.',
      'Push through the front foot to step back.'
    ],
    mistakes: [
      'Landing heavily on the toes.',
      'Folding the chest onto the thigh.'
    ]
  },
  'reverse-lunge': {
    steps: [
      'Take a long step back onto the ball of your foot.',
      'Lower that knee until it almost touches.',
      'Stand up over the front foot.'
    ],
    mistakes: [
      'Taking too short a step.',
      'Letting the front knee wobble inward.'
    ]
  },
  'split-squat': {
    steps: [
      'Stand with one foot well ahead of the other, as if on two rails.',
      'Bend both knees and lower your hips straight down.',
      'Straighten your legs, feet staying put.'
    ],
    mistakes: ['Forcing the back heel onto the floor.', 'Leaning backward.']
  },
  'bulgarian-split-squat': {
    steps: [
      'Rest the top of one foot on a low box behind you.',
      'Bend your front leg until its thigh is level.',
      'Stand up with most of your weight on that leg.'
    ],
    mistakes: ['Using a box higher than the knee.', 'Twisting the hips open.']
  },
  'cossack-squat': {
    steps: [
      'Stand very wide with your toes turned out.',
      'Sink over one leg while the other stays straight, its toes lifting.',
      'Push back to the middle.'
    ],
    mistakes: [
      'Lifting the heel of the bent leg.',
      'Forcing depth by rounding the back.'
    ]
  },
  'lateral-lunge': {
    steps: [
      'Step wide to one side, toes pointing ahead.',
      'Bend that knee and send your hips back.',
      'Drive off that foot to bring your feet together.'
    ],
    mistakes: [
      'Letting the knee slide outside the foot.',
      'Staying bolt upright, which keeps the hips from going back.'
    ]
  },
  'step-up': {
    steps: [
      'Put one foot flat on a steady box.',
      'Press through it until that leg is straight.',
      'Step down slowly with the other foot first.'
    ],
    mistakes: ['Bouncing off the trailing foot.', 'Dropping back to the floor.']
  }
};
