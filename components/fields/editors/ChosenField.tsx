import { useImperativeHandle, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Field } from '../../ui';
import type { DraftFieldProps } from '../props';

/** The frame of a value that is chosen and not typed. A form that moves on to it puts the keyboard away. */
export function ChosenField({ field, children }: PropsWithChildren<{ field: DraftFieldProps }>): ReactNode {
  const { label, hidesLabel, hint, error, style, ref } = field;
  const frame = useRef<View>(null);
  useImperativeHandle(
    ref,
    () => ({ focus: () => (Platform.OS === 'web' ? frame.current?.focus() : Keyboard.dismiss()) }),
    [],
  );
  return (
    <View ref={frame} tabIndex={-1} style={[styles.frame, style]}>
      <Field label={label} hidesLabel={hidesLabel} hint={hint} error={error}>
        {children}
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { outlineWidth: 0, outlineStyle: 'solid' } });
