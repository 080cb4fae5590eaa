/** Listens for Escape until the returned function is called. */
export function onDismissKey(dismiss: () => void): () => void {
  const listener = (event: KeyboardEvent) => {
    if (event.key === 'Escape' && !event.repeat) dismiss();
  };
  // Captured, because a focused text input stops the event from bubbling.
  document.addEventListener('keydown', listener, true);
  return () => document.removeEventListener('keydown', listener, true);
}
