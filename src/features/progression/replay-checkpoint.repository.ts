import { eq } from 'drizzle-orm';

import { historyPacks } from '@/db/schema/bookkeeping.schema';
import type { Reader } from '@/db/store.types';
import type { FinishedSession } from '@/engine/history.types';
import { replayHistory, type History } from '@/engine/replay';
import {
  emptyTrainingState,
  ENGINE_VERSION,
  type TrainingState
} from '@/engine/training-state';
import { loadExerciseLookup } from '@/features/exercises/exercise.repository';
import {
  endOf,
  loadPackedSessions,
  loadPacks,
  saveIfThereIsRoom,
  type Pack
} from '@/features/progression/history-pack.repository';
import { loadLiftEvents } from '@/features/progression/replay-input.repository';

/** The newest period may have just begun, so the one before it counts as recent too. */
const RECENT_PACKS = 2;

interface Checkpoint {
  /** Everything that the state was made from. */
  madeFrom: string;
  state: TrainingState;
}

/** A session whose sets were all deleted is no training, so it must not end a break. */
async function loadTrained(
  reader: Reader,
  packs: readonly Pack[]
): Promise<FinishedSession[]> {
  return (await loadPackedSessions(reader, packs)).filter(({ lifts }) =>
    lifts.some(({ sets }) => sets.length > 0)
  );
}

/** The state after these packs: saved with the last of them, or replayed and then saved. */
async function loadCheckpoint(
  reader: Reader,
  packs: readonly Pack[],
  history: Omit<History, 'sessions'>,
  customLoadings: unknown
): Promise<TrainingState> {
  const lastPack = eq(historyPacks.period, packs.at(-1)!.period);
  const madeFrom = JSON.stringify([
    ENGINE_VERSION,
    packs.map(pack => [pack.period, pack.stamp, pack.changeNumber]),
    history.events,
    customLoadings
  ]);
  if (packs.every(pack => !pack.packed)) {
    const [row] = await reader.db
      .select({ text: historyPacks.checkpoint })
      .from(historyPacks)
      .where(lastPack);
    const saved = JSON.parse(row?.text ?? 'null') as Checkpoint | null;
    if (saved?.madeFrom === madeFrom) return saved.state;
  }

  // A pack at a time, so that its sessions are garbage before the next are read.
  let state = emptyTrainingState();
  let from = -Infinity;
  for (const pack of packs) {
    const until = endOf(pack);
    state = replayHistory({
      before: state,
      sessions: await loadTrained(reader, [pack]),
      events: history.events.filter(({ at }) => at >= from && at < until),
      traitsOf: history.traitsOf
    });
    from = until;
  }
  const checkpoint = JSON.stringify({ madeFrom, state } satisfies Checkpoint);
  await saveIfThereIsRoom(
    reader,
    reader.db.update(historyPacks).set({ checkpoint }).where(lastPack)
  );
  return state;
}

/**
 * History, ready to replay. If its recent sessions are enough for the caller, the rest
 * comes as the state that they start from, so that a recent edit costs the same at any age.
 */
export async function loadHistory(
  reader: Reader,
  areEnough: (recent: readonly FinishedSession[]) => boolean
): Promise<History> {
  const packs = await loadPacks(reader);
  const events = await loadLiftEvents(reader);
  const { find: traitsOf, custom } = await loadExerciseLookup(reader);
  const oldPacks = packs.slice(0, -RECENT_PACKS);
  const recent = await loadTrained(reader, packs.slice(-RECENT_PACKS));
  const lastOld = oldPacks.at(-1);
  if (!lastOld || !areEnough(recent)) {
    const sessions = [...(await loadTrained(reader, oldPacks)), ...recent];
    return { sessions, events, traitsOf };
  }

  const until = endOf(lastOld);
  const before = await loadCheckpoint(
    reader,
    oldPacks,
    { events: events.filter(({ at }) => at < until), traitsOf },
    custom.map(({ id, loading }) => [id, loading])
  );
  return {
    before,
    sessions: recent,
    events: events.filter(({ at }) => at >= until),
    traitsOf
  };
}
