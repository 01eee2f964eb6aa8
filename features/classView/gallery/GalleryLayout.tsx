import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Group } from '../../../services/views';
import { SIZES } from '../../../theme';
import { GroupedList } from '../components/GroupedList';
import type { LayoutProps } from '../layoutProps';
import { layOutList } from '../listModel';
import { coverProperties, TILE_GAP, tilesPerLine } from './galleryModel';
import { ObjectTile } from './ObjectTile';

export function GalleryLayout(props: LayoutProps): ReactNode {
  const { dataClass, result, folds, selection, actions } = props;
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const perLine = tilesPerLine(width - left - right - 2 * SIZES.margin, fontScale);
  const { columns, highlightOf } = result;
  const covers = useMemo(
    () => coverProperties(dataClass.properties, columns),
    [dataClass.properties, columns],
  );

  // Keyed by their place, the tiles of a recycled line are used again.
  const renderLine = (group: Group, position: number): ReactNode => (
    <View style={[styles.column, styles.line]}>
      {Array.from({ length: perLine }, (_, place) => {
        const row = group.rowAt(position + place);
        return (
          <View key={place} style={styles.place}>
            {row && (
              <ObjectTile
                row={row}
                groupKey={group.key}
                columns={columns}
                highlightOf={highlightOf}
                covers={covers}
                isSelected={selection.isActive ? selection.ids.has(row.object.id) : undefined}
                onOpen={actions.open}
                onSelect={selection.toggle}
              />
            )}
          </View>
        );
      })}
    </View>
  );

  const lines = useMemo(
    () => layOutList(result.groups, folds.ids, perLine),
    [result.groups, folds.ids, perLine],
  );
  return <GroupedList {...props} column={styles.column} lines={lines} renderLine={renderLine} />;
}

const styles = StyleSheet.create({
  column: { maxWidth: '100%', paddingHorizontal: SIZES.margin },
  line: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  place: { flex: 1 },
});
