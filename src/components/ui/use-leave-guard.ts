import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirm } from '@/components/ui/confirm';

function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true
  });
}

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
