import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme';
import { Card, Icon, ListRow, Touchable, type IconName } from '../ui';

interface Props {
  icon: IconName;
  title: string;
  note?: string;
  tone?: Tone;
}

/** A card that opens to show its children. */
export function Disclosure({ children, ...row }: PropsWithChildren<Props>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.header}>
        <ListRow
          {...row}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
        />
      </Touchable>
      {isOpen ? <View style={styles.content}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  header: { paddingVertical: 10 },
  content: { gap: 10, paddingBottom: 14 },
});
