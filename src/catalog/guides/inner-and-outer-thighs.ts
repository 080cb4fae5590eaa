import type { ExerciseGuide } from '@/catalog/exercise.types';

export const INNER_AND_OUTER_THIGHS: Record<string, ExerciseGuide> = {
  'machine-hip-abduction': {
    steps: [
      'Sit with the pads on the outside of your knees.',
      'Press your legs apart as far as they go.',
      'Close them slowly without resting the stack.'
    ],
    mistakes: [
      'Rocking the trunk to open wider.',
      'Pushing through the feet instead of the knees.'
    ]
  },
  'cable-hip-abduction': {
    steps: [
      'Stand side-on to a low pulley with the cuff on your far ankle.',
      'Hold the tower and lift that leg out to the side.',
      'Bring it back in front of the standing leg.'
    ],
    mistakes: [
      'Tilting the trunk to raise the foot.',
      'Turning the toes outward.'
    ]
  },
  'dumbbell-side-lying-hip-abduction': {
    steps: [
      'Lie on your side and steady a dumbbell on your outer thigh.',
      'Raise that leg to about 40 degrees, knee straight.',
      'Lower it just short of the other leg.'
    ],
    mistakes: [
      'Resting the weight on the knee joint.',
      'Lifting the dumbbell with the arm.'
    ]
  },
  'side-lying-hip-abduction': {
    steps: [
      'Lie on your side with your hips stacked.',
      'Lift the top leg up and slightly back, heel leading.',
      'Lower it slowly.'
    ],
    mistakes: ['Rolling the hips backward.', 'Letting the leg drift in front.']
  },
  'fire-hydrant': {
    steps: [
      'Get on all fours, hands under your shoulders.',
      'Lift one bent knee out to the side.',
      'Stop before your pelvis turns, then lower.'
    ],
    mistakes: ['Leaning away from the moving leg.', 'Bending the elbows.']
  },
  'machine-hip-adduction': {
    steps: [
      'Sit with the pads inside your knees, opened to a mild stretch.',
      'Squeeze your legs together.',
      'Let them part under control.'
    ],
    mistakes: [
      'Starting wider than the hips allow.',
      'Slamming the pads together.'
    ]
  },
  'cable-hip-adduction': {
    steps: [
      'Stand side-on to a low pulley with the cuff on your near ankle.',
      'Draw that leg in and across the front of the other.',
      'Let it travel back out slowly.'
    ],
    mistakes: [
      'Swivelling the hips.',
      'Letting the cable snatch the leg outward.'
    ]
  },
  'side-lying-hip-adduction': {
    steps: [
      'Lie on your side and plant your top foot in front of the lower leg.',
      'Lift the straight lower leg off the floor.',
      'Pause and lower it lightly.'
    ],
    mistakes: ['Turning the toes to the ceiling.', 'Rolling onto the back.']
  },
  'copenhagen-plank': {
    steps: [
      'Lie on your side on one forearm with your top leg on a bench.',
      'Press that leg down to lift your hips and lower leg.',
      'Hold a straight line. Support the knee instead of the ankle to make it easier.'
    ],
    mistakes: [
      'Letting the hips sink.',
      'Starting from the ankle before the groin is ready.'
    ]
  }
};
