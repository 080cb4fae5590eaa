import * as v from 'valibot';

import {
  changeSchema,
  type Change,
  type PushReply
} from '@/sync-protocol/changes.schema';
import { SYNC_LIMITS } from '@/sync-protocol/limits';
import { parse, Refusal } from '@server/refusal';

export interface Version extends Pick<Change, 'entity' | 'id' | 'updatedAt'> {
  json: string;
  /** The last far-future time claimed for the record, to know that push when it is repeated. */
  clampedFrom: number | null;
}

/** Small changes can name large records, all of which a 409 would have to carry. */
export const CONTESTED_BYTES = 4 * SYNC_LIMITS.bodyBytes;
export const tooMuchContested = () =>
  new Refusal('too_large', 'Those records are large. Push fewer at once.');

export const keyOf = ({ entity, id }: Version) => `${entity}/${id}`;

export const changeJson = ({ id, entity, json, updatedAt }: Version) =>
  `{"id":"${id}","entity":"${entity}","payload":${json},"updatedAt":${updatedAt}}`;

const envelope = v.strictObject({ changes: v.array(v.unknown()) });

export function readPush(body: unknown): Version[] {
  const { changes } = parse(envelope, body);
  if (changes.length > SYNC_LIMITS.changes)
    throw new Refusal(
      'too_large',
      `Push at most ${SYNC_LIMITS.changes} changes at once.`
    );

  const versions: Version[] = [];
  const faults = new Map<number, string>();
  changes.forEach((change, place) => {
    const result = v.safeParse(changeSchema, change, { abortEarly: true });
    if (!result.success) {
      faults.set(
        place,
        `${v.getDotPath(result.issues[0]) ?? 'its shape'} is not valid`
      );
      return;
    }
    const { entity, id, payload, updatedAt } = result.output;
    const json = JSON.stringify(payload);
    if (Buffer.byteLength(json) > SYNC_LIMITS.payloadBytes)
      faults.set(place, 'its payload is too large');
    versions.push({ entity, id, updatedAt, json, clampedFrom: null });
  });

  const [first] = faults;
  if (first)
    throw new Refusal('invalid', `Change ${first[0]}: ${first[1]}.`, [
      ...faults.keys()
    ]);
  return versions;
}

/** The later time wins, and at equal times the greater JSON, whichever came first. */
function beats(version: Version, held: Version): boolean {
  return version.updatedAt === held.updatedAt
    ? version.json > held.json
    : version.updatedAt > held.updatedAt;
}

/** Of several versions of a record in one push only the latest counts, so a repeat is known by it. */
function latestOfEach(versions: Version[]) {
  const latest = new Map<string, Version>();
  for (const version of versions) {
    const key = keyOf(version);
    const rival = latest.get(key);
    if (!rival || beats(version, rival)) latest.set(key, version);
  }
  return latest;
}

/** What the server holds for a record after this version is pushed. */
function settle(version: Version, held: Version | undefined, now: number) {
  if (held?.clampedFrom === version.updatedAt) return held;
  const next =
    version.updatedAt > now + SYNC_LIMITS.clockLeadMs
      ? {
          ...version,
          updatedAt: Math.max(now, (held?.updatedAt ?? 0) + 1),
          clampedFrom: version.updatedAt
        }
      : { ...version, clampedFrom: held?.clampedFrom ?? null };
  return held && !beats(next, held) ? held : next;
}

export function mergePush(pushed: Version[], stored: Version[], now: number) {
  const before = latestOfEach(stored);
  const writes: Version[] = [];
  const reply: PushReply = { newer: [], clamped: [] };

  for (const [key, version] of latestOfEach(pushed)) {
    const held = before.get(key);
    const kept = settle(version, held, now);
    if (kept !== held) writes.push(kept);
    const { entity, id, updatedAt } = kept;
    if (kept.json !== version.json || updatedAt > version.updatedAt)
      reply.newer.push(JSON.parse(changeJson(kept)));
    else if (updatedAt < version.updatedAt)
      reply.clamped.push({ entity, id, updatedAt });
  }
  return { writes, reply };
}

const NOT_A_CURSOR = 'That is not a cursor.';
const cursorSchema = v.pipe(
  v.optional(v.string(NOT_A_CURSOR), '0'),
  v.regex(/^\d{0,15}$/, NOT_A_CURSOR),
  v.transform(Number)
);

/** A cursor past the log's end is of another log, as after a restore, so it starts over. */
export function readCursor(since: unknown, lastSequence: number) {
  const cursor = parse(cursorSchema, since);
  return cursor > lastSequence ? 0 : cursor;
}

const NOT_A_LIMIT = 'The limit must be a whole number above 0.';
const limitSchema = v.pipe(
  v.optional(v.string(NOT_A_LIMIT), String(SYNC_LIMITS.changes)),
  v.regex(/^[1-9]\d{0,14}$/, NOT_A_LIMIT),
  v.transform(limit => Math.min(Number(limit), SYNC_LIMITS.changes))
);

/** A device on a slow line asks for smaller pages. */
export const readLimit = (limit: unknown) => parse(limitSchema, limit);
