const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export const TRIAL_MS = 14 * DAY_MS;
export const TOKEN_LIFE_MS = { access: 15 * MINUTE_MS, refresh: 90 * DAY_MS };
/** How long a used refresh token may be tried again, in case its reply was lost. */
export const REFRESH_RETRY_MS = 2 * MINUTE_MS;
export const ATTEMPTS = {
  windowMs: 15 * MINUTE_MS,
  perEmail: 10,
  perAddress: 300
};
