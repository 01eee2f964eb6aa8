import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles';
import { Text } from './Text';

export function SectionTitle({ title, note }: { title: string; note?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.bar} />
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
      </View>
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, marginTop: 6 },
  bar: { width: 4, height: 18, borderRadius: 2, backgroundColor: palette.primary },
  heading: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flexShrink: 1 },
}));
