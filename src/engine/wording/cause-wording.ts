import type { LiftPlan } from '@/engine/prescription.types';
import type { RuleId } from '@/engine/rule-names';
import type { Cause, SchemeState } from '@/engine/training-state';
import type { phrasesFor } from '@/engine/wording/phrases';

export interface CauseContext extends Cause {
  plan: LiftPlan;
  scheme: SchemeState;
  say: ReturnType<typeof phrasesFor>;
}

export interface CauseWords {
  /** Left out where the rule is the lift's own model. */
  ruleId?: RuleId;
  reason: string;
  inputs: Record<string, string>;
  formula: string;
}

export type CauseWording = (context: CauseContext) => CauseWords;
