import { storedValue } from '@/db/values';
import type { SessionRequest } from '@/features/session/session.commands';

/** One for each of the first sessions, in order. */
export const FIRST_GOALS = [
  {
    title: 'Finish your first session',
    detail: 'Tick each set when it’s done. Light is right today.'
  },
  {
    title: 'Rate a set’s effort',
    detail: 'Say how hard it felt, and the sets after it adjust.'
  },
  {
    title: 'Find out why',
    detail: 'Tap any target to see the rule and the sum behind it.'
  },
  {
    title: 'Beat last time',
    detail: 'One more rep or a little more weight is all it takes.'
  }
] as const;

const SHORT_SESSION_LIFTS = 4;

/** The lifter asked for whole days from the start. */
export const wantsWholeDays = storedValue('whole-days', false);

/** A day's opening lifts, which are its main ones. */
export function shortened(request: SessionRequest): SessionRequest {
  if (request.lifts.length <= SHORT_SESSION_LIFTS) return request;
  return {
    ...request,
    lifts: request.lifts
      .slice(0, SHORT_SESSION_LIFTS)
      .map((lift, index) =>
        index === SHORT_SESSION_LIFTS - 1
          ? { ...lift, supersetWithNext: false }
          : lift
      )
  };
}
