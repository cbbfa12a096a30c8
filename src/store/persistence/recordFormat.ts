import { z } from 'zod';
import type { ZodType } from 'zod';

import { parseJson } from '@/src/api/parseJson';

/** Raising this requires a migration from every earlier version in `decodeRecord`. */
const SCHEMA_VERSION = 1;

export const STORAGE_KEY_PREFIX = 'antinode/';

const envelopeSchema = z.object({ version: z.literal(SCHEMA_VERSION), record: z.unknown() });

export function getCollectionKeyPrefix(collectionName: string): string {
  return `${STORAGE_KEY_PREFIX}${collectionName}/`;
}

/** Returns a new key under which the unreadable value of `key` is kept. */
export function createUnreadableKey(key: string): string {
  return `${STORAGE_KEY_PREFIX}unreadable/${Date.now()}/${key}`;
}

export function encodeRecord(record: unknown): string {
  return JSON.stringify({ version: SCHEMA_VERSION, record });
}

/** Returns undefined if `text` is not JSON, has another version or fails `schema`. */
export function decodeRecord(text: string, schema: ZodType): unknown {
  const envelope = parseJson(text, envelopeSchema);
  return envelope && schema.safeParse(envelope.record).data;
}
