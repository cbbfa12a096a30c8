import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_PADDING, spacing } from '@/src/theme';

import { SheetFrame } from './SheetFrame';

interface SheetProps {
  title: string;
  children: ReactNode;
}

/** A form sheet that is as high as its content, and scrolls if that is too high. */
export function Sheet({ title, children }: SheetProps): ReactElement {
  return (
    <SheetFrame title={title}>
      {({ maxHeight, paddingBottom }) => (
        <ScrollView
          nestedScrollEnabled
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight }}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.sm },
});
