import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import { getFigureColor } from '@/src/theme';

import { Icon } from './Icon';
import type { IconName } from './Icon';

const SIZE = 168;
const CENTER = SIZE / 2;
const ELLIPSE_COUNT = 22;

/** An icon inside a rosette of fine lines. */
export function StatusFigure({ icon }: { icon: IconName }): ReactElement {
  return (
    <View aria-hidden style={styles.figure}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {Array.from({ length: ELLIPSE_COUNT }, (_, index) => (
          <Ellipse
            key={index}
            cx={CENTER}
            cy={CENTER}
            rx={CENTER - 1}
            ry={CENTER * 0.52}
            transform={`rotate(${(180 * index) / ELLIPSE_COUNT} ${CENTER} ${CENTER})`}
            stroke={getFigureColor(Math.abs(1 - (2 * index) / ELLIPSE_COUNT))}
            strokeWidth={0.6}
            strokeOpacity={0.6}
            fill="none"
          />
        ))}
      </Svg>
      <Icon name={icon} size={38} color="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
