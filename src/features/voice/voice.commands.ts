import type { Reader, Store } from '@/db/store.types';
import { nextSet } from '@/features/session/next-set';
import {
  discardSession,
  startSession
} from '@/features/session/session.commands';
import {
  loadOpenSession,
  loadOpenSessionRow
} from '@/features/session/session.repository';
import { formatSet } from '@/features/session/set-format';
import { liveOf } from '@/features/session/set-rows';
import {
  readSetText,
  textOfSet,
  type SetText
} from '@/features/session/set-text';
import { changeSet, logSet } from '@/features/session/set.commands';
import { loadUpcomingSession } from '@/features/today/upcoming-session.repository';
import { calendarDay } from '@/lib/calendar-day';
import { UserError } from '@/lib/user-error';

export interface Done {
  message: string;
  undo(): Promise<void>;
}

/** The set that a voice command would log, or why there is none. */
export async function loadSpokenSet(reader: Reader) {
  const session = await loadOpenSession(reader);
  if (!session) return 'No session is open. Start a workout first.';
  const next = nextSet(session);
  const target = next && liveOf(next.lift).sets[next.plannedIndex];
  if (!next?.lift.plan || !target) return 'No set is left to log.';
  const { id: liftId, exercise, plan } = next.lift;
  return {
    liftId,
    exercise,
    unit: plan.unit,
    plannedIndex: target.index,
    text: textOfSet(target, exercise.loading)
  };
}

export type SpokenSet = Exclude<
  Awaited<ReturnType<typeof loadSpokenSet>>,
  string
>;

/** Whatever was not said is as prescribed. */
export async function logSpokenSet(
  store: Store,
  { exercise, text, ...place }: SpokenSet,
  said: Partial<SetText>
): Promise<Done> {
  const { values, problems } = readSetText(
    { weight: said.weight ?? text.weight, count: said.count ?? text.count },
    exercise.loading
  );
  if (!values)
    throw new UserError(`Not logged. ${problems.weight ?? problems.count}`);
  const id = await logSet(store, { ...place, ...values });
  return {
    message: `Logged ${exercise.name}, ${formatSet(values, exercise.loading, place.unit)}`,
    undo: () => changeSet(store, id, { deleted: true })
  };
}

/** Starts the session that Today offers. */
export async function startWorkout(store: Store): Promise<Done> {
  if (await store.read(loadOpenSessionRow))
    throw new UserError('A session is already open.');
  const upcoming = await store.read(reader =>
    loadUpcomingSession(reader, calendarDay(reader.now()), null)
  );
  if (!upcoming) throw new UserError('Choose a program in Plan first.');
  const id = await startSession(store, upcoming.request);
  return {
    message: `Started ${upcoming.request.name}`,
    undo: () => discardSession(store, id)
  };
}
