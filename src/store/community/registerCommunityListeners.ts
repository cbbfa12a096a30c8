import { appStarted, foregroundChanged } from '../lifecycleSlice';
import { localDataDeleted } from '../persistence/storageStatusSlice';
import type { StartAppListening, StoreDependencies } from '../types';

import { selectProfile } from './accountSlice';
import { refreshProfile } from './accountThunks';
import { connectionChanged } from './connectionSlice';
import { clearAccount, signOut } from './signOutThunks';
import { updateUsage } from './usageSlice';
import { sendDailyOpenEvent } from './usageThunks';

export function registerCommunityListeners(
  startListening: StartAppListening,
  { services }: StoreDependencies,
): void {
  startListening({
    actionCreator: appStarted,
    effect: async (_action, { dispatch, getState }) => {
      services.network.subscribe((isConnected) =>
        dispatch(connectionChanged({ isOffline: !isConnected })),
      );
      // The iOS keychain can keep a token after the app has been uninstalled.
      if (selectProfile(getState()) === null) await dispatch(clearAccount());
    },
  });

  startListening({
    predicate: (action) =>
      appStarted.match(action) || (foregroundChanged.match(action) && action.payload),
    effect: async (_action, { dispatch }) => {
      await Promise.all([dispatch(refreshProfile()), dispatch(sendDailyOpenEvent())]);
    },
  });

  startListening({
    predicate: (action) => updateUsage.match(action) && action.payload.isEnabled === true,
    effect: (_action, { dispatch }) => dispatch(sendDailyOpenEvent()),
  });

  startListening({
    actionCreator: localDataDeleted,
    effect: (_action, { dispatch }) => dispatch(signOut()),
  });
}
