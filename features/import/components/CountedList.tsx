import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconButton, ListRow } from '../../../components/ui';
import { CountRow, type CountLook } from './CountRow';
import { ListOverlay } from './ListOverlay';

export interface Entry {
  title: string;
  note: string;
  action?: ComponentProps<typeof IconButton>;
}

interface Props<T> extends CountLook {
  title: string;
  note: string | undefined;
  items: readonly T[];
  entryOf(item: T): Entry;
  onEndReached?(): void;
}

/** A count that opens to a plain list. Without items there is neither. */
export function CountedList<T>(props: Props<T>): ReactNode {
  return props.items.length > 0 ? <OpenableCount {...props} /> : null;
}

function OpenableCount<T>({ items, entryOf, onEndReached, ...count }: Props<T>): ReactNode {
  const [isOpen, setOpen] = useState(false);

  function renderItem(item: T): ReactNode {
    const { action, ...texts } = entryOf(item);
    return (
      <Card style={styles.card}>
        <ListRow {...texts} trailing={action && <IconButton {...action} />} />
      </Card>
    );
  }

  return (
    <>
      <CountRow {...count} onPress={() => setOpen(true)} />
      {isOpen ? (
        <ListOverlay
          title={count.title}
          items={items}
          renderItem={renderItem}
          onEndReached={onEndReached}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 10 } });
