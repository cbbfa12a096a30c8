import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/src/services/keyValueStorage';

import { getPreviewControl } from '../previewControls';

/** The browser's localStorage, whose writes fail while the `storage` control is `full`. */
export const previewStorage: KeyValueStorage = {
  ...AsyncStorage,
  async multiSet(entries) {
    if (getPreviewControl('storage') === 'full') throw new Error('The storage control is "full"');
    await AsyncStorage.multiSet(entries);
  },
};
