import { sum } from 'd3-array';
import { memo, type ComponentType, type ReactNode } from 'react';
import Svg, { G, Line, Path } from 'react-native-svg';
import { Area, Curve, VictoryArea, VictoryLine } from 'victory-native';
import { usePalette } from '../../../context/appearance';
import {
  barsPath,
  clamp,
  dotsPath,
  thinLine,
  type Layer,
  type Series,
  type SeriesLayout,
  type Spot,
} from '../../../services/charts';
import { Axes } from './Axes';
import { victoryFrame } from './victoryFrame';
import { PaintedPath } from './victoryShapes';

/** A line's points are marked while they have this much of its width each. */
const ROOM_FOR_A_DOT = 10;

interface MarksProps {
  layout: SeriesLayout;
  layer: Layer<Series>;
  /** The spots of each of the layer's series. */
  runs: Spot[][];
}

function Dots({
  spots,
  color,
  size,
  opacity = 1,
}: {
  spots: Spot[];
  color: string;
  size: number;
  opacity?: number;
}): ReactNode {
  if (spots.length === 0) return null;
  return (
    <Path
      testID="chart-dots"
      d={dotsPath(spots)}
      fill="none"
      stroke={color}
      strokeWidth={size}
      strokeOpacity={opacity}
      strokeLinecap="round"
    />
  );
}

function Points({ layout, layer, runs }: MarksProps): ReactNode {
  const count = sum(layout.spots.values(), (spots) => spots.length);
  const size = clamp(Math.sqrt((layout.width * layout.height) / count) / 3, 3, 9);
  return <Dots spots={runs.flat()} color={layer.color} size={size} opacity={0.8} />;
}

function Bars({ layout, layer, runs }: MarksProps): ReactNode {
  return <Path testID="chart-bars" d={barsPath(runs.flat(), layout)} fill={layer.color} />;
}

/** A layer without an `item` gathers the smallest series as "Others", and is drawn faintly. */
function Lines({ layout, layer: { color, item }, runs }: MarksProps): ReactNode {
  // A point without Y lifts the pen between two series.
  const data = runs
    .filter((run) => run.length > 1)
    .flatMap((run) => [...thinLine(run).map(({ mark }) => mark), { x: 0, y: null }])
    .map(({ x, y }, order) => ({ x, y, y0: layout.baseValue, order }));
  const shared = { ...victoryFrame(layout), data, sortKey: 'order', groupComponent: <G /> };
  const isDense = data.length > layout.width / 2;
  const ownWidth = isDense ? 1.25 : 2;
  const stroke = {
    stroke: color,
    strokeWidth: item ? ownWidth : 1,
    strokeOpacity: item ? 1 : 0.5,
    strokeLinejoin: 'round',
  } as const;
  const dotted = runs.filter(
    (run) => run.length === 1 || (item && run.length * layout.spots.size * ROOM_FOR_A_DOT < layout.width),
  );
  return (
    <G testID={`chart-${layout.kind}`}>
      {layout.kind === 'area' ? (
        <VictoryArea
          {...shared}
          style={{ data: { ...stroke, fill: color, fillOpacity: layout.spots.size > 3 ? 0.1 : 0.2 } }}
          dataComponent={<Area pathComponent={<PaintedPath />} />}
        />
      ) : (
        <VictoryLine
          {...shared}
          style={{ data: { ...stroke, fill: 'none' } }}
          dataComponent={<Curve pathComponent={<PaintedPath />} />}
        />
      )}
      <Dots spots={dotted.flat()} color={color} size={item ? 7 : 4} />
    </G>
  );
}

function marksFor({ kind }: SeriesLayout): ComponentType<MarksProps> {
  if (kind === 'bar') return Bars;
  return kind === 'point' ? Points : Lines;
}

interface Props {
  layout: SeriesLayout;
  layers: readonly Layer<Series>[];
}

export const SeriesDrawing = memo(function SeriesDrawing({ layout, layers }: Props): ReactNode {
  const { error } = usePalette();
  const Marks = marksFor(layout);
  const backToFront = [...layers].reverse();
  return (
    <Svg width={layout.width} height={layout.height}>
      <Axes layout={layout} />
      {backToFront.map((layer) => (
        <Marks
          key={layer.id}
          layout={layout}
          layer={layer}
          runs={layer.members.map((series) => layout.spots.get(series) ?? [])}
        />
      ))}
      {layout.rulers.map(({ line }, index) => (
        <Line
          key={index}
          testID="chart-ruler"
          {...line}
          stroke={error}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      ))}
    </Svg>
  );
});
