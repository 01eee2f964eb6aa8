import { sum } from 'd3-array';
import { useMemo, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';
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
import type { Layer, Series, SeriesChart } from '../../../services/charts';
import { TEXT_STYLES } from '../../../theme';
import type { ChartProps } from '../props';
import { useChoice } from '../useChoice';
import { useLanguage } from '../useLanguage';
import { useLegend } from '../useLegend';
import { ChartFrame } from './ChartFrame';
import { ChosenSpot } from './ChosenSpot';
import { LegendMark } from './LegendMark';
import { RulerLabels } from './RulerLabels';
import { SeriesDrawing } from './SeriesDrawing';
import { TapArea } from './TapArea';

const LEAST_HEIGHT = 190;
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
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState<LayoutRectangle>();

  const { layers, shown, toggle } = useLegend(chart.series, sizeOf);
  const drawn = useMemo(() => {
    if (shown.length === 0 || !room) return undefined;
    const height = Math.floor(room.height - TEXT_STYLES.small.lineHeight * fontScale);
    const fontSize = LABEL_SIZE * clamp(fontScale, 1, 1.3);
    const series = shown.flatMap(({ members }) => members);
    const layout = layOutSeries(chart, series, rulers, { width: room.width, height, fontSize }, language);
    return {
      layout,
      spots: [...layout.spots.values()].flat(),
      summary: summarizeSeries(chart, layout, language),
    };
  }, [chart, shown, rulers, room, fontScale, language]);
  const choice = useChoice(drawn?.spots ?? [], spotId);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen behind another is measured as zero wide.
    if (layout.width > 0) setRoom(layout);
  }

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
      details={choice.chosen && readSpot(choice.chosen, chart, columns, language)}
      onStep={choice.step}
      fillsRoom={shown.length > 0}
    >
      {shown.length > 0 ? (
        <View style={styles.fill}>
          <View testID="chart-room" style={[styles.fill, styles.room]} onLayout={measure}>
            {drawn ? (
              <View style={StyleSheet.absoluteFill}>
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
              </View>
            ) : null}
          </View>
          {layers.length > 1 || !layers[0]?.item?.ownColor ? (
            <ChipRow role="group" aria-label={t('chart.legend.label')}>
              {layers.map(renderLegendChip)}
            </ChipRow>
          ) : null}
        </View>
      ) : null}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  room: { minHeight: LEAST_HEIGHT },
  axisName: { textAlign: 'center' },
});
