import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SIZES } from '../../../theme';
import { CalendarCell } from './CalendarCell';
import { GRID_HEIGHT } from './MonthGrid';

const YEARS_AROUND = 150;
const YEARS_IN_ROW = 4;
const ROWS_ABOVE_CHOSEN = 3;

interface Props {
  chosen: number;
  present: number;
  onPick(year: number): void;
}

export function YearList({ chosen, present, onPick }: Props): ReactNode {
  const first = Math.max(Math.min(chosen, present) - YEARS_AROUND, 1);
  const last = Math.min(Math.max(chosen, present) + YEARS_AROUND, 9999);
  return (
    <FlatList
      data={range(first, last + 1)}
      numColumns={YEARS_IN_ROW}
      keyExtractor={String}
      initialScrollIndex={Math.max(Math.floor((chosen - first) / YEARS_IN_ROW) - ROWS_ABOVE_CHOSEN, 0)}
      getItemLayout={(_, index) => ({ index, length: SIZES.target, offset: index * SIZES.target })}
      renderItem={({ item: year }) => (
        <CalendarCell
          number={year}
          label={String(year)}
          isChosen={year === chosen}
          isPresent={year === present}
          onPress={() => onPick(year)}
        />
      )}
      columnWrapperStyle={styles.row}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { height: GRID_HEIGHT }, row: { height: SIZES.target } });
