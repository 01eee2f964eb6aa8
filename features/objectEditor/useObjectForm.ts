import { LIMITS, type Values } from '@rowlark/core';
import { useMemo, useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDrafts } from '../../components/fields';
import { useFeedback } from '../../context/feedback';
import { useFormDraft } from '../../context/formDrafts';
import { useSave } from '../../context/save';
import { goBack } from '../../hooks/goBack';
import { useKeptForm } from '../../hooks/useKeptForm';
import { useNotation } from '../../hooks/useNotation';
import type { ClassData } from '../../services/store/snapshot';
import { startingValues, viewsShowingTimes } from './logEntries';
import { draftOf, formOf, objectDraftSchema, openingWith, type ObjectDraft } from './objectDraft';
import {
  changedValues,
  fieldsOf,
  isChanged,
  originalValues,
  type FormField,
  type ObjectForm,
  type Opening,
} from './objectForm';
import { useOvertakenQuestion } from './useOvertakenQuestion';
import { usePicks } from './usePicks';

export interface Subject {
  dataClass: ClassData;
  /** The form's address. */
  path: string;
  /** Undefined for a new object. */
  objectId: string | undefined;
  /** What the fields start with. */
  values: Values;
}

interface ObjectFormControl {
  form: UseFormReturn<ObjectForm>;
  opening: Opening;
  restored: ObjectDraft | undefined;
  fields: FormField[];
  isGone: boolean;
  isBusy: boolean;
  trackPick(fieldId: string, pick: Promise<boolean>): void;
  /** Waits for picked files, validates and stores the form, and calls `onSaved` only if all three succeed. */
  submit(onSaved: () => void): void;
  remove(): Promise<void>;
  leave(): void;
}

export function useObjectForm({
  dataClass,
  path,
  objectId,
  values: openedValues,
}: Subject): ObjectFormControl {
  const { id: classId, properties, objects } = dataClass;
  const drafts = useDrafts();
  const notation = useNotation();
  const save = useSave();
  const { confirm, toast } = useFeedback();
  const { t } = useTranslation();
  const [opening] = useState({ properties, values: openedValues });
  const draft = useFormDraft(path, classId, objectDraftSchema);
  const { restored } = draft;
  const [start] = useState(() => {
    const filledIn = objectId ? {} : startingValues(dataClass, Date.now());
    return openingWith(restored, { properties, values: { ...filledIn, ...openedValues } });
  });
  const fields = useMemo(() => fieldsOf(start, properties, drafts), [start, properties, drafts]);
  const form = useForm<ObjectForm>({ defaultValues: formOf(restored) });
  const hasChanges = useWatch({
    control: form.control,
    compute: ({ entered }) => fields.some((field) => isChanged(field, entered[field.id])),
  });
  const picks = usePicks();
  const { pickingId } = picks;
  const stored = objects.find(({ id }) => id === objectId);
  const isStored = stored !== undefined;
  const finish = useKeptForm({
    draft,
    subscribe: form.subscribe,
    hasChanges: hasChanges || pickingId !== undefined,
    readDraft: () => draftOf(fields, form.getValues(), { isStored, pickingId }),
  });
  const settleChanges = useOvertakenQuestion(restored, fields);
  // A second tap or return key can come before the next render, and must not add the object twice.
  const isSaving = useRef(false);

  function leave(): void {
    goBack(`/class/${classId}`);
  }

  async function store(entries: ObjectForm): Promise<boolean> {
    const changed = changedValues(fields, entries, drafts);
    // Sending only what changed keeps what another device or a feed wrote into the other properties.
    const values = isStored
      ? await settleChanges(changed, stored.values)
      : { ...originalValues(fields, notation), ...changed };
    if (!values) return false;
    if (isStored && Object.keys(values).length === 0) return true;
    // A date that was filled in for the user does not make an object.
    if (!objectId && Object.values({ ...opening.values, ...changed }).every((value) => value === null)) {
      toast({ message: t('objectEditor.blank') });
      return false;
    }
    const views = viewsShowingTimes(dataClass, values);
    const id = objectId ?? draft.newId;
    return (await save({ objects: [{ id, classId, values }], views }))?.skipped === 0;
  }

  async function submit(onSaved: () => void): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    let isSaved = false;
    if (await picks.finish()) await form.handleSubmit(async (entries) => (isSaved = await store(entries)))();
    isSaving.current = isSaved;
    if (!isSaved) return;
    await finish();
    onSaved();
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('objectEditor.deletion.title'),
      message: t('objectEditor.deletion.message', LIMITS),
      confirmLabel: t('common.delete'),
    });
    const undoMessage = t('objectEditor.deletion.done');
    const deletion = { id: objectId, classId, presence: 'deleted' } as const;
    if (!isSure || !(await save({ objects: [deletion] }, { undoMessage, closesScreen: true }))) return;
    await finish();
    leave();
  }

  return {
    form,
    opening,
    restored,
    fields,
    isGone: objectId !== undefined && !isStored,
    isBusy: form.formState.isSubmitting || picks.isWaitedFor,
    trackPick: picks.track,
    submit,
    remove,
    leave,
  };
}
