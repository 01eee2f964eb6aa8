import { holdsDates, holdsNumbers, type Values } from '@rowlark/core';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { fieldKindOf, useDrafts } from '../../../components/fields';
import { useFirstScreenful } from '../../../hooks/useFirstScreenful';
import { focusNow } from '../../../hooks/useFocusRef';
import { latestEntry, subjectOf } from '../../../services/entry';
import type { ClassData } from '../../../services/store/snapshot';
import type { FormField, ObjectForm } from '../objectForm';
import type { Purpose } from '../openings';
import { PropertyField } from './PropertyField';

interface Props {
  form: UseFormReturn<ObjectForm>;
  fields: readonly FormField[];
  /** The class as the form was opened with it. */
  openedClass: ClassData;
  purpose: Purpose;
  wasRestored: boolean;
  isReadOnly: boolean;
  onPicking(id: string, pick: Promise<boolean>): void;
  /** The field for which the camera or the library was open when the app ended. */
  interruptedId: string | undefined;
  /** The return key was pressed in the last field. */
  onDone(): void;
}

const isTypedNumber = ({ edited }: FormField): boolean =>
  holdsNumbers(edited) && fieldKindOf(edited).entry === 'typed';

/** Where the return key and a chosen chip lead. A choice that is made already does not interrupt the typing. */
function isStop({ edited, initial }: FormField): boolean {
  const { entry } = fieldKindOf(edited);
  return entry === 'typed' || (entry === 'chosen' && initial === '');
}

function stopAfter(fields: readonly FormField[], fromId: string): FormField | undefined {
  return fields.slice(fields.findIndex(({ id }) => id === fromId) + 1).find(isStop);
}

function coverFirst(fields: readonly FormField[]): readonly FormField[] {
  const cover = fields.find(({ edited, initial }) => fieldKindOf(edited).isCover && initial !== '');
  return cover ? [cover, ...fields.filter((field) => field !== cover)] : fields;
}

/** For a new entry of a log: the one before it, about the subject that the form names. */
function useLatestEntry({ form, fields, openedClass: { properties, objects }, purpose }: Props): Values {
  const drafts = useDrafts();
  const isNew = purpose !== 'edit';
  const subjectId = isNew && subjectOf(properties)?.id;
  const field = fields.find(({ id }) => id === subjectId);
  const subject = useWatch({
    control: form.control,
    compute: ({ entered }) =>
      (field && drafts.read(field.edited, entered[field.id] ?? field.initial)) ?? null,
  });
  return useMemo(
    () => (isNew ? latestEntry(properties, objects, subject) : {}),
    [isNew, properties, objects, subject],
  );
}

export function FieldList(props: Props): ReactNode {
  const { form, fields, openedClass, purpose, wasRestored, isReadOnly, onPicking, interruptedId, onDone } =
    props;
  const { setFocus } = form;
  const latest = useLatestEntry(props);
  // The field that was focused last. Its suggestions outlast the blur that pressing one of them causes.
  const [activeId, setActiveId] = useState<string>();
  // A phone keeps its focus in a text field while a file is picked for another.
  const [pickedId, setPickedId] = useState<string>();
  const stops = fields.filter(isStop);
  const startsEmpty = (purpose === 'add' || purpose === 'addAnother') && !wasRestored;
  // A date is mostly picked, so the keyboard opens on the first field that needs it.
  const first = startsEmpty && stops.find(({ edited, initial }) => !holdsDates(edited) && initial === '');

  // iOS does not select the text of a field that focuses itself.
  const repeatedNumberId = purpose === 'repeat' && !wasRestored && fields.find(isTypedNumber)?.id;
  useEffect(() => {
    if (repeatedNumberId) setFocus(`entered.${repeatedNumberId}`);
  }, [repeatedNumberId, setFocus]);

  const noteFocus = useCallback((id: string) => {
    setActiveId(id);
    setPickedId(undefined);
  }, []);

  const notePick = useCallback<Props['onPicking']>(
    (id, pick) => {
      setPickedId(id);
      onPicking(id, pick);
    },
    [onPicking],
  );

  const focusAfterChoice = useCallback(
    (id: string) => {
      const next = stopAfter(fields, id);
      if (next) setFocus(`entered.${next.id}`);
    },
    [fields, setFocus],
  );

  function goOnFrom(id: string): void {
    const next = stopAfter(fields, id);
    if (next) focusNow(form.control, `entered.${next.id}`);
    else onDone();
  }

  return useFirstScreenful(coverFirst(fields)).map((field) => (
    <PropertyField
      key={field.id}
      control={form.control}
      field={field}
      objects={openedClass.objects}
      last={(isTypedNumber(field) ? latest[field.id] : null) ?? null}
      autoFocus={field === first}
      isNew={purpose !== 'edit'}
      isIdle={field.id !== activeId && field.id !== pickedId}
      isLast={field === stops.at(-1)}
      isReadOnly={isReadOnly}
      wasPicking={field.id === interruptedId}
      onFocus={noteFocus}
      onPicking={notePick}
      onChosen={purpose === 'edit' ? undefined : focusAfterChoice}
      onReturnKey={field.id === activeId ? () => goOnFrom(field.id) : undefined}
    />
  ));
}
