import type { AudioServices } from './audio';
import type { CommunityServices } from './community';
import type { DialogService } from './dialogs';
import type { HapticService } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { MicrophoneService } from './microphone';
import type { ScreenWakeLockService } from './screenWakeLock';
import type { TabNavigatorComponent } from './tabNavigator';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services extends AudioServices, CommunityServices {
  /** The ISO 639 code of the device's language. */
  deviceLanguageCode: string | null;
  dialogs: DialogService;
  haptics: HapticService;
  microphone: MicrophoneService;
  screenWakeLock: ScreenWakeLockService;
  storage: KeyValueStorage;
  TabNavigator: TabNavigatorComponent;
}
