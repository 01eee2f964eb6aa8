import { isCalculated, PLAIN, type DataObject, type Key } from '@rowlark/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fieldKindOf, type CellProps } from '../../../components/fields';
import { READABLE_COLUMN } from '../../../components/layout';
import { SelectionMark, Text, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsCramped } from '../../../hooks/useIsCramped';
import {
  figureOf,
  filledColumns,
  spoken,
  type Column,
  type Columns,
  type Figure,
  type Row,
} from '../../../services/views';
import { cardSurface, CORNERS } from '../../../theme';
import type { RowActions } from '../useRowActions';
import { FigureCell } from '../components/FigureCell';
import { RowControls } from '../components/RowControls';

interface Props {
  row: Row;
  /** The row's object as it is now, which its controls show. */
  object: DataObject;
  groupKey: Key | null;
  columns: Columns;
  color: string;
  /** Undefined unless objects are being selected. */
  isSelected: boolean | undefined;
  actions: RowActions;
  onSelect(rows: readonly Row[]): void;
}

const isThumbnail = ({ family }: Column): boolean => family === 'media';
const hasControl = ({ property }: Column): boolean =>
  Boolean(fieldKindOf(property).Control) && !isCalculated(property);

const cell = (figure: Figure | undefined, style?: CellProps['style']): ReactNode =>
  figure && <FigureCell key={figure.column.index} figure={figure} style={style} />;

export const ObjectRow = memo(function ObjectRow(props: Props): ReactNode {
  const { row, object, groupKey, columns, color, isSelected, actions, onSelect } = props;
  const styles = useStyles();
  const formatter = useFormatter();
  const { t } = useTranslation();
  const layout = useIsCramped() ? STACKED : SIDE_BY_SIDE;
  const shown = filledColumns(columns.slice(1));
  const controlled = shown.filter(hasControl).map(({ property }) => property);
  const figures = shown
    .filter((column) => !isThumbnail(column) && !hasControl(column))
    .map((column) => figureOf(row, column));
  const [first, second, third, fourth] = figures;
  const description = figures.flatMap((figure) => (figure ? spoken(figure) : [])).join(', ');
  const placeholder = description
    ? t('views.emptyGroup')
    : t('classView.addedOn', { date: formatter.value(PLAIN.date, row.object.createdAt) });
  const isSelecting = isSelected !== undefined;
  const hasControls = controlled.length > 0 || actions.repeat !== undefined;
  const card = [styles.card, isSelected && styles.selected, { borderLeftColor: color }];

  const heading = (style?: CellProps['style']): ReactNode =>
    cell(first, style) ?? (
      <Text tone="muted" style={style}>
        {placeholder}
      </Text>
    );

  const body = (
    <Touchable
      testID="object-row"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={description || placeholder}
      onPress={() => (isSelecting ? onSelect([row]) : actions.open(row, groupKey))}
      onLongPress={() => onSelect([row])}
      style={[styles.body, hasControls ? styles.besideControls : card]}
    >
      {isSelecting ? <SelectionMark isSelected={isSelected} /> : null}
      {shown.filter(isThumbnail).map((column) => cell(figureOf(row, column)))}
      {hasControls ? (
        <View style={styles.lines}>
          {heading()}
          {second || third || fourth ? (
            <View style={styles.flow}>{figures.slice(1).map((figure) => cell(figure, styles.inFlow))}</View>
          ) : null}
        </View>
      ) : (
        <View style={styles.lines}>
          <View style={layout.line}>
            {heading(layout.start)}
            {cell(second, layout.end)}
          </View>
          {third || fourth ? (
            <View style={layout.line}>
              {cell(third, layout.start)}
              {cell(fourth, layout.end)}
            </View>
          ) : null}
        </View>
      )}
    </Touchable>
  );

  if (!hasControls) return <View style={styles.frame}>{body}</View>;
  return (
    <View style={styles.frame}>
      {/* Beside the row's own button rather than inside it, where a screen reader would not find them. */}
      <View style={[card, styles.split]}>
        {body}
        <RowControls
          object={object}
          title={description || placeholder}
          properties={[...new Set(controlled)]}
          showsNames={shown.filter(({ needsCaption }) => needsCaption).length > 1}
          actions={actions}
          disabled={isSelecting}
        />
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  frame: { ...READABLE_COLUMN, paddingBottom: 8 },
  card: { ...cardSurface(palette), borderRadius: CORNERS.row, borderLeftWidth: 3 },
  selected: { borderColor: palette.primary },
  body: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: 12,
  },
  split: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  besideControls: { flexGrow: 1, flexShrink: 1, flexBasis: 132, paddingRight: 6, borderRadius: CORNERS.row },
  lines: { flex: 1, gap: 3 },
  flow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 3 },
  inFlow: { maxWidth: '100%' },
}));

const SIDE_BY_SIDE = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'flex-end', gap: 12 },
  start: { flex: 1 },
  end: { maxWidth: '50%', textAlign: 'right', justifyContent: 'flex-end' },
});

const STACKED = StyleSheet.create({ line: { gap: 3 }, start: {}, end: {} });
