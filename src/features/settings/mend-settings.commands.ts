import { desc, eq } from 'drizzle-orm';

import { sessions } from '@/db/schema/history.schema';
import type { Reader, Store } from '@/db/store.types';
import { loadGym, loadGyms } from '@/features/gyms/gym.repository';
import { loadPrograms } from '@/features/programs/program.repository';
import {
  chosenSettings,
  updateSettings,
  type Settings
} from '@/features/settings/settings.store';

export type Loss = 'settings' | 'history';

const RECENT_SESSIONS = 50;

/** The settings that history shows, or null if the lifter has not begun. */
async function loadEvidentSettings(
  reader: Reader
): Promise<Partial<Settings> | null> {
  const trained = await reader.db
    .select({ gymId: sessions.gymId, programId: sessions.programId })
    .from(sessions)
    .where(eq(sessions.deleted, false))
    .orderBy(desc(sessions.startedAt))
    .limit(RECENT_SESSIONS);
  const all = await loadPrograms(reader);
  if (trained.length === 0 && all.length === 0) return null;

  const usable = all.filter(({ archived }) => !archived);
  const program =
    trained
      .map(({ programId }) => usable.find(({ id }) => id === programId))
      .find(found => found?.kind === 'program') ?? usable[0];
  const gym = await loadGym(reader, trained.find(row => row.gymId)?.gymId);
  return {
    gymId: gym.id,
    unit: gym.unit,
    activeProgramId: program?.id ?? null
  };
}

/**
 * MMKV and SQLite are separate files, and either can be lost alone. Makes the
 * settings agree with the database, and says which of the two was lost.
 */
export function mendSettings(store: Store): Promise<Loss | null> {
  return store.read(async reader => {
    const chosen = chosenSettings.read(reader);
    // Onboarding makes a gym, and the last one can't be deleted.
    if ((await loadGyms(reader)).length === 0) {
      if (!chosen.onboarded) return null;
      updateSettings(reader, { onboarded: false });
      return 'history';
    }
    const evident = !chosen.onboarded && (await loadEvidentSettings(reader));
    if (!evident) return null;
    updateSettings(reader, { ...evident, ...chosen, onboarded: true });
    // With a goal, it is an onboarding that stopped just short of its last write.
    return chosen.goal ? null : 'settings';
  });
}
