import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPresetTonesInGroup, TONE_GROUPS } from '@/src/data/tones';
import { useToneLookup } from '@/src/hooks/tones/useToneLookup';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useAppSelector, useAppStore } from '@/src/hooks/useStore';
import { selectToneAttachment, updateDraft } from '@/src/store/community/draftSlice';
import { selectCustomTones } from '@/src/store/tones/customTonesSlice';

import { Sheet } from '../../layout/Sheet';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';

function ToneOption({ toneId }: { toneId: string }): ReactElement | null {
  const store = useAppStore();
  const goBack = useGoBack();
  const tone = useToneLookup()(toneId);

  function handlePress(): void {
    store.dispatch(updateDraft({ tone: selectToneAttachment(store.getState(), toneId) }));
    goBack();
  }

  if (tone === undefined) return null;
  return (
    <ListRow icon="sine-wave" label={tone.name} value={tone.frequencyText} onPress={handlePress} />
  );
}

export function AttachToneSheet(): ReactElement {
  const { t } = useTranslation();
  const customTones = useAppSelector(selectCustomTones);
  return (
    <Sheet title={t('compose.attachTone')}>
      {customTones.length > 0 && (
        <ListGroup title={t('session.ownTones')} footnote={t('compose.customToneNote')}>
          {customTones.map(({ id }) => (
            <ToneOption key={id} toneId={id} />
          ))}
        </ListGroup>
      )}
      {TONE_GROUPS.map((group) => (
        <ListGroup key={group} title={t(`tones.groups.${group}`)}>
          {getPresetTonesInGroup(group).map(({ id }) => (
            <ToneOption key={id} toneId={id} />
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}
