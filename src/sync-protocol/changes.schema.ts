import * as v from 'valibot';

import { identifier, whole } from '@/lib/fields.schema';
import {
  PAYLOAD_SCHEMAS,
  type Entity,
  type Payloads
} from '@/sync-protocol/payloads.schema';

/** The whole state of one record. A deleted row is sent whole too, with `deleted: true`. */
export type Change = {
  [Name in Entity]: {
    id: string;
    entity: Name;
    payload: Payloads[Name];
    updatedAt: number;
  };
}[Entity];

const ENTITIES = Object.keys(PAYLOAD_SCHEMAS) as Entity[];
const updatedAt = v.pipe(whole, v.minValue(0));

export const changeSchema = v.variant(
  'entity',
  ENTITIES.map(entity =>
    v.strictObject({
      entity: v.literal(entity),
      id: identifier,
      payload: PAYLOAD_SCHEMAS[entity],
      updatedAt
    })
  )
) as v.GenericSchema<unknown, Change>;

/**
 * The reply to a push: 200, or 409 when `newer` is not empty. Either way, every
 * change that `newer` does not name is stored.
 */
export const pushReplySchema = v.object({
  /** The server's versions of the changes that lost. The device takes them. */
  newer: v.array(changeSchema),
  /** Changes dated too far ahead, with the time they were stored under. The device takes that time. */
  clamped: v.array(
    v.object({ entity: v.picklist(ENTITIES), id: identifier, updatedAt })
  ),
  /** Given if the push named the device's cursor and nothing had come after it. Taking it skips pulling the push back. */
  cursor: v.optional(v.string())
});

/** Each record's latest version, the device's own included. Leave `since` out at first. */
export const pullReplySchema = v.object({
  changes: v.array(changeSchema),
  cursor: v.string(),
  hasMore: v.boolean()
});

export type PushReply = v.InferOutput<typeof pushReplySchema>;
