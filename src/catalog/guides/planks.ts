import type { ExerciseGuide } from '@/catalog/exercise.types';

export const PLANKS: Record<string, ExerciseGuide> = {
  plank: {
    steps: [
      'Rest on your forearms and toes, elbows under your shoulders.',
      'Tighten your glutes and stomach to make a straight line.',
      'Breathe steadily, and stop when the line breaks.'
    ],
    mistakes: ['Letting the hips sag or rise.', 'Holding the breath.']
  },
  'side-plank': {
    steps: [
      'Lie on your side with your elbow under your shoulder, feet stacked.',
      'Lift your hips in line with your head and heels.',
      'Hold, pushing the floor away.'
    ],
    mistakes: [
      'Rolling the chest toward the floor.',
      'Sinking into the lower shoulder.'
    ]
  },
  'hollow-hold': {
    steps: [
      'Lie down and flatten your lower back against the floor.',
      'Lift your shoulders and legs, arms reaching overhead.',
      'Hold the curve. Bend your knees to make it easier.'
    ],
    mistakes: [
      'Letting a gap open under the back.',
      'Jamming the chin into the chest.'
    ]
  },
  'l-sit': {
    steps: [
      'Support yourself on the bars with locked arms.',
      'Push your shoulders down and raise your legs to level.',
      'Hold with straight knees, or tuck them while you build up.'
    ],
    mistakes: ['Shrugging toward the ears.', 'Leaning back to lift the feet.']
  },
  'dead-bug': {
    steps: [
      'Lie with your arms up and knees bent above your hips.',
      'Breathe out as you lower one arm and the opposite leg.',
      'Bring them back and change sides.'
    ],
    mistakes: [
      'Letting the ribs and lower back lift.',
      'Moving too quickly to stay braced.'
    ]
  },
  'bird-dog': {
    steps: [
      'Kneel on all fours with a level back.',
      'Reach one arm forward and the opposite leg back.',
      'Pause, return and switch.'
    ],
    mistakes: [
      'Raising the leg above the hip.',
      'Tipping the pelvis to one side.'
    ]
  },
  'mountain-climber': {
    steps: [
      'Start at the top of a push-up.',
      'Drive one knee toward your chest.',
      'Swap legs in rhythm, shoulders over your hands.'
    ],
    mistakes: ['Bouncing the hips high.', 'Drifting back from the hands.']
  },
  'ab-wheel-rollout': {
    steps: [
      'Kneel with the wheel under your shoulders and your pelvis tucked.',
      'Roll forward as far as you can without arching.',
      'Pull back with your abs, arms straight.'
    ],
    mistakes: [
      'Letting the lower back collapse.',
      'Sitting the hips back first to return.'
    ]
  }
};
