import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BEAT_HZ_BY_BAND, BINAURAL_BANDS } from '@/src/data/binauralBands';
import type { BinauralBand } from '@/src/data/binauralBands';
import { useFormatters } from '@/src/hooks/useFormatters';
import { palette, radius, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { cardStyles } from '../ui/Card';
import { Selectable } from '../ui/Selectable';

interface BandPickerProps {
  value: BinauralBand;
  onChange: (band: BinauralBand) => void;
}

export function BandPicker({ value, onChange }: BandPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatters();
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('binaural.band')} style={styles.row}>
        {BINAURAL_BANDS.map((band) => (
          <Selectable
            key={band}
            isSelected={band === value}
            onSelect={() => onChange(band)}
            style={[styles.band, band === value && cardStyles.active]}
          >
            <AppText variant="captionStrong">{t(`binaural.bands.${band}.name`)}</AppText>
            <AppText variant="valueSmall" color={band === value ? 'accent' : 'secondary'}>
              {formatFrequency(BEAT_HZ_BY_BAND[band])}
            </AppText>
          </Selectable>
        ))}
      </View>
      <AppText variant="caption" color="secondary" isCentered>
        {t(`binaural.bands.${value}.note`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  band: {
    flexGrow: 1,
    minWidth: '17%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: palette.surface,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
});
