import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import type { SkImage } from '@shopify/react-native-skia';
import { useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import {
  createWaterfall,
  WATERFALL_COLUMN_COUNT,
  WATERFALL_ROW_COUNT,
} from '@/src/dsp/waterfall/waterfall';
import type { WaterfallCell } from '@/src/dsp/waterfall/waterfall';
import { HEATMAP_GRADIENT } from '@/src/theme/plotColors';

import { useMicrophoneFrames } from '../microphone/useMicrophoneFrames';
import type { MicrophoneControl } from '../microphone/useMicrophoneFrames';
import { useReadoutChannel } from '../useReadoutChannel';
import type { ReadoutChannel } from '../useReadoutChannel';

import { ANALYSIS_SAMPLE_RATE as sampleRate } from './sampleRate';
import { useSkiaObject } from './useSkiaObject';

const IMAGE_INFO = {
  width: WATERFALL_COLUMN_COUNT,
  height: WATERFALL_ROW_COUNT,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Opaque,
};

/** `x` and `y` run from 0 to 1, from the top left corner of the heatmap. */
export interface CursorPosition {
  x: number;
  y: number;
}

export interface WaterfallControl {
  microphone: MicrophoneControl;
  image: SharedValue<SkImage | null>;
  /** The cell under the cursor or, without a cursor, the loudest cell of the newest row. */
  readouts: ReadoutChannel<WaterfallCell | null>;
  cursor: SharedValue<CursorPosition | null>;
  hasCursor: boolean;
  moveCursor: (position: CursorPosition | null) => void;
  isPaused: boolean;
  togglePause: () => void;
}

function createImage(pixels: Uint8Array): SkImage | null {
  const data = Skia.Data.fromBytes(pixels);
  const image = Skia.Image.MakeImage(IMAGE_INFO, data, pixels.length / WATERFALL_ROW_COUNT);
  data.dispose();
  return image;
}

export function useWaterfall(): WaterfallControl {
  const [waterfall] = useState(() => createWaterfall({ sampleRate, colors: HEATMAP_GRADIENT }));
  const [image, replaceImage] = useSkiaObject<SkImage | null>(() => null);
  const [isPaused, setIsPaused] = useState(false);
  const [hasCursor, setHasCursor] = useState(false);
  const cursor = useSharedValue<CursorPosition | null>(null);
  // Reading a shared value on the JavaScript thread waits for the UI thread.
  const cursorRef = useRef<CursorPosition | null>(null);
  const readouts = useReadoutChannel<WaterfallCell | null>(null);

  function publishCell(): void {
    const position = cursorRef.current;
    readouts.publish(
      position ? waterfall.findCellNear(position.x, position.y) : waterfall.findLoudestCell(),
    );
  }

  function handleFrame(frame: Float32Array): void {
    if (isPaused) return;
    waterfall.processFrame(frame);
    replaceImage(createImage(waterfall.pixels));
    publishCell();
  }

  function moveCursor(position: CursorPosition | null): void {
    cursorRef.current = position;
    cursor.set(position);
    if (hasCursor !== (position !== null)) setHasCursor(position !== null);
    publishCell();
  }

  const microphone = useMicrophoneFrames({ sampleRate, onFrame: handleFrame });
  const togglePause = (): void => setIsPaused(!isPaused);
  return { microphone, image, readouts, cursor, hasCursor, moveCursor, isPaused, togglePause };
}
