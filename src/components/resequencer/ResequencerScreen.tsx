import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HYDROGEN_HZ, OXYGEN_HZ } from '@/src/data/tones';
import { useLevelSetting } from '@/src/hooks/playback/useLevelSetting';
import type { LevelName } from '@/src/hooks/playback/useLevelSetting';
import { useToolSession } from '@/src/hooks/sessions/useToolSession';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useSetting } from '@/src/hooks/useSetting';
import { palette, SCREEN_PADDING, spacing } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

import { VolumeCell } from '../playback/VolumeCell';
import { SessionFrame } from '../session/SessionFrame';
import { ToolButtons } from '../session/ToolButtons';
import { ToolLengthCell } from '../session/ToolLengthCell';
import { IconButton } from '../ui/IconButton';
import { ParameterCell, ParameterRow } from '../ui/ParameterCell';
import { PercentSlider } from '../ui/PercentSlider';
import { SectionBand } from '../ui/SectionBand';

import { Helix } from './Helix';

interface LayerSliderProps {
  levelName: LevelName;
  label: string;
  frequencyHz: number;
  color: PaletteColor;
}

function LayerSlider({ levelName, label, frequencyHz, color }: LayerSliderProps): ReactElement {
  const { formatFrequency } = useFormatters();
  const [level, setLevel] = useLevelSetting(levelName);
  return (
    <PercentSlider
      label={label}
      detail={formatFrequency(frequencyHz)}
      legendColor={color}
      value={level}
      onChange={setLevel}
    />
  );
}

export function ResequencerScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatCompactNumber } = useFormatters();
  const session = useToolSession('resequencer');
  const [personalHz] = useSetting('personalHz');

  return (
    <SessionFrame
      title={t('tools.resequencer')}
      headerRight={
        <IconButton
          icon="information-outline"
          label={t('resequencer.about.title')}
          onPress={() => router.navigate('/resequencer-about')}
        />
      }
      session={session}
      footer={<ToolButtons sound={{ kind: 'resequencer' }} />}
    >
      <Helix isPlaying={session?.status === 'running'} />
      <SectionBand title={t('resequencer.layers')} />
      <View style={styles.layers}>
        <LayerSlider
          levelName="hydrogenLevel"
          label={t('resequencer.hydrogen')}
          frequencyHz={HYDROGEN_HZ}
          color="accent"
        />
        <LayerSlider
          levelName="oxygenLevel"
          label={t('resequencer.oxygen')}
          frequencyHz={OXYGEN_HZ}
          color="secondLayer"
        />
        {personalHz !== undefined && (
          <LayerSlider
            levelName="personalLevel"
            label={t('resequencer.personal.title')}
            frequencyHz={personalHz}
            color="text"
          />
        )}
      </View>
      <ParameterRow>
        <ParameterCell
          label={t('resequencer.personal.label')}
          value={
            personalHz === undefined
              ? t('resequencer.personal.add')
              : formatCompactNumber(personalHz)
          }
          onPress={() => router.navigate('/personal-frequency')}
        />
        <ToolLengthCell kind="resequencer" />
        <VolumeCell />
      </ParameterRow>
    </SessionFrame>
  );
}

const styles = StyleSheet.create({
  layers: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.md,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
});
