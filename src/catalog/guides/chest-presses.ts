import type { ExerciseGuide } from '@/catalog/exercise.types';

export const CHEST_PRESSES: Record<string, ExerciseGuide> = {
  'barbell-bench-press': {
    steps: [
      'Lie with your eyes under the bar, feet planted and shoulder blades pinched together.',
      'Grip a little wider than your shoulders and bring the bar out over them.',
      'Lower it to your lower chest, forearms upright.',
      'Press up and slightly back to straight arms. Use safety arms or a spotter.'
    ],
    mistakes: [
      'Bouncing the bar off the chest.',
      'Flaring the elbows level with the shoulders.'
    ]
  },
  'barbell-close-grip-bench-press': {
    steps: [
      'Set the safety arms and take the bar with hands shoulder-width apart.',
      'Lower it to the bottom of your breastbone, elbows near your ribs.',
      'Press until your elbows lock.'
    ],
    mistakes: [
      'Gripping so narrow that the wrists bend sideways.',
      'Letting the elbows swing out on the way up.'
    ]
  },
  'barbell-decline-bench-press': {
    steps: [
      'Hook your legs under the pads and lie back.',
      'Have a spotter help the bar out over your shoulders.',
      'Lower it to the bottom edge of your chest.',
      'Press straight up, and rack the bar before you sit up.'
    ],
    mistakes: [
      'Letting the bar drift toward the neck.',
      'Sitting up too fast after the set.'
    ]
  },
  'barbell-floor-press': {
    steps: [
      'Lie on the floor under a low-racked bar, knees bent.',
      'Unrack it and lower until your upper arms rest on the floor.',
      'Stay tight for a moment, then press to lockout.'
    ],
    mistakes: [
      'Slamming the elbows into the floor.',
      'Bridging the hips to start the press.'
    ]
  },
  'barbell-pin-press': {
    steps: [
      'Set the pins just above your chest and rest the bar on them.',
      'Slide under it, grip as for a bench press and tighten your upper back.',
      'Press from a dead stop to straight arms.',
      'Lower the bar and let it settle on both pins.'
    ],
    mistakes: [
      'Rebounding off the pins.',
      'Starting with the bar over the face instead of the chest.'
    ]
  },
  'dumbbell-bench-press': {
    steps: [
      'Sit with the dumbbells on your thighs and roll back with them at your chest.',
      'Press them up over your shoulders.',
      'Lower them beside your chest, elbows about 45 degrees from your body.',
      'Press back up and slightly inward.'
    ],
    mistakes: [
      'Stopping well short of the chest.',
      'Letting the dumbbells tip outside the elbows.'
    ]
  },
  'dumbbell-decline-bench-press': {
    steps: [
      'Secure your legs and lie back holding the dumbbells close.',
      'Straighten your arms toward the ceiling.',
      'Lower the weights to the sides of your lower chest, then press up.'
    ],
    mistakes: [
      'Pressing toward the hips instead of straight up.',
      'Picking weights too heavy to get into place safely.'
    ]
  },
  'dumbbell-floor-press': {
    steps: [
      'Lie on your back, knees bent, with the dumbbells above your chest.',
      'Bend your elbows until your triceps touch the floor.',
      'Press back up with wrists stacked over elbows.'
    ],
    mistakes: [
      'Dropping the arms the last few centimetres.',
      'Spreading the elbows into a T.'
    ]
  },
  'dumbbell-squeeze-press': {
    steps: [
      'Lie on a bench with the dumbbells touching, palms facing each other.',
      'Push them hard together as you lower them to your breastbone.',
      'Keep squeezing while you press up.'
    ],
    mistakes: [
      'Letting the dumbbells part.',
      'Rounding the shoulders off the bench at the top.'
    ]
  },
  'single-arm-dumbbell-floor-press': {
    steps: [
      'Lie with knees bent and one dumbbell over its shoulder.',
      'Brace your stomach and lower until that upper arm meets the floor.',
      'Press up with both hips staying down.'
    ],
    mistakes: ['Rolling toward the weight.', 'Letting the wrist fold back.']
  },
  'machine-chest-press': {
    steps: [
      'Set the seat so that the handles meet the middle of your chest.',
      'Sit back with your shoulder blades against the pad.',
      'Push until your arms are straight.',
      'Return until your chest stretches, without resting the weight.'
    ],
    mistakes: [
      'Sitting so low that the handles are at the shoulders.',
      'Reaching forward with the shoulders at the end.'
    ]
  },
  'machine-decline-chest-press': {
    steps: [
      'Adjust the seat until the handles are at your lower chest.',
      'Hold your chest high and press forward and down.',
      'Let the handles come back slowly to your ribs.'
    ],
    mistakes: [
      'Shrugging as the handles return.',
      'Curling the trunk forward to finish.'
    ]
  },
  'smith-machine-bench-press': {
    steps: [
      'Place the bench so that the bar comes down on your lower chest, and set the stops.',
      'Grip outside your shoulders and turn the bar off its hooks.',
      'Touch your chest lightly and press up.',
      'Turn the bar fully onto the hooks to finish.'
    ],
    mistakes: [
      'Lying where the track leads to the neck.',
      'Lifting without the safety stops.'
    ]
  },
  'cable-chest-press': {
    steps: [
      'Set both pulleys at chest height and step out into a split stance.',
      'Start with the handles beside your chest, elbows behind them.',
      'Press forward until your hands nearly meet.',
      'Bend your arms to return, trunk still.'
    ],
    mistakes: [
      'Lunging bodyweight into the handles.',
      'Letting the cables yank the elbows far behind.'
    ]
  },
  'barbell-incline-bench-press': {
    steps: [
      'Set the bench to 30 to 45 degrees, with safety arms or a spotter.',
      'Pull your shoulder blades back and unrack over your shoulders.',
      'Lower the bar to just below your collarbones.',
      'Drive it straight up.'
    ],
    mistakes: [
      'Lifting the hips until the press is flat.',
      'Touching so low that the forearms tilt forward.'
    ]
  },
  'dumbbell-incline-bench-press': {
    steps: [
      'Set the bench near 30 degrees and kick the dumbbells up to your shoulders.',
      'Press them above your upper chest.',
      'Lower them until they are level with your chest, then press again.'
    ],
    mistakes: [
      'Setting the bench so steep that the shoulders take over.',
      'Clashing the dumbbells at the top.'
    ]
  },
  'machine-incline-chest-press': {
    steps: [
      'Set the seat so that the handles start at your upper chest.',
      'Plant your feet and keep your back on the pad.',
      'Press up and away, then lower into a stretch.'
    ],
    mistakes: [
      'Sliding the hips forward off the seat.',
      'Raising the elbows above the hands.'
    ]
  },
  'smith-machine-incline-bench-press': {
    steps: [
      'Centre an inclined bench so that the bar meets your upper chest.',
      'Set the stops, grip outside your shoulders and unhook.',
      'Lower to your chest, elbows under the bar, and press up.'
    ],
    mistakes: [
      'Placing the bench off-centre.',
      'Turning the bar back in the hands until the wrists fold.'
    ]
  }
};
