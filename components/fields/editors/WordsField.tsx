import { isBasic } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextField } from '../../ui';
import type { EditorProps } from '../props';
import { Suggestions } from './Suggestions';

const SEVERAL_LINES = {
  multiline: true,
  returnKeyType: undefined,
  submitBehavior: 'newline',
  onSubmitEditing: undefined,
} as const;

/** An imported string can hold line breaks, which a field of one line would drop. */
export function WordsField({
  property,
  objects,
  isIdle,
  field: { onChange, style, ...field },
}: EditorProps): ReactNode {
  // Going back to one line would replace the input under the caret.
  const [hadLineBreak, setHadLineBreak] = useState(false);
  if (!hadLineBreak && /[\r\n]/.test(field.value)) setHadLineBreak(true);
  const isShort = isBasic(property);
  const lines = !isShort || hadLineBreak ? SEVERAL_LINES : undefined;
  return (
    <View style={style}>
      <TextField autoComplete="off" {...field} {...lines} onChangeText={onChange} />
      {isShort && !isIdle && objects && property.id ? (
        <Suggestions
          objects={objects}
          property={{ ...property, id: property.id }}
          typed={field.value}
          onPick={onChange}
        />
      ) : null}
    </View>
  );
}
