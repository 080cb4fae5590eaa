// Long enough for a page that is being reloaded to let go.
const PATIENCE_MS = 1500;

let held = false;

/** Only one tab can open the database. This one keeps it until it closes. */
export function claimDatabase(): Promise<void> {
  if (held) return Promise.resolve();

  return new Promise((resolve, reject) => {
    if (!window.isSecureContext) {
      throw new Error(
        'A browser can only keep your history on localhost or over HTTPS.'
      );
    }
    navigator.locks
      .request(
        'training-database',
        { signal: AbortSignal.timeout(PATIENCE_MS) },
        () => {
          held = true;
          resolve();
          return new Promise<never>(() => undefined);
        }
      )
      .catch(() =>
        reject(
          new Error(
            'The app is open in another tab. Close that tab, then try again.'
          )
        )
      );
  });
}
