import { holdsDates, isBasic, type DataObject } from '@rowlark/core';
import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { splitDateDraft, useDrafts, ValueField } from '../../../components/fields';
import { Button, Notice } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { shortened } from '../../../services/views';
import { NoticeButtons } from './NoticeButtons';
import { isTyped } from './cellKinds';
import { isSameCell, type Cursor } from './cursor';
import { problemOf, type CellTarget } from './entries';
import type { Entries } from './useEntries';

interface Props {
  cursor: Cursor;
  target: CellTarget;
  label: string;
  objects: readonly DataObject[];
  entries: Entries;
  onNext(): void;
  onFocusChange(hasFocus: boolean): void;
}

/** A browser's field applies a selection only when it is another object, so each cell and each text gets one. */
function useSelectionOf(text: string, isReplaced: boolean, cursor: Cursor): { start: number; end: number } {
  return useMemo(
    () => cursor && { start: isReplaced ? 0 : text.length, end: text.length },
    [cursor, isReplaced, text],
  );
}

/** The property's own editor. It stays mounted down a column, so that the keyboard stays open. */
export function CellField({
  cursor,
  target,
  label,
  objects,
  entries,
  onNext,
  onFocusChange,
}: Props): ReactNode {
  const { object, property, stored } = target;
  const drafts = useDrafts();
  const formatter = useFormatter();
  const { t } = useTranslation();
  const entry = entries.all.find((one) => isSameCell(one, cursor));
  // Until it is touched, the field follows the stored value.
  const text = entry?.text ?? drafts.write(property, stored);
  const problem = entry && problemOf(entry, target, drafts);

  const input = useRef<{ focus(): void }>(null);
  const keepInput = useCallback((field: { focus(): void } | null) => void (input.current = field), []);
  useLayoutEffect(() => input.current?.focus(), [cursor]);

  // The first key replaces a basic value and continues a text, until the user places the caret.
  const [caretPlacedAt, placeCaret] = useState<Cursor>();
  const isUntouched = !entry && caretPlacedAt !== cursor;
  const isReplaced = isUntouched && isBasic(property);
  const firstText = holdsDates(property) ? splitDateDraft(text).day : text;
  const selection = useSelectionOf(firstText, isReplaced, cursor);
  useLayoutEffect(() => {
    // A browser's e-mail field takes no selection but this one.
    const focused = Platform.OS === 'web' && isReplaced && document.activeElement;
    if (focused && focused instanceof HTMLInputElement && focused.selectionStart === null) focused.select();
  }, [isReplaced, selection]);

  function enter(draft: string): void {
    placeCaret(cursor);
    entries.enter(cursor, target, draft);
    if (!isTyped(property)) void entries.submit(cursor);
  }

  function keepMine(): void {
    entries.overrule(cursor, stored);
    void entries.submit(cursor);
    input.current?.focus();
  }

  function keepNewer(): void {
    entries.discard(cursor);
    input.current?.focus();
  }

  function error(): string | undefined {
    if (!entry?.wasSubmitted) return undefined;
    if (problem === 'required') return t('objectEditor.isRequired');
    return problem === 'unreadable' ? drafts.errorOf(property, text) : entry.failure;
  }

  // A shared field would put a file that is being picked into the next cell. And one that has held a line break would
  // go on writing one for Enter.
  const needsOwnField = !isTyped(property) || /[\r\n]/.test(String(stored));
  const shown = shortened(formatter.value(property, stored));
  return (
    <>
      <ValueField
        key={needsOwnField ? object.id : undefined}
        ref={keepInput}
        hidesLabel
        opensLinks
        property={property}
        objects={objects}
        label={label}
        value={text}
        error={error()}
        selection={isUntouched ? selection : undefined}
        // A browser would select a moment late, over the first key.
        selectTextOnFocus={isReplaced && Platform.OS !== 'web'}
        onPressIn={() => placeCaret(cursor)}
        returnKeyType="next"
        submitBehavior="submit"
        // A browser knows only this older name for it.
        blurOnSubmit={false}
        onSubmitEditing={onNext}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        onChange={enter}
      />
      {problem === 'overtaken' ? (
        <Notice kind="warning" message={t(`table.editor.overtaken${shown ? '' : 'Blank'}`, { shown })}>
          <NoticeButtons>
            <Button look="plain" label={t('objectEditor.overtaken.keepNewer')} onPress={keepNewer} />
            <Button look="danger" label={t('objectEditor.overtaken.useMine')} onPress={keepMine} />
          </NoticeButtons>
        </Notice>
      ) : null}
    </>
  );
}
