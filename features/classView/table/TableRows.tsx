import type { Property } from '@rowlark/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useState, type PropsWithChildren, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { highlightIn, type Group, type Row } from '../../../services/views';
import { SIZES } from '../../../theme';
import { GroupedList } from '../components/GroupedList';
import type { LayoutProps } from '../layoutProps';
import type { ListItem } from '../listModel';
import { CURSOR_ID } from './TableCell';
import { TableRow } from './TableRow';
import type { TableColumns } from './useColumns';
import type { Editing } from './useEditing';
import { useReveal } from './useReveal';
import type { Sideways } from './useSideways';

interface Props extends LayoutProps, Pick<TableColumns, 'columnOf'> {
  list: RefObject<FlashListRef<ListItem> | null>;
  editing: Editing;
  sideways: Sideways;
}

/** Leaves room around its children, and takes none while they show nothing. */
function Spaced({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.spaced}>
      <View />
      {children}
      <View />
    </View>
  );
}

export function TableRows({ list, editing, sideways, columnOf, ...props }: Props): ReactNode {
  const { dataClass, result, selection } = props;
  const { items, headerIndices, cursor, entries, isOpen } = editing;
  const { t } = useTranslation();
  const [height, setHeight] = useState(0);
  useReveal(list, height, editing, sideways);

  const { columns, highlightOf } = result;
  const highlightOfCell = useCallback(
    (row: Row, property: Property) => highlightIn(row, property, { columns, highlightOf }),
    [columns, highlightOf],
  );
  const cursorItem = items[editing.cursorIndex];

  function renderRow(group: Group, position: number): ReactNode {
    const row = group.rowAt(position) as Row;
    const { id } = row.object;
    const hasCursor = cursorItem?.kind === 'row' && cursorItem.group === group && cursor?.objectId === id;
    return (
      <TableRow
        row={row}
        object={editing.latestOf(row.object)}
        groupKey={group.key}
        window={sideways.window}
        cursorAt={hasCursor ? cursor.propertyId : undefined}
        entries={entries.all.some(({ objectId }) => objectId === id) ? entries.all : undefined}
        isSelected={selection.isActive ? selection.ids.has(id) : undefined}
        columnOf={columnOf}
        highlightOf={highlightOfCell}
        onPress={editing.press}
        onSelect={selection.toggle}
      />
    );
  }

  // In a browser the list holds the focus for its cells, which are recycled.
  const focusing: object | false = Platform.OS === 'web' && {
    tabIndex: 0,
    role: 'group',
    'aria-label': t('table.label', { name: dataClass.name }),
    'aria-activedescendant': cursorItem && CURSOR_ID,
  };
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <GroupedList
        {...props}
        list={list}
        notices={columns[0] ? props.notices : <Spaced>{props.notices}</Spaced>}
        // A header that sticks would take the little room above the keyboard.
        lines={{ items, headerIndices: isOpen ? [] : headerIndices }}
        column={styles.column}
        renderLine={renderRow}
        listProps={{ contentContainerStyle: undefined, ...focusing }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  spaced: { gap: 16, marginVertical: -8 },
  column: { maxWidth: '100%', paddingHorizontal: SIZES.margin },
});
