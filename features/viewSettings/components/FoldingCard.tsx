import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, Touchable } from '../../../components/ui';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { CORNERS } from '../../../theme';

export interface Folding {
  isOpen: boolean;
  onToggle(): void;
}

interface Props extends Folding {
  mark: ReactNode;
  caption: string;
  title: string;
  /** Greys the title. */
  isUnset: boolean;
  /** Shows while it is folded. */
  summary?: string;
}

/** Its children show while it is open. */
export function FoldingCard(props: PropsWithChildren<Props>): ReactNode {
  const { mark, caption, title, isUnset, isOpen, onToggle, children } = props;
  const isCramped = useIsCramped();
  const summary =
    props.summary && !isOpen ? (
      <Text variant="caption" tone="muted" style={!isCramped && styles.summary}>
        {props.summary}
      </Text>
    ) : null;
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isOpen} onPress={() => onToggle()} style={styles.header}>
        <View style={styles.mark}>{mark}</View>
        <View style={styles.names}>
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
          <Text variant="strong" tone={isUnset ? 'muted' : 'text'} numberOfLines={1}>
            {title}
          </Text>
          {isCramped ? summary : null}
        </View>
        {isCramped ? null : summary}
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isOpen ? <View style={styles.body}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: CORNERS.card,
  },
  mark: { width: 16, alignItems: 'center' },
  names: { flex: 1 },
  summary: { maxWidth: '50%', textAlign: 'right' },
  body: { padding: 14, paddingTop: 2, gap: 12 },
});
