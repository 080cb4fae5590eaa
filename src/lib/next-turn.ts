/** Resolves once the screen has had a turn to draw. */
export function nextTurn(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve));
}
