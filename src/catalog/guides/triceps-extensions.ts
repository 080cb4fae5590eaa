import type { ExerciseGuide } from '@/catalog/exercise.types';

export const TRICEPS_EXTENSIONS: Record<string, ExerciseGuide> = {
  'triceps-pushdown': {
    steps: [
      'Face a high pulley and hold the bar with your elbows at your sides.',
      'Push down until your arms are straight.',
      'Let the bar rise to your lower chest, elbows still.'
    ],
    mistakes: [
      'Leaning over and pressing with bodyweight.',
      'Letting the elbows ride up and forward.'
    ]
  },
  'rope-pushdown': {
    steps: [
      'Hold a rope on a high pulley, palms facing.',
      'Straighten your arms and part the ends beside your thighs.',
      'Bring your hands together as they rise.'
    ],
    mistakes: [
      'Spreading the rope with the wrists alone.',
      'Stopping before the elbows lock.'
    ]
  },
  'single-arm-cable-pushdown': {
    steps: [
      'Take a high handle in one hand and pin that elbow to your ribs.',
      'Extend the arm down to your thigh.',
      'Let it bend fully before the next rep.'
    ],
    mistakes: [
      'Dipping the shoulder to push.',
      'Letting the elbow wander outward.'
    ]
  },
  'cable-overhead-triceps-extension': {
    steps: [
      'Face away from the pulley with a rope behind your head, feet staggered.',
      'Keep your upper arms by your ears and straighten your elbows.',
      'Bend them again into a deep stretch.'
    ],
    mistakes: [
      'Arching the lower back.',
      'Pulling with the shoulders, like a throw-in.'
    ]
  },
  'single-arm-cable-overhead-extension': {
    steps: [
      'Stand with your back to a low pulley, one hand behind your head.',
      'Point that elbow up and extend the arm overhead.',
      'Lower your hand toward the opposite shoulder blade.'
    ],
    mistakes: [
      'Letting the elbow sink forward.',
      'Leaning sideways to lock out.'
    ]
  },
  'cable-triceps-kickback': {
    steps: [
      'Face a low pulley and hinge, upper arm along your side.',
      'Straighten the elbow behind you.',
      'Return only as far as the upper arm can stay put.'
    ],
    mistakes: [
      'Swinging from the shoulder.',
      "Using a load that can't be locked out."
    ]
  },
  'cross-body-cable-triceps-extension': {
    steps: [
      'Face two high pulleys and hold each cable in the opposite hand.',
      'Start with your forearms crossed in front of your chest.',
      'Straighten your arms down and out, then cross them again.'
    ],
    mistakes: [
      'Pulling the elbows back like a reverse fly.',
      'Standing so close that the cables drag on the arms.'
    ]
  },
  'ez-bar-skull-crusher': {
    steps: [
      'Lie on a bench with the bar above your shoulders, arms tilted slightly back.',
      'Bend your elbows to lower it just past your forehead.',
      'Straighten them without moving your upper arms.'
    ],
    mistakes: ['Flaring the elbows wide.', 'Lowering fast toward the face.']
  },
  'ez-bar-overhead-triceps-extension': {
    steps: [
      'Sit tall and press the bar overhead with a narrow grip.',
      'Lower it behind your head, elbows pointing up.',
      'Extend your arms to bring it back.'
    ],
    mistakes: [
      'Letting the ribs flare and the back arch.',
      'Bouncing out of the stretch.'
    ]
  },
  'jm-press': {
    steps: [
      'Set the safety arms and unrack with a shoulder-width grip.',
      'Send your elbows forward and lower the bar toward your chin.',
      'Stop when your forearms meet your biceps, then punch it up.'
    ],
    mistakes: [
      'Loading it like a bench press.',
      'Lowering to the chest with the elbows dropped.'
    ]
  },
  'dumbbell-skull-crusher': {
    steps: [
      'Lie down with the dumbbells over your shoulders, palms facing.',
      'Hinge at the elbows and lower them beside your ears.',
      'Extend back to straight arms.'
    ],
    mistakes: [
      'Letting the upper arms swing toward the hips.',
      'Bringing the weights over the face.'
    ]
  },
  'dumbbell-incline-triceps-extension': {
    steps: [
      'Lie on an inclined bench with the dumbbells pressed overhead.',
      'Lower them behind your head on either side of the pad.',
      'Straighten your elbows, upper arms staying back.'
    ],
    mistakes: ['Turning the lift into a press.', 'Cutting off the stretch.']
  },
  'dumbbell-overhead-triceps-extension': {
    steps: [
      'Cup the top end of one dumbbell in both hands and lift it overhead.',
      'Bend your elbows to lower it behind your neck.',
      'Raise it until your arms are straight.'
    ],
    mistakes: [
      'Pushing the head forward to make room.',
      'Letting the elbows fall out to the sides.'
    ]
  },
  'single-arm-dumbbell-overhead-extension': {
    steps: [
      'Hold one dumbbell straight above its shoulder.',
      'Lower it behind your head, elbow pointing up.',
      'Extend the arm without tilting your trunk.'
    ],
    mistakes: [
      'Dropping the elbow as the weight goes down.',
      'Jerking the elbow into lockout.'
    ]
  },
  'dumbbell-triceps-kickback': {
    steps: [
      'Support a hand and knee on a bench, with your working upper arm level.',
      'Straighten the elbow until the dumbbell is behind your hip.',
      'Lower until your forearm is vertical.'
    ],
    mistakes: ['Letting the elbow sink.', 'Curling forward to build a swing.']
  },
  'tate-press': {
    steps: [
      'Lie on a bench with the dumbbells together above your chest, palms toward your feet.',
      'Bend your elbows outward and tip the weights down to your chest.',
      'Straighten your arms along the same arc.'
    ],
    mistakes: [
      'Resting the dumbbells on the chest.',
      'Dropping the elbows into a bench press.'
    ]
  },
  'machine-triceps-extension': {
    steps: [
      'Set the seat so that your elbows rest at the pivot.',
      'Push the handles away until your arms are straight.',
      'Let them come back toward your shoulders.'
    ],
    mistakes: [
      'Raising the elbows from the pad.',
      'Hunching the shoulders into the push.'
    ]
  },
  'bodyweight-triceps-extension': {
    steps: [
      'Put your hands on the edge of a steady box and step back into a plank.',
      'Bend only your elbows, bringing your forehead toward your hands.',
      'Push through your palms to straighten them.'
    ],
    mistakes: [
      'Letting the hips sag.',
      'Starting on a surface too low to control.'
    ]
  }
};
