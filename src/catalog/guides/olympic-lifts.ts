import type { ExerciseGuide } from '@/catalog/exercise.types';

export const OLYMPIC_LIFTS: Record<string, ExerciseGuide> = {
  'power-clean': {
    steps: [
      'Set up as for a deadlift, shoulders over the bar.',
      'Lift it smoothly past your knees, then extend your hips explosively.',
      'Pull under and whip your elbows forward.',
      'Catch it on your shoulders in a quarter squat and stand.'
    ],
    mistakes: [
      'Bending the arms before the hips finish.',
      'Catching the bar in the hands with low elbows.'
    ]
  },
  'hang-power-clean': {
    steps: [
      'Stand with the bar and hinge until it is just above your knees.',
      'Jump it upward, keeping it close.',
      'Turn your elbows through and receive it on your shoulders, knees bent.',
      'Stand before lowering it to your thighs.'
    ],
    mistakes: ['Reverse-curling the bar.', 'Banging it forward with the hips.']
  },
  'power-snatch': {
    steps: [
      'Take a wide grip with a flat back and your chest up.',
      'Push the bar past your knees and accelerate into full extension.',
      'Pull under and lock your arms overhead in a partial squat.',
      'Stand. Learn it with an empty bar and room to drop it.'
    ],
    mistakes: [
      'Looping the bar out in front.',
      'Pressing it out after the catch.'
    ]
  },
  'kettlebell-clean': {
    steps: [
      'Hike the kettlebell back between your legs with one hand.',
      'Drive your hips, keeping your elbow near your ribs.',
      'Slip your hand around the bell so that it settles at your shoulder.',
      'Unwind it into the next backswing.'
    ],
    mistakes: [
      'Flipping the bell over onto the forearm.',
      'Gripping too tightly for it to turn.'
    ]
  },
  'dumbbell-hang-clean': {
    steps: [
      'Hinge until the dumbbells are beside your knees.',
      'Extend your hips quickly and shrug.',
      'Dip under and catch them at your shoulders.',
      'Stand, then lower them to your sides.'
    ],
    mistakes: ['Curling the weights up.', 'Catching on locked knees.']
  }
};
