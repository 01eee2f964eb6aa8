import { isCalculated, type DataObject, type Key } from '@rowlark/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fieldKindOf, type CellProps } from '../../../components/fields';
import { READABLE_COLUMN } from '../../../components/layout';
import { SelectionMark, Text, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { useAccent } from '../../../hooks/useAccent';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { figureOf, highlightIn, type Column, type Row } from '../../../services/views';
import { cardSurface, CORNERS } from '../../../theme';
import { FigureCell } from '../components/FigureCell';
import { RowControls } from '../components/RowControls';
import { isPicture, shownColumns, type RowPlan } from '../rowModel';
import type { RowActions } from '../useRowActions';
import { useRowSummary, type RowFigure } from '../useRowSummary';

interface Props extends RowPlan {
  row: Row;
  /** The row's object as it is now, which its controls show. */
  object: DataObject;
  groupKey: Key | null;
  /** Of the groups, as it is stored. */
  color: string;
  /** Undefined unless objects are being selected. */
  isSelected: boolean | undefined;
  actions: RowActions;
  onSelect(rows: readonly Row[]): void;
}

/** For slots 1 to 4. */
const EMPHASIS = ['headline', 'strong', 'caption', 'small'] as const;

const hasControl = ({ property }: Column): boolean =>
  Boolean(fieldKindOf(property).Control) && !isCalculated(property);

const cell = (figure: RowFigure | undefined, style?: CellProps['style']): ReactNode =>
  figure && (
    <FigureCell
      key={figure.column.index}
      figure={figure}
      variant={EMPHASIS[figure.column.index - 1] ?? 'small'}
      style={style}
    />
  );

export const ObjectRow = memo(function ObjectRow(props: Props): ReactNode {
  const { row, object, groupKey, columns, highlightOf, color, isSelected, actions, onSelect } = props;
  const styles = useStyles();
  const accent = useAccent();
  const layout = useIsCramped() ? STACKED : SIDE_BY_SIDE;
  const shown = shownColumns(columns);
  const controlled = shown
    .filter(hasControl)
    .map(({ property }) => ({ property, highlight: highlightIn(row, property, props) }));
  const written = shown.filter((column) => !isPicture(column) && !hasControl(column));
  const { figures, placeholder, title, label } = useRowSummary(row, written, props);
  const [first, second, third, fourth] = figures;
  const edge = accent((columns[0] && highlightOf(row, columns[0])) ?? color);
  const isSelecting = isSelected !== undefined;
  const hasControls = controlled.length > 0 || actions.repeat !== undefined;
  const card = [styles.card, isSelected && styles.selected, { borderLeftColor: edge }];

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
      aria-label={label}
      onPress={() => (isSelecting ? onSelect([row]) : actions.open(row, groupKey))}
      onLongPress={() => onSelect([row])}
      style={[styles.body, hasControls ? styles.besideControls : card]}
    >
      {isSelecting ? <SelectionMark isSelected={isSelected} /> : null}
      {shown.filter(isPicture).map((column) => cell(figureOf(row, column)))}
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
          title={title}
          controlled={controlled}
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
