import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../layout/Screen';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { RuleList } from '../RuleList';

interface RulesAcceptanceProps {
  onAccept: () => void;
  onCancel: () => void;
}

/** Takes the editor's place before a member's first post. */
export function RulesAcceptance({ onAccept, onCancel }: RulesAcceptanceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('rules.title')}
      layout="padded"
      headerLeft={<IconButton icon="arrow-left" label={t('common.cancel')} onPress={onCancel} />}
      footer={<Button label={t('rules.accept')} onPress={onAccept} />}
    >
      <AppText color="secondary">{t('rules.introduction')}</AppText>
      <RuleList />
    </Screen>
  );
}
