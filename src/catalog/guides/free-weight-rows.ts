import type { ExerciseGuide } from '@/catalog/exercise.types';

export const FREE_WEIGHT_ROWS: Record<string, ExerciseGuide> = {
  'barbell-row': {
    steps: [
      'Hold the bar overhand and hinge until your trunk is 30 to 45 degrees above level.',
      'Brace with a flat back and soft knees.',
      'Pull the bar to your lower ribs.',
      'Lower to straight arms at the same back angle.'
    ],
    mistakes: ['Standing taller with each rep.', 'Rounding the lower back.']
  },
  'pendlay-row': {
    steps: [
      'Set up over the bar with your back flat and level with the floor.',
      'Pull it fast to your lower chest.',
      'Return it to the floor and brace again before the next rep.'
    ],
    mistakes: [
      'Throwing the trunk up with the bar.',
      'Bouncing the plates between reps.'
    ]
  },
  'barbell-underhand-row': {
    steps: [
      'Grip the bar palms-forward at shoulder width and hinge to about 45 degrees.',
      'Draw it along your thighs to your navel, elbows close.',
      'Lower until your arms are long.'
    ],
    mistakes: [
      'Curling the bar up.',
      'Jerking from slack arms, which strains the biceps.'
    ]
  },
  'barbell-seal-row': {
    steps: [
      'Lie face-down on a firmly raised bench with the bar below your chest.',
      'Row it to the underside of the bench.',
      'Lower until your shoulder blades spread.'
    ],
    mistakes: [
      'Kicking the legs to help.',
      'Setting the bench too low for straight arms.'
    ]
  },
  'barbell-incline-row': {
    steps: [
      'Lie chest-down on an inclined bench and take the bar from beneath it.',
      'Pull your elbows back until the bar nears the bench.',
      'Let it down to a full hang.'
    ],
    mistakes: ['Rearing up off the pad.', 'Crashing the bar into the frame.']
  },
  't-bar-row': {
    steps: [
      'Straddle a landmine bar and hook a close handle under it, behind the plates.',
      'Hinge with a flat back and lift it clear of the floor.',
      'Pull the handle to your upper stomach, then lower.'
    ],
    mistakes: [
      'Using plates so large that they cut the range short.',
      'Driving the weight up with the legs.'
    ]
  },
  'meadows-row': {
    steps: [
      'Stand side-on to the end of a landmine bar, feet staggered.',
      'Hinge, rest your free forearm on your front thigh and grip the sleeve overhand.',
      'Row with your elbow out, then lower into a stretch.'
    ],
    mistakes: ['Twisting the chest open.', 'Standing too far from the bar.']
  },
  'single-arm-dumbbell-row': {
    steps: [
      'Put one knee and hand on a bench, back flat.',
      'Let the dumbbell hang below your other shoulder.',
      'Pull it toward your hip.',
      'Lower until the shoulder blade slides forward.'
    ],
    mistakes: [
      'Wrenching the trunk around to lift.',
      'Pulling up to the armpit with the biceps.'
    ]
  },
  'dumbbell-bent-over-row': {
    steps: [
      'Push your hips back until the dumbbells hang at your knees.',
      'Row both to the sides of your waist.',
      'Lower them while holding the hinge.'
    ],
    mistakes: ['Hunching the back.', 'Shrugging the weights up.']
  },
  'dumbbell-rear-delt-row': {
    steps: [
      'Hinge until your back is nearly level, palms facing your legs.',
      'Pull your elbows up and wide, in line with your shoulders.',
      'Lower from chest height to a hang.'
    ],
    mistakes: [
      'Tucking the elbows to the ribs.',
      'Using the weight of an ordinary row.'
    ]
  },
  'chest-supported-dumbbell-row': {
    steps: [
      'Lie face-down on a bench set to 30 to 45 degrees.',
      'Row the dumbbells to your ribs and squeeze your shoulder blades.',
      'Lower until your shoulders wrap around the pad.'
    ],
    mistakes: ['Arching off the bench.', 'Skipping the stretch at the bottom.']
  },
  'renegade-row': {
    steps: [
      'Take a plank on two flat-sided dumbbells, feet wide.',
      'Push one into the floor and row the other to your ribs.',
      'Set it down gently and change sides.'
    ],
    mistakes: ['Swivelling the hips.', 'Using round dumbbells that can roll.']
  },
  'kettlebell-row': {
    steps: [
      'Take a split stance, hinge and rest one forearm on your front thigh.',
      'Pull the kettlebell back to your hip with the other arm.',
      'Lower it beside your front foot.'
    ],
    mistakes: ['Letting the bell swing.', 'Rounding over to reach the floor.']
  }
};
