import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type TextStyle } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles';
import { useFirstScreenful } from '../../hooks/useFirstScreenful';
import { useFormatter } from '../../hooks/useFormatter';
import type { Rows } from '../../services/importing';
import { Card, SectionTitle, Text } from '../ui';
import { PREVIEW_ROWS, previewColumn, type PreviewColumn } from './previewModel';

const CHARACTER_WIDTH = 7.2;
const CELL_SLACK = 10;

export const PreviewTable = memo(function PreviewTable({ reading }: { reading: Rows }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const count = reading.rowCount;
  const columns = useFirstScreenful(reading.columns).map((column) => previewColumn(column, formatter));
  const cellStyle = ({ width, isNumeric }: PreviewColumn): TextStyle => ({
    width: (width * CHARACTER_WIDTH + CELL_SLACK) * fontScale,
    flexGrow: 1,
    textAlign: isNumeric ? 'right' : 'left',
  });

  return (
    <>
      <SectionTitle
        title={t('importing.preview.title')}
        note={
          count > PREVIEW_ROWS
            ? t('importing.preview.firstOf', { shown: PREVIEW_ROWS, count })
            : t('importing.source.rows', { count })
        }
      />
      <Card style={styles.card}>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
          <View role="table" aria-label={t('importing.preview.title')} style={styles.table}>
            <View role="row" style={styles.row}>
              {columns.map((column) => (
                <Text
                  key={column.id}
                  role="columnheader"
                  variant="label"
                  numberOfLines={1}
                  style={cellStyle(column)}
                >
                  {column.name}
                </Text>
              ))}
            </View>
            {columns[0]?.cells.map((_, row) => (
              <View key={row} role="row" style={[styles.row, styles.ruled]}>
                {columns.map((column) => {
                  const { text, isUnreadable } = column.cells[row] ?? {};
                  return (
                    <Text
                      key={column.id}
                      role="cell"
                      variant="caption"
                      tone={isUnreadable ? 'error' : 'text'}
                      isNumeric={column.isNumeric}
                      numberOfLines={1}
                      style={[cellStyle(column), isUnreadable && styles.struck]}
                    >
                      {text}
                    </Text>
                  );
                })}
              </View>
            ))}
          </View>
        </ScrollView>
      </Card>
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  card: { paddingHorizontal: 0, paddingVertical: 4, overflow: 'hidden' },
  grow: { flexGrow: 1 },
  table: { flexGrow: 1, paddingHorizontal: 14 },
  row: { minHeight: 34, flexDirection: 'row', alignItems: 'center', gap: 12 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.hairline },
  struck: { textDecorationLine: 'line-through' },
}));
