import * as v from 'valibot';

import {
  LOADINGS,
  MODELS,
  REP_PATTERNS,
  UNITS,
  type SlotSettings
} from '@/engine/lift.types';
import type {
  Explanation,
  LiftPlan,
  PlannedSet,
  RuleStep
} from '@/engine/prescription.types';
import { RULE_NAMES, type RuleId } from '@/engine/rule-names';
import { decimal, flag, shapeOf, text } from '@/sync-protocol/fields.schema';

export const unit = v.picklist(UNITS);
const marker = v.optional(v.literal(true));

export const slotFields = {
  model: v.picklist(MODELS),
  sets: decimal,
  repMin: decimal,
  repMax: decimal,
  unit,
  increment: v.nullable(decimal),
  startWeight: v.nullable(decimal),
  repPattern: v.picklist(REP_PATTERNS),
  patternWeightStep: decimal,
  patternRepStep: decimal,
  targetRpe: decimal,
  restSeconds: v.nullable(decimal),
  warmups: flag,
  lastSetAmrap: flag
};

export const slotSchema = shapeOf<SlotSettings>()(slotFields);

const plannedSet = shapeOf<PlannedSet>()({
  weight: decimal,
  reps: decimal,
  targetRpe: decimal,
  step: v.optional(decimal),
  repsCut: marker
});

const loadRun = v.pipe(
  v.strictTuple([decimal, decimal, decimal]),
  v.readonly()
);

export const planSchema = shapeOf<LiftPlan>()({
  unit,
  slot: slotSchema,
  sets: v.array(plannedSet),
  scheme: text,
  gymId: text,
  loading: v.picklist(LOADINGS),
  loads: v.tupleWithRest([loadRun], loadRun),
  increment: decimal,
  base: decimal,
  aim: decimal,
  repGoal: v.optional(decimal),
  dupDay: v.optional(v.picklist([0, 1, 2])),
  ramp: v.optional(v.picklist([90, 95])),
  eased: v.optional(v.picklist(['trim', 'reshape', 'gym'])),
  added: marker,
  setsScheme: marker,
  needsWeight: marker
});

const steps = v.pipe(
  v.array(
    shapeOf<RuleStep>()({
      ruleId: v.picklist(Object.keys(RULE_NAMES) as RuleId[]),
      inputs: v.array(v.strictObject({ label: text, value: text })),
      formula: text,
      result: text
    })
  ),
  v.readonly()
);

export const explanationSchema = shapeOf<Explanation>()({
  reason: text,
  shared: steps,
  sets: v.array(steps)
});
