import { createAction } from '@reduxjs/toolkit';
import type { ActionCreatorWithPreparedPayload } from '@reduxjs/toolkit';
import type { ZodType } from 'zod';

import { createCollectionReducer } from './collection';
import type { CollectionState, PersistedSlice } from './collection';

interface SingleRecordOptions<Name extends string, Value> {
  name: Name;
  schema: ZodType<Value>;
  defaults: Value;
}

export interface SingleRecordSlice<Name extends string, Value> extends PersistedSlice<Name, Value> {
  update: ActionCreatorWithPreparedPayload<[Partial<Value>], Partial<Value>>;
  selectValue: (state: Record<Name, CollectionState<Value>>) => Value;
}

const RECORD_ID = 'current';

/** Creates a slice for one stored record, which loads at startup and is `defaults` until updated. */
export function createSingleRecordSlice<Name extends string, Value extends object>({
  name,
  schema,
  defaults,
}: SingleRecordOptions<Name, Value>): SingleRecordSlice<Name, Value> {
  const update = createAction(`${name}/update`, (changes: Partial<Value>) => ({
    payload: changes,
  }));

  const reducer = createCollectionReducer<Value>(name, (records, action) =>
    update.match(action)
      ? { [RECORD_ID]: { ...(records[RECORD_ID] ?? defaults), ...action.payload } }
      : records,
  );

  return {
    reducerPath: name,
    reducer,
    schema,
    loadPhase: 'startup',
    update,
    selectValue: (state) => state[name].records[RECORD_ID] ?? defaults,
  };
}
