import { sum } from 'd3-array';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip, ChipRow, Text } from '../../../components/ui';
import {
  clamp,
  describeSeriesChart,
  layOutSeries,
  nearestSpot,
  readSpot,
  seriesLabel,
  spotId,
  summarizeSeries,
} from '../../../services/charts';
import type { Series, SeriesChart } from '../../../services/charts';
import { SIZES } from '../../../theme';
import type { ChartProps } from '../props';
import { useChoice } from '../useChoice';
import { useLanguage } from '../useLanguage';
import { useLegend, type Layer } from '../useLegend';
import { ChartFrame } from './ChartFrame';
import { ChosenSpot } from './ChosenSpot';
import { LegendMark } from './LegendMark';
import { RulerLabels } from './RulerLabels';
import { SeriesDrawing } from './SeriesDrawing';
import { TapArea } from './TapArea';

/** What the rest of the screen takes. The width is measured later, but the height stays put under a keyboard. */
const SURROUND = { width: 62, height: 510, heightIfWide: 450 };
const LABEL_SIZE = 11;

function sizeOf({ marks }: Series): number {
  return sum(marks, ({ y }) => Math.abs(y));
}

/** A line, bar, point or area chart. */
export function SeriesView({ chart, ...props }: ChartProps & { chart: SeriesChart }): ReactNode {
  const { rulers } = props.view;
  const { columns } = props.result;
  const language = useLanguage();
  const { t } = language;
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(screen.width - SURROUND.width);
  const taken = screen.width > SIZES.readableWidth ? SURROUND.heightIfWide : SURROUND.height;
  const height = Math.round(clamp(screen.height - taken, 190, 640));
  const fontSize = LABEL_SIZE * clamp(screen.fontScale, 1, 1.3);

  const { layers, shown, toggle } = useLegend(chart.series, sizeOf, chart.ys[0].column.color);
  const drawn = useMemo(() => {
    if (shown.length === 0) return undefined;
    const series = shown.flatMap(({ members }) => members);
    const layout = layOutSeries(chart, series, rulers, { width, height, fontSize }, language);
    return {
      layout,
      spots: [...layout.spots.values()].flat(),
      summary: summarizeSeries(chart, layout, language),
    };
  }, [chart, shown, rulers, width, height, fontSize, language]);
  const choice = useChoice(drawn?.spots ?? [], spotId);

  function renderLegendChip(layer: Layer<Series>): ReactNode {
    const isShown = shown.includes(layer);
    const name = layer.item
      ? seriesLabel(layer.item, chart, columns, language)
      : t('chart.others', { count: layer.members.length });
    return (
      <Chip
        key={layer.id}
        label={name}
        accessibilityLabel={t(isShown ? 'chart.legend.hide' : 'chart.legend.show', { name })}
        leading={<LegendMark color={layer.color} isShown={isShown} />}
        onPress={() => toggle(layer)}
      />
    );
  }

  return (
    <ChartFrame
      {...props}
      {...describeSeriesChart(chart, rulers, language)}
      reading={choice.chosen && readSpot(choice.chosen, chart, columns, language)}
      onStep={choice.step}
    >
      {drawn ? (
        // A screen behind another is measured as zero wide.
        <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
          <View>
            <View aria-hidden testID="chart-drawing">
              <SeriesDrawing layout={drawn.layout} layers={shown} />
              <RulerLabels layout={drawn.layout} />
              {choice.chosen ? (
                <ChosenSpot spot={choice.chosen} layout={drawn.layout} layers={shown} />
              ) : null}
            </View>
            <TapArea
              summary={drawn.summary}
              onTap={(point) => choice.toggle(nearestSpot(drawn.layout, point))}
            />
          </View>
          <Text
            variant="small"
            tone="muted"
            numberOfLines={1}
            style={[styles.axisName, { paddingLeft: drawn.layout.plot.left }]}
          >
            {chart.x.column.property.name}
          </Text>
          {layers.length > 1 ? (
            <ChipRow role="group" aria-label={t('chart.legend.label')}>
              {layers.map(renderLegendChip)}
            </ChipRow>
          ) : null}
        </View>
      ) : null}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({ axisName: { textAlign: 'center' } });
