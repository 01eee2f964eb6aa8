import type { SeriesLayout } from '../../../services/charts';

interface VictoryFrame {
  standalone: false;
  width: number;
  height: number;
  padding: SeriesLayout['plot'];
  domain: Record<'x' | 'y', [number, number]>;
}

/** The props that make Victory put a value where the layout does, inside an `Svg` of ours. */
export function victoryFrame({ width, height, plot, x, y }: SeriesLayout): VictoryFrame {
  return {
    standalone: false,
    width,
    height,
    padding: { left: plot.left, top: plot.top, right: width - plot.right, bottom: height - plot.bottom },
    domain: { x: x.domain, y: y.domain },
  };
}
