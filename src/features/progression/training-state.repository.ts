import type { Reader, Values, Writer } from '@/db/store.types';
import { storedValue } from '@/db/values';
import type { FinishedSession, LiftEvent } from '@/engine/history.types';
import type { LiftOutcome } from '@/engine/outcome.types';
import { applyEvent, applySession, replayHistory } from '@/engine/replay';
import { ENGINE_VERSION, type TrainingState } from '@/engine/training-state';
import { loadExerciseLookup } from '@/features/exercises/exercise.repository';
import {
  loadRevision,
  reviseHistory
} from '@/features/progression/history-revision.repository';
import {
  milestonesOf,
  recentFrom,
  type Milestone
} from '@/features/progression/milestones';
import { loadHistory } from '@/features/progression/replay-checkpoint.repository';
import { loadFinishedSession } from '@/features/progression/replay-input.repository';

/** Across the date line, a later session can fall on an earlier day. */
const DAYS_OUT_OF_ORDER = 2;

interface Progress {
  state: TrainingState;
  /** The time of the newest thing applied. Anything older needs a replay. */
  appliedUntil: number;
  latest: { sessionId: string; outcomes: LiftOutcome[] } | null;
  /** From `recentFrom` the newest session's day. */
  milestones: Milestone[];
}

const cache = storedValue<(Progress & { stamp: string }) | null>(
  'lift-state',
  null
);

const stampOf = (revision: string) => `${ENGINE_VERSION}:${revision}`;

function remember(
  source: { values: Values },
  revision: string,
  progress: Progress
): void {
  cache.write(source, { ...progress, stamp: stampOf(revision) });
}

async function replay(
  reader: Reader,
  wanted: { outcomesOf?: string; milestonesFrom?: number } = {}
): Promise<Progress> {
  const firstDayOf = (sessions: readonly FinishedSession[]) =>
    wanted.milestonesFrom ?? recentFrom(sessions.at(-1)?.day ?? 0);
  const history = await loadHistory(
    reader,
    recent =>
      recent.some(({ day }) => day + DAYS_OUT_OF_ORDER < firstDayOf(recent)) &&
      (!wanted.outcomesOf || recent.some(({ id }) => id === wanted.outcomesOf))
  );
  const newest = history.sessions.at(-1);
  const sessionId = wanted.outcomesOf ?? newest?.id;
  const from = firstDayOf(history.sessions);
  const outcomes: LiftOutcome[] = [];
  const milestones: Milestone[] = [];

  const state = replayHistory(
    history,
    (session, outcome) => {
      if (session.id === sessionId) outcomes.push(outcome);
      if (session.day >= from)
        milestones.push(...milestonesOf(session, outcome));
    },
    session => session.id === sessionId || session.day >= from
  );
  return {
    state,
    milestones,
    appliedUntil: history.events.reduce(
      (latest, { at }) => Math.max(latest, at),
      newest?.startedAt ?? 0
    ),
    latest: sessionId ? { sessionId, outcomes } : null
  };
}

async function loadProgress(reader: Reader): Promise<Progress> {
  const revision = await loadRevision(reader);
  const cached = cache.read(reader);
  if (cached?.stamp === stampOf(revision)) return cached;

  const progress = await replay(reader);
  remember(reader, revision, progress);
  return progress;
}

/** Every lift's state and records: from the cache, or replayed if that is stale. */
export async function loadTrainingState(
  reader: Reader
): Promise<TrainingState> {
  return (await loadProgress(reader)).state;
}

/** The state as it stood at a time. Only a time among past sessions needs a replay. */
export async function loadStateBefore(
  reader: Reader,
  time: number
): Promise<TrainingState> {
  const { state, appliedUntil } = await loadProgress(reader);
  if (time > appliedUntil) return state;
  const isEarlier = ({ startedAt }: FinishedSession) => startedAt < time;
  const history = await loadHistory(reader, recent => recent.some(isEarlier));
  return replayHistory({
    ...history,
    sessions: history.sessions.filter(isEarlier),
    events: history.events.filter(({ at }) => at < time)
  });
}

/** How each lift of a finished session was judged. Only the newest needs no replay. */
export async function loadOutcomes(
  reader: Reader,
  sessionId: string
): Promise<LiftOutcome[]> {
  const { latest } = await loadProgress(reader);
  if (latest?.sessionId === sessionId) return latest.outcomes;
  const replayed = await replay(reader, { outcomesOf: sessionId });
  return replayed.latest?.outcomes ?? [];
}

/** Every change of target and record from a day on. Only recent weeks need no replay. */
export async function loadMilestones(
  reader: Reader,
  from: number
): Promise<Milestone[]> {
  const { state, milestones } = await loadProgress(reader);
  return from >= recentFrom(state.lastSession?.day ?? 0)
    ? milestones.filter(({ day }) => day >= from)
    : (await replay(reader, { milestonesFrom: from })).milestones;
}

/** Adds one thing to history, and moves the cache on by that one step if it is the newest. */
async function advance(
  writer: Writer,
  at: number,
  save: () => Promise<void>,
  step: (before: Progress) => Promise<Partial<Progress>>
): Promise<void> {
  const before = await loadProgress(writer);
  await save();
  const revision = await reviseHistory(writer);
  if (at <= before.appliedUntil) return;

  const after = { ...before, ...(await step(before)), appliedUntil: at };
  writer.afterCommit(() => remember(writer, revision, after));
}

export function advanceBySession(
  writer: Writer,
  { id, startedAt }: Pick<FinishedSession, 'id' | 'startedAt'>,
  markFinished: () => Promise<void>
): Promise<void> {
  return advance(writer, startedAt, markFinished, async before => {
    const session = await loadFinishedSession(writer, id);
    const exercises = await loadExerciseLookup(writer);
    const { state, outcomes } = applySession(
      before.state,
      session,
      exercises.find
    );
    const milestones = [
      ...before.milestones.filter(({ day }) => day >= recentFrom(session.day)),
      ...outcomes.flatMap(outcome => milestonesOf(session, outcome))
    ];
    return { state, latest: { sessionId: id, outcomes }, milestones };
  });
}

export function advanceByEvent(
  writer: Writer,
  event: LiftEvent,
  save: () => Promise<void>
): Promise<void> {
  return advance(writer, event.at, save, async before => ({
    state: applyEvent(before.state, event)
  }));
}
