import { createAction } from '@reduxjs/toolkit';
import type { Reducer, UnknownAction } from '@reduxjs/toolkit';
import type { ZodType } from 'zod';

export type RecordMap<Item> = Record<string, Item>;

export interface CollectionState<Item> {
  records: RecordMap<Item>;
  /** False until the stored records have been merged into `records`. */
  isLoaded: boolean;
}

/** The first screen waits for the `startup` collections; the `deferred` ones load after it. */
export type LoadPhase = 'startup' | 'deferred';

/** A slice that is mirrored to storage. */
export interface PersistedSlice<Name extends string = string, Item = unknown> {
  /** Also part of every storage key, so it must never change. */
  reducerPath: Name;
  reducer: Reducer<CollectionState<Item>>;
  schema: ZodType<Item>;
  loadPhase: LoadPhase;
}

/** Carries stored records that have passed the schema of the slice at `reducerPath`. */
export const recordsLoaded = createAction<{ reducerPath: string; records: RecordMap<unknown> }>(
  'storage/recordsLoaded',
);

/**
 * Returns a reducer that handles `recordsLoaded` and passes every other action to `reduceRecords`.
 * It avoids Immer, which would traverse and freeze thousands of loaded records.
 */
export function createCollectionReducer<Item>(
  reducerPath: string,
  reduceRecords: (records: RecordMap<Item>, action: UnknownAction) => RecordMap<Item>,
): Reducer<CollectionState<Item>> {
  return (state = { records: {}, isLoaded: false }, action) => {
    if (recordsLoaded.match(action) && action.payload.reducerPath === reducerPath) {
      // A record that was saved during loading is newer than the stored one.
      const records = { ...(action.payload.records as RecordMap<Item>), ...state.records };
      return { records, isLoaded: true };
    }
    const records = reduceRecords(state.records, action);
    return records === state.records ? state : { ...state, records };
  };
}
