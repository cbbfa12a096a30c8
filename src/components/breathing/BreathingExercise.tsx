import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useAnimatedElapsedSeconds } from '@/src/hooks/breathing/useAnimatedElapsedSeconds';
import { useBreathingHaptics } from '@/src/hooks/breathing/useBreathingHaptics';
import { useBreathingSetup } from '@/src/hooks/breathing/useBreathingSetup';
import { useElapsedSeconds } from '@/src/hooks/breathing/useElapsedSeconds';
import { getBreathingPosition, getExpansion } from '@/src/store/breathing/breathingPosition';
import type { CurrentSession } from '@/src/store/sessions/currentSessionSlice';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';

import { BreathingFigure } from './BreathingFigure';
import { PhaseBar } from './PhaseBar';

const ROTATION_DEGREES_PER_SEC = 2;

/** The running or paused exercise. It renders once a second; the rest moves on the UI thread. */
export function BreathingExercise({ session }: { session: CurrentSession }): ReactElement {
  const { t } = useTranslation();
  const { patternId, pattern, cycleCount } = useBreathingSetup();
  const isRunning = session.status === 'running';
  const { cycleIndex, phaseKind, phaseRemainingSec } = getBreathingPosition(
    pattern,
    useElapsedSeconds(session),
  );
  const title = isRunning ? t(`breathing.phases.${phaseKind}`) : t('playback.paused');

  const elapsedSec = useAnimatedElapsedSeconds(session);
  const position = useDerivedValue(() => getBreathingPosition(pattern, elapsedSec.get()));
  const pose = useDerivedValue(() => ({
    expansion: getExpansion(position.get()),
    rotationDegrees: ROTATION_DEGREES_PER_SEC * elapsedSec.get(),
  }));

  useBreathingHaptics(phaseKind, isRunning);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  // 4-7-8 is exhaled through the mouth, and Box is not specific.
  const hintKey =
    phaseKind === 'exhale' && patternId === 'fourSevenEight' ? 'exhaleByMouth' : phaseKind;

  return (
    <>
      <AppText color="secondary" isCentered style={styles.cycle}>
        {t('breathing.progress', {
          pattern: t(`breathing.patterns.${patternId}.name`),
          cycle: cycleIndex + 1,
          cycleCount,
        })}
      </AppText>
      <BreathingFigure pose={pose} isDimmed={!isRunning}>
        {(diameter) => (
          <AppText
            role="timer"
            variant="readout"
            color={isRunning ? 'text' : 'secondary'}
            style={{ fontSize: diameter * 0.17, lineHeight: diameter * 0.22 }}
          >
            {phaseRemainingSec}
          </AppText>
        )}
      </BreathingFigure>
      <View style={styles.instruction}>
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="secondary" isCentered>
          {t(isRunning ? `breathing.hints.${hintKey}` : 'breathing.hints.paused')}
        </AppText>
      </View>
      <View style={styles.bar}>
        <PhaseBar pattern={pattern} position={position} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cycle: { paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.sm },
  instruction: {
    flexGrow: 0.15,
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
  },
  title: { fontSize: 30, lineHeight: 38 },
  bar: { paddingHorizontal: spacing.xxl, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
