import type { ReactNode } from 'react';
import { fieldKindOf } from './fieldKinds';
import type { DraftFieldProps, EditorSetting } from './props';

/** The input for a value of any type or format. `useDrafts` writes and reads its text. */
export function ValueField(props: DraftFieldProps & EditorSetting): ReactNode {
  const {
    property,
    objects,
    isIdle,
    isOperand,
    isInObjectForm,
    opensLinks,
    onChosen,
    onPending,
    media,
    ...field
  } = props;
  const { Editor } = fieldKindOf(property);
  return (
    <Editor
      key={property.id}
      {...{
        property,
        objects,
        isIdle,
        isOperand,
        isInObjectForm,
        opensLinks,
        onChosen,
        onPending,
        media,
        field,
      }}
    />
  );
}
