import type { ExerciseGuide } from '@/catalog/exercise.types';

export const HINGES: Record<string, ExerciseGuide> = {
  'barbell-deadlift': {
    steps: [
      'Stand hip-width with the bar over the middle of your feet.',
      'Hinge, grip outside your legs and bring your shins to the bar.',
      'Flatten your back, brace and pull the slack out.',
      'Push the floor away and stand, bar against your legs.',
      'Lower by sending your hips back first.'
    ],
    mistakes: [
      'Jerking the bar with a rounded back.',
      'Letting it swing away from the shins.'
    ]
  },
  'barbell-sumo-deadlift': {
    steps: [
      'Stand wide, toes out and shins at the bar.',
      'Grip inside your legs and push your knees out.',
      'Brace, lift your chest and press the floor apart.',
      'Lock your hips and knees together, then lower.'
    ],
    mistakes: [
      'Letting the hips shoot up first.',
      'Standing wider than the knees can track.'
    ]
  },
  'barbell-romanian-deadlift': {
    steps: [
      'Stand holding the bar, knees slightly bent.',
      'Push your hips back and slide it down your thighs.',
      'Stop when your hamstrings are tight and your back is still flat.',
      'Drive your hips forward to stand.'
    ],
    mistakes: [
      'Bending the knees into a squat.',
      'Rounding the back to reach the floor.'
    ]
  },
  'barbell-stiff-leg-deadlift': {
    steps: [
      'Set up over the bar with high hips and almost straight knees.',
      'Flatten your back and lift by extending your hips.',
      'Lower to the floor, or as near as a flat back allows.'
    ],
    mistakes: [
      'Locking the knees hard.',
      'Letting the bar hang far in front of the feet.'
    ]
  },
  'barbell-deficit-deadlift': {
    steps: [
      'Stand on a firm platform 2 to 8 cm high, bar over mid-foot.',
      'Bend your knees a little more than usual and set your back.',
      'Drive with your legs to stand, then lower under control.'
    ],
    mistakes: [
      'Using a deficit too deep for a flat back.',
      'Starting with your usual deadlift weight.'
    ]
  },
  'snatch-grip-deadlift': {
    steps: [
      'Grip the bar very wide, using straps if you need them.',
      'Drop your hips and tighten your upper back.',
      'Stand, sweeping the bar in toward your hips.',
      'Lower it close to your legs.'
    ],
    mistakes: ['Letting the shoulders slump forward.', 'Bending the elbows.']
  },
  'trap-bar-deadlift': {
    steps: [
      'Stand in the middle of the bar and grip the centre of each handle.',
      'Lower your hips, flatten your back and brace.',
      'Push through your feet to stand tall.',
      'Set it down the same way.'
    ],
    mistakes: ['Leaning back at the top.', 'Letting the knees buckle inward.']
  },
  'rack-pull': {
    steps: [
      'Rest the bar on pins at about knee height.',
      'Hinge, grip it and take the slack out with a flat back.',
      'Drive your hips through to lockout.',
      'Lower it gently to the pins.'
    ],
    mistakes: [
      'Sliding the knees under the bar to hitch it up.',
      'Dropping it onto the pins.'
    ]
  },
  'barbell-good-morning': {
    steps: [
      'Hold a light bar firmly on your upper back, knees soft.',
      'Send your hips back and tip your trunk forward.',
      'Stop before your back rounds and squeeze your glutes to rise.'
    ],
    mistakes: [
      'Letting the bar roll onto the neck.',
      'Bowing from the waist with the hips still.'
    ]
  },
  'dumbbell-deadlift': {
    steps: [
      'Stand with the dumbbells at the sides of your thighs.',
      'Bend your hips and knees until they reach mid-shin.',
      'Stand up with a flat back and long arms.'
    ],
    mistakes: [
      'Rounding over to touch them down.',
      'Holding them out in front of the toes.'
    ]
  },
  'dumbbell-romanian-deadlift': {
    steps: [
      'Hold the dumbbells on the front of your thighs, knees unlocked.',
      'Hinge back until they pass your knees and your hamstrings stretch.',
      'Bring your hips forward to stand.'
    ],
    mistakes: [
      'Letting the weights drift from the legs.',
      'Looking up and arching the neck.'
    ]
  },
  'single-leg-dumbbell-romanian-deadlift': {
    steps: [
      'Stand on one slightly bent leg, holding the weight in front of you.',
      'Tip forward as the free leg reaches straight back.',
      'Stop near mid-shin and stand with your hips level.'
    ],
    mistakes: [
      'Opening the hip of the raised leg.',
      'Reaching down with the shoulder.'
    ]
  },
  'kettlebell-deadlift': {
    steps: [
      'Stand with the kettlebell between your ankles.',
      'Push your hips back and take the handle in both hands.',
      'Stand tall, then return it to the same spot.'
    ],
    mistakes: [
      'Starting with the bell ahead of the toes.',
      'Bending the arms to lift it.'
    ]
  },
  'kettlebell-swing': {
    steps: [
      'Hinge and hike the kettlebell back between your thighs.',
      'Snap your hips forward so that it floats to chest height.',
      'Let it fall, hinging only as your arms reach your body.'
    ],
    mistakes: [
      'Squatting instead of hinging.',
      'Lifting the bell with the shoulders.'
    ]
  },
  'smith-machine-romanian-deadlift': {
    steps: [
      'Unhook the bar with it touching your thighs.',
      'Move your hips back as it slides to below your knees.',
      'Stand by pressing your hips toward the bar.'
    ],
    mistakes: [
      'Standing too far from the track.',
      'Following the bar down after the hips have stopped.'
    ]
  },
  'cable-pull-through': {
    steps: [
      'Face away from a low pulley, holding a rope between your legs.',
      'Step forward, then let it draw your hips back.',
      'Squeeze your glutes to stand straight.'
    ],
    mistakes: ['Pulling with the arms.', 'Overarching at the finish.']
  },
  'single-leg-romanian-deadlift': {
    steps: [
      'Balance on one leg with a soft knee.',
      'Hinge until your trunk and free leg are nearly level.',
      'Return upright using the standing hip.'
    ],
    mistakes: [
      'Letting the back leg hang while the chest drops.',
      'Rushing and losing balance.'
    ]
  }
};
