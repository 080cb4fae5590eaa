import type { LiftPlan } from '@/engine/prescription.types';
import { previewDays } from '@/engine/preview';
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
  day: ProgramDay;
  /** The lift's next sessions, on every day that has the same exercise and scheme. */
  coming: ComingSession[];
  trained: boolean;
}

export interface ProgramPreview {
  /** Every slot's next sets, by its id. */
  next: ReadonlyMap<string, LiftPlan>;
  /** Looks further ahead for one slot, which needs only its own exercise run. */
  ahead(slotId: string): LiftPreview | undefined;
}

interface PreviewStart {
  context: PlanningContext;
  last: LastTrained | null;
  today: number;
}

/** Runs the program forward from the day that is due, as if it were saved now. */
export function previewProgram(
  days: readonly ProgramDay[],
  { context, last, today }: PreviewStart,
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

  function run(turns: typeof round) {
    const sessions = turns.map(({ lifts }) => lifts);
    const plans = previewDays({ state, gym, day: today, sessions });
    return turns.map(({ day, lifts }, turn) =>
      lifts.flatMap(({ slot }, index) => {
        const plan = plans[turn]?.[index];
        return plan ? { day, slot, plan } : [];
      })
    );
  }
  const firstRound = run(round).flat();

  function ahead(slotId: string): LiftPreview | undefined {
    const own = firstRound.find(({ slot }) => slot.id === slotId);
    if (!own) return undefined;
    const { exerciseId } = own.slot;
    const alone = round.map(({ day, lifts }) => ({
      day,
      lifts: lifts.filter(({ slot }) => slot.exerciseId === exerciseId)
    }));
    const coming = run(
      Array.from({ length: PREVIEWED_SESSIONS }, () => alone).flat()
    )
      .flatMap(
        session =>
          session.find(({ plan }) => plan.scheme === own.plan.scheme) ?? []
      )
      .slice(0, PREVIEWED_SESSIONS);
    const trained = (state.lifts[exerciseId]?.sessions ?? 0) > 0;
    return { next: own.plan, day: own.day, coming, trained };
  }

  return {
    next: new Map(firstRound.map(({ slot, plan }) => [slot.id, plan])),
    ahead
  };
}
