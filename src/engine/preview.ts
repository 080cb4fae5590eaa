import type { LoggedSet } from '@/engine/history.types';
import { applyLift } from '@/engine/history/apply-lift';
import { breaksByDay } from '@/engine/history/breaks';
import { copyLift, liftIn } from '@/engine/history/drafts';
import { planLift } from '@/engine/planning/plan-lift';
import type { LiftRequest } from '@/engine/planning/planning.types';
import type { LiftPlan } from '@/engine/prescription.types';
import type { TrainingState } from '@/engine/training-state';

interface PreviewRequest extends Omit<LiftRequest, 'day' | 'easing'> {
  count: number;
  /** Today. With it, a lifter back from a break sees the ramp. */
  day?: number;
}

/** The sets of a lifter who does exactly what the plan asks. */
export function setsAsPlanned(plan: LiftPlan): LoggedSet[] {
  const timed = plan.loading === 'timed';
  return plan.sets.map(({ weight, reps }, plannedIndex) => ({
    kind: 'working',
    plannedIndex,
    weight,
    unit: plan.unit,
    reps: timed ? 0 : reps,
    seconds: timed ? reps : null,
    rpe: null,
    adjustmentUndone: false
  }));
}

/** The plans of a lift's next `count` sessions, if every rep is made. */
export function previewSessions(request: PreviewRequest): LiftPlan[] {
  const { state, exercise, gym, slot, count } = request;
  const day = request.day ?? state.lastSession?.day ?? 0;
  const breaks = breaksByDay(state, day);
  const known = state.lifts[exercise.id];
  const draft: TrainingState = { lastSession: null, breaks, lifts: {} };
  if (known) draft.lifts[exercise.id] = copyLift(known);
  const lift = liftIn(draft, exercise.id);
  lift.loading = exercise.loading;

  const plans: LiftPlan[] = [];
  for (let index = 0; index < count; index++) {
    const { plan } = planLift({ state: draft, exercise, gym, slot, day });
    plans.push(plan);
    const when = { sessionId: `preview ${index}`, day, breaks };
    applyLift(lift, plan, setsAsPlanned(plan), when);
  }
  return plans;
}
