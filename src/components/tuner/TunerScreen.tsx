import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { TUNER_MODES } from '@/src/data/tunings';
import { A4_NOTE_NUMBER } from '@/src/dsp/notes';
import type { TunerReading } from '@/src/dsp/tuner/tunerReading';
import { useReferenceTone } from '@/src/hooks/playback/useReferenceTone';
import { useStringProgress } from '@/src/hooks/tuner/useStringProgress';
import { useTuner } from '@/src/hooks/tuner/useTuner';
import { useTunerSetup } from '@/src/hooks/tuner/useTunerSetup';
import { useNoteNames } from '@/src/hooks/useNoteNames';
import { useServices } from '@/src/hooks/useServices';
import { useSetting } from '@/src/hooks/useSetting';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { ListeningScreen } from '../microphone/ListeningScreen';
import { SectionBand } from '../ui/SectionBand';
import { SegmentedPicker } from '../ui/SegmentedPicker';

import { CentsGauge } from './CentsGauge';
import { CentsHistory } from './CentsHistory';
import { ReferenceToneButton } from './ReferenceToneButton';
import { StringButton } from './StringButton';
import { TunerParameters } from './TunerParameters';
import { TunerReadoutStrip } from './TunerReadoutStrip';

export function TunerScreen(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { getNoteName } = useNoteNames();
  const [mode, setMode] = useSetting('tunerMode');
  const setup = useTunerSetup();
  const progress = useStringProgress(setup);
  const { isSounding: isReferenceSounding } = useReferenceTone();
  const selectedNoteNumber =
    progress.selectedNoteNumber ?? setup.stringNoteNumbers[0] ?? A4_NOTE_NUMBER;
  const playPrompt = mode === 'chromatic' ? 'playNote' : 'playString';

  function handleSettle({ targetNoteNumber, direction }: TunerReading): void {
    const { spokenText } = getNoteName(targetNoteNumber, setup.accidental);
    AccessibilityInfo.announceForAccessibility(`${spokenText}, ${t(`tuner.status.${direction}`)}`);
    if (direction === 'inTune') haptics.playPattern('light');
    progress.recordPlayedNote(targetNoteNumber, direction === 'inTune');
  }

  const tuner = useTuner({
    targets: { ...setup, lockedNoteNumber: progress.lockedNoteNumber },
    isMuted: isReferenceSounding,
    onSettle: handleSettle,
  });

  return (
    <ListeningScreen
      title={t('tools.tuner')}
      microphone={tuner.microphone}
      headerRight={<ReferenceToneButton noteNumber={selectedNoteNumber} setup={setup} />}
    >
      <View style={styles.modes}>
        <SegmentedPicker
          label={t('tuner.instrument')}
          options={TUNER_MODES.map((value) => ({ value, label: t(`tuner.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </View>
      <CentsGauge
        tuner={tuner}
        accidental={setup.accidental}
        idleStatus={isReferenceSounding ? 'referenceTone' : playPrompt}
      />
      <TunerReadoutStrip readouts={tuner.readouts} />
      <CentsHistory centsHistory={tuner.plotValues.centsHistory} />
      {mode !== 'chromatic' && (
        <View role="radiogroup" aria-label={t('tuner.strings')} style={styles.strings}>
          {setup.stringNoteNumbers.map((noteNumber) => (
            <StringButton
              key={noteNumber}
              noteNumber={noteNumber}
              setup={setup}
              progress={progress}
              readouts={tuner.readouts}
            />
          ))}
        </View>
      )}
      <SectionBand title={t('tuner.setup')} />
      <TunerParameters setup={setup} progress={progress} />
    </ListeningScreen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.sm },
  strings: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.md,
  },
});
