import { useLayoutEffect, useRef } from 'react';

/** An event handler that keeps its identity, so that the controls which take it are not drawn again. */
export function useSteadyCallback<Args extends unknown[]>(
  handler: (...args: Args) => void
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return (...args) => latest.current(...args);
}
