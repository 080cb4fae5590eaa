import type { ExerciseGuide } from '@/catalog/exercise.types';

export const PUSH_UPS: Record<string, ExerciseGuide> = {
  'push-up': {
    steps: [
      'Put your hands just outside your shoulders and straighten your body.',
      'Tighten your stomach and glutes.',
      'Lower until your chest nearly touches the floor.',
      'Push the floor away to straight arms.'
    ],
    mistakes: ['Letting the hips sag.', 'Reaching for the floor with the head.']
  },
  'wall-push-up': {
    steps: [
      'Stand a long step from a wall, hands on it at chest height.',
      'Bend your elbows and bring your chest toward the wall in one straight line.',
      'Push back until your arms are straight.'
    ],
    mistakes: ['Folding at the hips.', 'Placing the hands above the shoulders.']
  },
  'incline-push-up': {
    steps: [
      'Put your hands on a box or step that cannot slide.',
      'Walk your feet back until you are straight from head to heels.',
      'Lower your chest to the edge and push away.'
    ],
    mistakes: [
      'Standing so far back that the face meets the edge.',
      'Leaving the hips behind as the chest lowers.'
    ]
  },
  'knee-push-up': {
    steps: [
      'Kneel and walk your hands out until your hips are straight.',
      'Lower your chest between your hands, elbows angled back.',
      'Press up, keeping a line from knees to head.'
    ],
    mistakes: [
      'Keeping the hips bent over the knees.',
      'Raising the chest before the hips.'
    ]
  },
  'diamond-push-up': {
    steps: [
      'Take a push-up position with thumbs and forefingers close under your breastbone.',
      'Lower your chest to your hands, elbows brushing your sides.',
      'Straighten your arms fully.'
    ],
    mistakes: [
      'Putting the hands under the face.',
      'Forcing the hands together when the wrists hurt.'
    ]
  },
  'archer-push-up': {
    steps: [
      'Set your hands twice shoulder-width apart, fingers turned out.',
      'Lower toward one hand while the other arm stays straight.',
      'Push back to the middle with the bent arm.'
    ],
    mistakes: [
      'Twisting the hips toward the working side.',
      "Dropping onto the straight arm's shoulder."
    ]
  },
  'weighted-push-up': {
    steps: [
      'Wear a vest, or have a plate set on your upper back.',
      'Brace into a rigid plank.',
      'Lower your chest to the floor and press up evenly.'
    ],
    mistakes: [
      'Resting the plate on the lower back.',
      'Trading depth for more weight.'
    ]
  },
  'decline-push-up': {
    steps: [
      'Put your toes on a box and your hands under your shoulders.',
      'Lower until your face is just above the floor.',
      'Press up with your ribs pulled down.'
    ],
    mistakes: [
      'Arching the lower back.',
      'Using a box so high that the range disappears.'
    ]
  }
};
