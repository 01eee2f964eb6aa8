import type { TextFieldProps } from '../ui';

/** Fits the `field` of react-hook-form's `Controller`, and plain state too. */
export interface DraftFieldProps extends Omit<TextFieldProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange(draft: string): void;
}
