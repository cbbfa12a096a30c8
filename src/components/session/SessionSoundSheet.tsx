import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BINAURAL_BANDS } from '@/src/data/binauralBands';
import type { ToneGroup } from '@/src/data/tones';
import { useSoundDescriber } from '@/src/hooks/playback/useSoundDescriber';
import { useTimerSetup } from '@/src/hooks/sessions/useTimerSetup';
import { useToneGroups } from '@/src/hooks/tones/useToneGroups';
import type { ToneIdGroup } from '@/src/hooks/tones/useToneGroups';
import { isSameSound } from '@/src/store/playback/sound';
import type { Sound } from '@/src/store/playback/sound';

import { GroupedOptionSheet } from '../layout/GroupedOptionSheet';
import type { OptionGroup } from '../layout/GroupedOptionSheet';
import type { OptionText } from '../ui/OptionRow';

/** The parasite and repellent groups are played from the library, where their notices are shown. */
const SESSION_TONE_GROUPS: ToneGroup[] = ['solfeggio', 'chakra', 'dna', 'mood'];

const BINAURAL_SOUNDS = BINAURAL_BANDS.map((band): Sound => ({ kind: 'binaural', band }));

function createSoundGroup({ title, values }: ToneIdGroup): OptionGroup<Sound> {
  return { title, values: values.map((toneId) => ({ kind: 'tone', toneId })) };
}

export function SessionSoundSheet(): ReactElement {
  const { t } = useTranslation();
  const describeSound = useSoundDescriber();
  const { request, setSound } = useTimerSetup();
  const { customGroup, presetGroups } = useToneGroups(SESSION_TONE_GROUPS);

  function describeOption(sound: Sound | null): OptionText {
    const description = describeSound(sound);
    return {
      label: description?.name ?? t('session.silence'),
      detail: description?.frequencyText ?? t('session.silenceDetail'),
    };
  }

  return (
    <GroupedOptionSheet
      title={t('session.sound')}
      groups={[
        { values: [null] },
        createSoundGroup(customGroup),
        { title: t('session.binauralSounds'), values: BINAURAL_SOUNDS },
        ...presetGroups.map(createSoundGroup),
      ]}
      describeValue={describeOption}
      isSelected={(sound) => isSameSound(sound, request.sound)}
      onSelect={setSound}
    />
  );
}
