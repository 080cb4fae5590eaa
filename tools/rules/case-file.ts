import { array, boolean, lazy, number, object, string } from 'yup';
import type { InferType } from 'yup';

import { ENTRY_LIMITS, isWithinLimits } from '@/engine/entry-limits';
import { SET_KINDS, type SetKind } from '@/engine/history.types';
import {
  EQUIPMENT,
  LOADINGS,
  MODELS,
  REP_PATTERNS,
  UNITS
} from '@/engine/lift.types';

export const AS_PRESCRIBED = 'as prescribed';

const MOST_SETS = 100;
const FIGURE = String.raw`(\d+(?:\.\d+)?)`;
const SET_PATTERN = new RegExp(
  String.raw`^(?:(\w+)\s+)?${FIGURE}\s*[x×]\s*(\d+)(?:\s*@\s*${FIGURE})?$`
);

export interface WrittenSet {
  kind: SetKind;
  weight: number;
  reps: number;
  rpe: number | null;
}

/** Reads `100x5`, `100x5@9.5` or `drop 60x10`. On a timed lift the count is seconds. */
export function parseSet(text: string, timed: boolean): WrittenSet {
  const [, name = 'working', weight, reps, rpe] =
    SET_PATTERN.exec(text.trim()) ?? [];
  const kind = SET_KINDS.find(known => known === name);
  if (!kind || weight === undefined) {
    throw new Error(
      `"${text}" is not a set like 100x5, 100x5@9.5 or drop 60x10`
    );
  }
  const within = (field: keyof typeof ENTRY_LIMITS, figure?: string) => {
    const { min, max, step } = ENTRY_LIMITS[field];
    if (isWithinLimits(field, Number(figure))) return Number(figure);
    const steps = step ? ` in steps of ${step}` : '';
    throw new Error(`"${text}": ${field} must be ${min} to ${max}${steps}`);
  };
  return {
    kind,
    weight: within('weight', weight),
    reps: within(timed ? 'seconds' : 'reps', reps),
    rpe: rpe === undefined ? null : within('rpe', rpe)
  };
}

const weight = number().min(0).max(ENTRY_LIMITS.weight.max);
const weights = array(weight.required().positive()).max(200);
const count = number().integer().min(1).max(ENTRY_LIMITS.seconds.max);

const gym = object({
  unit: string().oneOf(UNITS).required(),
  barWeight: weight,
  plates: weights,
  dumbbells: weights,
  stackStep: weight
});

const visit = {
  day: number().integer().min(0).required(),
  readiness: number().min(0).max(100).nullable(),
  gym: gym.default(undefined).optional(),
  undo: boolean(),
  log: lazy(value =>
    typeof value === 'string'
      ? string().oneOf([AS_PRESCRIBED])
      : array(string().required()).max(MOST_SETS)
  )
};

const ruleCase = object({
  name: string(),
  gym: gym.required(),
  lift: object({
    equipment: string().oneOf(EQUIPMENT).required(),
    loading: string().oneOf(LOADINGS),
    loaded: boolean(),
    model: string().oneOf(MODELS).required(),
    sets: count.max(MOST_SETS).required(),
    repMin: count.required(),
    repMax: count
      .required()
      .test(
        'range',
        '${path} must not be under repMin',
        (value, { parent }) => !(value < parent.repMin)
      ),
    increment: weight.nullable(),
    startWeight: weight.nullable(),
    repPattern: string().oneOf(REP_PATTERNS),
    patternWeightStep: number().min(0).max(100),
    patternRepStep: number().integer().min(0),
    targetRpe: number().min(ENTRY_LIMITS.rpe.min).max(ENTRY_LIMITS.rpe.max),
    lastSetAmrap: boolean(),
    barWeight: weight,
    step: weight
  }).required(),
  sessions: array(object(visit).required()),
  ask: object(visit).required()
}).required();

export type RuleCase = InferType<typeof ruleCase>;

/** Throws an error that names the field at fault. */
export function parseCase(value: unknown): RuleCase {
  return ruleCase.validateSync(value, { strict: true });
}
