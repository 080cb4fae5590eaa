import type { ExerciseGuide } from '@/catalog/exercise.types';

export const FREE_WEIGHT_SQUATS: Record<string, ExerciseGuide> = {
  'barbell-back-squat': {
    steps: [
      'Set the safety arms, rest the bar on your traps and step back.',
      'Stand about shoulder-width, toes slightly out, and brace.',
      'Bend hips and knees together until your thighs are at least level.',
      'Drive up through your whole foot.'
    ],
    mistakes: [
      'Letting the knees cave inward.',
      'Raising the hips faster than the chest.'
    ]
  },
  'barbell-low-bar-squat': {
    steps: [
      'Pinch your shoulder blades and lay the bar across the back of your shoulders.',
      'Walk out over the safety arms and take a deep brace.',
      'Sit back, leaning enough to keep the bar over mid-foot.',
      'Once your hips pass your knees, push your back up into the bar.'
    ],
    mistakes: [
      'Carrying the bar in the wrists.',
      'Trying to stay as upright as in a high-bar squat.'
    ]
  },
  'barbell-front-squat': {
    steps: [
      'Rest the bar on the front of your shoulders, fingers under it and elbows high.',
      'Brace and sit straight down between your heels.',
      'Stand up, leading with your elbows.'
    ],
    mistakes: [
      'Dropping the elbows so that the bar rolls forward.',
      'Holding the weight in the hands.'
    ]
  },
  'barbell-box-squat': {
    steps: [
      'Set a box behind you at about knee height and unrack the bar.',
      'Reach your hips back and sit down softly.',
      'Stay braced for a moment, then stand.'
    ],
    mistakes: ['Dropping onto the box.', 'Relaxing and rocking to get up.']
  },
  'barbell-overhead-squat': {
    steps: [
      'Lock a light bar overhead with a very wide grip.',
      'Keep pushing up into it as you squat.',
      'Hold it over the middle of your feet and stand.'
    ],
    mistakes: [
      'Letting the bar drift in front.',
      'Softening the elbows at the bottom.'
    ]
  },
  'zercher-squat': {
    steps: [
      'Take the bar from a low rack in the crooks of your elbows.',
      'Hug it to your body and squat until your elbows are between your knees.',
      'Rise with your chest high.'
    ],
    mistakes: [
      'Letting the arms pull away from the ribs.',
      'Collapsing through the upper back.'
    ]
  },
  'landmine-squat': {
    steps: [
      'Hold the end of the bar at your chest in both hands.',
      'Lean into it slightly and sit down deep.',
      "Stand, following the bar's arc."
    ],
    mistakes: [
      'Standing so close that the bar pushes you back.',
      'Letting the hands sink from the chest.'
    ]
  },
  'goblet-squat': {
    steps: [
      'Hold one dumbbell upright against your chest.',
      'Squat until your elbows are inside your knees.',
      'Push the floor away to stand tall.'
    ],
    mistakes: [
      'Letting the weight pull the chest down.',
      'Rocking onto the toes.'
    ]
  },
  'dumbbell-squat': {
    steps: [
      'Stand hip-width with a dumbbell at each side.',
      'Sit down until your thighs are level, arms hanging straight.',
      'Stand with your chest leading.'
    ],
    mistakes: [
      'Stooping to lower the weights instead of bending the knees.',
      'Letting the dumbbells swing ahead.'
    ]
  },
  'dumbbell-sumo-squat': {
    steps: [
      'Stand wide with toes turned out, one dumbbell hanging in both hands.',
      'Lower your hips, pushing your knees toward your toes.',
      'Squeeze your glutes to stand.'
    ],
    mistakes: [
      'Turning the feet out further than the knees can follow.',
      'Bowing forward to touch the floor.'
    ]
  },
  'kettlebell-front-squat': {
    steps: [
      'Rack two kettlebells on your forearms, hands near your collarbones.',
      'Brace and squat with your elbows tucked.',
      'Drive up without letting the bells shift.'
    ],
    mistakes: [
      'Bending the wrists back under the handles.',
      'Flaring the elbows so that the bells slide off.'
    ]
  },
  'dumbbell-thruster': {
    steps: [
      'Hold the dumbbells at your shoulders and squat.',
      'Stand fast and carry that speed into a press overhead.',
      'Lower them to your shoulders before the next squat.'
    ],
    mistakes: [
      'Pressing while still in the squat.',
      'Finishing with the weights in front of the head.'
    ]
  }
};
