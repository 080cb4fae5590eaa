import type { ExerciseGuide } from '@/catalog/exercise.types';

export const REAR_SHOULDERS: Record<string, ExerciseGuide> = {
  'dumbbell-reverse-fly': {
    steps: [
      'Hinge until your back is nearly level, weights hanging below your chest.',
      'Open your arms out to the sides with soft elbows.',
      'Lower them without standing up.'
    ],
    mistakes: [
      'Bobbing the trunk on each rep.',
      'Sweeping the arms back toward the hips.'
    ]
  },
  'dumbbell-seated-reverse-fly': {
    steps: [
      'Sit on the end of a bench and fold your chest toward your thighs.',
      'Lift the dumbbells from beside your calves out to shoulder level.',
      'Return them slowly, staying folded.'
    ],
    mistakes: [
      'Sitting up as the arms rise.',
      'Craning the neck to look ahead.'
    ]
  },
  'chest-supported-dumbbell-reverse-fly': {
    steps: [
      'Lie face-down on a low incline with your arms hanging.',
      'Spread the dumbbells wide until they are level with your shoulders.',
      'Lower them until they nearly meet.'
    ],
    mistakes: [
      'Bending the arms into a row.',
      'Pushing off the pad with the chest.'
    ]
  },
  'machine-reverse-fly': {
    steps: [
      'Sit facing the pad with the handles at shoulder height.',
      'Push them out and back in a wide arc.',
      'Stop with your arms in line with your body and return.'
    ],
    mistakes: ['Leaning back from the pad.', 'Letting the elbows sag.']
  },
  'cable-reverse-fly': {
    steps: [
      'Face two shoulder-high pulleys and take the cables crossed.',
      'Pull your nearly straight arms apart into a T.',
      'Let your hands cross again under control.'
    ],
    mistakes: ['Finishing with the triceps.', 'Poking the chin forward.']
  },
  'single-arm-cable-reverse-fly': {
    steps: [
      'Stand side-on to a shoulder-high pulley and reach across for it with your far hand.',
      'Sweep the arm across your body and out to the side.',
      'Return until the back of the shoulder stretches.'
    ],
    mistakes: [
      'Rotating the chest with the arm.',
      'Letting the shoulder creep toward the ear.'
    ]
  },
  'face-pull': {
    steps: [
      'Set a rope at eye height and step back with straight arms.',
      'Pull it toward your face, spreading the ends.',
      'Finish with your hands beside your ears and elbows high.',
      'Reach forward again slowly.'
    ],
    mistakes: [
      'Rowing to the chest with low elbows.',
      'Moving the head to meet the rope.'
    ]
  },
  'prone-t-raise': {
    steps: [
      'Lie face-down with your arms straight out to the sides, thumbs up.',
      'Lift them by drawing your shoulder blades together.',
      'Hold briefly and lower.'
    ],
    mistakes: [
      'Raising the chest instead of the arms.',
      'Letting the arms slide toward the waist.'
    ]
  },
  'prone-y-raise': {
    steps: [
      'Lie face-down with your arms overhead in a Y, thumbs up.',
      'Raise both arms off the floor, forehead staying low.',
      'Set them down softly.'
    ],
    mistakes: ['Bending the elbows to get higher.', 'Arching the lower back.']
  },
  'cable-external-rotation': {
    steps: [
      'Stand side-on to an elbow-high pulley, handle in your far hand.',
      'Bend that elbow to a right angle and keep it at your side.',
      'Swing your forearm outward, then back across your stomach.'
    ],
    mistakes: [
      'Letting the elbow leave the ribs.',
      'Cocking the wrist to fake more range.'
    ]
  },
  'side-lying-dumbbell-external-rotation': {
    steps: [
      'Lie on your side with a light dumbbell in your top hand, elbow bent on your waist.',
      'Turn your forearm up toward the ceiling.',
      'Lower it slowly in front of your stomach.'
    ],
    mistakes: [
      'Rolling the body backward.',
      'Using a weight that has to be jerked.'
    ]
  }
};
