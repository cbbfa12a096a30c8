import type { ZodType } from 'zod';

import type { KeyValueStorage } from '@/src/services/keyValueStorage';

import type { RecordMap } from './collection';
import {
  createUnreadableKey,
  decodeRecord,
  encodeRecord,
  getCollectionKeyPrefix,
  STORAGE_KEY_PREFIX,
} from './recordFormat';

/**
 * async-storage's `multiGet` takes time in the square of its key count. Batches keep loading linear,
 * and free the JavaScript thread between them.
 */
const READ_BATCH_SIZE = 200;

/** Mirrors collections to key-value storage, one key per record. Calls must not overlap. */
export interface RecordStorage {
  /** Returns the readable records among `allKeys`. An unreadable record is skipped and kept. */
  readRecords: (
    collectionName: string,
    schema: ZodType,
    allKeys: readonly string[],
  ) => Promise<RecordMap<unknown>>;
  /** Writes the records that differ from the last successful read or write, and removes the rest. */
  writeChanges: (collectionName: string, records: RecordMap<unknown>) => Promise<void>;
  deleteAll: () => Promise<void>;
}

export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  const storedRecordsByCollection = new Map<string, RecordMap<unknown>>();
  const unreadableKeys = new Set<string>();

  /** On Android one oversized row fails the whole `multiGet`, so the keys are then read singly. */
  async function readEntries(keys: string[]): ReturnType<KeyValueStorage['multiGet']> {
    try {
      return await storage.multiGet(keys);
    } catch {
      return Promise.all(
        keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)] as const),
      );
    }
  }

  /** Copies an unreadable value to a new key before its own key is reused. */
  async function preserveUnreadableValue(key: string): Promise<void> {
    const text = await storage.getItem(key);
    if (text !== null) await storage.multiSet([[createUnreadableKey(key), text]]);
    unreadableKeys.delete(key);
  }

  return {
    async readRecords(collectionName, schema, allKeys) {
      const keyPrefix = getCollectionKeyPrefix(collectionName);
      const keys = allKeys.filter((key) => key.startsWith(keyPrefix));
      const records: RecordMap<unknown> = {};
      for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
        for (const [key, text] of await readEntries(keys.slice(index, index + READ_BATCH_SIZE))) {
          const record = text === null ? undefined : decodeRecord(text, schema);
          if (record === undefined) unreadableKeys.add(key);
          else records[key.slice(keyPrefix.length)] = record;
        }
      }
      const writtenRecords = storedRecordsByCollection.get(collectionName);
      storedRecordsByCollection.set(collectionName, { ...records, ...writtenRecords });
      return records;
    },

    async writeChanges(collectionName, records) {
      const storedRecords = storedRecordsByCollection.get(collectionName) ?? {};
      if (records === storedRecords) return;
      const keyPrefix = getCollectionKeyPrefix(collectionName);
      const removedKeys = Object.keys(storedRecords)
        .filter((id) => !(id in records))
        .map((id) => keyPrefix + id);
      const changedEntries = Object.keys(records)
        .filter((id) => records[id] !== storedRecords[id])
        .map((id): [string, string] => [keyPrefix + id, encodeRecord(records[id])]);

      if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
      for (const [key] of changedEntries) {
        if (unreadableKeys.has(key)) await preserveUnreadableValue(key);
      }
      if (changedEntries.length > 0) await storage.multiSet(changedEntries);
      storedRecordsByCollection.set(collectionName, records);
    },

    async deleteAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
      if (keys.length > 0) await storage.multiRemove(keys);
      storedRecordsByCollection.clear();
      unreadableKeys.clear();
    },
  };
}
