import { sum } from 'd3-array';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Text, Touchable } from '../../../components/ui';
import { useIsCramped } from '../../../hooks/useIsCramped';
import {
  clamp,
  describeGroupChart,
  formatGroupValue,
  formatShare,
  readSector,
  sectorAt,
  sectorsOf,
  summarizeSectors,
  totalOf,
  valuesOfSign,
  type GroupValue,
  type Layer,
} from '../../../services/charts';
import { groupLabel } from '../../../services/views';
import { SIZES } from '../../../theme';
import type { ChartProps } from '../props';
import { useChoice } from '../useChoice';
import { useGroupChart } from '../useGroupChart';
import { useLanguage } from '../useLanguage';
import { useLegend } from '../useLegend';
import { ChartFrame } from './ChartFrame';
import { GroupingHint } from './GroupingHint';
import { LegendMark } from './LegendMark';
import { Ring } from './Ring';
import { TapArea } from './TapArea';

function sizeOf({ value }: GroupValue): number {
  return Math.abs(value);
}

export function SectorView(props: ChartProps): ReactNode {
  const { columns } = props.result;
  const language = useLanguage();
  const { t } = language;
  const screen = useWindowDimensions();
  const size = Math.round(clamp(Math.min(screen.width * 0.54, screen.height * 0.42), 180, 420));

  const chart = useGroupChart(props);
  const [wantsNegatives, setWantsNegatives] = useState(false);
  const hasNegatives = chart.values.some(({ value }) => value < 0);
  const sign = wantsNegatives && hasNegatives ? -1 : 1;
  const values = useMemo(() => valuesOfSign(chart, sign), [chart, sign]);
  const { layers, shown, toggle } = useLegend(values, sizeOf);
  const sectors = useMemo(() => sectorsOf(shown.flatMap(({ members }) => members)), [shown]);
  const choice = useChoice(sectors, ({ id }) => id);

  const whole = sum(sectors, sizeOf);
  const shareOf = ({ members }: Layer<GroupValue>): number => sum(members, sizeOf) / whole;
  const format = (value: number | null): string =>
    value === null ? '' : formatGroupValue(value, chart, language);
  const isCramped = useIsCramped();
  const total = format(totalOf(sectors, chart));

  function renderLegendRow(layer: Layer<GroupValue>): ReactNode {
    const { id, item, members, color } = layer;
    const isShown = shown.includes(layer);
    const name = item ? groupLabel(item.group.key, columns, t) : t('chart.others', { count: members.length });
    const value = format(item ? item.value : totalOf(members, chart));
    const share = isShown ? formatShare(shareOf(layer), language) : '';
    const tone = isShown ? 'text' : 'muted';
    const spoken = [name, value, share].filter(Boolean).join(', ');
    return (
      <Touchable
        key={id}
        aria-label={t(isShown ? 'chart.legend.hide' : 'chart.legend.show', { name: spoken })}
        onPress={() => toggle(layer)}
        style={[styles.row, isCramped && styles.stacked]}
      >
        <LegendMark color={color} isShown={isShown} />
        <Text tone={tone} numberOfLines={2} style={isCramped ? styles.ownLine : styles.name}>
          {name}
        </Text>
        <Text isNumeric variant="strong" tone={tone}>
          {value}
        </Text>
        <Text isNumeric variant="caption" tone="muted" style={styles.share}>
          {share}
        </Text>
      </Touchable>
    );
  }

  return (
    <ChartFrame
      {...props}
      {...describeGroupChart(chart, columns, language, sign)}
      details={choice.chosen && readSector(choice.chosen, chart, columns, language)}
      onStep={choice.step}
      actions={
        <>
          {hasNegatives ? (
            <Button
              look="tonal"
              label={t(wantsNegatives ? 'chart.showPositive' : 'chart.showNegative')}
              onPress={() => setWantsNegatives(!wantsNegatives)}
            />
          ) : null}
          <GroupingHint {...props} />
        </>
      }
    >
      {sectors.length > 0 ? (
        <View style={styles.parts}>
          <View>
            <Ring
              size={size}
              parts={shown.map((layer) => ({ share: shareOf(layer), color: layer.color }))}
              chosen={choice.chosen}
              centre={total ? { label: t('chart.total'), value: total } : undefined}
            />
            <TapArea
              summary={summarizeSectors(sectors, columns, language)}
              onTap={({ x, y }) => choice.toggle(sectorAt(sectors, x - size / 2, y - size / 2))}
            />
          </View>
          <View role="group" aria-label={t('chart.legend.label')} style={styles.legend}>
            {layers.map(renderLegendRow)}
          </View>
        </View>
      ) : null}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  parts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 48,
  },
  legend: { flexGrow: 1, flexBasis: 250, maxWidth: 480 },
  row: { minHeight: SIZES.target, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingVertical: 4 },
  ownLine: { flexGrow: 1, flexBasis: '88%' },
  share: { minWidth: 44, textAlign: 'right' },
});
