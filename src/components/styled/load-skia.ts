/** On a phone, Skia is part of the app. */
export function loadSkia(): Promise<void> {
  return Promise.resolve();
}
