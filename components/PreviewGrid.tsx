import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type TextStyle } from 'react-native';
import { themedStyles } from '../hooks/themedStyles';
import { Card, Text } from './ui';

export const PREVIEW_ROWS = 10;
const LONGEST_CELL = 26;
const CHARACTER_WIDTH = 7.2;
const CELL_SLACK = 10;

export interface GridColumn {
  name: string;
  isNumeric: boolean;
  cells: { text: string; isUnreadable?: boolean }[];
}

/** The first rows of a table that is on its way into the app, or out of it. */
export function PreviewGrid({
  label,
  columns,
}: {
  label: string;
  columns: readonly GridColumn[];
}): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const cellStyles = columns.map(({ name, isNumeric, cells }): TextStyle => {
    const longest = Math.max(name.length, ...cells.map(({ text }) => text.length));
    return {
      width: (Math.min(longest, LONGEST_CELL) * CHARACTER_WIDTH + CELL_SLACK) * fontScale,
      flexGrow: 1,
      textAlign: isNumeric ? 'right' : 'left',
    };
  });
  return (
    <Card style={styles.card}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
        <View role="table" aria-label={label} style={styles.table}>
          <View role="row" style={styles.row}>
            {columns.map((column, at) => (
              <Text key={at} role="columnheader" variant="label" numberOfLines={1} style={cellStyles[at]}>
                {column.name}
              </Text>
            ))}
          </View>
          {columns[0]?.cells.map((_, row) => (
            <View key={row} role="row" style={[styles.row, styles.ruled]}>
              {columns.map((column, at) => {
                const { text, isUnreadable } = column.cells[row] ?? {};
                return (
                  <Text
                    key={at}
                    role="cell"
                    variant="caption"
                    tone={isUnreadable ? 'error' : 'text'}
                    isNumeric={column.isNumeric}
                    numberOfLines={1}
                    style={[cellStyles[at], isUnreadable && styles.struck]}
                  >
                    {text?.slice(0, LONGEST_CELL * 2)}
                  </Text>
                );
              })}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { paddingHorizontal: 0, paddingVertical: 4, overflow: 'hidden' },
  grow: { flexGrow: 1 },
  table: { flexGrow: 1, paddingHorizontal: 14 },
  row: { minHeight: 34, flexDirection: 'row', alignItems: 'center', gap: 12 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.hairline },
  struck: { textDecorationLine: 'line-through' },
}));
