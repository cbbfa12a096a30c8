import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Mood } from '@/src/store/journal/entry';
import { getFigureColor, palette } from '@/src/theme';

const NEUTRAL_MOOD = 3;
/** Spaced so that the neutral mood is orange, since red would read as an error. */
const GRADIENT_POSITIONS: Record<Mood, number> = { 1: 0, 2: 0.45, 3: 0.7, 4: 0.87, 5: 1 };

interface MoodFaceProps {
  mood: Mood;
  size: number;
  isMuted?: boolean;
}

/** Decorative. The mouth bends, and the color runs from red to amber, as the mood rises. */
export function MoodFace({ mood, size, isMuted = false }: MoodFaceProps): ReactElement {
  const color = isMuted ? palette.muted : getFigureColor(GRADIENT_POSITIONS[mood]);
  const bend = mood - NEUTRAL_MOOD;
  const cornerY = 25.5 - 1.2 * bend;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Circle
        cx={20}
        cy={20}
        r={18.5}
        stroke={color}
        strokeWidth={1.4}
        fill={color}
        fillOpacity={isMuted ? 0 : 0.12}
      />
      <Circle cx={14.5} cy={16} r={1.5} fill={color} />
      <Circle cx={25.5} cy={16} r={1.5} fill={color} />
      <Path
        d={`M13 ${cornerY}Q20 ${cornerY + 4.6 * bend} 27 ${cornerY}${mood === 5 ? 'Z' : ''}`}
        stroke={color}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
