import type { ExerciseGuide } from '@/catalog/exercise.types';

export const PULLDOWNS: Record<string, ExerciseGuide> = {
  'lat-pulldown': {
    steps: [
      'Secure your thighs and grip the bar wider than your shoulders.',
      'Lean back slightly with your chest up.',
      'Pull the bar to your collarbones.',
      'Let it rise until your arms are fully stretched.'
    ],
    mistakes: ['Throwing the body backward.', 'Pulling behind the neck.']
  },
  'close-grip-lat-pulldown': {
    steps: [
      'Attach a close handle and sit with your palms facing each other.',
      'Pull it to your upper chest, elbows passing in front of you.',
      'Follow it up into a full reach.'
    ],
    mistakes: [
      'Dragging the handle down to the stomach.',
      'Hunching over it at the bottom.'
    ]
  },
  'underhand-lat-pulldown': {
    steps: [
      'Hold the bar palms toward you at shoulder width.',
      'Bring your elbows down to your sides until the bar meets your chest.',
      'Straighten your arms slowly overhead.'
    ],
    mistakes: [
      'Flexing the wrists to pull.',
      'Gripping wider than the wrists can turn.'
    ]
  },
  'single-arm-lat-pulldown': {
    steps: [
      'Sit under the pulley with one handle overhead.',
      'Pull that elbow down toward your hip.',
      'Let the shoulder rise with the arm as you return.'
    ],
    mistakes: [
      'Crunching sideways to move the stack.',
      'Letting the elbow flare behind you.'
    ]
  },
  'kneeling-cable-pulldown': {
    steps: [
      "Kneel upright facing a high pulley, bar at arm's length.",
      'Squeeze your glutes and pull the bar to your upper chest.',
      'Reach back up without leaving your knees.'
    ],
    mistakes: [
      'Dropping the hips to help.',
      'Choosing a load that lifts you off the floor.'
    ]
  },
  'machine-lat-pulldown': {
    steps: [
      'Set the seat so that the handles are at full reach, and lock in your thighs.',
      'Pull them down beside your shoulders.',
      'Control the levers back to the top.'
    ],
    mistakes: [
      'Pulling one side ahead of the other.',
      'Lifting off the seat between reps.'
    ]
  },
  'straight-arm-pulldown': {
    steps: [
      'Face a high pulley, step back and hinge slightly.',
      'Sweep the bar down to your thighs on nearly straight arms.',
      'Let it arc back up above your head.'
    ],
    mistakes: [
      'Bending the elbows into a pushdown.',
      'Rounding the shoulders over the bar.'
    ]
  },
  'dumbbell-pullover': {
    steps: [
      'Lie on a bench, cupping one end of a secure dumbbell above your chest.',
      'Lower it behind your head with soft elbows.',
      'Stop at a comfortable stretch and pull it back over.'
    ],
    mistakes: [
      'Arching the back for more depth.',
      'Holding it loosely above the face.'
    ]
  },
  'ez-bar-pullover': {
    steps: [
      'Lie with your head at the end of the bench and the bar over your chest.',
      'Keep your elbows slightly bent and arc the bar back to bench level.',
      'Draw it back above your chest.'
    ],
    mistakes: [
      'Splaying the elbows.',
      'Hinging only at the elbows, as in a skull crusher.'
    ]
  },
  'machine-pullover': {
    steps: [
      'Set the seat so that your shoulders line up with the pivot.',
      'Put your upper arms on the pads and drive the bar down to your waist.',
      'Let it carry your arms back overhead slowly.'
    ],
    mistakes: [
      'Hauling with the hands.',
      'Allowing more stretch than the shoulders can take.'
    ]
  }
};
