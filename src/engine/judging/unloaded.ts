import { holdCause, type Turn } from '@/engine/judging/turn';
import { moreReps } from '@/engine/loading/reps-instead';
import type { CauseKind } from '@/engine/training-state';

export function judgeUnloaded(turn: Turn): CauseKind {
  const { plan, verdict, scheme } = turn;
  if (verdict === 'strike') scheme.strikes += 1;
  if (verdict !== 'hit') return holdCause(turn);

  scheme.strikes = 0;
  if (plan.ramp) return 'ramp-step';
  if (plan.aim >= plan.slot.repMax) return 'reps-topped';
  scheme.reps = Math.min(plan.slot.repMax, moreReps(plan.loading, plan.aim));
  scheme.cause.reps = plan.aim;
  return 'rep-added';
}
