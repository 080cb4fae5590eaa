import type { ExerciseGuide } from '@/catalog/exercise.types';

export const TWISTS_AND_SIDE_BENDS: Record<string, ExerciseGuide> = {
  'cable-woodchop': {
    steps: [
      'Stand side-on to a high pulley, both hands on the handle.',
      'Turn your trunk and sweep it down past your far hip, pivoting the back foot.',
      'Follow the same diagonal back up.'
    ],
    mistakes: [
      'Chopping with the arms alone.',
      'Twisting over planted, locked knees.'
    ]
  },
  'low-to-high-cable-woodchop': {
    steps: [
      'Stand side-on to a low pulley and hold the handle by your near knee.',
      'Rise and rotate, carrying it above your far shoulder.',
      'Lower it along the diagonal, bending your knees.'
    ],
    mistakes: ['Leaning back at the top.', 'Rounding over to reach the start.']
  },
  'cable-twist': {
    steps: [
      'Stand side-on to a chest-high pulley with your arms out in front.',
      'Rotate your chest away from the tower, hands staying in line with it.',
      'Turn back slowly.'
    ],
    mistakes: [
      'Swinging the arms across a still trunk.',
      'Letting the stack whip you around.'
    ]
  },
  'pallof-press': {
    steps: [
      'Stand side-on to the cable with the handle at your breastbone.',
      'Press it straight out and resist the turn.',
      'Hold for a breath and draw it back in.'
    ],
    mistakes: [
      'Letting the hands drift toward the tower.',
      'Leaning away instead of bracing.'
    ]
  },
  'landmine-rotation': {
    steps: [
      'Hold the end of the bar in front of your face on long arms.',
      'Arc it down toward one hip, pivoting your feet.',
      'Drive it back over the top to the other side.'
    ],
    mistakes: [
      'Bending the arms to shorten the arc.',
      'Letting the bar fall and wrench the back.'
    ]
  },
  'russian-twist': {
    steps: [
      'Sit with your knees bent and lean back with a long spine.',
      'Turn your shoulders to one side, hands in front of your chest.',
      'Rotate through the middle to the other side.'
    ],
    mistakes: [
      'Tapping the floor without turning the chest.',
      'Slouching into the lower back.'
    ]
  },
  'bicycle-crunch': {
    steps: [
      'Lie with your shoulders lifted and your hands by your ears.',
      'Turn one shoulder toward the opposite knee as the other leg extends.',
      'Change sides slowly.'
    ],
    mistakes: [
      'Flapping the elbows instead of rotating.',
      'Pedalling too fast to finish each turn.'
    ]
  },
  'oblique-crunch': {
    steps: [
      'Lie on your back and let your bent knees fall to one side.',
      'Curl your ribs up toward the top hip.',
      'Lower your shoulders to the floor.'
    ],
    mistakes: [
      'Yanking the head sideways.',
      'Letting the knees rise with each rep.'
    ]
  },
  'dumbbell-side-bend': {
    steps: [
      'Stand with one dumbbell at your side.',
      'Slide it down your leg by bending sideways.',
      'Pull back upright with the other side of your waist.'
    ],
    mistakes: [
      'Holding a weight in each hand, which cancels the load.',
      'Tipping forward.'
    ]
  },
  'cable-side-bend': {
    steps: [
      'Stand side-on to a low pulley, handle in your near hand.',
      'Let the cable bend you toward it.',
      'Straighten up and lean just past vertical.'
    ],
    mistakes: ['Pushing the hips out sideways.', 'Shrugging the handle up.']
  },
  'kettlebell-windmill': {
    steps: [
      'Lock a light kettlebell overhead and angle your feet away from it.',
      'Push your hip out under the bell and slide your free hand down the other leg.',
      'Watch the bell as you stand back up.'
    ],
    mistakes: [
      'Bending at the waist instead of the hip.',
      'Letting the top arm leave vertical.'
    ]
  }
};
