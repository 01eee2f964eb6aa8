import type { DataObject, Key, Property, Value, ValueType } from '@rowlark/core';
import type { RefCallback } from 'react';
import type { StyleProp, TextStyle, ViewStyle } from 'react-native';
import type { TEXT_STYLES } from '../../theme';
import type { MediaFieldProps } from '../media';
import type { TextFieldProps } from '../ui';

/** Fits the `field` of react-hook-form's `Controller`, and plain state too. */
export interface DraftFieldProps extends Omit<TextFieldProps, 'onChange' | 'onChangeText' | 'ref'> {
  value: string;
  onChange(draft: string): void;
  ref?: RefCallback<{ focus(): void }>;
}

/** What an editor may want to know of the place that it is in. */
export interface EditorSetting {
  property: ValueType & Partial<Pick<Property, 'id' | 'calculation'>>;
  /** The class's objects, whose values of the property are offered. */
  objects?: readonly DataObject[];
  /** Another field of the form is in use, so this one puts its suggestions and its sign key away. */
  isIdle?: boolean;
  /** The value is only compared with, so nothing is added or opened for it. */
  isOperand?: boolean;
  /** In an object's own form a blank tick is a no. Elsewhere it is no answer yet. */
  isInObjectForm?: boolean;
  /** A linked object's form can open over this screen. Under a dialog it would be hidden. */
  opensLinks?: boolean;
  /** One tap has entered the whole value, so a form can move on. */
  onChosen?(): void;
  /** A value is on its way, and a form's Save has to wait for it. `outcome` is false if it was refused. */
  onPending?(outcome: Promise<boolean>): void;
  media?: Pick<MediaFieldProps, 'onPicking' | 'wasInterrupted' | 'isReadOnly'>;
}

export interface EditorProps extends EditorSetting {
  field: DraftFieldProps;
}

export interface CellProps {
  property: ValueType & { name: string };
  /** At the view's precision. */
  value: Key;
  /** The value as the view writes it. */
  text: string;
  /** What a bare number is a number of. */
  caption?: string;
  variant: keyof typeof TEXT_STYLES;
  color: string;
  /** In points, where the value has one line and cannot wrap, as in a table. */
  lineWidth?: number;
  style?: StyleProp<TextStyle & ViewStyle>;
}

export interface ControlProps {
  /** For screen readers: the property and its object. */
  label: string;
  caption?: string;
  value: Value;
  disabled?: boolean;
  /** It hands over a function, since a second tap can come before the first one shows. */
  onChange(next: (stored: Value) => Value): void;
}
