import type { ExerciseGuide } from '@/catalog/exercise.types';

export const LUNGES: Record<string, ExerciseGuide> = {
  'barbell-lunge': {
    steps: [
      'Stand with the bar on your upper back and clear floor ahead.',
      'Take a long step forward and lower your back knee near the floor.',
      'Push off the front foot to return.'
    ],
    mistakes: [
      'Stepping onto one line and losing balance.',
      'Crashing the back knee down.'
    ]
  },
  'barbell-reverse-lunge': {
    steps: [
      'With the bar on your back, step one foot well behind you.',
      'Lower until both knees are near right angles.',
      'Drive through the front leg to bring your feet together.'
    ],
    mistakes: [
      'Shifting the weight onto the back foot.',
      'Letting the bar tilt.'
    ]
  },
  'barbell-bulgarian-split-squat': {
    steps: [
      'Set the safety arms, unrack, and rest one foot on a bench behind you.',
      'Lower until your front thigh is level.',
      'Rise through the front foot.',
      'Put both feet down before you rack.'
    ],
    mistakes: [
      'Hopping into place under a heavy bar.',
      'Standing so far out that the back arches.'
    ]
  },
  'dumbbell-lunge': {
    steps: [
      'Hold the dumbbells at your sides and step forward.',
      'Drop your hips until the back knee hovers over the floor.',
      'Press back to standing in one push.'
    ],
    mistakes: [
      'Stepping so short that the front heel lifts.',
      'Letting the weights swing the trunk forward.'
    ]
  },
  'dumbbell-reverse-lunge': {
    steps: [
      'Stand tall with a dumbbell in each hand.',
      'Step back and lower that knee toward the floor.',
      'Pull yourself up and forward with the front leg.'
    ],
    mistakes: [
      'Springing off the back toes.',
      'Crossing the back foot behind the front one.'
    ]
  },
  'dumbbell-split-squat': {
    steps: [
      'Take a long stride, back heel raised, dumbbells at your sides.',
      'Lower straight down between your feet.',
      'Rise without moving either foot.'
    ],
    mistakes: [
      'Gliding forward instead of down.',
      'Setting the feet too narrow to balance.'
    ]
  },
  'dumbbell-bulgarian-split-squat': {
    steps: [
      'Stand a stride ahead of a bench and lay one foot on it.',
      'Lean slightly forward and lower your back knee toward the floor.',
      'Push up through the front foot.'
    ],
    mistakes: [
      'Pressing with the back leg.',
      'Standing so close that the front heel rises.'
    ]
  },
  'dumbbell-lateral-lunge': {
    steps: [
      'Hold the dumbbells and take a wide step to one side.',
      'Sit back over that foot, one weight on each side of the shin.',
      'Push off it to return to the middle.'
    ],
    mistakes: [
      'Bending the trailing leg.',
      'Rounding the back to get the weights low.'
    ]
  },
  'dumbbell-curtsy-lunge': {
    steps: [
      'Stand with the dumbbells at your sides.',
      'Step one foot back and slightly across behind the other.',
      'Lower with your hips facing forward, then stand.'
    ],
    mistakes: [
      'Crossing so far that the front knee twists.',
      'Rolling onto the edge of the front foot.'
    ]
  },
  'dumbbell-overhead-lunge': {
    steps: [
      'Lock light dumbbells out above your shoulders.',
      'Step into a lunge with your arms beside your ears.',
      'Push back to standing, still reaching up.'
    ],
    mistakes: [
      'Letting the arms bend.',
      'Arching the back to keep the weights up.'
    ]
  },
  'dumbbell-step-up': {
    steps: [
      'Hold the dumbbells and place one whole foot on a knee-high box.',
      'Lean over it and stand up on that leg.',
      'Lower the other foot slowly to the floor.'
    ],
    mistakes: ['Jumping off the floor leg.', 'Leaving the heel off the edge.']
  },
  'smith-machine-split-squat': {
    steps: [
      'Set the stops and split your feet with your hips under the bar.',
      'Unhook and sink until your back knee is just off the floor.',
      'Press up with the front leg.'
    ],
    mistakes: [
      'Placing the hips ahead of or behind the track.',
      'Letting the front knee drift inward.'
    ]
  }
};
