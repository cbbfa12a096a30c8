import { Children } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { SectionLabel } from './SectionLabel';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A settings card whose rows are separated by hairlines. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionLabel title={title} />}
      <View style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.separatedRow}>{row}</View>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="caption" color="muted">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: palette.surface },
  separatedRow: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.raised },
});
