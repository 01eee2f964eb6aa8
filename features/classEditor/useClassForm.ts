import { isDeepEqual } from '@rowlark/core';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormDraft } from '../../context/formDrafts';
import { goBack } from '../../hooks/goBack';
import { useKeptForm } from '../../hooks/useKeptForm';
import { rebaseDesign } from '../../services/classes';
import type { ClassData } from '../../services/store/snapshot';
import { classDraftSchema, isSavedAs } from './classDraft';
import { designOf, classFormOf, savedDesignOf, typedDesignOf, type ClassForm } from './classForm';
import { useSaveClass } from './useSaveClass';

interface ClassFormControl {
  form: UseFormReturn<ClassForm>;
  /** Of a new class too, so that it can link to itself. */
  classId: string;
  submit(): Promise<void>;
}

export function useClassForm(dataClass: ClassData | undefined): ClassFormControl {
  const path = dataClass ? `/class/${dataClass.id}/edit` : '/new-class';
  const found = useFormDraft(path, dataClass?.id, classDraftSchema);
  const [draft] = useState(() =>
    found.restored && dataClass && isSavedAs(found.restored, dataClass)
      ? { ...found, restored: undefined }
      : found,
  );
  const { restored } = draft;
  const [defaultValues] = useState(() =>
    classFormOf(restored?.edited ?? (dataClass && savedDesignOf(dataClass)), restored?.typedFormula),
  );
  const form = useForm({ defaultValues });
  const { getValues, reset, subscribe } = form;
  // What the user's changes are measured from.
  const opened = useRef(restored?.opened ?? typedDesignOf(defaultValues));

  // A restored form may be days old, so it takes in what was done to the class since, as that arrives.
  useEffect(() => {
    if (!restored || !dataClass) return;
    const current = savedDesignOf(dataClass);
    if (isDeepEqual(current, opened.current)) return;
    reset(
      classFormOf(
        rebaseDesign(opened.current, typedDesignOf(getValues()), current),
        getValues('typedFormula'),
      ),
    );
    opened.current = current;
  }, [dataClass, getValues, reset, restored]);

  const finish = useKeptForm({
    draft,
    subscribe,
    hasChanges: form.formState.isDirty || restored !== undefined,
    readDraft: () => ({
      content: {
        opened: opened.current,
        edited: typedDesignOf(getValues()),
        typedFormula: getValues('typedFormula'),
      },
    }),
  });
  const saveClass = useSaveClass(dataClass, draft.newId);

  async function saveAndLeave(values: ClassForm): Promise<void> {
    if (!(await saveClass(opened.current, designOf(values)))) return;
    await finish();
    goBack();
  }

  return { form, classId: dataClass?.id ?? draft.newId, submit: () => form.handleSubmit(saveAndLeave)() };
}
