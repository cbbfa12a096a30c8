import { Canvas, Circle, Path, Rect, Skia } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { IN_TUNE_TOLERANCE_CENTS } from '@/src/dsp/tuner/tunerReading';
import { GAUGE_RANGE_CENTS } from '@/src/hooks/tuner/useCentsPlotValues';
import { palette, spacing } from '@/src/theme';

import { PlotArea } from '../ui/PlotArea';
import type { PlotSize } from '../ui/PlotArea';

const DOT_RADIUS = 4;

interface CentsHistoryProps {
  centsHistory: SharedValue<number[]>;
}

function HistoryCanvas({
  centsHistory,
  size,
}: CentsHistoryProps & { size: PlotSize }): ReactElement {
  const centerY = size.height / 2;
  const endX = size.width - spacing.xl;
  const pointsPerCent = (centerY - DOT_RADIUS) / GAUGE_RANGE_CENTS;
  const zoneHeight = 2 * IN_TUNE_TOLERANCE_CENTS * pointsPerCent;

  const trace = useDerivedValue(() => {
    const history = centsHistory.get();
    const builder = Skia.PathBuilder.Make();
    for (let index = 0; index < history.length; index++) {
      if (Number.isNaN(history[index])) continue;
      const x = (endX * index) / (history.length - 1);
      const y = centerY - history[index] * pointsPerCent;
      if (index === 0 || Number.isNaN(history[index - 1])) builder.moveTo(x, y);
      else builder.lineTo(x, y);
    }
    return builder.build();
  });

  const dotY = useDerivedValue(() => {
    const history = centsHistory.get();
    const cents = history[history.length - 1];
    // Without a reading the dot lies above the canvas.
    return Number.isNaN(cents) ? -2 * DOT_RADIUS : centerY - cents * pointsPerCent;
  });

  return (
    <Canvas style={size}>
      <Rect
        x={0}
        y={centerY - zoneHeight / 2}
        width={size.width}
        height={zoneHeight}
        color={palette.inTuneSurface}
      />
      <Path
        path={trace}
        color={palette.accent}
        style="stroke"
        strokeWidth={2}
        strokeJoin="round"
        strokeCap="round"
      />
      <Circle cx={endX} cy={dotY} r={DOT_RADIUS} color={palette.text} />
    </Canvas>
  );
}

/** The last few seconds of the deviation, around the in-tune zone. */
export function CentsHistory({ centsHistory }: CentsHistoryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PlotArea label={t('tuner.history')} minHeight={36}>
      {(size) => <HistoryCanvas centsHistory={centsHistory} size={size} />}
    </PlotArea>
  );
}
