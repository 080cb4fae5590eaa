import { Fragment, useId, useLayoutEffect, type ReactNode } from 'react';
import { create } from 'zustand';

const usePortalStore = create<Record<string, ReactNode>>(() => ({}));

/** Draws its children at the root, above every portal that was mounted before it. */
export function Portal({ children }: { children: ReactNode }) {
  const id = useId();

  // In the same flush as the keystroke. Gorhom's portal waits for an effect, and a field then drops letters.
  useLayoutEffect(() => {
    usePortalStore.setState({ [id]: children });
  }, [id, children]);

  useLayoutEffect(
    () => () =>
      usePortalStore.setState(({ [id]: _gone, ...others }) => others, true),
    [id]
  );

  return null;
}

export function PortalHost() {
  return Object.entries(usePortalStore()).map(([id, node]) => (
    <Fragment key={id}>{node}</Fragment>
  ));
}
