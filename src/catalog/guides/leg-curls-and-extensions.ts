import type { ExerciseGuide } from '@/catalog/exercise.types';

export const LEG_CURLS_AND_EXTENSIONS: Record<string, ExerciseGuide> = {
  'leg-extension': {
    steps: [
      'Line your knees up with the pivot, the pad just above your ankles.',
      'Hold the handles and straighten your legs.',
      'Lower until your knees are fully bent.'
    ],
    mistakes: ['Kicking the weight up.', 'Lifting the hips off the seat.']
  },
  'single-leg-extension': {
    steps: [
      'Sit back with one shin behind the pad and the other leg clear.',
      'Extend that knee completely.',
      'Lower slowly, toes pointing up.'
    ],
    mistakes: [
      'Leaning away from the working leg.',
      'Giving the weaker side a shorter range.'
    ]
  },
  'sissy-squat': {
    steps: [
      'Hold a support and rise onto the balls of your feet.',
      'Send your knees forward while leaning back, hips straight.',
      'Go only as low as you can control and push back up.'
    ],
    mistakes: [
      'Folding at the hips.',
      'Dropping deep before the knees are used to it.'
    ]
  },
  'reverse-nordic-curl': {
    steps: [
      'Kneel upright on a mat with your glutes tight.',
      'Lean back in one line from knees to head.',
      'Pull yourself upright with your thighs.'
    ],
    mistakes: ['Sitting onto the heels.', 'Bending backward at the waist.']
  },
  'seated-leg-curl': {
    steps: [
      'Align your knees with the pivot and clamp the thigh pad down.',
      'Pull your heels under the seat.',
      'Let your legs straighten slowly.'
    ],
    mistakes: ['Leaving the thigh pad loose.', 'Sliding forward in the seat.']
  },
  'lying-leg-curl': {
    steps: [
      'Lie face-down, knees just off the bench and the roller above your heels.',
      'Curl your heels toward your glutes.',
      'Lower until your legs are almost straight.'
    ],
    mistakes: [
      'Hiking the hips off the pad.',
      'Letting the weight drop onto straight knees.'
    ]
  },
  'cable-leg-curl': {
    steps: [
      'Face a low pulley with a cuff on one ankle, holding the tower.',
      'Bend that knee to lift your heel behind you.',
      'Straighten it with your thighs side by side.'
    ],
    mistakes: [
      'Letting the knee travel forward.',
      'Arching the back to finish.'
    ]
  },
  'dumbbell-leg-curl': {
    steps: [
      'Lie face-down on a bench and have a dumbbell placed between your feet.',
      'Clamp it and bend your knees until your shins are nearly upright.',
      'Lower it slowly.'
    ],
    mistakes: [
      'Curling past vertical, where the weight can fall on you.',
      'Relaxing the feet at the bottom.'
    ]
  },
  'nordic-curl': {
    steps: [
      'Kneel on a pad with your ankles held down securely.',
      'Lean forward as slowly as you can, hips straight.',
      'Catch yourself with your hands.',
      'Push off just enough for your hamstrings to pull you up.'
    ],
    mistakes: ['Breaking at the hips.', 'Doing many reps in the first weeks.']
  },
  'glute-ham-raise': {
    steps: [
      'Fix your feet against the plate, knees just behind the top of the pad.',
      'From upright, straighten your knees until your body is level.',
      'Press your toes into the plate and curl yourself back up.'
    ],
    mistakes: [
      'Leading with an arched back.',
      'Pushing the hips back to shorten the lever.'
    ]
  },
  'sliding-leg-curl': {
    steps: [
      'Lie on your back with your heels on sliders or a towel.',
      'Lift your hips and slide your feet away.',
      'Drag your heels back in, hips staying up.'
    ],
    mistakes: [
      'Letting the hips drop as the heels return.',
      'Shooting the legs out too quickly.'
    ]
  }
};
