import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LongList } from '../../../components/layout';
import { Dialog, Icon, Text, Touchable } from '../../../components/ui';
import { rowLabel, type TapDetails } from '../../../services/charts';
import { rowComparison, type Row, type ViewResult } from '../../../services/views';

const ROW_HEIGHT = 52;
const ROWS_IN_SIGHT = 7.5;

interface Props {
  details: TapDetails;
  result: ViewResult;
  onChoose(row: Row): void;
  onClose(): void;
}

/** The objects behind a mark that stands for several. */
export function ObjectChooser({
  details: { rows, cells },
  result: { columns, order },
  onChoose,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const sorted = useMemo(() => [...rows].sort(rowComparison(order)), [rows, order]);
  return (
    <Dialog
      title={t('common.objectCount', { count: rows.length })}
      cancelLabel={t('common.close')}
      onDismiss={onClose}
    >
      <Text variant="caption" tone="muted" numberOfLines={2}>
        {cells.map(({ value }) => value).join(' · ')}
      </Text>
      <View style={[styles.list, { height: Math.min(rows.length, ROWS_IN_SIGHT) * ROW_HEIGHT }]}>
        <LongList
          data={sorted}
          keyExtractor={({ object }) => object.id}
          renderItem={({ item }) => (
            <Touchable onPress={() => onChoose(item)} style={styles.row}>
              <Text numberOfLines={2} style={styles.label}>
                {rowLabel(item, columns.slice(1)) || t('views.emptyGroup')}
              </Text>
              <Icon name="chevron-forward" size={18} tone="muted" />
            </Touchable>
          )}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
