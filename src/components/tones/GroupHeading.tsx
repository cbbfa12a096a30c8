import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LibraryGroup } from '@/src/store/tones/toneSelectors';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { Notice } from '../ui/Notice';
import { SectionBand } from '../ui/SectionBand';

import { HighPitchNotice } from './HighPitchNotice';

interface GroupHeadingProps {
  group: LibraryGroup;
  hasHighPitchedTone: boolean;
}

/** A group's title, and the notices that must be read before its tones. */
export function GroupHeading({ group, hasHighPitchedTone }: GroupHeadingProps): ReactElement {
  const { t } = useTranslation();
  const hasHealthNotice = group === 'mosquito' || group === 'parasite';
  return (
    <View style={styles.heading}>
      <SectionBand title={t(`tones.groups.${group}`)} />
      {(hasHealthNotice || hasHighPitchedTone) && (
        <View style={styles.notices}>
          {hasHealthNotice && (
            <Notice kind="warning" icon="medical-bag" message={t(`tones.healthNotices.${group}`)} />
          )}
          {hasHighPitchedTone && <HighPitchNotice />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  notices: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
});
