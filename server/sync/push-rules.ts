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
    const { payload, ...rest } = result.output;
    const json = JSON.stringify(payload);
    if (Buffer.byteLength(json) > SYNC_LIMITS.payloadBytes)
      faults.set(place, 'its payload is too large');
    versions.push({ ...rest, json, clampedFrom: null });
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

export function mergePush(pushed: Version[], stored: Version[], now: number) {
  const latest = new Map(stored.map(version => [keyOf(version), version]));
  const writes = new Map<string, Version>();
  const reply: PushReply = { newer: [], clamped: [] };

  for (const version of pushed) {
    const key = keyOf(version);
    const held = latest.get(key);
    if (held?.clampedFrom === version.updatedAt) continue;
    const next =
      version.updatedAt > now + SYNC_LIMITS.clockLeadMs
        ? {
            ...version,
            updatedAt: Math.max(now, (held?.updatedAt ?? 0) + 1),
            clampedFrom: version.updatedAt
          }
        : { ...version, clampedFrom: held?.clampedFrom ?? null };
    if (held && !beats(next, held)) continue;
    latest.set(key, next);
    writes.set(key, next);
  }

  for (const version of pushed) {
    const kept = latest.get(keyOf(version))!;
    const { entity, id, updatedAt } = kept;
    if (kept.json !== version.json || updatedAt > version.updatedAt)
      reply.newer.push(JSON.parse(changeJson(kept)));
    else if (updatedAt < version.updatedAt)
      reply.clamped.push({ entity, id, updatedAt });
  }
  return { writes: [...writes.values()], reply };
}

export const cursorSchema = v.pipe(
  v.optional(v.string(), '0'),
  v.regex(/^\d{0,15}$/, 'That is not a cursor.'),
  v.transform(Number)
);
