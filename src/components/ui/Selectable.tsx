import type { ReactElement } from 'react';

import { useServices } from '@/src/hooks/useServices';

import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that picks one of several options. */
export interface ChoiceProps<Value, Item extends Option<Value>> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Item[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SelectableProps extends Omit<TouchableProps, 'onPress'> {
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a group: a radio role and a selection haptic. */
export function Selectable({
  isSelected,
  onSelect,
  ...touchableProps
}: SelectableProps): ReactElement {
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playPattern('selection');
    onSelect();
  }

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={handlePress} {...touchableProps} />
  );
}
