import { isMediaKind, PLAIN } from '@rowlark/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { READABLE_COLUMN } from '../../../components/layout';
import { MediaThumbnail } from '../../../components/media';
import { SelectionMark, Text, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsCramped } from '../../../hooks/useIsCramped';
import {
  figureOf,
  filledColumns,
  spoken,
  type Columns,
  type Figure,
  type Row,
} from '../../../services/views';
import { cardSurface, CORNERS } from '../../../theme';
import { withShortCaption } from '../listModel';
import { FigureText } from './FigureText';

/** For slots 1 to 4. */
const EMPHASIS = ['headline', 'strong', 'caption', 'small'] as const;

interface Props {
  row: Row;
  columns: Columns;
  color: string;
  /** Undefined unless objects are being selected. */
  isSelected: boolean | undefined;
  onOpen(objectId: string): void;
  onSelect(rows: readonly Row[]): void;
}

export const ObjectRow = memo(function ObjectRow({
  row,
  columns,
  color,
  isSelected,
  onOpen,
  onSelect,
}: Props): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { t } = useTranslation();
  const layout = useIsCramped() ? STACKED : SIDE_BY_SIDE;
  const shown = filledColumns(columns.slice(1));
  const figures = shown.filter(({ family }) => family !== 'media').map((column) => figureOf(row, column));
  const [first, second, third, fourth] = figures;
  const description = figures.flatMap((figure) => (figure ? spoken(figure) : [])).join(', ');
  const placeholder = description
    ? t('views.emptyGroup')
    : t('classView.addedOn', { date: formatter.value(PLAIN.date, row.object.createdAt) });
  const isSelecting = isSelected !== undefined;

  const cell = (figure: Figure | undefined, side: 'start' | 'end'): ReactNode =>
    figure && (
      <FigureText
        figure={withShortCaption(figure)}
        variant={EMPHASIS[figure.column.index - 1] ?? 'small'}
        style={layout[side]}
      />
    );

  return (
    <View style={styles.frame}>
      <Touchable
        testID="object-row"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={description || placeholder}
        onPress={() => (isSelecting ? onSelect([row]) : onOpen(row.object.id))}
        onLongPress={() => onSelect([row])}
        style={[styles.card, isSelected && styles.selected, { borderLeftColor: color }]}
      >
        {isSelecting ? <SelectionMark isSelected={isSelected} /> : null}
        {shown.map(({ index, property: { type, name } }) =>
          isMediaKind(type) && row.keys[index] ? (
            <MediaThumbnail key={index} kind={type} mediaKey={String(row.keys[index])} label={name} />
          ) : null,
        )}
        <View style={styles.lines}>
          <View style={layout.line}>
            {cell(first, 'start') ?? (
              <Text tone="muted" style={layout.start}>
                {placeholder}
              </Text>
            )}
            {cell(second, 'end')}
          </View>
          {third || fourth ? (
            <View style={layout.line}>
              {cell(third, 'start')}
              {cell(fourth, 'end')}
            </View>
          ) : null}
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  frame: { ...READABLE_COLUMN, paddingBottom: 8 },
  card: {
    ...cardSurface(palette),
    borderRadius: CORNERS.row,
    borderLeftWidth: 3,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: 12,
  },
  selected: { borderColor: palette.primary },
  lines: { flex: 1, gap: 3 },
}));

const SIDE_BY_SIDE = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'flex-end', gap: 12 },
  start: { flex: 1 },
  end: { maxWidth: '50%', textAlign: 'right' },
});

const STACKED = StyleSheet.create({ line: { gap: 3 }, start: {}, end: {} });
