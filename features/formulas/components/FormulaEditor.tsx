import type { Mistake, Span } from '@rowlark/core';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Field } from '../../../components/ui';
import { mistakeText, type References } from '../../../services/formulas';
import type { Typing } from '../typing';
import { FormulaField } from './FormulaField';
import { Keys } from './Keys';

export interface FormulaEditorHandle {
  select(span: Span): void;
}

interface Props {
  text: string;
  mistake: Mistake | undefined;
  /** Done was pressed with this text. */
  isSubmitted: boolean;
  references: References;
  onChange(text: string): void;
  ref: Ref<FormulaEditorHandle>;
}

/** What every formula is like while it is being written. */
function isUnfinished({ code, start }: Mistake, text: string): boolean {
  const endsEarly = code === 'missingValue' && /^[\s)]*$/.test(text.slice(start));
  return endsEarly || code === 'empty' || code === 'unclosed' || code === 'wrongParts';
}

export function FormulaEditor({ text, mistake, isSubmitted, references, onChange, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const selection = useRef<Span>(undefined);
  // An offer brings a text that was not written here, and the keys then add to its end.
  const written = useRef(text);
  useEffect(() => {
    if (text !== written.current) selection.current = undefined;
  }, [text]);
  // The field owns its selection, except for the moment after a key has moved it.
  const [moved, setMoved] = useState<Typing>();

  function move(typing: Typing): void {
    selection.current = typing.selection;
    setMoved(typing);
  }

  function noteSelection(span: Span): void {
    if (!input.current?.isFocused()) return;
    selection.current = span;
    setMoved(undefined);
  }

  function write(changed: string): void {
    written.current = changed;
    onChange(changed);
  }

  function edit(change: (typing: Typing) => Typing): void {
    const changed = change({
      text,
      selection: selection.current ?? { start: text.length, end: text.length },
    });
    move(changed);
    write(changed.text);
  }

  useImperativeHandle(ref, () => ({
    select({ start, end }) {
      input.current?.focus();
      move({ text, selection: { start, end } });
    },
  }));

  const isError = mistake && (isSubmitted || !isUnfinished(mistake, text));
  const message = mistake && mistakeText(mistake, t);
  return (
    <>
      <Field
        hidesLabel
        label={t('formulas.formula')}
        error={isError ? message : undefined}
        hint={text ? message : undefined}
      >
        <FormulaField
          ref={input}
          aria-label={t('formulas.formula')}
          placeholder={t('formulas.placeholder')}
          value={text}
          marked={isError ? mistake : undefined}
          selection={moved?.text === text ? moved.selection : undefined}
          onChangeText={write}
          onSelectionChange={({ nativeEvent }) => noteSelection(nativeEvent.selection)}
        />
      </Field>
      <Keys references={references} onEdit={edit} />
    </>
  );
}
