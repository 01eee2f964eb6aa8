import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Columns, Summary } from '../../../services/views';
import { aggregateFigures } from '../listModel';
import { FigureText } from './FigureText';

export function Aggregates({ summary, columns }: { summary: Summary; columns: Columns }): ReactNode {
  const { t } = useTranslation();
  const figures = aggregateFigures(summary, columns, t);
  if (figures.length === 0) return null;
  return (
    <View style={styles.figures}>
      {figures.map((figure) => (
        <FigureText key={figure.column.index} figure={figure} variant="label" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 } });
