import type { ReactNode } from 'react';
import { Line, Path, type FillProps, type LineProps, type StrokeProps } from 'react-native-svg';

// Victory's own shapes pass a prop that browsers reject, and bare ones would pass its CSS on to the native views,
// where Android throws on what it does not know. So these take only geometry and paint.

type Paint = FillProps & StrokeProps;

function paintOf({
  fill,
  fillOpacity,
  stroke,
  strokeOpacity,
  strokeWidth,
  strokeLinecap,
  strokeLinejoin,
}: Paint = {}): Paint {
  return { fill, fillOpacity, stroke, strokeOpacity, strokeWidth, strokeLinecap, strokeLinejoin };
}

export function PaintedLine({ x1, y1, x2, y2, style }: LineProps & { style?: Paint }): ReactNode {
  return <Line x1={x1} y1={y1} x2={x2} y2={y2} {...paintOf(style)} />;
}

export function PaintedPath({
  d,
  transform,
  style,
}: {
  d?: string;
  transform?: string;
  style?: Paint;
}): ReactNode {
  return <Path d={d} transform={transform} {...paintOf(style)} />;
}
