import type { SlotSettings } from '@/engine/lift.types';

/** Names a model and rep range, such as `double:8-12`. Stored with events. */
export function schemeKey(
  slot: Pick<SlotSettings, 'model' | 'repMin' | 'repMax'>
): string {
  return `${slot.model}:${slot.repMin}-${slot.repMax}`;
}

export function isDupScheme(key: string): boolean {
  return key.startsWith('dup:');
}

export function repMinOfScheme(key: string): number {
  return parseInt(key.slice(key.indexOf(':') + 1), 10);
}
