import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LongList, READABLE_COLUMN } from '../../../components/layout';
import { useAccent } from '../../../hooks/useAccent';
import { GroupHeader } from '../components/GroupHeader';
import { TotalsLine } from '../components/TotalsLine';
import type { LayoutProps } from '../layoutProps';
import { itemKey, layOutList, rowOf, type ListItem } from '../listModel';
import { ObjectRow } from './ObjectRow';

const itemType = ({ kind }: ListItem): string => kind;

export function RowsLayout(props: LayoutProps): ReactNode {
  const { view, result, latestOf, folds, selection, actions, scrolling, notices } = props;
  const list = useRef<FlashListRef<ListItem>>(null);
  const groupColor = useAccent()(view.slots[0].color);
  const { columns, groups } = result;
  const { items, headerIndices } = useMemo(() => layOutList(groups, folds.ids), [groups, folds.ids]);

  const renderItem: ListRenderItem<ListItem> = ({ item, index, target }) => {
    switch (item.kind) {
      case 'intro':
        return (
          <View style={styles.intro}>
            {notices}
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
            object={latestOf(row.object)}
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
      key={scrolling.key}
      {...scrolling.props}
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={itemKey}
      getItemType={itemType}
      stickyHeaderIndices={headerIndices}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 12 },
  intro: { ...READABLE_COLUMN, paddingTop: 6, gap: 8 },
});
