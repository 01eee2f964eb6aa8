import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui';
import {
  aggregate,
  aggregateLabel,
  formatAggregate,
  wordedFor,
  type Row,
  type TotalledColumn,
} from '../../../services/views';
import { isRightAligned } from './cellKinds';
import type { ColumnPlace } from './columnPlaces';
import { useCellFrame } from './Line';

interface Props {
  place: ColumnPlace;
  column: TotalledColumn;
  isFrozen: boolean;
  rows: readonly Row[];
}

/** The frozen one says how many objects there are. */
export const TotalCell = memo(function TotalCell({ place, column, isFrozen, rows }: Props): ReactNode {
  const { t } = useTranslation();
  const { aggregation, property } = column;
  const total = useMemo(
    () => aggregation && aggregate(rows, column, aggregation),
    [aggregation, column, rows],
  );
  const frame = useCellFrame(place, isFrozen);
  const count = t('common.objectCount', { count: rows.length });
  if (aggregation === null || total === null) {
    return (
      <View style={frame}>
        {isFrozen ? (
          <Text variant="label" tone="secondary" numberOfLines={2}>
            {count}
          </Text>
        ) : null}
      </View>
    );
  }
  const value = formatAggregate(total, column, aggregation);
  const name = t(`table.totals.${aggregation}`, { ...wordedFor(property) });
  const style = isRightAligned(property) && styles.digits;
  return (
    <View
      accessible
      role="group"
      aria-label={t('table.total', { label: aggregateLabel(column, aggregation, t), value })}
      style={frame}
    >
      <View style={styles.texts}>
        <Text variant="small" tone="secondary" numberOfLines={1} style={style}>
          {isFrozen ? `${name} · ${count}` : name}
        </Text>
        <Text variant="label" isNumeric numberOfLines={1} adjustsFontSizeToFit style={style}>
          {value}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ texts: { flex: 1 }, digits: { textAlign: 'right' } });
