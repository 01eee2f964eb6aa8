import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped and is not one of Paper's controls. It is a button unless `role` says otherwise. */
export function Touchable({ style, ...props }: Props): ReactNode {
  const isStill = useReducedMotion();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isStill && styles.shrunk,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
