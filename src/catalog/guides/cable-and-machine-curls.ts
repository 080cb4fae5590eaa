import type { ExerciseGuide } from '@/catalog/exercise.types';

export const CABLE_AND_MACHINE_CURLS: Record<string, ExerciseGuide> = {
  'cable-curl': {
    steps: [
      'Face a low pulley holding a bar underhand.',
      'Curl it to your chest with your elbows still.',
      'Lower while keeping the stack off its rest.'
    ],
    mistakes: [
      'Leaning back against the cable.',
      'Stopping short of straight arms.'
    ]
  },
  'cable-hammer-curl': {
    steps: [
      'Hold a rope on a low pulley, thumbs under its ends.',
      'Curl toward your shoulders, palms facing each other.',
      'Let your arms straighten fully.'
    ],
    mistakes: [
      'Flicking the wrists at the top.',
      'Letting the elbows drift outward.'
    ]
  },
  'single-arm-cable-curl': {
    steps: [
      'Face a low pulley with a handle in one hand, palm up.',
      'Bend the elbow until your hand nears your shoulder.',
      'Lower it with your chest square.'
    ],
    mistakes: [
      'Pulling the elbow behind the body.',
      'Dropping the shoulder toward the handle.'
    ]
  },
  'bayesian-cable-curl': {
    steps: [
      'Face away from a low pulley and step out until your arm is drawn behind you.',
      'Curl the handle forward, elbow staying back.',
      'Ease into the stretch again.'
    ],
    mistakes: [
      'Swinging the elbow ahead of the ribs.',
      'Letting the cable twist the trunk.'
    ]
  },
  'high-cable-curl': {
    steps: [
      'Stand between two high pulleys with your arms out, palms up.',
      'Curl the handles toward your ears.',
      'Straighten your arms, keeping them at shoulder height.'
    ],
    mistakes: ['Dropping the elbows.', 'Ducking the head forward.']
  },
  'cable-reverse-curl': {
    steps: [
      'Grip a bar on a low pulley with palms down.',
      'Bend your elbows until your knuckles face your shoulders.',
      'Resist the cable back to your thighs.'
    ],
    mistakes: [
      'Letting the cable bend the wrists.',
      'Shrugging as the bar rises.'
    ]
  },
  'cable-preacher-curl': {
    steps: [
      'Place a preacher bench facing a low pulley.',
      'With your arms on the pad, curl the bar toward your chin.',
      'Lower until just short of locked elbows.'
    ],
    mistakes: [
      'Sitting so close that the stack rests early.',
      'Standing up off the seat to finish.'
    ]
  },
  'machine-preacher-curl': {
    steps: [
      'Adjust the seat until your elbows line up with the pivot.',
      'Curl the handles with your upper arms flat on the pad.',
      'Lower them gently to near straight.'
    ],
    mistakes: [
      'Lifting the elbows off the pad.',
      'Letting the weight snap the arms open.'
    ]
  },
  'suspension-curl': {
    steps: [
      'Lean back on the straps with straight arms, palms up.',
      'Bend your elbows to bring your hands to your temples.',
      'Lower your body as one plank.'
    ],
    mistakes: ['Dropping the elbows into a row.', 'Breaking at the hips.']
  }
};
