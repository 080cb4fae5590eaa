import type { ExerciseGuide } from '@/catalog/exercise.types';

export const SHOULDER_RAISES: Record<string, ExerciseGuide> = {
  'dumbbell-lateral-raise': {
    steps: [
      'Stand with the dumbbells by your sides, elbows slightly bent.',
      'Lift them out and a little forward to shoulder height.',
      'Lower them more slowly than you lifted.'
    ],
    mistakes: [
      'Heaving with the hips.',
      'Raising the hands well above the elbows.'
    ]
  },
  'dumbbell-seated-lateral-raise': {
    steps: [
      'Sit on the end of a bench with your arms hanging.',
      'Lead with your elbows until your arms are level.',
      'Lower without letting the weights swing under the bench.'
    ],
    mistakes: [
      'Rocking back to start the rep.',
      'Shrugging in place of reaching outward.'
    ]
  },
  'leaning-dumbbell-lateral-raise': {
    steps: [
      'Hold an upright with your feet beside it and lean away on a straight arm.',
      'Raise the dumbbell sideways to just above shoulder height.',
      'Lower until the arm hangs.'
    ],
    mistakes: [
      'Pulling the body in with the holding arm.',
      'Using the hang at the bottom to swing.'
    ]
  },
  'side-lying-dumbbell-lateral-raise': {
    steps: [
      'Lie on your side on an inclined bench, dumbbell by your top thigh.',
      'Lift that arm until it is square to your body.',
      'Lower it and stop just short of your leg.'
    ],
    mistakes: ['Rolling onto the back.', 'Resting the weight on the thigh.']
  },
  'dumbbell-full-can-raise': {
    steps: [
      'Hold light dumbbells with your thumbs pointing up.',
      'Raise your arms in a wide V, about 30 degrees ahead of your sides.',
      'Stop at shoulder height and lower smoothly.'
    ],
    mistakes: ['Turning the thumbs down.', 'Hitching the shoulders up first.']
  },
  'dumbbell-incline-y-raise': {
    steps: [
      'Lie chest-down on an inclined bench with light dumbbells hanging.',
      'Raise your arms forward and out into a Y.',
      'Stop in line with your body, then lower.'
    ],
    mistakes: [
      'Lifting the chest off the pad.',
      'Bending the elbows to shorten the lever.'
    ]
  },
  'machine-lateral-raise': {
    steps: [
      "Line your shoulders up with the machine's pivots.",
      'Push the pads outward with your arms until they are level.',
      'Come down without letting the stack touch.'
    ],
    mistakes: [
      'Lifting with the hands instead of the upper arms.',
      'Bouncing off the seat.'
    ]
  },
  'cable-lateral-raise': {
    steps: [
      'Stand side-on to a low pulley with the handle in your far hand.',
      'Raise that arm out to shoulder height.',
      'Let it return slowly to the front of your hip.'
    ],
    mistakes: [
      'Jerking the trunk away from the stack.',
      'Bending and straightening the elbow.'
    ]
  },
  'cable-y-raise': {
    steps: [
      'Face two low pulleys and take each handle in the opposite hand.',
      'Sweep your arms up and out into a Y.',
      'Lower until your hands cross in front of your hips.'
    ],
    mistakes: [
      'Arching the back to gain height.',
      'Pulling the elbows back like a row.'
    ]
  },
  'dumbbell-front-raise': {
    steps: [
      'Stand with the dumbbells in front of your thighs.',
      'Lift them forward to shoulder height on nearly straight arms.',
      'Lower them to a full stop.'
    ],
    mistakes: [
      'Leaning back as the weights rise.',
      'Bumping them off the thighs.'
    ]
  },
  'barbell-front-raise': {
    steps: [
      'Hold a light bar overhand, hands shoulder-width apart.',
      'Brace and raise it in an arc until your arms are level.',
      'Bring it down slowly to your thighs.'
    ],
    mistakes: [
      'Thrusting the hips to launch the bar.',
      'Letting the wrists droop.'
    ]
  },
  'cable-front-raise': {
    steps: [
      'Face away from a low pulley with the cable between your legs.',
      'Lift the bar forward to shoulder level.',
      'Resist the cable on the way back down.'
    ],
    mistakes: [
      'Being pulled into a stoop at the bottom.',
      'Turning the raise into a curl.'
    ]
  },
  'barbell-upright-row': {
    steps: [
      'Hold the bar overhand at shoulder width or wider.',
      'Draw your elbows up and out, keeping the bar close.',
      'Stop with your elbows at shoulder height, then lower.'
    ],
    mistakes: [
      'Using a very narrow grip.',
      'Pulling higher through a pinch in the shoulder.'
    ]
  },
  'dumbbell-upright-row': {
    steps: [
      'Start with the dumbbells on your thighs, palms toward you.',
      'Pull them to your lower chest, letting them drift apart.',
      'Lower them along your body.'
    ],
    mistakes: [
      'Lifting the hands above the elbows.',
      'Rising onto the toes for momentum.'
    ]
  },
  'cable-upright-row': {
    steps: [
      'Stand close to a low pulley holding a straight bar.',
      'Lead with your elbows until the bar reaches your chest.',
      'Straighten your arms slowly.'
    ],
    mistakes: [
      'Hanging backward from the cable.',
      'Dragging the bar up to the chin.'
    ]
  }
};
