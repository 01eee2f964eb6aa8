import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/ui';
import { useAccent } from '../../../hooks/useAccent';

interface Props {
  /** Without one there is no flag. A control thus keeps its focus when its highlight comes or goes. */
  color: string | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Flags a value, so that its highlight shows without telling colours apart, and on values that have their own. */
export function Highlighted({ color, style, children }: PropsWithChildren<Props>): ReactNode {
  const accent = useAccent();
  return (
    <View style={[styles.line, style]}>
      {color ? (
        <View style={styles.flag}>
          <Icon name="flag" size={12} color={accent(color)} />
        </View>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  flag: { alignSelf: 'center' },
});
