import type { ExerciseGuide } from '@/catalog/exercise.types';

export const CRUNCHES: Record<string, ExerciseGuide> = {
  crunch: {
    steps: [
      'Lie with your knees bent and fingertips by your ears.',
      'Breathe out and curl your shoulder blades off the floor.',
      'Uncurl slowly.'
    ],
    mistakes: [
      'Tugging on the head.',
      'Nodding the chin without moving the ribs.'
    ]
  },
  'weighted-crunch': {
    steps: [
      'Lie with your knees bent, holding a plate on your chest.',
      'Roll your ribs toward your pelvis.',
      'Lower until your shoulder blades touch.'
    ],
    mistakes: ['Throwing the plate forward.', 'Lifting with a flat back.']
  },
  'sit-up': {
    steps: [
      'Lie on your back with your knees bent and feet flat.',
      'Curl up from the shoulders until you are sitting.',
      'Roll back down through your spine.'
    ],
    mistakes: ['Flinging the arms for momentum.', 'Flopping onto the floor.']
  },
  'decline-sit-up': {
    steps: [
      'Hook your feet in and sit on a shallow decline.',
      'Lower your trunk with your back slightly rounded.',
      'Curl back up toward your knees.'
    ],
    mistakes: [
      'Arching at the bottom.',
      'Setting the bench too steep to control.'
    ]
  },
  'v-up': {
    steps: [
      'Lie stretched out with your arms overhead.',
      'Lift your legs and trunk together and reach for your feet.',
      'Lower both at the same pace.'
    ],
    mistakes: [
      'Raising the legs while the shoulders stay down.',
      'Slamming the heels into the floor.'
    ]
  },
  'toe-touch-crunch': {
    steps: [
      'Lie with your legs pointing at the ceiling.',
      'Curl your shoulders up and reach toward your toes.',
      'Lower your upper back, legs staying vertical.'
    ],
    mistakes: [
      'Swinging the feet toward the hands.',
      'Straining forward with the neck.'
    ]
  },
  'cable-crunch': {
    steps: [
      'Kneel facing a high pulley with the rope beside your head.',
      'Round your spine and bring your elbows toward your thighs.',
      'Uncurl until your abs stretch, hips still.'
    ],
    mistakes: [
      'Sitting back onto the heels.',
      'Pulling the rope with the arms.'
    ]
  },
  'machine-crunch': {
    steps: [
      'Set the seat so that the pivot is level with your midriff.',
      'Hold the handles lightly and curl your chest toward your hips.',
      'Return without letting the weight rest.'
    ],
    mistakes: [
      'Hauling on the handles.',
      'Tipping forward with a straight spine.'
    ]
  },
  'hanging-leg-raise': {
    steps: [
      'Hang from a bar with your legs together.',
      'Raise them straight to hip height or above, curling your pelvis up.',
      'Lower slowly to a still hang.'
    ],
    mistakes: ['Swinging into the next rep.', 'Keeping the lower back arched.']
  },
  'toes-to-bar': {
    steps: [
      'Hang overhand with your shoulders pulled down.',
      'Press down on the bar and fold until your toes touch it.',
      'Unfold under control.'
    ],
    mistakes: [
      'Letting the legs fall freely.',
      'Carrying on as the grip starts to slip.'
    ]
  },
  'hanging-knee-raise': {
    steps: [
      'Hang from the bar with long arms.',
      'Draw your knees to your chest, tucking your tailbone under.',
      'Lower your feet without swinging.'
    ],
    mistakes: ['Stopping before the pelvis moves.', 'Bending the arms to help.']
  },
  'captains-chair-knee-raise': {
    steps: [
      'Support yourself on your forearms, back against the pad.',
      'Lift your knees above your hips.',
      'Let your legs down slowly.'
    ],
    mistakes: ['Sinking between the shoulders.', 'Kicking the knees up.']
  },
  'lying-leg-raise': {
    steps: [
      'Lie flat with your hands beside your hips.',
      'Raise your straight legs to vertical.',
      'Lower them only as far as your back stays on the floor.'
    ],
    mistakes: [
      'Letting the lower back lift.',
      'Bouncing the heels off the floor.'
    ]
  },
  'reverse-crunch': {
    steps: [
      'Lie on your back with your knees bent over your hips.',
      'Roll your pelvis off the floor, bringing your knees toward your chest.',
      'Set your hips down slowly.'
    ],
    mistakes: ['Throwing the legs overhead.', 'Pushing hard with the hands.']
  },
  'seated-knee-tuck': {
    steps: [
      'Sit and lean back on your hands with your feet off the floor.',
      'Pull your knees and chest toward each other.',
      'Stretch your legs out without touching down.'
    ],
    mistakes: [
      'Arching as the legs extend.',
      'Slumping all the weight into the arms.'
    ]
  },
  'flutter-kick': {
    steps: [
      'Lie on your back and lift your straight legs a little.',
      'Press your lower back into the floor.',
      'Move your legs up and down in short, alternating beats.'
    ],
    mistakes: [
      'Holding the legs so low that the back arches.',
      'Kicking from the knees.'
    ]
  },
  'dragon-flag': {
    steps: [
      'Lie on a bench and grip it behind your head.',
      'Raise your body onto your shoulder blades in one line.',
      'Lower it as far as you can stay rigid, then lift again.'
    ],
    mistakes: ['Rolling onto the neck.', 'Piking at the hips.']
  }
};
