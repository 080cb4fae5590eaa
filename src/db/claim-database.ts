/** A phone runs one copy of the app, so nothing else can hold the database. */
export function claimDatabase(): Promise<void> {
  return Promise.resolve();
}
