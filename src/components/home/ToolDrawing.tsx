import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { palette } from '@/src/theme';

import { DRAWING_HEIGHT, DRAWING_WIDTH, TOOL_DRAWINGS } from './toolDrawings';
import type { Stroke, ToolName } from './toolDrawings';

export function ToolDrawing({ tool }: { tool: ToolName }): ReactElement {
  const strokes: Stroke[] = TOOL_DRAWINGS[tool];
  return (
    <Svg aria-hidden width={DRAWING_WIDTH} height={DRAWING_HEIGHT}>
      {strokes.map(({ path, color = 'accent', width = 1.6, opacity = 1 }, index) => (
        <Path
          key={index}
          d={path}
          stroke={palette[color]}
          strokeWidth={width}
          strokeOpacity={opacity}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      ))}
    </Svg>
  );
}
