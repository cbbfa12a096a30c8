import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/src/hooks/useGoBack';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { OptionRow } from '../ui/OptionRow';
import type { OptionText } from '../ui/OptionRow';
import { SectionLabel } from '../ui/SectionLabel';

import { SheetFrame } from './SheetFrame';

export interface OptionGroup<Value> {
  title?: string;
  /** Shown under the title. */
  note?: string;
  values: readonly Value[];
}

interface GroupedOptionSheetProps<Value> {
  title: string;
  groups: readonly OptionGroup<Value>[];
  describeValue: (value: Value) => OptionText;
  isSelected: (value: Value) => boolean;
  onSelect: (value: Value) => void;
}

type Row<Value> =
  { type: 'heading'; title: string; note?: string } | { type: 'option'; value: Value };

function listRows<Value>({ title, note, values }: OptionGroup<Value>): Row<Value>[] {
  const rows = values.map((value): Row<Value> => ({ type: 'option', value }));
  return title === undefined || rows.length === 0
    ? rows
    : [{ type: 'heading', title, note }, ...rows];
}

/** An `OptionSheet` for a list of any length. It mounts only the rows near the viewport. */
export function GroupedOptionSheet<Value>({
  title,
  groups,
  describeValue,
  isSelected,
  onSelect,
}: GroupedOptionSheetProps<Value>): ReactElement {
  const goBack = useGoBack();

  function handleSelect(value: Value): void {
    onSelect(value);
    goBack();
  }

  function renderRow({ item: row }: { item: Row<Value> }): ReactElement {
    if (row.type === 'option') {
      return (
        <View style={styles.option}>
          <OptionRow
            {...describeValue(row.value)}
            isSelected={isSelected(row.value)}
            onSelect={() => handleSelect(row.value)}
          />
        </View>
      );
    }
    return (
      <View style={styles.heading}>
        <SectionLabel title={row.title} />
        {row.note !== undefined && (
          <AppText variant="caption" color="muted">
            {row.note}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <SheetFrame title={title}>
      {({ maxHeight, paddingBottom }) => (
        <View role="radiogroup" aria-label={title} style={{ height: maxHeight }}>
          <FlashList
            nestedScrollEnabled
            data={groups.flatMap(listRows)}
            getItemType={(row) => row.type}
            renderItem={renderRow}
            contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
          />
        </View>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  option: { paddingTop: spacing.sm },
  heading: { gap: spacing.xs, paddingTop: spacing.lg },
});
