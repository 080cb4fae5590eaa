import type { LoggedSet } from '@/engine/history.types';

type KindOfSet = Pick<LoggedSet, 'kind'>;

const isWorking = ({ kind }: KindOfSet) => kind === 'working';

/** No rule reads any other kind of set. */
export function workingSets<Entry extends KindOfSet>({
  sets
}: {
  sets: readonly Entry[];
}): readonly Entry[] {
  return sets.every(isWorking) ? sets : sets.filter(isWorking);
}
