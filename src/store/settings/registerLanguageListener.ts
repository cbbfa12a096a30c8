import { resolveLanguage } from '@/src/data/languages';
import { i18n } from '@/src/i18n';

import type { StartAppListening, StoreDependencies } from '../types';

import { selectSettings } from './settingsSlice';

/** Applies the chosen language, or the device language while none is chosen. */
export function registerLanguageListener(
  startListening: StartAppListening,
  { services }: StoreDependencies,
): void {
  const deviceLanguage = resolveLanguage(services.deviceLanguageCode);
  void i18n.changeLanguage(deviceLanguage);

  startListening({
    predicate: (_action, state, previousState) =>
      selectSettings(state).language !== selectSettings(previousState).language,
    effect: async (_action, { getState }) => {
      await i18n.changeLanguage(selectSettings(getState()).language ?? deviceLanguage);
    },
  });
}
