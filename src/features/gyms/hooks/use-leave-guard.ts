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
export function useLeaveGuard(unsaved: boolean, onLeave: () => void) {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });

  function now() {
    released.current = true;
    onLeave();
  }

  async function ask() {
    if (!unsaved || (await confirmDiscard())) now();
  }

  return { now, ask: () => void ask() };
}
