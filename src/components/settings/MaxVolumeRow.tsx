import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '@/src/hooks/useSetting';
import { spacing } from '@/src/theme';

import { PercentSlider } from '../ui/PercentSlider';

export function MaxVolumeRow(): ReactElement {
  const { t } = useTranslation();
  const [maxVolume, setMaxVolume] = useSetting('maxVolume');
  return (
    <View style={styles.row}>
      <PercentSlider
        label={t('settings.maxVolume.label')}
        value={maxVolume}
        onChange={setMaxVolume}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
