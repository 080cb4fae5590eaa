import type { ExerciseGuide } from '@/catalog/exercise.types';

export const SHRUGS: Record<string, ExerciseGuide> = {
  'barbell-shrug': {
    steps: [
      'Stand holding the bar just outside your thighs.',
      'Lift your shoulders straight toward your ears.',
      'Hold for a moment and lower them fully.'
    ],
    mistakes: ['Rolling the shoulders in circles.', 'Bouncing at the knees.']
  },
  'trap-bar-shrug': {
    steps: [
      'Deadlift the trap bar and stand tall inside it.',
      'Shrug as high as you can with long arms.',
      'Let your shoulders sink into a stretch.'
    ],
    mistakes: [
      'Gripping off-centre so that the bar tips.',
      'Loading so much that the shoulders barely move.'
    ]
  },
  'dumbbell-shrug': {
    steps: [
      'Hold the dumbbells at your sides, palms in.',
      'Raise your shoulders up and slightly back.',
      'Lower them all the way, looking ahead.'
    ],
    mistakes: ['Bending the elbows.', 'Jutting the head forward.']
  },
  'smith-machine-shrug': {
    steps: [
      'Set the bar at mid-thigh, stand close and unhook it.',
      'Slide it up the track with your shoulders alone.',
      'Lower until your traps stretch.'
    ],
    mistakes: [
      'Standing back and leaning on the bar.',
      'Pumping short, fast reps.'
    ]
  },
  'cable-shrug': {
    steps: [
      "Stand right up to a low pulley with the bar at arm's length.",
      'Pull your shoulders up and squeeze.',
      'Ease them down against the cable.'
    ],
    mistakes: [
      'Leaning away to move the stack.',
      'Turning it into an upright row.'
    ]
  }
};
