import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/src/services';
import type { TaskQueue } from '@/src/services/createTaskQueue';

import type { RecordStorage } from './persistence/createRecordStorage';
import type { RootState } from './rootReducer';

export type { RootState };

/** The extra argument of every thunk. */
export interface StoreDependencies {
  services: Services;
  recordStorage: RecordStorage;
  enqueueStorageTask: TaskQueue;
}

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type StartAppListening = TypedStartListening<RootState, AppDispatch>;
