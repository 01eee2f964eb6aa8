import { isDeepEqual, LIMITS, titlePropertyOf } from '@rowlark/core';
import { useEffect, useMemo, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { focusNow } from '../../hooks/useFocusRef';
import type { PropertySettings } from '../../services/classes';
import { blankRow, designOf, moved, withoutUnset, type ClassForm, type TypedFormula } from './classForm';
import type { Movable } from './useDragging';

interface OpenRow {
  id: string;
  startsWithTiles: boolean;
  restoredFormula?: string;
}

export interface PropertyRowActions extends Movable {
  add(): void;
  remove(id: string): void;
  /** Goes to the next row's name. After the last one it adds a row, so that a class can be typed in one go. */
  focusAfter(id: string): void;
  allSettings(): PropertySettings[];
  /** A property that becomes the title takes that from any other. */
  change(settings: PropertySettings): void;
  /** For the form's draft. Null when the formula editor closes. */
  keepFormula(typed: TypedFormula | null): void;
  /** Opens the property's own screen. */
  open(id: string, how: Omit<OpenRow, 'id'>): void;
  close(): void;
}

interface PropertyRows {
  order: string[];
  addedId: string | undefined;
  openRow: OpenRow | undefined;
  /** The property that gives the class's objects their titles. */
  title: PropertySettings | undefined;
  actions: PropertyRowActions;
}

function titleOf(form: ClassForm): PropertySettings | undefined {
  const title = titlePropertyOf(designOf(form).properties);
  return title && form.rows[title.id]?.settings;
}

/** The actions keep their identity, so that unchanged rows need not render again. */
export function usePropertyRows(form: UseFormReturn<ClassForm>): PropertyRows {
  const { control, getFieldState, getValues, setValue, subscribe, trigger } = form;
  const [addedId, setAddedId] = useState<string>();
  const [openRow, setOpenRow] = useState((): OpenRow | undefined => {
    const typed = getValues('typedFormula');
    return typed ? { id: typed.id, startsWithTiles: false, restoredFormula: typed.text } : undefined;
  });

  const actions = useMemo((): PropertyRowActions => {
    const ids = (): string[] => getValues('order');
    const setOrder = (order: string[]): void => setValue('order', order, { shouldDirty: true });
    const allSettings = (): PropertySettings[] => ids().map((id) => getValues(`rows.${id}.settings`));

    function setSettings(given: PropertySettings): void {
      const [field, settings] = [`rows.${given.id}.settings` as const, withoutUnset(given)];
      if (!isDeepEqual(getValues(field), settings)) setValue(field, settings, { shouldDirty: true });
    }

    function add(): void {
      if (ids().length >= LIMITS.propertiesPerClass) return;
      const row = blankRow();
      const { id } = row.settings;
      setValue(`rows.${id}`, row);
      setOrder([...ids(), id]);
      setAddedId(id);
    }

    return {
      ids,
      add,
      allSettings,
      remove: (id) => setOrder(ids().filter((other) => other !== id)),
      move: (id, to) => setOrder(moved(ids(), ids().indexOf(id), to)),
      focusAfter(id) {
        const next = ids()[ids().indexOf(id) + 1];
        if (next) focusNow(control, `rows.${next}.name`);
        else if (getValues(`rows.${id}.name`) !== '') add();
      },
      change(settings) {
        const others = settings.isTitle ? allSettings().filter(({ id }) => id !== settings.id) : [];
        for (const other of others) setSettings({ ...other, isTitle: false });
        setSettings(settings);
      },
      keepFormula: (typed) => setValue('typedFormula', typed, { shouldDirty: true }),
      open(id, how) {
        Keyboard.dismiss();
        setOpenRow({ id, ...how });
      },
      close: () => setOpenRow(undefined),
    };
  }, [control, getValues, setValue]);

  // A name's error may be ended by a change to another row.
  useEffect(() => {
    function recheckNames(): void {
      for (const id of getValues('order'))
        if (getFieldState(`rows.${id}.name`).invalid) void trigger(`rows.${id}.name`);
    }
    return subscribe({ formState: { values: true }, callback: recheckNames });
  }, [getFieldState, getValues, subscribe, trigger]);

  const order = useWatch({ control, name: 'order' });
  const title = useWatch({ control, compute: titleOf });
  return { order, addedId, openRow, title, actions };
}
