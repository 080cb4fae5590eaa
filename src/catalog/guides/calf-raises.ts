import type { ExerciseGuide } from '@/catalog/exercise.types';

export const CALF_RAISES: Record<string, ExerciseGuide> = {
  'machine-standing-calf-raise': {
    steps: [
      'Stand under the pads with the balls of your feet on the step.',
      'Lower your heels into a deep stretch.',
      'Rise as high as you can on straight legs.'
    ],
    mistakes: ['Bouncing out of the bottom.', 'Bending the knees to push.']
  },
  'machine-seated-calf-raise': {
    steps: [
      'Sit with the pads snug on your lower thighs and your forefeet on the step.',
      'Lift your heels and release the catch.',
      'Sink them fully, then press up again.'
    ],
    mistakes: [
      'Pulling on the handles.',
      'Pulsing through the middle of the range.'
    ]
  },
  'leg-press-calf-raise': {
    steps: [
      "Keep the catches set and put the balls of your feet on the platform's lower edge.",
      'With your legs long, push it away by pointing your feet.',
      'Let your toes come back into a stretch.'
    ],
    mistakes: [
      'Letting the feet creep off the edge.',
      'Forcing the knees backward.'
    ]
  },
  'smith-machine-calf-raise': {
    steps: [
      'Put the bar on your upper back and your forefeet on a steady block.',
      'Unhook it and drop your heels.',
      'Press up onto your toes and hold for a beat.'
    ],
    mistakes: ['Using a block that can tip.', 'Rocking the hips under the bar.']
  },
  'barbell-calf-raise': {
    steps: [
      'Stand inside a rack with the bar on your back, feet hip-width apart.',
      'Rise onto the balls of your feet.',
      'Lower your heels softly.'
    ],
    mistakes: [
      'Moving too fast to stay balanced.',
      'Rolling onto the little toes.'
    ]
  },
  'dumbbell-calf-raise': {
    steps: [
      'Stand tall with the dumbbells at your sides.',
      'Push through your big toes to lift your heels high.',
      'Take your time coming down.'
    ],
    mistakes: [
      'Shrugging the weights to get up.',
      'Swaying forward instead of rising.'
    ]
  },
  'dumbbell-seated-calf-raise': {
    steps: [
      'Sit with your feet under your knees and a dumbbell on each lower thigh.',
      'Raise your heels as far as they go.',
      'Lower them fully. A plate under your forefeet adds stretch.'
    ],
    mistakes: [
      'Leaning back to lift the knees.',
      'Balancing the weights on the kneecaps.'
    ]
  },
  'calf-raise': {
    steps: [
      'Stand with your feet hip-width apart, near a wall for balance.',
      'Lift your heels until you are high on your forefeet.',
      'Hold for a second and lower.'
    ],
    mistakes: [
      'Dropping the heels with a thud.',
      'Letting the ankles bow outward.'
    ]
  },
  'single-leg-calf-raise': {
    steps: [
      'Stand on one foot with your fingertips on a support.',
      'Rise to full height on that foot.',
      'Lower slowly with the knee straight.'
    ],
    mistakes: ['Pulling up with the hand.', 'Hopping from a bent knee.']
  }
};
