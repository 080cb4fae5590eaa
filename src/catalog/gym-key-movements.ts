import type { MovementPattern } from '@/catalog/movement-patterns';
import type { Muscle } from '@/engine/muscle.types';

/** What it takes to train a muscle fully, by name. Any one pattern does a movement's job. */
export const KEY_MOVEMENTS: Record<
  Muscle,
  Record<string, readonly MovementPattern[]>
> = {
  chest: {
    'flat press': ['horizontal-press'],
    'incline press, fly or dip': ['incline-press', 'chest-fly', 'dip']
  },
  'front-delts': { 'overhead press': ['vertical-press'] },
  'side-delts': { 'lateral raise': ['lateral-raise'] },
  'rear-delts': { 'reverse fly': ['reverse-fly'] },
  biceps: { curl: ['curl'] },
  triceps: { extension: ['triceps-extension'] },
  forearms: { 'wrist or reverse curl': ['grip', 'curl'] },
  traps: { shrug: ['shrug'] },
  'upper-back': { row: ['horizontal-pull'] },
  lats: { 'vertical pull': ['vertical-pull'], row: ['horizontal-pull'] },
  'lower-back': { 'deadlift or extension': ['hinge', 'back-extension'] },
  abs: { crunch: ['crunch', 'leg-raise'] },
  obliques: { 'twist or side bend': ['rotation', 'side-bend'] },
  glutes: {
    'squat or lunge': ['squat', 'lunge'],
    'hinge or hip thrust': ['hinge', 'hip-extension']
  },
  abductors: { abduction: ['hip-abduction'] },
  adductors: {
    'adduction or wide stance': ['hip-adduction', 'squat', 'lunge', 'hinge']
  },
  quads: { squat: ['squat'], 'lunge or extension': ['lunge', 'leg-extension'] },
  hamstrings: { hinge: ['hinge'], 'leg curl': ['leg-curl'] },
  calves: { 'calf raise': ['calf-raise'] }
};
