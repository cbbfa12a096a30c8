import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/src/services/subscription';

/** The simulated device state that the preview panel sets, with each control's default first. */
export const PREVIEW_CONTROL_OPTIONS = {
  signal: ['real', 'sine', 'string', 'bass', 'hum', 'bowl', 'noise', 'silence'],
  microphone: ['granted', 'denied', 'failing'],
  headphones: ['unplugged', 'plugged'],
  call: ['idle', 'ringing'],
  storage: ['working', 'full'],
  api: ['server', 'fake'],
  network: ['online', 'slow', 'offline', 'refusing'],
} as const;

export type PreviewControlName = keyof typeof PREVIEW_CONTROL_OPTIONS;
export type PreviewControls = {
  [Name in PreviewControlName]: (typeof PREVIEW_CONTROL_OPTIONS)[Name][number];
};

/** A value lives in sessionStorage, so it survives a reload and a test can set it before launch. */
const STORAGE_KEY_PREFIX = 'preview.';
const CHANGE_EVENT_PREFIX = 'preview-control:';

export function getPreviewControl<Name extends PreviewControlName>(
  name: Name,
): PreviewControls[Name] {
  const value =
    sessionStorage.getItem(STORAGE_KEY_PREFIX + name) ?? PREVIEW_CONTROL_OPTIONS[name][0];
  return value as PreviewControls[Name];
}

export function setPreviewControl(name: PreviewControlName, value: string): void {
  sessionStorage.setItem(STORAGE_KEY_PREFIX + name, value);
  window.dispatchEvent(new Event(CHANGE_EVENT_PREFIX + name));
}

export function subscribeToPreviewControl(
  name: PreviewControlName,
  listener: () => void,
): Unsubscribe {
  window.addEventListener(CHANGE_EVENT_PREFIX + name, listener);
  return () => window.removeEventListener(CHANGE_EVENT_PREFIX + name, listener);
}

export function usePreviewControl(name: PreviewControlName): string {
  return useSyncExternalStore(
    (listener) => subscribeToPreviewControl(name, listener),
    () => getPreviewControl(name),
  );
}
