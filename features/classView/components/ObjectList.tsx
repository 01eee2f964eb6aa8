import type { DataObject, ViewSetting } from '@rowlark/core';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useMemo, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { LongList, READABLE_COLUMN } from '../../../components/layout';
import { useAccent } from '../../../hooks/useAccent';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { ViewResult } from '../../../services/views';
import { itemKey, layOutList, rowOf, type ListItem } from '../listModel';
import type { Folds } from '../useFolds';
import { useRestartAtTop } from '../useRestartAtTop';
import type { RowActions } from '../useRowActions';
import type { Selection } from '../useSelection';
import { GroupHeader } from './GroupHeader';
import { ObjectRow } from './ObjectRow';
import { TotalsLine } from './TotalsLine';

interface Props {
  view: ViewSetting;
  result: ViewResult;
  /** While `result` is held back, the objects as they are now. */
  newerObjects: readonly DataObject[] | undefined;
  search: string;
  folds: Folds;
  selection: Selection;
  actions: RowActions;
}

const itemType = ({ kind }: ListItem): string => kind;

/** Its children go above the first group, and scroll with it. */
export function ObjectList({
  view,
  result,
  newerObjects,
  search,
  folds,
  selection,
  actions,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const list = useRef<FlashListRef<ListItem>>(null);
  const refreshControl = usePullToRefresh();
  const groupColor = useAccent()(view.slots[0].color);
  const { columns, groups } = result;
  const { items, headerIndices } = useMemo(() => layOutList(groups, folds.ids), [groups, folds.ids]);
  const newer = useMemo(() => new Map(newerObjects?.map((object) => [object.id, object])), [newerObjects]);
  const { key, onScroll } = useRestartAtTop(`${view.id} ${search}`);

  const renderItem: ListRenderItem<ListItem> = ({ item, index, target }) => {
    switch (item.kind) {
      case 'intro':
        return (
          <View style={styles.intro}>
            {children}
            {columns[0] ? <TotalsLine result={result} folds={folds} /> : null}
          </View>
        );
      case 'header': {
        const fold = (): void => {
          // Folding from deep inside a long group would otherwise land far down the list.
          if (target === 'StickyHeader') void list.current?.scrollToIndex({ index });
          folds.toggle([item.group]);
        };
        return (
          <GroupHeader
            group={item.group}
            isFolded={item.isFolded}
            columns={columns}
            color={groupColor}
            selection={selection}
            onFold={fold}
          />
        );
      }
      case 'row': {
        const row = rowOf(item);
        const isSelected = selection.isActive ? selection.ids.has(row.object.id) : undefined;
        return (
          <ObjectRow
            row={row}
            object={newer.get(row.object.id) ?? row.object}
            groupKey={item.group.key}
            columns={columns}
            color={groupColor}
            isSelected={isSelected}
            actions={actions}
            onSelect={selection.toggle}
          />
        );
      }
    }
  };

  return (
    <LongList
      key={key}
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={itemKey}
      getItemType={itemType}
      stickyHeaderIndices={headerIndices}
      refreshControl={refreshControl}
      onScroll={onScroll}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 12 },
  intro: { ...READABLE_COLUMN, paddingTop: 6, gap: 8 },
});
