import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPresetTonesInGroup, TONE_GROUPS } from '@/src/data/tones';
import { useToneLookup } from '@/src/hooks/tones/useToneLookup';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectCustomTones } from '@/src/store/tones/customTonesSlice';
import { spacing } from '@/src/theme';

import { OptionList } from '../ui/OptionList';
import type { ListOption } from '../ui/OptionList';
import { SectionLabel } from '../ui/SectionLabel';

import { LinkSheet } from './LinkSheet';
import type { LinkOptionsProps } from './LinkSheet';

function ToneOptions({ links, onChange }: LinkOptionsProps): ReactElement {
  const { t } = useTranslation();
  const findTone = useToneLookup();
  const customTones = useAppSelector(selectCustomTones);
  const value = links.toneId ?? null;
  const sections = [
    { label: t('session.ownTones'), tones: customTones },
    ...TONE_GROUPS.map((group) => ({
      label: t(`tones.groups.${group}`),
      tones: getPresetTonesInGroup(group),
    })),
  ].filter(({ tones }) => tones.length > 0);

  function createOption({ id }: { id: string }): ListOption<string | null> {
    const tone = findTone(id);
    return { value: id, label: tone?.name ?? id, detail: tone?.frequencyText };
  }

  function handleChange(toneId: string | null): void {
    onChange({ toneId: toneId ?? undefined });
  }

  return (
    <>
      <OptionList
        label={t('journal.fields.tone')}
        options={[{ value: null, label: t('journal.links.noTone') }]}
        value={value}
        onChange={handleChange}
      />
      {sections.map(({ label, tones }) => (
        <View key={label} style={styles.section}>
          <SectionLabel title={label} />
          <OptionList
            label={label}
            options={tones.map(createOption)}
            value={value}
            onChange={handleChange}
          />
        </View>
      ))}
    </>
  );
}

export function ToneLinkSheet(): ReactElement {
  const { t } = useTranslation();
  return <LinkSheet title={t('journal.fields.tone')} Options={ToneOptions} />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
