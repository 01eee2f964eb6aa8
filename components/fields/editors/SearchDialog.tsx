import type { FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { themedStyles } from '../../../hooks/themedStyles';
import { CORNERS } from '../../../theme';
import { LongList } from '../../layout';
import { Dialog, Icon, RowTexts, Text, Touchable } from '../../ui';
import { AffixedField } from './AffixedField';
import { createFinder } from './offers';

const ROW_HEIGHT = 52;
/** Keeps chosen neighbours apart. */
const ROW_GAP = 3;
const ROWS_IN_SIGHT = 6.5;
const MOST_LINES = 3;

export interface Addition {
  label: string;
  /** Without it, the label says why this cannot be added here. */
  onPress?(): void;
}

export interface SearchDialogProps<T> {
  title: string;
  items: readonly T[];
  /** What is searched. It keeps its identity between renders. */
  textOf(item: T): string;
  describe(item: T): { title: string; note?: string; leading?: ReactNode };
  isChosen?(item: T): boolean;
  /** The way to add what was typed, where it can be added. */
  additionOf?(typed: string): Addition | undefined;
  /** Opens the keyboard even over a list that is all in sight. */
  startsTyping?: boolean;
  /** Shows long titles and notes whole. */
  wraps?: boolean;
  onPick(item: T): void;
  /** Also called before a pick or an addition. */
  onClose(): void;
}

/** One of very many, or a new one. */
export function SearchDialog<T>(props: SearchDialogProps<T>): ReactNode {
  const { title, items, textOf, describe, isChosen, additionOf, startsTyping, onPick, onClose } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const find = useMemo(() => createFinder(items, textOf), [items, textOf]);
  const found = useMemo(() => find(search), [find, search]);
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);
  const addition = typed.trim() ? additionOf?.(typed.trim()) : undefined;
  const canAdd = addition?.onPress !== undefined;
  const height = Math.min(items.length + 1.5, ROWS_IN_SIGHT) * ROW_HEIGHT * useWindowDimensions().fontScale;
  const lines = props.wraps ? undefined : MOST_LINES;
  const searchLabel = t(additionOf ? 'fields.picker.searchOrAdd' : 'fields.picker.search');

  function pick(item: T): void {
    onClose();
    onPick(item);
  }

  function add(): void {
    onClose();
    addition?.onPress?.();
  }

  /** The return key acts only where there is one thing that it can mean. */
  function submit(): void {
    const [first, second] = find(typed);
    if (first === undefined && canAdd) add();
    else if (first !== undefined && second === undefined && !canAdd && typed.trim()) pick(first);
  }

  function renderItem({ item }: { item: T }): ReactElement {
    const { leading, ...texts } = describe(item);
    return (
      <Touchable onPress={() => pick(item)} style={[styles.row, isChosen?.(item) && styles.chosen]}>
        {leading}
        <View style={styles.texts}>
          <Text variant="strong" numberOfLines={lines}>
            {texts.title}
          </Text>
          {texts.note ? (
            <Text variant="caption" tone="secondary" numberOfLines={lines}>
              {texts.note}
            </Text>
          ) : null}
        </View>
        {isChosen?.(item) ? <Icon name="checkmark" tone="onPrimaryTint" /> : null}
      </Touchable>
    );
  }

  return (
    <Dialog title={title} titleLines={1} onDismiss={onClose}>
      <AffixedField
        hidesLabel
        label={searchLabel}
        placeholder={searchLabel}
        autoFocus={startsTyping || items.length > ROWS_IN_SIGHT || items.length === 0}
        leading={<Icon name="search-outline" size={18} />}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <View style={[styles.list, { height }]}>
        {found.length === 0 && !canAdd ? (
          <Text tone="muted" style={styles.nothing}>
            {addition?.label ?? t(items.length > 0 ? 'fields.picker.noMatch' : 'fields.picker.empty')}
          </Text>
        ) : null}
        {found.length > 0 ? (
          <LongList
            ref={list}
            maintainVisibleContentPosition={{ disabled: true }}
            data={found}
            renderItem={renderItem}
            keyboardShouldPersistTaps="handled"
          />
        ) : null}
        {canAdd ? (
          <View style={found.length > 0 && styles.belowList}>
            <Touchable onPress={add} style={styles.row}>
              <Icon name="add-circle-outline" tone="primary" />
              <RowTexts title={addition.label} tone="primary" numberOfLines={2} style={styles.texts} />
            </Touchable>
          </View>
        ) : null}
      </View>
    </Dialog>
  );
}

const useStyles = themedStyles((palette) => ({
  list: { flexShrink: 1, marginHorizontal: -14 },
  row: {
    minHeight: ROW_HEIGHT - ROW_GAP,
    marginBottom: ROW_GAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: CORNERS.row,
  },
  belowList: { borderTopWidth: 1, borderTopColor: palette.hairline },
  chosen: { backgroundColor: palette.primaryTint },
  texts: { flex: 1 },
  nothing: { padding: 14 },
}));
