import type { ExerciseGuide } from '@/catalog/exercise.types';

export const MACHINE_SQUATS: Record<string, ExerciseGuide> = {
  'leg-press': {
    steps: [
      'Sit deep in the seat, feet shoulder-width on the platform.',
      'Release the catches and lower as far as your hips stay down.',
      'Press through your whole foot until your legs are nearly straight.',
      'Set the catches before you move your feet.'
    ],
    mistakes: [
      'Letting the lower back curl off the pad.',
      'Snapping the knees into lockout.'
    ]
  },
  'single-leg-press': {
    steps: [
      'Place one foot on the platform in line with its hip.',
      'Lower the sled until that knee is well bent.',
      'Press it away with your pelvis level.'
    ],
    mistakes: [
      'Letting the knee fall inward.',
      "Leaving the free leg in the sled's path."
    ]
  },
  'seated-leg-press': {
    steps: [
      'Move the seat in until your knees are bent to a right angle or more.',
      'Push with flat feet until your legs are almost straight.',
      'Return until the stack nearly touches.'
    ],
    mistakes: [
      'Pushing on the knees with the hands.',
      'Sitting so far back that the legs barely bend.'
    ]
  },
  'hack-squat': {
    steps: [
      'Put your back and shoulders against the pads, feet mid-platform.',
      'Release the catch and sink until your thighs pass level with the platform.',
      'Drive back up through your heels and forefeet.'
    ],
    mistakes: ['Lifting the heels.', 'Peeling the hips off the back pad.']
  },
  'pendulum-squat': {
    steps: [
      'Set the safety stop and stand under the pads, feet shoulder-width.',
      'Lower slowly, letting your knees travel forward.',
      'Press out of the deepest position that you can control.'
    ],
    mistakes: ['Bouncing off the stop.', 'Loading it like a leg press.']
  },
  'belt-squat': {
    steps: [
      'Fasten the belt around your hips and stand to take the load.',
      'Rest your hands on the rail and squat straight down.',
      'Stand, and reset the catch before you unhook.'
    ],
    mistakes: ['Pulling up with the arms.', 'Wearing the belt at the waist.']
  },
  'smith-machine-squat': {
    steps: [
      'Set the stops and put the bar on your traps, feet slightly ahead of it.',
      'Unhook and squat to level thighs or lower.',
      'Press up with your hips under the bar.'
    ],
    mistakes: [
      'Placing the feet so far forward that the back rounds.',
      'Standing off-centre under the bar.'
    ]
  }
};
