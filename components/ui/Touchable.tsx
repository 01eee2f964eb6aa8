import type { KeyboardEvent, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** react-native-web presses everything on Enter, but only buttons on Space. */
function pressOnSpace({ role = 'button', disabled, onPress }: Props): object | undefined {
  if (role === 'button' || disabled) return undefined;
  return {
    onKeyDown(event: KeyboardEvent & GestureResponderEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event);
    },
  };
}

/** Anything that can be tapped and is not one of Paper's controls. It is a button unless `role` says otherwise. */
export function Touchable({ style, ...props }: Props): ReactNode {
  const isStill = useReducedMotion();
  return (
    <Pressable
      role="button"
      {...props}
      {...pressOnSpace(props)}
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
