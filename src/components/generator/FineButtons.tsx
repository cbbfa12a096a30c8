import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addFrequencyStep } from '@/src/hooks/generator/frequencySteps';
import { useGeneratorFrequency } from '@/src/hooks/generator/useGeneratorFrequency';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useRepeatingPress } from '@/src/hooks/useRepeatingPress';
import { useServices } from '@/src/hooks/useServices';
import { MIN_TOUCH_SIZE, palette, radius, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const STEPS_HZ = [-1, -0.1, 0.1, 1];

function FineButton({ stepHz }: { stepHz: number }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatFrequency, formatSignedNumber } = useFormatters();
  const { getFrequency, previewFrequency, saveFrequency } = useGeneratorFrequency();

  function applyStep(): void {
    const frequencyHz = addFrequencyStep(getFrequency(), stepHz);
    if (frequencyHz === getFrequency()) return;
    haptics.playPattern('selection');
    previewFrequency(frequencyHz);
  }

  // A held button previews each step and writes once, on release.
  const { onPress, onLongPress, onPressOut } = useRepeatingPress(applyStep);
  return (
    <Touchable
      aria-label={t(stepHz > 0 ? 'generator.raiseBy' : 'generator.lowerBy', {
        step: formatFrequency(Math.abs(stepHz)),
      })}
      onPress={() => {
        onPress();
        saveFrequency();
      }}
      onLongPress={onLongPress}
      onPressOut={() => {
        onPressOut();
        saveFrequency();
      }}
      style={styles.button}
    >
      <AppText variant="value" maxFontSizeMultiplier={1.5}>
        {formatSignedNumber(stepHz, Number.isInteger(stepHz) ? 0 : 1)}
      </AppText>
    </Touchable>
  );
}

export function FineButtons(): ReactElement {
  return (
    <View style={styles.row}>
      {STEPS_HZ.map((stepHz) => (
        <FineButton key={stepHz} stepHz={stepHz} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
});
