import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '@/src/data/languages';
import { useDeleteLocalData } from '@/src/hooks/settings/useDeleteLocalData';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useSetting } from '@/src/hooks/useSetting';

import { AccountSettings } from '../account/AccountSettings';
import { Screen } from '../layout/Screen';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

import { MaxVolumeRow } from './MaxVolumeRow';

export function AppSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { language, formatFrequency } = useFormatters();
  const [a4Hz] = useSetting('a4Hz');
  const [noteNaming] = useSetting('noteNaming');
  const deleteLocalData = useDeleteLocalData();

  return (
    <Screen title={t('tabs.settings')} layout="padded">
      <ListGroup title={t('settings.general')}>
        <ListRow
          icon="translate"
          label={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => router.navigate('/language')}
        />
        <ListRow
          icon="music-clef-treble"
          label={t('settings.a4')}
          value={formatFrequency(a4Hz)}
          onPress={() => router.navigate('/reference-pitch')}
        />
        <ListRow
          icon="music-note"
          label={t('tuner.noteNames')}
          value={t(`tuner.noteNamings.${noteNaming}`)}
          onPress={() => router.navigate('/note-names')}
        />
      </ListGroup>
      <ListGroup title={t('settings.sound')} footnote={t('settings.maxVolume.footnote')}>
        <MaxVolumeRow />
      </ListGroup>
      <AccountSettings />
      <ListGroup title={t('settings.thisPhone')}>
        <ListRow
          icon="shield-lock-outline"
          label={t('privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon="trash-can-outline"
          label={t('settings.deleteData.label')}
          isDestructive
          onPress={deleteLocalData}
        />
      </ListGroup>
    </Screen>
  );
}
