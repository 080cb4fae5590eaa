import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { onDismissKey } from '@/lib/dismiss-key';

/** The open sheets and dialogs, bottom first. */
const useOverlayStore = create<{ ids: string[] }>(() => ({ ids: [] }));

export function useAnyOverlayOpen(): boolean {
  return useOverlayStore(state => state.ids.length > 0);
}

const dismissers = new Set<() => void>();

/** Dismisses every sheet and dialog, so that none covers the screen that opens next. */
export function closeOverlays(): void {
  [...dismissers].forEach(dismiss => dismiss());
}

/** Joins the stack while open. Only the top layer hears Back and Escape. */
export function useOverlayLayer(
  open: boolean,
  onDismiss: () => void
): { covered: boolean } {
  const id = useId();
  const covered = useOverlayStore(
    ({ ids }) => ids.includes(id) && ids[ids.length - 1] !== id
  );

  useEffect(() => {
    if (!open) return;
    useOverlayStore.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOverlayStore.setState(({ ids }) => ({
        ids: ids.filter(other => other !== id)
      }));
  }, [open, id]);

  useEffect(() => {
    if (open && !covered) return onDismissKey(onDismiss);
  }, [open, covered, onDismiss]);

  useEffect(() => {
    if (!open) return;
    dismissers.add(onDismiss);
    return () => void dismissers.delete(onDismiss);
  }, [open, onDismiss]);

  return { covered };
}
