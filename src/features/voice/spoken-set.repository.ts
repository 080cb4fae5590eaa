import type { Reader } from '@/db/store.types';
import { nextSet } from '@/features/session/next-set';
import { loadOpenSession } from '@/features/session/session.repository';
import { liveOf } from '@/features/session/set-rows';
import { textOfSet } from '@/features/session/set-text';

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
