import { eq } from 'drizzle-orm';

import { sessionLifts } from '@/db/schema/history.schema';
import type { Store } from '@/db/store.types';
import { shiftRest, storedRest } from '@/features/rest-timer/rest-timer.store';
import { logSet } from '@/features/session/set.commands';
import type { WatchCommand } from '@/features/watch/watch-messages';
import { UserError } from '@/lib/user-error';

/** Safe to repeat, in any order, and after Finish. */
export async function logFromWatch(
  store: Store,
  command: WatchCommand
): Promise<void> {
  const { liftId, plannedIndex, weight, unit, count, seenChange } = command;
  const [lift] = await store.read(async ({ db }) =>
    db.select().from(sessionLifts).where(eq(sessionLifts.id, liftId))
  );
  if (
    lift?.exerciseId !== command.exerciseId ||
    !lift.plan?.sets[plannedIndex]
  ) {
    throw new UserError('That set is no longer in the session.');
  }
  const timed = lift.plan.loading === 'timed';
  const restBefore = storedRest.read(store);
  const setId = await logSet(store, {
    liftId,
    plannedIndex,
    weight,
    unit,
    seenChange,
    reps: timed ? 0 : count,
    seconds: timed ? count : null
  });

  // The rest began on the wrist, however long the message took.
  const rest = storedRest.read(store);
  if (rest?.setId === setId && restBefore?.setId !== setId) {
    shiftRest(store, Math.min(0, command.loggedAt - rest.startedAt) / 1000);
  }
}
