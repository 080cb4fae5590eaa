import type { SlotSettings, Unit } from '@/engine/lift.types';

export type Easing = 'trim' | 'reshape';

/** One rule's part in a number, made together with that number. */
export interface RuleStep {
  ruleId: string;
  inputs: readonly { label: string; value: string }[];
  formula: string;
  result: string;
}

export interface PlannedSet {
  weight: number;
  /** Seconds for a timed lift. */
  reps: number;
  targetRpe: number;
}

/** Everything that judging a lift needs, kept with the session as JSON. */
export interface LiftPlan {
  unit: Unit;
  slot: SlotSettings;
  sets: readonly PlannedSet[];
}

export interface Prescription {
  plan: LiftPlan;
  /** Kept apart from the plan, so that a replay never reads it. */
  explanation: readonly (readonly RuleStep[])[];
}
