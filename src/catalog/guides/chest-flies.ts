import type { ExerciseGuide } from '@/catalog/exercise.types';

export const CHEST_FLIES: Record<string, ExerciseGuide> = {
  'dumbbell-fly': {
    steps: [
      'Lie on a bench with the dumbbells over your chest, palms facing.',
      'Soften your elbows and open your arms in a wide arc.',
      'Stop at chest level, then hug the weights back together.'
    ],
    mistakes: [
      'Bending the elbows until it becomes a press.',
      'Sinking far below the bench with straight arms.'
    ]
  },
  'dumbbell-incline-fly': {
    steps: [
      'Lie on a 30-degree bench with the weights above your upper chest.',
      'Open your slightly bent arms until your chest stretches.',
      'Sweep them back up over your collarbones.'
    ],
    mistakes: [
      'Letting the arms travel back toward the head.',
      'Falling quickly into the stretch.'
    ]
  },
  'pec-deck': {
    steps: [
      'Set the seat so that the handles are at chest height.',
      'With your back on the pad, bring the handles together in front.',
      'Open slowly until your arms are in line with your body.'
    ],
    mistakes: [
      'Starting with the handles too far behind.',
      'Peeling the shoulders off the pad.'
    ]
  },
  'cable-crossover': {
    steps: [
      'Set the pulleys high, take a handle in each hand and step forward.',
      'Lean in slightly, elbows soft.',
      'Sweep your hands down and together in front of your waist.',
      'Let them rise back along the same arc.'
    ],
    mistakes: [
      'Bowing to drive the handles down.',
      'Straightening the elbows like a pushdown.'
    ]
  },
  'cable-fly': {
    steps: [
      'Set the pulleys at shoulder height and stagger your feet.',
      'Draw your hands together in front of your chest, elbows slightly bent.',
      'Open your arms until you feel the stretch.'
    ],
    mistakes: [
      'Rocking forward on each rep.',
      'Dropping the elbows below the line of the cables.'
    ]
  },
  'low-to-high-cable-fly': {
    steps: [
      'Stand ahead of two low pulleys, palms forward by your hips.',
      'Scoop your hands up and in to upper-chest height.',
      'Lower them out and back under control.'
    ],
    mistakes: [
      'Curling the handles with the biceps.',
      'Leaning back to finish.'
    ]
  },
  'seated-cable-fly': {
    steps: [
      'Sit on an upright bench just ahead of two chest-high pulleys.',
      'Keep your shoulder blades on the pad and close your arms in front of you.',
      'Open wide, holding the bend in your elbows.'
    ],
    mistakes: [
      'Placing the bench so far forward that the shoulders are wrenched back.',
      'Letting the chest cave as the hands meet.'
    ]
  },
  'incline-cable-fly': {
    steps: [
      'Lie on an inclined bench between two low pulleys.',
      'Arc the handles together above your upper chest.',
      'Lower them out to the sides until level with your chest.'
    ],
    mistakes: [
      'Lining the cables up with the head instead of the chest.',
      'Resting the stacks at the bottom.'
    ]
  },
  'single-arm-cable-fly': {
    steps: [
      'Stand side-on to a shoulder-high pulley, handle in the near hand.',
      'Sweep that arm across past the middle of your chest.',
      'Return slowly with your hips and shoulders square.'
    ],
    mistakes: [
      'Turning the trunk to move the handle.',
      'Letting the arm be pulled behind the body.'
    ]
  }
};
