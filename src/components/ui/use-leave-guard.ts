import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '@/components/ui/confirm';

/** Asks before unsaved changes are lost, to the header's Back or the system's. */
export function useLeaveGuard(
  unsaved: boolean,
  onLeave: () => void,
  onDiscard?: () => void
) {
  const navigation = useNavigation();
  const released = useRef(false);

  async function discard() {
    const agreed = await confirmDiscard();
    if (agreed) onDiscard?.();
    return agreed;
  }

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await discard())) navigation.dispatch(data.action);
  });

  function now() {
    released.current = true;
    onLeave();
  }

  async function ask() {
    if (!unsaved || (await discard())) now();
  }

  return { now, ask: () => void ask() };
}
