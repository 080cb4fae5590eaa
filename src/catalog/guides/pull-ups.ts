import type { ExerciseGuide } from '@/catalog/exercise.types';

export const PULL_UPS: Record<string, ExerciseGuide> = {
  'pull-up': {
    steps: [
      'Hang overhand with your hands just outside your shoulders.',
      'Draw your shoulders down and pull your elbows to your ribs.',
      'Bring your chin over the bar.',
      'Lower to straight arms.'
    ],
    mistakes: ['Kicking or swinging for momentum.', 'Stopping halfway down.']
  },
  'chin-up': {
    steps: [
      'Hang with palms toward you, shoulder-width apart.',
      'Pull your upper chest toward the bar.',
      'Lower under control until your elbows are straight.'
    ],
    mistakes: [
      'Stretching the neck to clear the bar.',
      'Dropping hard into the hang.'
    ]
  },
  'neutral-grip-pull-up': {
    steps: [
      'Hang from parallel handles, palms facing each other.',
      'Pull until your shoulders are near your hands.',
      'Descend slowly to a full hang.'
    ],
    mistakes: [
      'Curling the shoulders forward at the top.',
      'Throwing the knees up.'
    ]
  },
  'wide-grip-pull-up': {
    steps: [
      'Grip overhand at about one and a half times shoulder width.',
      'Lift your chest and pull your elbows down to your sides.',
      'Clear the bar with your chin and lower fully.'
    ],
    mistakes: [
      'Going so wide that the range shrinks.',
      'Pulling the bar behind the neck.'
    ]
  },
  'weighted-pull-up': {
    steps: [
      'Fasten the weight to a belt and step off a box into an overhand hang.',
      'Steady it between your legs.',
      'Pull your chin above the bar, then lower smoothly.'
    ],
    mistakes: [
      'Jumping to the bar and setting the weight swinging.',
      'Adding load before full reps are solid.'
    ]
  },
  'weighted-chin-up': {
    steps: [
      'Put on a loaded belt and take an underhand grip.',
      'Tighten your stomach and pull until your chin passes the bar.',
      'Lower slowly to long arms, and step down to finish.'
    ],
    mistakes: [
      'Bouncing on straight elbows.',
      'Counting reps that stop at the forehead.'
    ]
  },
  'assisted-pull-up': {
    steps: [
      'Set the counterweight; less of it makes the lift harder.',
      'Take an overhand grip, then kneel on the pad.',
      'Pull your chin above your hands and lower all the way.',
      'Step off while the pad is up.'
    ],
    mistakes: [
      'Sitting back on the pad.',
      'Riding the rebound from the bottom.'
    ]
  },
  'assisted-chin-up': {
    steps: [
      'Pick the assistance and grip the close handles underhand.',
      'Kneel on the pad and sink to straight arms.',
      'Pull your elbows down in front of you until your chin clears.'
    ],
    mistakes: [
      'Using so much help that the pad does the lifting.',
      'Letting go before a foot is on the step.'
    ]
  },
  'scapular-pull-up': {
    steps: [
      'Hang overhand and let your shoulders rise to your ears.',
      'With straight arms, pull your shoulder blades down to lift your body a little.',
      'Hold for a second and sink back.'
    ],
    mistakes: [
      'Bending the elbows.',
      'Arching the back in place of moving the shoulders.'
    ]
  }
};
