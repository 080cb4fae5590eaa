/** A browser pays for each write whatever its size, so pages are large, and the log still stops at 4 MB. */
export const BROWSER_PAGES =
  'PRAGMA page_size = 16384; PRAGMA wal_autocheckpoint = 256';
