import { DAY_MS, MINUTE_MS } from '@/lib/durations';

export const TRIAL_MS = 14 * DAY_MS;
export const TOKEN_LIFE_MS = { access: 15 * MINUTE_MS, refresh: 90 * DAY_MS };
export const ATTEMPTS = {
  windowMs: 15 * MINUTE_MS,
  perEmail: 10,
  perAddress: 300
};
/** Of the body of every call but a push. */
export const SMALL_BODY_BYTES = 4096;
