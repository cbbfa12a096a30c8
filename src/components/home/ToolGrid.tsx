import { useRouter } from 'expo-router';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, palette, radius, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SectionLabel } from '../ui/SectionLabel';
import { Touchable } from '../ui/Touchable';

import { chooseGridLayout, GRID_GAP } from './chooseGridLayout';
import { ToolDrawing } from './ToolDrawing';
import type { ToolName } from './toolDrawings';

const TILES: { tool: ToolName; href: Href }[] = [
  { tool: 'tuner', href: '/tuner' },
  { tool: 'generator', href: '/generator' },
  { tool: 'analyzer', href: '/analyzer' },
  { tool: 'spectrum', href: '/spectrum' },
  { tool: 'waterfall', href: '/waterfall' },
  { tool: 'binaural', href: '/binaural' },
  { tool: 'resequencer', href: '/resequencer' },
  { tool: 'timer', href: '/session' },
  { tool: 'breathing', href: '/breathing' },
];

const SHORTCUTS = [
  { tool: 'toneLibrary', href: '/tones', icon: 'sine-wave' },
  { tool: 'streak', href: '/streak', icon: 'fire' },
] as const;

const MIN_SHORTCUT_WIDTH = 136;

export function ToolGrid(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { width, fontScale } = useWindowDimensions();

  const titles = TILES.map(({ tool }) => t(`tools.${tool}`));
  const { columnCount, titleVariant } = chooseGridLayout(
    titles,
    width - 2 * SCREEN_PADDING,
    fontScale,
  );
  // One more tile of this basis cannot fit a row, and the tiles grow to fill it.
  const tileBasis = `${100 / (columnCount + 1)}%` as const;

  return (
    <View style={styles.section}>
      <SectionLabel title={t('home.tools')} />
      <View style={styles.grid}>
        {TILES.map(({ tool, href }, index) => (
          <Touchable
            key={tool}
            onPress={() => router.navigate(href)}
            style={[styles.cell, styles.tile, { flexBasis: tileBasis }]}
          >
            <ToolDrawing tool={tool} />
            <AppText variant={titleVariant} isCentered>
              {titles[index]}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View style={styles.grid}>
        {SHORTCUTS.map(({ tool, href, icon }) => (
          <Touchable
            key={tool}
            onPress={() => router.navigate(href)}
            style={[styles.cell, styles.shortcut, { flexBasis: MIN_SHORTCUT_WIDTH * fontScale }]}
          >
            <Icon name={icon} size={20} color="accent" />
            <AppText variant={titleVariant} style={styles.shortcutTitle}>
              {t(`tools.${tool}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: GRID_GAP, paddingHorizontal: SCREEN_PADDING },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
  tile: { gap: 6, paddingHorizontal: 2, paddingVertical: spacing.md },
  shortcut: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  shortcutTitle: { flex: 1 },
});
