import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SIZES } from '../../../theme';
import type { LayoutProps } from '../layoutProps';
import type { ListItem } from '../listModel';
import { CellEditor } from './CellEditor';
import { placeColumns } from './columnPlaces';
import { isSameCell } from './cursor';
import { Line } from './Line';
import { SidewaysScroller } from './SidewaysScroller';
import { TableHeader } from './TableHeader';
import { TableRows } from './TableRows';
import { TotalCell } from './TotalCell';
import { UnsavedNotice } from './UnsavedNotice';
import { useColumns } from './useColumns';
import { useEditing } from './useEditing';
import { useSideways } from './useSideways';
import { useTableKeys } from './useTableKeys';

/** The header, the rows and the totals, and below them the editor of the open cell. */
export function Table({ width, ...props }: LayoutProps & { width: number }): ReactNode {
  const { dataClass, result, scrolling } = props;
  const list = useRef<FlashListRef<ListItem>>(null);
  const isKeyboardOpen = useKeyboardState(({ isVisible }) => isVisible);
  const { sizes, hidden, columnOf } = useColumns(props);
  const endRoom = hidden.length > 0 ? SIZES.target : 0;
  const places = useMemo(() => placeColumns(sizes, width, endRoom), [endRoom, sizes, width]);
  const sideways = useSideways(places, endRoom);
  const editing = useEditing(
    props,
    sizes.map(({ property }) => property.id),
  );

  const keys = useTableKeys(editing, list);
  const { cursor, target, hasField, entries } = editing;
  const [unsaved, ...moreUnsaved] = entries.all.filter(
    (entry) => !entry.isSaving && !(hasField && cursor && isSameCell(entry, cursor)),
  );

  return (
    <View style={styles.fill} {...keys}>
      <SidewaysScroller sideways={sideways} width={width}>
        <TableHeader {...props} places={places} hidden={hidden} sideways={sideways} />
        <TableRows {...props} list={list} editing={editing} sideways={sideways} columnOf={columnOf} />
        {isKeyboardOpen ? null : (
          <Line
            window={sideways.window}
            look="band"
            renderCell={(place, isFrozen) => (
              <TotalCell
                key={place.property.id}
                place={place}
                column={columnOf(place.property)}
                isFrozen={isFrozen}
                rows={result.total.members}
              />
            )}
          />
        )}
      </SidewaysScroller>
      {unsaved ? (
        <UnsavedNotice
          dataClass={dataClass}
          entry={unsaved}
          moreCount={moreUnsaved.length}
          editing={editing}
        />
      ) : null}
      {cursor && target ? (
        <CellEditor
          dataClass={dataClass}
          cursor={cursor}
          target={target}
          editing={editing}
          keepCollapsed={isKeyboardOpen ? scrolling.keepCollapsed : undefined}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
