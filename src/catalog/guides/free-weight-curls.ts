import type { ExerciseGuide } from '@/catalog/exercise.types';

export const FREE_WEIGHT_CURLS: Record<string, ExerciseGuide> = {
  'barbell-curl': {
    steps: [
      'Stand with an underhand, shoulder-width grip.',
      'Curl the bar to your upper chest, elbows at your sides.',
      'Lower until your arms are straight.'
    ],
    mistakes: [
      'Swinging from the lower back.',
      'Pushing the elbows forward to rest at the top.'
    ]
  },
  'ez-bar-curl': {
    steps: [
      'Hold the angled grips with your palms up and slightly in.',
      'Bend your elbows to bring the bar toward your shoulders.',
      'Take it down slowly to your thighs.'
    ],
    mistakes: [
      'Letting the wrists fall back.',
      'Starting each rep with a hip bump.'
    ]
  },
  'ez-bar-preacher-curl': {
    steps: [
      'Set the seat so that the pad fits under your armpits.',
      'Curl the bar until your forearms are nearly upright.',
      'Lower slowly until your arms are almost straight.'
    ],
    mistakes: [
      'Dropping into locked elbows.',
      'Rocking back and lifting the arms off the pad.'
    ]
  },
  'barbell-drag-curl': {
    steps: [
      'Hold the bar underhand against your thighs.',
      'Draw your elbows back so that it slides up your body.',
      'Stop at your lower chest and slide it down.'
    ],
    mistakes: ['Shrugging to gain height.', 'Letting the bar arc away.']
  },
  'barbell-reverse-curl': {
    steps: [
      'Take the bar overhand at shoulder width.',
      'Curl it with your knuckles in line with your forearms.',
      'Lower it all the way.'
    ],
    mistakes: [
      'Letting the wrists collapse downward.',
      'Flaring the elbows to lift.'
    ]
  },
  'dumbbell-curl': {
    steps: [
      'Stand with the dumbbells at your sides.',
      'Curl them toward your shoulders with palms turned up.',
      'Lower until your elbows are straight.'
    ],
    mistakes: [
      'Swaying to get the weights moving.',
      'Letting them fall on the way down.'
    ]
  },
  'dumbbell-seated-curl': {
    steps: [
      'Sit tall on the end of a bench, arms hanging clear of it.',
      'Curl both dumbbells, palms up.',
      'Lower to a dead hang.'
    ],
    mistakes: [
      'Dipping the chest to meet the weights.',
      'Swinging them behind the hips first.'
    ]
  },
  'dumbbell-hammer-curl': {
    steps: [
      'Hold the dumbbells with palms facing your thighs.',
      'Curl them up with your thumbs on top.',
      'Lower without turning your hands.'
    ],
    mistakes: [
      'Lifting the elbows into a front raise.',
      'Tilting the wrists toward the floor.'
    ]
  },
  'cross-body-hammer-curl': {
    steps: [
      'Stand with your palms facing in.',
      'Curl one dumbbell across your body toward the opposite shoulder.',
      'Lower it along the same path.'
    ],
    mistakes: [
      'Turning the trunk toward the weight.',
      'Hiking the elbow out to the side.'
    ]
  },
  'dumbbell-incline-curl': {
    steps: [
      'Lie back on a bench at 45 to 60 degrees, arms hanging.',
      'Curl with your upper arms pointing at the floor.',
      'Lower slowly into the stretch.'
    ],
    mistakes: [
      'Bringing the elbows forward.',
      'Lifting the head and shoulders off the bench.'
    ]
  },
  'dumbbell-preacher-curl': {
    steps: [
      'Rest the back of one arm on the pad, palm up.',
      'Lower the dumbbell slowly until the elbow is almost straight.',
      'Curl it back toward your shoulder.'
    ],
    mistakes: [
      'Bouncing at the bottom.',
      'Twisting the body away to lever it up.'
    ]
  },
  'concentration-curl': {
    steps: [
      'Sit with your knees wide and one upper arm against your inner thigh.',
      'Curl the dumbbell toward that shoulder.',
      'Squeeze, then straighten the arm.'
    ],
    mistakes: [
      'Pushing with the leg.',
      'Propping the elbow on top of the thigh.'
    ]
  },
  'dumbbell-spider-curl': {
    steps: [
      'Lie chest-down on an incline with your arms hanging straight.',
      'Curl the dumbbells as high as your elbows allow.',
      'Lower with your upper arms still vertical.'
    ],
    mistakes: [
      'Pulling the elbows back.',
      'Letting the weights swing like a pendulum.'
    ]
  },
  'dumbbell-reverse-curl': {
    steps: [
      'Hold the dumbbells in front of your thighs, palms down.',
      'Raise them by bending your elbows, wrists firm.',
      'Lower with your knuckles still on top.'
    ],
    mistakes: [
      'Rolling into a hammer grip.',
      'Using the weight of a normal curl.'
    ]
  },
  'zottman-curl': {
    steps: [
      'Curl the dumbbells with your palms up.',
      'Turn your palms down at the top.',
      'Lower slowly in that grip.',
      'Turn your palms forward again at the bottom.'
    ],
    mistakes: [
      'Turning the hands halfway through the lift.',
      'Hurrying the palms-down half.'
    ]
  }
};
