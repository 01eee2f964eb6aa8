import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { LongList } from '../../../components/layout';
import { useAccent } from '../../../hooks/useAccent';
import type { Group } from '../../../services/views';
import type { LayoutProps } from '../layoutProps';
import { itemKey, type ListItem, type ListLines } from '../listModel';
import { GroupHeader } from './GroupHeader';
import { TotalsLine } from './TotalsLine';

interface Props extends Pick<
  LayoutProps,
  'view' | 'result' | 'folds' | 'selection' | 'scrolling' | 'notices'
> {
  /** The width and margins of the totals and the headers. */
  column: ViewStyle;
  lines: ListLines;
  /** For a layout that scrolls the list itself. */
  list?: RefObject<FlashListRef<ListItem> | null>;
  listProps?: Pick<ScrollViewProps, 'contentContainerStyle' | 'tabIndex'>;
  /** `position` is that of the line's first object in its group. */
  renderLine(group: Group, position: number): ReactNode;
}

const itemType = ({ kind }: ListItem): string => kind;

/** The totals, then each group's objects under a header that sticks and folds. */
export function GroupedList(props: Props): ReactNode {
  const { view, result, folds, selection, scrolling, notices, column, lines, listProps, renderLine } = props;
  const ownList = useRef<FlashListRef<ListItem>>(null);
  const list = props.list ?? ownList;
  const groupColor = useAccent()(view.slots[0].color);
  const { columns } = result;

  const renderItem: ListRenderItem<ListItem> = ({ item, index, target }) => {
    switch (item.kind) {
      case 'intro':
        return (
          <View style={[column, styles.intro, lines.items[1]?.kind === 'header' && styles.overHeader]}>
            {notices}
            {columns[0] ? <TotalsLine view={view} result={result} folds={folds} /> : null}
          </View>
        );
      case 'header': {
        const fold = (): void => {
          // Folding from deep inside a long group would otherwise land far down the list.
          if (target === 'StickyHeader') void list.current?.scrollToIndex({ index });
          folds.toggle([item.group]);
        };
        // While cells are edited the lines are held as they were, but their totals must follow.
        const latest = result.groups.find(({ key }) => key === item.group.key);
        return (
          <GroupHeader
            group={latest ?? item.group}
            isFolded={item.isFolded}
            columns={columns}
            color={groupColor}
            selection={selection}
            onFold={fold}
            style={column}
          />
        );
      }
      case 'row':
        return <>{renderLine(item.group, item.position)}</>;
    }
  };

  return (
    <LongList
      key={scrolling.key}
      {...scrolling.props}
      ref={list}
      data={lines.items}
      renderItem={renderItem}
      keyExtractor={itemKey}
      getItemType={itemType}
      stickyHeaderIndices={lines.headerIndices}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 12 },
  intro: { gap: 8 },
  overHeader: { paddingTop: 6 },
});
