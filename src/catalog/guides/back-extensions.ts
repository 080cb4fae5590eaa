import type { ExerciseGuide } from '@/catalog/exercise.types';

export const BACK_EXTENSIONS: Record<string, ExerciseGuide> = {
  'back-extension': {
    steps: [
      'Set the pad just below your hip crease and anchor your ankles.',
      'Cross your arms and fold forward.',
      'Rise until your body forms a straight line.'
    ],
    mistakes: [
      'Swinging past straight.',
      "Setting the pad so high that the hips can't bend."
    ]
  },
  'weighted-back-extension': {
    steps: [
      'Lock your feet in and hug a plate to your chest.',
      'Lower your trunk until your hamstrings stretch.',
      'Come up smoothly, in line with your legs.'
    ],
    mistakes: [
      'Holding the plate on the neck.',
      'Whipping up out of the bottom.'
    ]
  },
  'machine-back-extension': {
    steps: [
      'Sit with the pad across your shoulder blades and your feet braced.',
      'Lean back against it until your trunk and hips are extended.',
      'Return forward slowly.'
    ],
    mistakes: [
      'Shoving with the legs until the hips lift.',
      'Throwing the head and shoulders back.'
    ]
  },
  'reverse-hyperextension': {
    steps: [
      'Lie face-down with your hips at the edge of the pad, holding on firmly.',
      'Raise your legs until they are level with your trunk.',
      'Lower them to a hang.'
    ],
    mistakes: [
      'Flinging the legs above level.',
      "Lying so far forward that the legs can't drop."
    ]
  },
  superman: {
    steps: [
      'Lie face-down with your arms stretched ahead.',
      'Lift your arms, chest and legs a little off the floor.',
      'Hold for a breath and lower.'
    ],
    mistakes: ['Tipping the head back.', 'Jerking up for height.']
  },
  'jefferson-curl': {
    steps: [
      'Stand on a steady box with a very light weight and straight legs.',
      'Tuck your chin and roll down one part of your spine at a time.',
      'Stop at a mild stretch and uncurl from the bottom up.'
    ],
    mistakes: [
      'Loading it like a deadlift.',
      'Bouncing, or carrying on through pain or tingling.'
    ]
  }
};
