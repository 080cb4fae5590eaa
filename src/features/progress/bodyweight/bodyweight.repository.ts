import { and, asc, eq, gte, max, min } from 'drizzle-orm';

import { bodyWeights } from '@/db/schema/tracking.schema';
import type { Reader } from '@/db/store.types';
import type { Unit } from '@/engine/lift.types';
import { convertWeight } from '@/engine/units';
import { formatValue, type Series } from '@/features/progress/chart/series';
import { mean } from '@/lib/numbers';

const TREND_DAYS = 7;
const saved = eq(bodyWeights.deleted, false);

export interface Bodyweight {
  id: string;
  day: number;
  value: number;
  unit: Unit;
}

/** The days of the first and last entries, or nulls with none. */
export async function loadWeighedSpan({
  db
}: Reader): Promise<{ first: number | null; last: number | null }> {
  const [span] = await db
    .select({ first: min(bodyWeights.day), last: max(bodyWeights.day) })
    .from(bodyWeights)
    .where(saved);
  return span ?? { first: null, last: null };
}

/** The entries from a day on, and their chart with a 7-day average as its trend. */
export async function loadBodyweight(
  { db }: Reader,
  firstDay: number,
  shownUnit: Unit
): Promise<{ entries: Bodyweight[]; series: Series }> {
  const { id, day, value, unit } = bodyWeights;
  const entries = await db
    .select({ id, day, value, unit })
    .from(bodyWeights)
    .where(and(saved, gte(day, firstDay - TREND_DAYS)))
    .orderBy(asc(day));

  const scale = { unit: shownUnit, decimals: 1 };
  const shown = (entry: Bodyweight) =>
    convertWeight(entry.value, entry.unit, shownUnit);
  const points = entries.map((entry, at) => {
    const week = entries
      .slice(Math.max(0, at + 1 - TREND_DAYS), at + 1)
      .filter(earlier => earlier.day > entry.day - TREND_DAYS);
    const trend = mean(week.map(shown));
    const detail =
      week.length > 1
        ? `7-day average ${formatValue(trend, scale)}`
        : undefined;
    return { day: entry.day, value: shown(entry), trend, detail };
  });
  const inRange = (entry: { day: number }) => entry.day >= firstDay;
  return {
    entries: entries.filter(inRange),
    series: { name: 'Bodyweight', ...scale, points: points.filter(inRange) }
  };
}
