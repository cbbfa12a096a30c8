import { Skia } from '@shopify/react-native-skia';
import type { SkPath } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import type { PitchTrace, TraceArea } from '@/src/dsp/analyzer/pitchTrace';

import { useSkiaObject } from './useSkiaObject';

interface TracePath {
  path: SharedValue<SkPath>;
  /** Null while the newest frame has no reading. */
  newestY: SharedValue<number | null>;
}

/** Redraws `trace` into shared values on every frame, without a render. */
export function useTracePath(trace: PitchTrace, area: TraceArea): TracePath {
  const [path, replacePath] = useSkiaObject(() => Skia.Path.Make());
  const newestY = useSharedValue<number | null>(null);

  const redraw = useEffectEvent(() => {
    const builder = Skia.PathBuilder.Make();
    newestY.set(trace.draw(builder, area));
    replacePath(builder.detach());
    builder.dispose();
  });

  useEffect(() => {
    redraw();
    return trace.subscribe(() => redraw());
  }, [trace, area.width, area.height, area.minOctave, area.maxOctave]);

  return { path, newestY };
}
