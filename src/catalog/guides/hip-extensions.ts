import type { ExerciseGuide } from '@/catalog/exercise.types';

export const HIP_EXTENSIONS: Record<string, ExerciseGuide> = {
  'barbell-hip-thrust': {
    steps: [
      'Sit with your shoulder blades on the edge of a fixed bench, a padded bar across your hips.',
      'Plant your feet so that your shins will be upright at the top.',
      'Lift your hips until your trunk is level, chin tucked.',
      'Squeeze and lower.'
    ],
    mistakes: [
      'Arching the back instead of extending the hips.',
      'Pushing through the toes.'
    ]
  },
  'barbell-glute-bridge': {
    steps: [
      'Lie on the floor and roll a padded bar over your hips.',
      'Hold it in place and bring your heels in.',
      'Raise your hips in line with your knees and shoulders, then lower.'
    ],
    mistakes: [
      'Letting the bar roll toward the stomach.',
      'Pushing the weight onto the neck.'
    ]
  },
  'dumbbell-hip-thrust': {
    steps: [
      'Lean your upper back on a bench and hold a dumbbell across your hips.',
      'Drive through your heels until your thighs are level.',
      'Lower your hips toward the floor.'
    ],
    mistakes: ['Stopping short of straight hips.', 'Throwing the head back.']
  },
  'machine-hip-thrust': {
    steps: [
      'Settle against the back pad and fasten the belt low on your hips.',
      'Push the platform away until your hips are straight.',
      'Hold briefly and lower with control.'
    ],
    mistakes: [
      'Placing the feet so far out that the hamstrings take over.',
      'Rebounding off the bottom stop.'
    ]
  },
  'smith-machine-hip-thrust': {
    steps: [
      'Place a bench so that the padded bar lies in your hip crease.',
      'Set the stops, unhook and thrust until your trunk is level.',
      'Lower with your ribs down.'
    ],
    mistakes: [
      'Using a bench that can slide away.',
      'Letting the bar turn back onto its hooks mid-set.'
    ]
  },
  'machine-glute-kickback': {
    steps: [
      'Brace on the pads and put one foot on the plate.',
      'Press it back until your thigh is in line with your trunk.',
      'Bring the knee forward slowly.'
    ],
    mistakes: [
      'Hollowing the lower back.',
      'Kicking the plate and letting it fly.'
    ]
  },
  'cable-glute-kickback': {
    steps: [
      'Strap a low cable to one ankle, face the tower and lean on it.',
      'Sweep that leg back from the hip.',
      'Squeeze, then return until it passes the other leg.'
    ],
    mistakes: [
      'Swinging higher than the hip can extend.',
      'Turning the pelvis outward.'
    ]
  },
  'glute-bridge': {
    steps: [
      'Lie on your back with your knees bent and heels near your hips.',
      'Squeeze your glutes and lift your hips into a straight line.',
      'Lower until you brush the floor.'
    ],
    mistakes: [
      'Lifting with the lower back.',
      'Letting the knees fall together.'
    ]
  },
  'single-leg-glute-bridge': {
    steps: [
      'Lie with one foot planted and the other leg raised.',
      'Press through the planted heel to lift your hips.',
      'Lower with both sides of your pelvis even.'
    ],
    mistakes: [
      'Letting the free hip drop.',
      'Swinging the raised leg for help.'
    ]
  },
  'single-leg-hip-thrust': {
    steps: [
      'Rest your shoulder blades on a bench and lift one knee.',
      'Push through the other foot until your hips are level with your chest.',
      'Sink back down slowly.'
    ],
    mistakes: ['Levering up with the elbows.', 'Twisting toward the free side.']
  },
  'donkey-kick': {
    steps: [
      'Start on your hands and knees with a flat back.',
      'Keep one knee bent and press that sole toward the ceiling.',
      'Stop when the thigh is level and bring it down.'
    ],
    mistakes: [
      'Sagging at the waist to kick higher.',
      'Shifting the body over the supporting knee.'
    ]
  }
};
