import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from '@/src/data/limits';
import { useFrequencyField } from '@/src/hooks/tones/useFrequencyField';
import { useGoBack } from '@/src/hooks/useGoBack';
import { fontFamily } from '@/src/theme';

import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface FrequencyInputSheetProps {
  title: string;
  /** Without it, the field starts empty. */
  initialHz?: number;
  minHz?: number;
  maxHz?: number;
  /** Called with a valid frequency, after which the sheet closes. */
  onSubmit: (frequencyHz: number) => void;
  /** Shown under the Done button. */
  children?: ReactNode;
}

export function FrequencyInputSheet({
  title,
  initialHz,
  minHz = MIN_FREQUENCY_HZ,
  maxHz = MAX_FREQUENCY_HZ,
  onSubmit,
  children,
}: FrequencyInputSheetProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const field = useFrequencyField(initialHz, { minHz, maxHz });

  function handleSubmit(): void {
    const frequencyHz = field.validateText();
    if (frequencyHz === null) return;
    onSubmit(frequencyHz);
    goBack();
  }

  // The keypad has the phone's own decimal separator, and the parser accepts either one.
  return (
    <Sheet title={title}>
      <TextField
        label={t('tones.frequencyInput.label')}
        hint={field.hint}
        error={field.errorMessage}
        value={field.text}
        onChangeText={field.changeText}
        onSubmitEditing={handleSubmit}
        inputMode="decimal"
        submitBehavior="submit"
        autoFocus
        selectTextOnFocus
        style={styles.input}
      />
      <Button label={t('common.done')} onPress={handleSubmit} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamily.mono, fontSize: 28 },
});
