import { useImperativeHandle, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Field } from '../../ui';
import type { DraftFieldProps } from '../props';

/** Takes the focus for a value that is not typed. A form that moves on to it puts the keyboard away. */
export function FocusFrame({
  ref,
  style,
  children,
}: PropsWithChildren<Pick<DraftFieldProps, 'ref' | 'style'>>): ReactNode {
  const frame = useRef<View>(null);
  useImperativeHandle(
    ref,
    () => ({ focus: () => (Platform.OS === 'web' ? frame.current?.focus() : Keyboard.dismiss()) }),
    [],
  );
  return (
    <View ref={frame} tabIndex={-1} style={[styles.frame, style]}>
      {children}
    </View>
  );
}

/** The frame of a value that is chosen, with its label and its error. */
export function ChosenField({ field, children }: PropsWithChildren<{ field: DraftFieldProps }>): ReactNode {
  const { label, hidesLabel, hint, error, style, ref } = field;
  return (
    <FocusFrame ref={ref} style={style}>
      <Field label={label} hidesLabel={hidesLabel} hint={hint} error={error}>
        {children}
      </Field>
    </FocusFrame>
  );
}

const styles = StyleSheet.create({ frame: { outlineWidth: 0, outlineStyle: 'solid' } });
