import type { ExerciseGuide } from '@/catalog/exercise.types';

export const DIPS: Record<string, ExerciseGuide> = {
  dip: {
    steps: [
      'Support yourself on the bars with straight arms, shoulders down.',
      'Lean a little forward and bend your elbows.',
      'Stop when your upper arms are about level.',
      'Press back to lockout.'
    ],
    mistakes: [
      'Sinking deeper than the shoulders can control.',
      'Kicking the legs to get up.'
    ]
  },
  'weighted-dip': {
    steps: [
      'Hang the weight from a belt and step up into a straight-arm support.',
      'Wait for it to hang still.',
      'Lower until your shoulders reach elbow height, then press up.'
    ],
    mistakes: ['Bouncing out of the bottom.', 'Letting the plate swing.']
  },
  'assisted-dip': {
    steps: [
      'Choose the assistance; more weight makes it easier.',
      'Grip the bars, then kneel on the pad.',
      'Bend your elbows to a right angle and press up.',
      'Step off with the pad at the top.'
    ],
    mistakes: [
      'Letting the shoulders rise to the ears.',
      'Stepping off while the pad is low.'
    ]
  },
  'bench-dip': {
    steps: [
      'Sit on a bench, grip its edge beside your hips and slide off.',
      'Bend your elbows straight back, no further than a right angle.',
      'Push down through your palms to rise.'
    ],
    mistakes: [
      'Drifting the hips away from the bench.',
      'Going so low that the shoulders roll forward.'
    ]
  },
  'machine-seated-dip': {
    steps: [
      'Sit with your thighs secured and the handles beside your lower ribs.',
      'Push down until your arms are straight.',
      'Let the handles rise until your elbows reach a right angle.'
    ],
    mistakes: [
      'Rising off the seat to push.',
      'Letting the elbows wing outward.'
    ]
  }
};
