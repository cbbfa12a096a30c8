import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BEAT_HZ_BY_BAND } from '@/src/data/binauralBands';
import type { BinauralBand } from '@/src/data/binauralBands';
import { useSoundSetting } from '@/src/hooks/playback/useSoundSetting';
import { useToolSession } from '@/src/hooks/sessions/useToolSession';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { selectIsHeadphoneConnected } from '@/src/store/playback/playbackSlice';
import { setSessionSound } from '@/src/store/sessions/sessionThunks';
import { palette, SCREEN_PADDING, spacing } from '@/src/theme';

import { VolumeCell } from '../playback/VolumeCell';
import { SessionFrame } from '../session/SessionFrame';
import { ToolButtons } from '../session/ToolButtons';
import { ToolLengthCell } from '../session/ToolLengthCell';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ParameterCell, ParameterRow } from '../ui/ParameterCell';
import { Readout, ReadoutStrip } from '../ui/Readout';
import { SectionBand } from '../ui/SectionBand';

import { BandPicker } from './BandPicker';
import { BeatFigure } from './BeatFigure';

function HeadphoneStatus(): ReactElement {
  const { t } = useTranslation();
  const isConnected = useAppSelector(selectIsHeadphoneConnected);
  const color = isConnected ? 'secondary' : 'warning';
  return (
    <View style={styles.status}>
      <Icon name={isConnected ? 'headphones' : 'headphones-off'} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.statusText}>
        {t(isConnected ? 'binaural.headphonesConnected' : 'binaural.headphonesMissing')}
      </AppText>
    </View>
  );
}

export function BinauralScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { formatFrequency } = useFormatters();
  const session = useToolSession('binaural');
  const { value: carrierHz } = useSoundSetting('carrierHz');
  const { value: savedBand, saveValue: saveBand } = useSoundSetting('binauralBand');
  const band = session?.sound?.kind === 'binaural' ? session.sound.band : savedBand;
  const beatHz = BEAT_HZ_BY_BAND[band];

  function handleBandChange(nextBand: BinauralBand): void {
    saveBand(nextBand);
    if (session) dispatch(setSessionSound({ kind: 'binaural', band: nextBand }));
  }

  return (
    <SessionFrame
      title={t('tools.binaural')}
      session={session}
      footer={<ToolButtons sound={{ kind: 'binaural', band }} />}
    >
      <HeadphoneStatus />
      <BeatFigure band={band} carrierHz={carrierHz} isPlaying={session?.status === 'running'} />
      <ReadoutStrip>
        <Readout label={t('binaural.leftEar')} value={formatFrequency(carrierHz)} color="accent" />
        <Readout label={t('binaural.beat')} value={formatFrequency(beatHz)} />
        <Readout
          label={t('binaural.rightEar')}
          value={formatFrequency(carrierHz + beatHz)}
          color="secondLayer"
        />
      </ReadoutStrip>
      <SectionBand title={t('binaural.band')} />
      <BandPicker value={band} onChange={handleBandChange} />
      <ParameterRow>
        <ParameterCell
          label={t('binaural.carrier')}
          value={formatFrequency(carrierHz)}
          onPress={() => router.navigate('/binaural-carrier')}
        />
        <ToolLengthCell kind="binaural" />
        <VolumeCell />
      </ParameterRow>
    </SessionFrame>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.md,
    backgroundColor: palette.plot,
  },
  statusText: { flexShrink: 1 },
});
