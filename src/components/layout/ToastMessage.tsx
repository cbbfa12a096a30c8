import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { dismissToast, selectToast } from '@/src/store/toastSlice';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { Notice } from '../ui/Notice';

const DURATION_MS = { success: 2500, error: 6000 };

/** Shows the current toast on the focused screen. It sits above that screen's footer and tab bar. */
export function ToastMessage(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const toast = useAppSelector((state) => (isFocused ? selectToast(state) : null));
  const message = toast === null ? '' : t(toast.messageKey, { ...toast.values, defaultValue: '' });

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dispatch(dismissToast()), DURATION_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast, message, dispatch]);

  if (toast === null) return null;
  return (
    <View style={styles.toast}>
      <Notice kind={toast.kind} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    bottom: spacing.sm,
    pointerEvents: 'none',
  },
});
