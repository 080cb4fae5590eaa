import type { LiftPlan } from '@/engine/prescription.types';
import { previewDays } from '@/engine/preview-days';
import type { ProgramDay } from '@/engine/program.types';
import { applyEvent } from '@/engine/replay';
import { dueDay, type LastTrained } from '@/features/programs/next-day';
import { liftsOf } from '@/features/programs/overview/week-totals';
import type { PlanningContext } from '@/features/programs/planning-context.repository';
import {
  weightEvents,
  type WeightChoice
} from '@/features/programs/preview/weight-choices';
import { inWeekOrder } from '@/features/programs/weekdays';

const PREVIEWED_SESSIONS = 6;

export interface ComingSession {
  day: ProgramDay;
  plan: LiftPlan;
}

export interface LiftPreview {
  /** This slot, the next time that its day comes up. */
  next: LiftPlan;
  /** The lift's next sessions, on every day that has the same exercise and scheme. */
  coming: ComingSession[];
  trained: boolean;
}

/** By slot id. */
export type ProgramPreview = ReadonlyMap<string, LiftPreview>;

interface Outset {
  context: PlanningContext;
  last: LastTrained | null;
  today: number;
}

/** Runs the program forward from the day that is due, as if it were saved now. */
export function previewProgram(
  days: readonly ProgramDay[],
  { context, last, today }: Outset,
  choices: readonly WeightChoice[] = []
): ProgramPreview {
  const { gym, exercises } = context;
  const state = weightEvents(choices).reduce(
    (before, event) => applyEvent(before, { ...event, id: '', at: context.at }),
    context.state
  );
  const week = inWeekOrder(days);
  const dueId = dueDay(days, last, today)?.day.id;
  const first = week.findIndex(({ id }) => id === dueId);
  const round = [...week.slice(first), ...week.slice(0, first)].map(day => ({
    day,
    lifts: liftsOf(day, exercises)
  }));
  const turns = Array.from({ length: PREVIEWED_SESSIONS }, () => round).flat();
  const sessions = turns.map(({ lifts }) => lifts);
  const plans = previewDays({ state, gym, day: today, sessions });

  const previews = new Map<string, LiftPreview>();
  const byLift = new Map<string, (ComingSession & { turn: number })[]>();
  turns.forEach(({ day, lifts }, turn) =>
    lifts.forEach(({ slot }, index) => {
      const plan = plans[turn]?.[index];
      if (!plan) return;
      const key = slot.exerciseId + plan.scheme;
      const coming = byLift.get(key) ?? [];
      byLift.set(key, coming);
      if (coming.length < PREVIEWED_SESSIONS && coming.at(-1)?.turn !== turn) {
        coming.push({ day, plan, turn });
      }
      if (previews.has(slot.id)) return;
      const trained = (state.lifts[slot.exerciseId]?.sessions ?? 0) > 0;
      previews.set(slot.id, { next: plan, coming, trained });
    })
  );
  return previews;
}
