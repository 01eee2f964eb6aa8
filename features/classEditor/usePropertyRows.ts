import { LIMITS } from '@rowlark/core';
import { useMemo, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { blankRow, moved, type ClassForm } from './classForm';

export interface RowActions {
  ids(): string[];
  add(): void;
  remove(id: string): void;
  move(id: string, to: number): void;
  /** Goes to the next row's name. After the last one it adds a row, so that a class can be typed in one go. */
  focusAfter(id: string): void;
}

/** The actions keep their identity, so that unchanged rows need not render again. */
export function usePropertyRows({ control, getValues, setValue, setFocus }: UseFormReturn<ClassForm>): {
  order: string[];
  addedId: string | undefined;
  actions: RowActions;
} {
  const [addedId, setAddedId] = useState<string>();
  const actions = useMemo((): RowActions => {
    const ids = (): string[] => getValues('order');
    const setOrder = (order: string[]): void => setValue('order', order, { shouldDirty: true });

    function add(): void {
      if (ids().length >= LIMITS.propertiesPerClass) return;
      const row = blankRow();
      setValue(`rows.${row.id}`, row);
      setOrder([...ids(), row.id]);
      setAddedId(row.id);
    }

    return {
      ids,
      add,
      remove: (id) => setOrder(ids().filter((other) => other !== id)),
      move: (id, to) => setOrder(moved(ids(), ids().indexOf(id), to)),
      focusAfter(id) {
        const next = ids()[ids().indexOf(id) + 1];
        if (next) setFocus(`rows.${next}.name`);
        else if (getValues(`rows.${id}.name`) !== '') add();
      },
    };
  }, [getValues, setFocus, setValue]);
  return { order: useWatch({ control, name: 'order' }), addedId, actions };
}
