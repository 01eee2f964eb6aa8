import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { usePalette } from '../../../context/appearance';
import { thinLine, type Layer, type Series, type SeriesLayout, type Spot } from '../../../services/charts';

interface Props {
  spot: Spot;
  layout: SeriesLayout;
  layers: readonly Layer<Series>[];
}

/** Marks the tapped spot in a drawing of its own, so that a tap redraws nothing else. */
export function ChosenSpot({ spot: { x, y, series }, layout, layers }: Props): ReactNode {
  const { text, muted } = usePalette();
  const { kind, width, height, plot, spots } = layout;
  const ownColor = layers.find(({ item }) => item === series)?.color;
  const isLineInCrowd = !ownColor && (kind === 'line' || kind === 'area');
  const corners = isLineInCrowd ? thinLine(spots.get(series) ?? []) : [];
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {kind === 'bar' ? null : (
        <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={muted} strokeOpacity={0.5} />
      )}
      {corners.length > 1 ? (
        <Polyline
          points={corners.flatMap((corner) => [corner.x, corner.y])}
          fill="none"
          stroke={text}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ) : null}
      <Circle cx={x} cy={y} r={5.5} fill={ownColor ?? muted} stroke={text} strokeWidth={2} />
    </Svg>
  );
}
