import { holdsDates, isMediaKind, type DataObject } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useFirstScreenful } from '../../../hooks/useFirstScreenful';
import type { FormField, ObjectForm } from '../objectForm';
import { PropertyField } from './PropertyField';

interface Props {
  form: UseFormReturn<ObjectForm>;
  fields: readonly FormField[];
  objects: readonly DataObject[];
  startsFocused: boolean;
  isReadOnly: boolean;
  onPicking(id: string, pick: Promise<boolean>): void;
  /** The field for which the camera or the library was open when the app ended. */
  interruptedId: string | undefined;
  /** The return key was pressed in the last field. */
  onDone(): void;
}

export function FieldList({
  form,
  fields,
  objects,
  startsFocused,
  isReadOnly,
  onPicking,
  interruptedId,
  onDone,
}: Props): ReactNode {
  // The field that was focused last. Its suggestions outlast the blur that pressing one of them causes.
  const [activeId, setActiveId] = useState<string>();
  const typed = fields.filter(({ type }) => !isMediaKind(type));
  // A date is mostly picked, so the keyboard opens on the first field that needs it.
  const first = startsFocused ? typed.find((field) => !holdsDates(field)) : undefined;

  function goOn(): void {
    const next = typed[typed.findIndex(({ id }) => id === activeId) + 1];
    if (next) form.setFocus(`entered.${next.id}`);
    else onDone();
  }

  return useFirstScreenful(fields).map((field) => (
    <PropertyField
      key={field.id}
      control={form.control}
      field={field}
      autoFocus={field === first}
      isLast={field === typed.at(-1)}
      isReadOnly={isReadOnly}
      onFocus={setActiveId}
      onPicking={onPicking}
      wasPicking={field.id === interruptedId}
      active={field.id === activeId ? { objects, goOn } : undefined}
    />
  ));
}
