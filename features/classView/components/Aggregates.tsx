import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextCell } from '../../../components/fields';
import { useAccent } from '../../../hooks/useAccent';
import { useRowTranslation } from '../../../hooks/useRowTranslation';
import type { Columns, Summary } from '../../../services/views';
import { aggregateFigures } from '../listModel';

export const Aggregates = memo(function Aggregates({
  summary,
  columns,
}: {
  summary: Summary;
  columns: Columns;
}): ReactNode {
  const { t } = useRowTranslation();
  const accent = useAccent();
  const figures = aggregateFigures(summary, columns, t);
  if (figures.length === 0) return null;
  return (
    <View style={styles.figures}>
      {figures.map(({ column, ...figure }) => (
        <TextCell
          key={column.index}
          {...figure}
          property={column.property}
          variant="label"
          color={accent(column.color)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 } });
