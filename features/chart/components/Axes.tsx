import type { ReactNode } from 'react';
import { G, Text } from 'react-native-svg';
import { LineSegment, VictoryAxis } from 'victory-native';
import { usePalette } from '../../../context/appearance';
import { centreInFrame, LABEL_GAP, LINE_HEIGHT, type SeriesLayout } from '../../../services/charts';
import { FONTS } from '../../../theme';
import { victoryFrame } from './victoryFrame';
import { PaintedLine } from './victoryShapes';

const CAP_HEIGHT = 0.72;
// An image that is made in a browser cannot reach the app's fonts.
const FONT_FAMILY = `${FONTS.regular}, sans-serif`;

type AxisName = 'x' | 'y';

/** Victory hands in the `index` of its tick. */
function TickLabel({
  axis,
  layout,
  index = 0,
}: {
  axis: AxisName;
  layout: SeriesLayout;
  index?: number;
}): ReactNode {
  const { muted } = usePalette();
  const { plot, fontSize } = layout;
  const tick = layout[axis].ticks[index];
  if (!tick) return null;
  const at = layout[axis].place(tick.value);
  const height = (CAP_HEIGHT + (tick.lines.length - 1) * LINE_HEIGHT) * fontSize;
  const top = axis === 'x' ? plot.bottom + LABEL_GAP + 1 : at - height / 2;
  return tick.lines.map((line, row) => (
    <Text
      key={row}
      x={axis === 'x' ? centreInFrame(line, at, layout) : plot.left - LABEL_GAP}
      y={top + (CAP_HEIGHT + row * LINE_HEIGHT) * fontSize}
      textAnchor={axis === 'x' ? 'middle' : 'end'}
      fill={muted}
      fontFamily={FONT_FAMILY}
      fontSize={fontSize}
    >
      {line}
    </Text>
  ));
}

export function Axes({ layout }: { layout: SeriesLayout }): ReactNode {
  const { hairline, outline, muted } = usePalette();
  const none = { stroke: 'none' };
  const crossesZero = layout.y.domain[0] < 0;
  const styles = {
    x: { axis: { stroke: outline }, ticks: { stroke: outline, size: 4 }, grid: none },
    y: {
      axis: none,
      ticks: none,
      grid: { stroke: ({ tick }: { tick?: number }) => (tick === 0 && crossesZero ? muted : hairline) },
    },
  };
  const frame = victoryFrame(layout);
  const segment = <LineSegment lineComponent={<PaintedLine />} />;
  return (['y', 'x'] as const).map((axis) => (
    <G key={axis} testID={`chart-axis-${axis}`}>
      <VictoryAxis
        {...frame}
        dependentAxis={axis === 'y'}
        orientation={axis === 'x' ? 'bottom' : 'left'}
        offsetX={frame.padding.left}
        offsetY={frame.padding.bottom}
        tickValues={layout[axis].ticks.map(({ value }) => value)}
        style={styles[axis]}
        axisComponent={segment}
        gridComponent={segment}
        tickComponent={segment}
        tickLabelComponent={<TickLabel axis={axis} layout={layout} />}
      />
    </G>
  ));
}
