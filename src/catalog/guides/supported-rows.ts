import type { ExerciseGuide } from '@/catalog/exercise.types';

export const SUPPORTED_ROWS: Record<string, ExerciseGuide> = {
  'seated-cable-row': {
    steps: [
      'Sit with your feet on the plates, knees soft and back tall.',
      'Pull the handle to your stomach, elbows close.',
      'Reach forward until your shoulder blades part.'
    ],
    mistakes: [
      'Swinging far back and forth.',
      'Rolling the shoulders forward at the finish.'
    ]
  },
  'wide-grip-seated-cable-row': {
    steps: [
      'Take a long bar overhand, wider than your shoulders.',
      'Row it to your lower chest with your elbows out.',
      'Straighten your arms, sitting upright.'
    ],
    mistakes: [
      'Dropping the elbows to the sides.',
      'Curling the wrists to touch the chest.'
    ]
  },
  'single-arm-seated-cable-row': {
    steps: [
      'Sit square to the pulley with a single handle.',
      'Draw your elbow back beside your waist.',
      'Let the arm and shoulder blade travel all the way forward.'
    ],
    mistakes: ['Spinning the trunk to finish.', 'Leaning to the working side.']
  },
  'standing-cable-row': {
    steps: [
      'Face a waist-high pulley and step back with bent knees.',
      'Brace and pull the handle to your stomach.',
      'Extend your arms without being drawn forward.'
    ],
    mistakes: [
      'Standing with locked knees.',
      'Falling backward to start the pull.'
    ]
  },
  'half-kneeling-cable-high-row': {
    steps: [
      'Kneel on one knee facing a high pulley, handle on the side of that knee.',
      'Pull your elbow down and back to your ribs.',
      'Reach up along the cable for a full stretch.'
    ],
    mistakes: [
      'Sitting back onto the heel.',
      'Keeping the shoulder hunched while pulling.'
    ]
  },
  'machine-row': {
    steps: [
      'Set the chest pad so that you only just reach the handles.',
      'Pull them back until your elbows pass your trunk.',
      'Return to long arms with your chest on the pad.'
    ],
    mistakes: [
      'Pushing away from the pad with the legs.',
      'Sitting so low that the pull becomes a shrug.'
    ]
  },
  'single-arm-machine-row': {
    steps: [
      'Sit against the pad and steady yourself with your free hand.',
      'Row one handle to your side.',
      'Let it draw your shoulder forward before the next rep.'
    ],
    mistakes: ['Turning off the pad.', 'Letting the lever crash onto its stop.']
  },
  'machine-high-row': {
    steps: [
      'Lock your thighs under the pads and reach up for the handles.',
      'Drive your elbows down and back toward your hips.',
      'Let your arms rise until your lats stretch.'
    ],
    mistakes: [
      'Lying back to move the weight.',
      'Stopping with the elbows still in front.'
    ]
  },
  'chest-supported-t-bar-row': {
    steps: [
      'Set the footplate so that your upper chest is at the top of the pad.',
      'Lift the lever off its rest.',
      'Row until your shoulder blades meet, then lower fully.'
    ],
    mistakes: [
      'Heaving the chest off the pad.',
      'Adding plates until the reps are half length.'
    ]
  },
  'smith-machine-row': {
    steps: [
      'Stand close to the bar, unhook it and hinge with a flat back.',
      'Pull it up the track to your upper stomach.',
      'Lower it to below your knees.'
    ],
    mistakes: [
      'Standing so far back that the bar meets the chest.',
      'Extending the hips on every pull.'
    ]
  },
  'inverted-row': {
    steps: [
      'Fix a bar at waist height and hang beneath it, heels on the floor.',
      'Keep your body straight and pull your chest to the bar.',
      'Lower to straight arms.'
    ],
    mistakes: ['Letting the hips hang.', 'Pulling toward the throat.']
  },
  'suspension-row': {
    steps: [
      'Hold the handles and walk your feet forward until you lean back.',
      'Pull your chest up between your hands.',
      'Lower in one piece. Move your feet further forward to make it harder.'
    ],
    mistakes: [
      'Thrusting the hips to rise.',
      'Letting the straps go slack at the top.'
    ]
  }
};
