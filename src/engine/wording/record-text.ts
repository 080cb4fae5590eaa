import type { Loading } from '@/engine/lift.types';
import type { BrokenRecord } from '@/engine/outcome.types';
import { weightText } from '@/engine/units';
import { rounded } from '@/lib/numbers';

export function recordText(
  { kind, value, weight, unit }: Omit<BrokenRecord, 'text'>,
  loading: Loading
): string {
  if (kind === 'e1rm') {
    return `Best estimated 1RM: ${weightText(rounded(value, 1), unit)}`;
  }
  const load = weightText(weight, unit);
  if (kind === 'weight') {
    return `${loading === 'assisted' ? 'Least assistance' : 'Heaviest weight'}: ${load}`;
  }
  if (loading === 'timed') return `Longest hold: ${value} s`;
  if (loading === 'bodyweight' || weight === 0) return `Most reps: ${value}`;
  return loading === 'assisted'
    ? `Most reps with ${load} of assistance: ${value}`
    : `Most reps at ${load}: ${value}`;
}
