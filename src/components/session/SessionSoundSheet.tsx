import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BINAURAL_BANDS } from '@/src/data/binauralBands';
import { getPresetTonesInGroup } from '@/src/data/tones';
import type { ToneGroup } from '@/src/data/tones';
import { useSoundDescriber } from '@/src/hooks/playback/useSoundDescriber';
import { useTimerSetup } from '@/src/hooks/sessions/useTimerSetup';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useAppSelector } from '@/src/hooks/useStore';
import { isSameSound } from '@/src/store/playback/sound';
import type { Sound } from '@/src/store/playback/sound';
import { selectCustomTones } from '@/src/store/tones/customTonesSlice';
import { spacing } from '@/src/theme';

import { Sheet } from '../layout/Sheet';
import { OptionList } from '../ui/OptionList';
import { SectionLabel } from '../ui/SectionLabel';

/** The parasite and repellent groups are played from the library, where their notices are shown. */
const SESSION_TONE_GROUPS = ['solfeggio', 'chakra', 'dna', 'mood'] as const satisfies ToneGroup[];

function createToneSound({ id }: { id: string }): Sound {
  return { kind: 'tone', toneId: id };
}

interface SoundListProps {
  label: string;
  sounds: readonly (Sound | null)[];
}

function SoundList({ label, sounds }: SoundListProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const describeSound = useSoundDescriber();
  const { request, setSound } = useTimerSetup();

  function handleChange(index: number): void {
    setSound(sounds[index]);
    goBack();
  }

  const options = sounds.map(describeSound).map((description, index) => ({
    value: index,
    label: description?.name ?? t('session.silence'),
    detail: description?.frequencyText ?? t('session.silenceDetail'),
  }));
  const selectedIndex = sounds.findIndex((sound) => isSameSound(sound, request.sound));
  return (
    <OptionList label={label} options={options} value={selectedIndex} onChange={handleChange} />
  );
}

export function SessionSoundSheet(): ReactElement {
  const { t } = useTranslation();
  const customTones = useAppSelector(selectCustomTones);
  const sections: SoundListProps[] = [
    { label: t('session.ownTones'), sounds: customTones.map(createToneSound) },
    {
      label: t('session.binauralSounds'),
      sounds: BINAURAL_BANDS.map((band) => ({ kind: 'binaural', band })),
    },
    ...SESSION_TONE_GROUPS.map((group) => ({
      label: t(`tones.groups.${group}`),
      sounds: getPresetTonesInGroup(group).map(createToneSound),
    })),
  ];

  return (
    <Sheet title={t('session.sound')}>
      <SoundList label={t('session.silence')} sounds={[null]} />
      {sections
        .filter(({ sounds }) => sounds.length > 0)
        .map(({ label, sounds }) => (
          <View key={label} style={styles.section}>
            <SectionLabel title={label} />
            <SoundList label={label} sounds={sounds} />
          </View>
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
