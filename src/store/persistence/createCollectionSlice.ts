import { createAction, createSelector } from '@reduxjs/toolkit';
import type { ActionCreatorWithPreparedPayload, ActionCreatorWithPayload } from '@reduxjs/toolkit';
import type { ZodType } from 'zod';

import { createCollectionReducer } from './collection';
import type { CollectionState, LoadPhase, PersistedSlice } from './collection';

interface CollectionOptions<Name extends string, Item> {
  name: Name;
  schema: ZodType<Item>;
  loadPhase: LoadPhase;
  /** Returns the ISO timestamp by which `selectAll` lists the records, newest first. */
  getTimestamp: (record: Item) => string;
}

type StateWith<Name extends string, Item> = Record<Name, CollectionState<Item>>;

export interface CollectionSlice<Name extends string, Item> extends PersistedSlice<Name, Item> {
  /** Adds the record, or replaces the one with the same id. */
  saveRecord: ActionCreatorWithPreparedPayload<[Item], Item>;
  removeRecord: ActionCreatorWithPayload<string>;
  selectAll: (state: StateWith<Name, Item>) => Item[];
  selectById: (state: StateWith<Name, Item>, id: string) => Item | undefined;
  selectIsLoaded: (state: StateWith<Name, Item>) => boolean;
}

/** Creates a slice of records that are stored under one key each. */
export function createCollectionSlice<Name extends string, Item extends { id: string }>({
  name,
  schema,
  loadPhase,
  getTimestamp,
}: CollectionOptions<Name, Item>): CollectionSlice<Name, Item> {
  const saveRecord = createAction(`${name}/saveRecord`, (record: Item) => ({ payload: record }));
  const removeRecord = createAction<string>(`${name}/removeRecord`);

  const reducer = createCollectionReducer<Item>(name, (records, action) => {
    if (saveRecord.match(action)) return { ...records, [action.payload.id]: action.payload };
    if (removeRecord.match(action)) {
      const { [action.payload]: _removedRecord, ...remainingRecords } = records;
      return remainingRecords;
    }
    return records;
  });

  function compareNewestFirst(first: Item, second: Item): number {
    return getTimestamp(first) < getTimestamp(second) ? 1 : -1;
  }

  return {
    reducerPath: name,
    reducer,
    schema,
    loadPhase,
    saveRecord,
    removeRecord,
    selectAll: createSelector(
      (state: StateWith<Name, Item>) => state[name].records,
      (records) => Object.values(records).sort(compareNewestFirst),
    ),
    // The id can come from a link, so an inherited name such as "constructor" must not match.
    selectById: (state, id) =>
      Object.hasOwn(state[name].records, id) ? state[name].records[id] : undefined,
    selectIsLoaded: (state) => state[name].isLoaded,
  };
}
