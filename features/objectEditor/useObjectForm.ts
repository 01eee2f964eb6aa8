import { LIMITS, storedProperties, type Values } from '@rowlark/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm, useWatch, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fieldKindOf, useDrafts } from '../../components/fields';
import { useSnapshotReader } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { useFormDraft } from '../../context/formDrafts';
import { useSave } from '../../context/save';
import { goBack } from '../../hooks/goBack';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useKeptForm } from '../../hooks/useKeptForm';
import { useNotation } from '../../hooks/useNotation';
import type { ClassData } from '../../services/store/snapshot';
import { viewsShowingTimes } from './firstEntry';
import { objectDraftOf, objectFormOf, objectDraftSchema, openingWith, type ObjectDraft } from './objectDraft';
import {
  changedValues,
  fieldsOf,
  hasChanges,
  unsavedObject,
  untouchedValues,
  type FormField,
  type ObjectForm,
} from './objectForm';
import type { OpenForm, PendingObject } from './openForms';
import { isWorthAdding, openingFor, type Purpose } from './openings';
import { useOvertakenQuestion } from './useOvertakenQuestion';
import { usePicks } from './usePicks';

export interface FormSubject {
  dataClass: ClassData;
  /** The form's address. */
  path: string;
  /** Undefined for a new object. */
  objectId: string | undefined;
  purpose: Purpose;
  /** What the fields start with, beside any defaults. */
  values: Values;
  /** The forms before this one that are still open. */
  earlier: readonly OpenForm[];
  /** Another form shows in its place. */
  isHidden: boolean;
}

interface ObjectFormControl {
  form: UseFormReturn<ObjectForm>;
  /** The id that the object has once it is saved. */
  savedId: string;
  /** The class as the form was opened with it, without its calculated properties. */
  openedClass: ClassData;
  restored: ObjectDraft | undefined;
  fields: FormField[];
  isGone: boolean;
  isBusy: boolean;
  isUnsaved: boolean;
  trackPick(fieldId: string, pick: Promise<boolean>): void;
  /** Waits for picked files, validates and stores the form, and calls `onSaved` only if all three succeed. */
  submit(onSaved: () => void): void;
  /** The same, but `onSaving` is called as soon as the form is found valid, so that the next can open at once. */
  submitAndGoOn(onSaving: (pending: PendingObject) => void): void;
  remove(): Promise<void>;
  leave(): void;
}

export function useObjectForm({
  dataClass,
  path,
  objectId,
  purpose,
  values: given,
  earlier,
  isHidden,
}: FormSubject): ObjectFormControl {
  const { id: classId, objects } = dataClass;
  const properties = storedProperties(dataClass.properties);
  const drafts = useDrafts();
  const notation = useNotation();
  const save = useSave();
  const { confirm, toast } = useFeedback();
  const { t } = useTranslation();
  const readSnapshot = useSnapshotReader();
  // The screen's own copy may still lack the object that was added a moment ago.
  const [openedClass] = useState(() => {
    const latest = readSnapshot().classes.find(({ id }) => id === classId) ?? dataClass;
    return {
      ...latest,
      properties: storedProperties(latest.properties),
      objects: latest.objects.concat(earlier.flatMap(({ pending }) => pending?.object ?? [])),
    };
  });
  const draft = useFormDraft(path, classId, objectDraftSchema, { startsEmpty: purpose === 'addAnother' });
  const { restored } = draft;
  const savedId = objectId ?? draft.newId;
  const [start] = useState(() => openingWith(restored, openingFor(purpose, openedClass, given, Date.now())));
  const now = useCurrentMinute(Object.values(start.clocks).some(Boolean));
  const fields = useMemo(
    () => fieldsOf(start, properties, { drafts, notation, now }),
    [start, properties, drafts, notation, now],
  );
  const form = useForm<ObjectForm>({ defaultValues: objectFormOf(restored) });
  const isChanged = useWatch({ control: form.control, compute: (entries) => hasChanges(fields, entries) });
  const picks = usePicks();
  const { pickingId } = picks;
  const isUnsaved = isChanged || pickingId !== undefined;
  const stored = objects.find(({ id }) => id === objectId);
  const isStored = stored !== undefined;
  const earlierSaves = earlier.flatMap(({ pending }) => pending?.isSaved ?? []);
  const finish = useKeptForm({
    draft,
    subscribe: form.subscribe,
    hasChanges: isUnsaved,
    ownsDraft: earlier.length === 0,
    isHidden,
    earlierSaves,
    readDraft: () => objectDraftOf(fields, form.getValues(), { isStored, pickingId }),
  });
  const settleChanges = useOvertakenQuestion(fields);
  // A second tap or return key can come before the next render, and must not add the object twice.
  const isSaving = useRef(false);
  const [stage, setStage] = useState<'editing' | 'storing' | 'saved'>('editing');

  // An error can lose its cause on another device too, as when a property is no longer required.
  const {
    trigger,
    formState: { isSubmitted },
  } = form;
  useEffect(() => {
    if (isSubmitted && !isSaving.current) void trigger();
  }, [isSubmitted, properties, trigger]);

  function leave(): void {
    goBack(`/class/${classId}`);
  }

  /** Undefined if the user cancels, or has entered nothing. */
  async function valuesToSave(entries: ObjectForm): Promise<Values | undefined> {
    const changed = changedValues(fields, entries, drafts);
    // Sending only what changed keeps what another device or a feed wrote into the other properties.
    if (isStored) return settleChanges(changed, stored.values);
    const fieldsNow = fieldsOf(start, properties, { drafts, notation, now: Date.now() });
    const values = { ...untouchedValues(fieldsNow), ...changed };
    if (objectId || isWorthAdding(purpose, dataClass, values, changed)) return values;
    toast({ message: t('objectEditor.blank') });
    return undefined;
  }

  /** The form scrolls to a field that is typed in. Any other may be out of sight. */
  function pointOut({ entered }: FieldErrors<ObjectForm>): void {
    const field = fields.find(({ id }) => entered?.[id]);
    if (field && fieldKindOf(field.edited).entry !== 'typed')
      toast({ message: `${field.name}: ${entered?.[field.id]?.message}` });
  }

  async function validate(): Promise<Values | undefined> {
    // An object that is only looked at may lack a required value.
    if (isStored && !hasChanges(fields, form.getValues())) return {};
    let values: Values | undefined;
    await form.handleSubmit(async (entries) => (values = await valuesToSave(entries)), pointOut)();
    return values;
  }

  async function store(values: Values): Promise<boolean> {
    const hasNothingNew = isStored && Object.keys(values).length === 0;
    const views = viewsShowingTimes(dataClass, values);
    setStage('storing');
    const isSaved =
      hasNothingNew || (await save({ objects: [{ id: savedId, classId, values }], views }))?.skipped === 0;
    if (isSaved) await finish();
    setStage(isSaved ? 'saved' : 'editing');
    isSaving.current = isSaved;
    return isSaved;
  }

  async function submitAndGoOn(onSaving: (pending: PendingObject) => void): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    const values = (await picks.finish()) && (await validate());
    if (values) onSaving({ object: unsavedObject(savedId, classId, values), isSaved: store(values) });
    else isSaving.current = false;
  }

  function submit(onSaved: () => void): void {
    void submitAndGoOn(async ({ isSaved }) => {
      // An earlier form that is refused comes back, and must not be left.
      const outcomes = await Promise.all([...earlierSaves, isSaved]);
      if (outcomes.every(Boolean)) onSaved();
    });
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
    savedId,
    openedClass,
    restored,
    fields,
    isGone: objectId !== undefined && !isStored,
    isBusy: stage === 'storing' || picks.isWaitedFor,
    isUnsaved: isUnsaved && stage !== 'saved',
    trackPick: picks.track,
    submit,
    submitAndGoOn,
    remove,
    leave,
  };
}
