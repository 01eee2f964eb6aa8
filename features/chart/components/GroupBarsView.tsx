import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { useAccent } from '../../../hooks/useAccent';
import {
  describeGroupChart,
  formatGroupValue,
  groupBarsOf,
  readGroup,
  type GroupValue,
  type ShareRange,
} from '../../../services/charts';
import { groupLabel } from '../../../services/views';
import { CORNERS, SIZES } from '../../../theme';
import type { ChartProps } from '../props';
import { useChoice } from '../useChoice';
import { useGroupChart } from '../useGroupChart';
import { useLanguage } from '../useLanguage';
import { ChartFrame } from './ChartFrame';
import { GroupingHint } from './GroupingHint';

const FIRST_BARS = 25;

/** The bars lie on their side, so that each has its group's name above it however many there are. */
export function GroupBarsView(props: ChartProps): ReactNode {
  const { columns } = props.result;
  const styles = useStyles();
  const language = useLanguage();
  const { t } = language;
  const chart = useGroupChart(props);
  const backgroundColor = useAccent()(props.view.slots[0].color);
  const [limit, setLimit] = useState(FIRST_BARS);
  const bars = useMemo(() => groupBarsOf(chart.values).slice(0, limit), [chart, limit]);
  const { chosen, toggle, step } = useChoice(bars, ({ id }) => id);
  const { title, notes } = describeGroupChart(chart, columns, language);
  const count = chart.values.length;
  const hasMore = count > limit;

  function renderBar(bar: GroupValue & ShareRange): ReactNode {
    const { id, group, value, start, end } = bar;
    return (
      <Touchable key={id} onPress={() => toggle(bar)} style={[styles.row, bar === chosen && styles.chosen]}>
        <View style={styles.texts}>
          <Text numberOfLines={1} style={styles.name}>
            {groupLabel(group.key, columns, t)}
          </Text>
          <Text isNumeric variant="strong">
            {formatGroupValue(value, chart, language)}
          </Text>
        </View>
        <View style={styles.track}>
          <View style={{ flexGrow: start }} />
          <View testID="chart-group-bar" style={[styles.bar, { backgroundColor, flexGrow: end - start }]} />
          <View style={{ flexGrow: 1 - end }} />
        </View>
      </Touchable>
    );
  }

  return (
    <ChartFrame
      {...props}
      title={title}
      notes={hasMore ? [t('chart.notes.firstGroups', { shown: limit, count }), ...notes] : notes}
      details={chosen && readGroup(chosen, chart, columns, language)}
      onStep={step}
      actions={
        hasMore ? (
          <Button look="tonal" label={t('chart.showMore')} onPress={() => setLimit(limit * 2)} />
        ) : (
          <GroupingHint {...props} />
        )
      }
    >
      {bars.length > 0 ? <View style={styles.bars}>{bars.map(renderBar)}</View> : null}
    </ChartFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  bars: { marginHorizontal: -8 },
  row: {
    minHeight: SIZES.target,
    paddingHorizontal: 8,
    paddingTop: 5,
    paddingBottom: 8,
    gap: 3,
    borderRadius: CORNERS.input,
  },
  chosen: { backgroundColor: palette.primaryTint },
  texts: { flexDirection: 'row', gap: 12 },
  name: { flex: 1 },
  track: { flexDirection: 'row', height: 12, borderRadius: 4, backgroundColor: palette.ground },
  bar: { minWidth: 2, borderRadius: 4 },
}));
