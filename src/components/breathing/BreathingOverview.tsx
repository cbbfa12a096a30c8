import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useBreathingSetup } from '@/src/hooks/breathing/useBreathingSetup';
import { useFormatters } from '@/src/hooks/useFormatters';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { formatClock } from '../playback/formatClock';
import { AppText } from '../ui/AppText';
import { ParameterCell, ParameterRow } from '../ui/ParameterCell';
import { SectionBand } from '../ui/SectionBand';

import { BreathingFigure } from './BreathingFigure';

/** The next exercise: its length, its phases and the cells that change it. */
export function BreathingOverview(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatNumber } = useFormatters();
  const { patternId, cycleCount, durationSec } = useBreathingSetup();
  const pose = useSharedValue({ expansion: 1, rotationDegrees: 0 });
  const clockText = formatClock(durationSec);

  return (
    <>
      <BreathingFigure pose={pose}>
        {(diameter) => (
          <AppText
            aria-label={`${t('session.length')}: ${clockText}`}
            variant="readout"
            style={{ fontSize: diameter * 0.125, lineHeight: diameter * 0.17 }}
          >
            {clockText}
          </AppText>
        )}
      </BreathingFigure>
      <View style={styles.description}>
        <AppText variant="bodyStrong" isCentered>
          {t(`breathing.patterns.${patternId}.phases`)}
        </AppText>
        <AppText variant="caption" color="secondary" isCentered>
          {t('breathing.hapticsHint')}
        </AppText>
      </View>
      <SectionBand title={t('breathing.setup')} />
      <ParameterRow>
        <ParameterCell
          label={t('breathing.pattern')}
          value={t(`breathing.patterns.${patternId}.name`)}
          onPress={() => router.navigate('/breathing-pattern')}
        />
        <ParameterCell
          label={t('breathing.cycles')}
          value={formatNumber(cycleCount)}
          onPress={() => router.navigate('/breathing-cycles')}
        />
      </ParameterRow>
    </>
  );
}

const styles = StyleSheet.create({
  description: { gap: spacing.xs, paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.lg },
});
