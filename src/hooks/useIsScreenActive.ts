import { useIsFocused } from 'expo-router';

import { selectIsForeground } from '@/src/store/lifecycleSlice';

import { useAppSelector } from './useStore';

/** Returns whether the calling screen has focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  return isFocused && isForeground;
}
