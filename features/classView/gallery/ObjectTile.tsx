import type { Key } from '@rowlark/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SelectionMark, Text, Touchable } from '../../../components/ui';
import { themedStyles } from '../../../hooks/themedStyles';
import { useAccent } from '../../../hooks/useAccent';
import type { Row } from '../../../services/views';
import { cardSurface, CORNERS } from '../../../theme';
import { FigureCell } from '../components/FigureCell';
import { isPicture, shownColumns, type RowPlan } from '../rowModel';
import type { RowActions } from '../useRowActions';
import { useRowSummary } from '../useRowSummary';
import type { CoverProperty } from './galleryModel';
import { TileCover } from './TileCover';

interface Props extends RowPlan {
  row: Row;
  groupKey: Key | null;
  covers: readonly CoverProperty[];
  /** Undefined unless objects are being selected. */
  isSelected: boolean | undefined;
  onOpen: RowActions['open'];
  onSelect(rows: readonly Row[]): void;
}

export const ObjectTile = memo(function ObjectTile(props: Props): ReactNode {
  const { row, groupKey, columns, highlightOf, covers, isSelected, onOpen, onSelect } = props;
  const styles = useStyles();
  const accent = useAccent();
  const written = shownColumns(columns).filter((column) => !isPicture(column));
  const { figures, placeholder, label } = useRowSummary(row, written, props);
  const [first, ...others] = figures;
  const edge = columns[0] ? highlightOf(row, columns[0]) : undefined;
  const isSelecting = isSelected !== undefined;
  return (
    <Touchable
      testID="object-tile"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => (isSelecting ? onSelect([row]) : onOpen(row, groupKey))}
      onLongPress={() => onSelect([row])}
      style={[
        styles.tile,
        isSelected && styles.selected,
        edge ? { borderBottomWidth: 3, borderBottomColor: accent(edge) } : null,
      ]}
    >
      <TileCover object={row.object} covers={covers} title={first?.text ?? ''} />
      <View style={styles.texts}>
        {first ? <FigureCell figure={first} variant="strong" /> : <Text tone="muted">{placeholder}</Text>}
        <View style={styles.flow}>
          {others.map(
            (figure) =>
              figure && (
                <FigureCell
                  key={figure.column.index}
                  figure={figure}
                  variant="caption"
                  style={styles.inFlow}
                />
              ),
          )}
        </View>
      </View>
      {isSelecting ? (
        <View style={styles.mark}>
          <SelectionMark isSelected={isSelected} />
        </View>
      ) : null}
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  tile: { ...cardSurface(palette), flexGrow: 1, borderRadius: CORNERS.row, overflow: 'hidden' },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
  texts: { paddingVertical: 8, paddingHorizontal: 10, gap: 2 },
  flow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 3,
  },
  inFlow: { maxWidth: '100%' },
  mark: {
    position: 'absolute',
    top: 8,
    left: 8,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.pill,
    backgroundColor: palette.card,
  },
}));
