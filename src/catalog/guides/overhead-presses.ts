import type { ExerciseGuide } from '@/catalog/exercise.types';

export const OVERHEAD_PRESSES: Record<string, ExerciseGuide> = {
  'barbell-overhead-press': {
    steps: [
      'Take the bar from the rack on your upper chest, hands just outside your shoulders.',
      'Squeeze your glutes and brace.',
      'Move your head back and press the bar straight up.',
      'Finish with it over the middle of your feet, then lower to your chest.'
    ],
    mistakes: [
      'Leaning back through the lower spine.',
      'Pressing the bar forward around the face.'
    ]
  },
  'barbell-seated-overhead-press': {
    steps: [
      'Sit on an upright bench in the rack, feet flat.',
      'Unrack and lower the bar in front of your face to your collarbones.',
      'Press until your arms lock overhead.'
    ],
    mistakes: [
      'Arching away from the backrest.',
      'Letting the elbows fall behind the bar.'
    ]
  },
  'barbell-push-press': {
    steps: [
      'Stand with the bar on the front of your shoulders.',
      'Dip a short way at the knees, trunk upright.',
      'Drive up hard and press the bar to lockout.',
      'Soften your knees as it returns to your shoulders.'
    ],
    mistakes: [
      'Tipping forward in the dip.',
      'Pressing before the legs have finished.'
    ]
  },
  'barbell-z-press': {
    steps: [
      'Sit on the floor with legs straight and apart, the bar on low pins.',
      'Bring it to your shoulders and sit as tall as you can.',
      'Press overhead, then lower without leaning back.'
    ],
    mistakes: [
      'Slumping in the lower back.',
      'Loading it like a standing press.'
    ]
  },
  'landmine-press': {
    steps: [
      'Hold the end of the bar at one shoulder, feet staggered.',
      'Press up and forward until your arm is long.',
      'Bring it back to the front of the shoulder.'
    ],
    mistakes: [
      'Twisting the trunk behind the press.',
      'Letting the elbow drop behind the ribs.'
    ]
  },
  'dumbbell-overhead-press': {
    steps: [
      'Stand with the dumbbells at your shoulders, elbows a little forward.',
      'Brace and press until your arms are beside your ears.',
      'Lower to shoulder height.'
    ],
    mistakes: [
      'Dipping the knees for a push.',
      'Flaring the ribs as the weights go up.'
    ]
  },
  'dumbbell-seated-shoulder-press': {
    steps: [
      'Sit against a near-upright bench and kick the dumbbells to your shoulders.',
      'Press them up and slightly together.',
      'Lower them to about chin level, forearms upright.'
    ],
    mistakes: [
      'Sliding down into an incline press.',
      'Forcing the elbows back in line with the ears.'
    ]
  },
  'arnold-press': {
    steps: [
      'Sit holding the dumbbells in front of your shoulders, palms toward you.',
      'Open your elbows and turn your palms forward as you press.',
      'Reverse the turn on the way down.'
    ],
    mistakes: [
      'Finishing the turn before the press begins.',
      'Rushing the lowering with too much weight.'
    ]
  },
  'single-arm-dumbbell-overhead-press': {
    steps: [
      'Stand with one dumbbell at your shoulder, feet hip-width apart.',
      'Tighten your waist and press it straight overhead.',
      'Lower it with your shoulders level.'
    ],
    mistakes: [
      'Bending sideways away from the weight.',
      'Locking out wide of the shoulder.'
    ]
  },
  'half-kneeling-dumbbell-press': {
    steps: [
      'Kneel on one knee with the dumbbell at the shoulder on that side.',
      'Squeeze the glute of the kneeling leg.',
      'Press overhead and lower, staying tall.'
    ],
    mistakes: [
      'Letting the pelvis tip forward.',
      'Setting the feet in one line and wobbling.'
    ]
  },
  'dumbbell-curl-to-press': {
    steps: [
      'Stand with the dumbbells at your sides.',
      'Curl them to your shoulders.',
      'Turn your palms forward and press overhead.',
      'Lower to your shoulders, then uncurl.'
    ],
    mistakes: [
      'Swinging through the curl.',
      'Dropping from overhead to the hips in one move.'
    ]
  },
  'machine-shoulder-press': {
    steps: [
      'Set the seat so that the handles start at your shoulders.',
      'Press up with your back against the pad.',
      'Lower until your hands are beside your chin.'
    ],
    mistakes: [
      'Setting the seat so low that the range is halved.',
      'Pushing the head forward.'
    ]
  },
  'smith-machine-shoulder-press': {
    steps: [
      'Place an upright bench so that the bar passes just in front of your face.',
      'Set the stops, unhook and lower to below your chin.',
      'Press to straight arms.'
    ],
    mistakes: [
      'Sitting too far behind the track.',
      'Lowering the bar behind the neck.'
    ]
  },
  'pike-push-up': {
    steps: [
      'From a push-up position, walk your feet in and lift your hips high.',
      'Lower the top of your head toward a spot ahead of your hands.',
      'Push up and back until your arms are beside your ears.'
    ],
    mistakes: [
      'Dropping the hips into a normal push-up.',
      'Pointing the elbows straight out.'
    ]
  },
  'elevated-pike-push-up': {
    steps: [
      'Put your feet on a box and walk your hands in until your hips are over them.',
      'Bend your arms and bring your head near the floor, ahead of your fingers.',
      'Press back to a long, upright trunk.'
    ],
    mistakes: [
      'Landing on the head.',
      'Keeping the hands too far from the box.'
    ]
  },
  'handstand-push-up': {
    steps: [
      'Kick up to a wall, hands shoulder-width apart, with a mat under your head.',
      'Lower slowly until your head just brushes the mat.',
      'Press to straight arms with your legs together.',
      'Come down one foot at a time.'
    ],
    mistakes: [
      'Resting bodyweight on the neck.',
      'Arching into a banana shape.'
    ]
  }
};
