import {
  array,
  boolean,
  number,
  object,
  string,
  tuple,
  type InferType
} from 'yup';

import { ENTRY_LIMITS } from '@/engine/entry-limits';
import { LIFT_EVENT_TYPES } from '@/engine/history.types';
import { LOADINGS, MODELS, REP_PATTERNS, UNITS } from '@/engine/lift.types';
import type { SlotSettings } from '@/engine/lift.types';
import type { Prescription } from '@/engine/prescription.types';
import { RULE_NAMES } from '@/engine/rule-names';
import { customExerciseSchema } from '@/features/exercises/custom/custom-exercise.schema';
import { DAY_MS } from '@/lib/durations';

// Roomy bounds: they keep the engine's sums finite and its loops short.
const MOST_SETS = 200;
const HEAVIEST = 100_000;
const LAST_TIME = Date.UTC(2200, 0);
const LAST_DAY = LAST_TIME / DAY_MS;

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const id = string().matches(UUID).required();
const reference = string().max(100).nullable();
const text = string().max(2000).defined();
const oneOf = <T extends string>(values: readonly T[]) =>
  string().oneOf(values).required();
const upTo = (max: number) => number().min(0).max(max).required();
const whole = (max: number) => upTo(max).integer();
const weight = upTo(HEAVIEST);
const count = whole(ENTRY_LIMITS.seconds.max);
const time = whole(LAST_TIME);
const flag = boolean().isTrue();
const scheme = string()
  .matches(/^(linear|double|dup):\d{1,4}-\d{1,4}$/)
  .required();

const slot = object({
  model: oneOf(MODELS),
  sets: whole(MOST_SETS).min(1),
  repMin: count.min(1),
  repMax: count.min(1),
  unit: oneOf(UNITS),
  increment: weight.nullable(),
  startWeight: weight.nullable(),
  repPattern: oneOf(REP_PATTERNS),
  patternWeightStep: upTo(100),
  patternRepStep: whole(100),
  targetRpe: upTo(10),
  restSeconds: count.nullable(),
  warmups: boolean().required(),
  lastSetAmrap: boolean().required()
});

const loadRun = tuple([weight, weight, weight])
  .required()
  .test('run', ([from, step, to]) => from === to || (from < to && step > 0));

const plan = object({
  unit: oneOf(UNITS),
  slot: slot.required(),
  sets: array(
    object({
      weight,
      reps: count,
      targetRpe: upTo(10),
      step: whole(MOST_SETS).optional(),
      repsCut: flag
    }).required()
  )
    .min(1)
    .max(MOST_SETS)
    .required(),
  scheme,
  gymId: reference.required(),
  loading: oneOf(LOADINGS),
  loads: array(loadRun).min(1).max(5000).required(),
  increment: weight,
  base: weight,
  aim: count,
  repGoal: count.optional(),
  dupDay: number().oneOf([0, 1, 2]),
  ramp: number().oneOf([90, 95]),
  eased: string().oneOf(['trim', 'reshape', 'gym']),
  added: flag,
  setsScheme: flag,
  needsWeight: flag
});

const steps = array(
  object({
    ruleId: oneOf(Object.keys(RULE_NAMES)),
    inputs: array(object({ label: text, value: text }).required()).required(),
    formula: text,
    result: text
  }).required()
).required();

/** What the last column of our own export may hold. A file is untrusted, so each part is checked. */
export const OWN_DATA = {
  session: object({
    id,
    startedAt: time,
    endedAt: time.nullable(),
    day: whole(LAST_DAY),
    easing: oneOf(['trim', 'reshape'] as const).nullable(),
    gymId: reference,
    programId: reference,
    programDayId: reference
  }),
  lift: object({
    id,
    exerciseId: id,
    slotId: reference,
    supersetWithNext: boolean(),
    skipped: boolean(),
    skippedSets: array(whole(MOST_SETS)),
    /** The number of a `prescription` row. */
    plan: number()
  }),
  prescription: object({
    number: number().required(),
    plan: plan.required(),
    slot: slot.nullable().defined(),
    explanation: object({
      reason: text,
      shared: steps,
      sets: array(steps).required()
    })
      .nullable()
      .defined()
  }),
  exercise: customExerciseSchema([]).shape({
    id,
    archived: boolean().required(),
    aliases: array(text).required()
  }),
  note: object({ id }),
  choice: object({
    id,
    at: time,
    type: oneOf(LIFT_EVENT_TYPES),
    exerciseId: id,
    scheme,
    weight: weight.nullable(),
    unit: oneOf(UNITS),
    sessionId: id.nullable()
  })
};

export type OwnSession = InferType<typeof OWN_DATA.session>;
export type OwnLift = InferType<typeof OWN_DATA.lift>;
export type OwnChoice = InferType<typeof OWN_DATA.choice>;
export type OwnExercise = InferType<typeof OWN_DATA.exercise> & {
  name: string;
};
export interface OwnPrescription {
  number: number;
  plan: Prescription['plan'];
  slot: SlotSettings | null;
  explanation: Prescription['explanation'] | null;
}
