import type { ExerciseGuide } from '@/catalog/exercise.types';

export const BODYWEIGHT_SQUATS: Record<string, ExerciseGuide> = {
  'bodyweight-squat': {
    steps: [
      'Stand shoulder-width with your toes turned slightly out.',
      'Reach your arms forward and sit down as low as is comfortable.',
      'Stand all the way up.'
    ],
    mistakes: ['Letting the heels come up.', 'Knocking the knees together.']
  },
  'bodyweight-box-squat': {
    steps: [
      'Stand just in front of a steady box or chair.',
      'Push your hips back and sit lightly.',
      'Lean a little forward and stand without using your hands.'
    ],
    mistakes: [
      'Falling the last part of the way.',
      'Swinging the trunk to get up.'
    ]
  },
  burpee: {
    steps: [
      'Squat and put your hands on the floor.',
      'Jump your feet back and lower your chest.',
      'Push up and jump your feet to your hands.',
      'Stand into a small jump.'
    ],
    mistakes: [
      'Letting the back sag as the feet land.',
      'Landing the jump on stiff legs.'
    ]
  },
  'jump-squat': {
    steps: [
      'Dip into a half squat with your arms back.',
      'Jump as high as you can.',
      'Land quietly with bent knees and reset.'
    ],
    mistakes: [
      'Landing with the knees pinched in.',
      'Carrying on after the jumps have lost height.'
    ]
  },
  'pistol-squat': {
    steps: [
      'Stand on one leg with the other and both arms out in front.',
      'Lower slowly until your thigh meets your calf.',
      'Stand without putting the free foot down.'
    ],
    mistakes: ['Collapsing into the bottom.', 'Lifting the standing heel.']
  },
  'wall-sit': {
    steps: [
      'Lean on a wall and walk your feet out.',
      'Slide down until your thighs are level and shins upright.',
      'Hold with your back flat, breathing steadily.'
    ],
    mistakes: [
      'Propping the hands on the thighs.',
      'Creeping up the wall as it gets hard.'
    ]
  }
};
