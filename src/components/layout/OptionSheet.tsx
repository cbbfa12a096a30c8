import type { ReactElement } from 'react';

import { useGoBack } from '@/src/hooks/useGoBack';

import { AppText } from '../ui/AppText';
import { OptionList } from '../ui/OptionList';
import type { ListOption } from '../ui/OptionList';

import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly ListOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown under the options. */
  hint?: string;
}

/** A form sheet that closes when an option is chosen. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  hint,
}: OptionSheetProps<Value>): ReactElement {
  const goBack = useGoBack();

  function handleChange(newValue: Value): void {
    onChange(newValue);
    goBack();
  }

  return (
    <Sheet title={title}>
      <OptionList label={title} options={options} value={value} onChange={handleChange} />
      {hint !== undefined && (
        <AppText variant="caption" color="secondary" isCentered>
          {hint}
        </AppText>
      )}
    </Sheet>
  );
}
