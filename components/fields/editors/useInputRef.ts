import { useImperativeHandle, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { DraftFieldProps } from '../props';

/** For an editor that focuses its own input, as its form does too. */
export function useInputRef(formRef: DraftFieldProps['ref']): RefObject<TextInput | null> {
  const input = useRef<TextInput>(null);
  useImperativeHandle(formRef, () => ({ focus: () => input.current?.focus() }), []);
  return input;
}
