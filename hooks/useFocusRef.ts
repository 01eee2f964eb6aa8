import { memoize } from '@rowlark/core';
import { useCallback, type RefCallback } from 'react';
import type { Control, ControllerRenderProps, FieldPath, FieldValues } from 'react-hook-form';

interface Focusable {
  focus(): void;
}

const inputsOf = memoize((_control: object) => new Map<string, Focusable | null>(), new WeakMap());

/** Takes the place of a field's own `ref`, so that `focusNow` finds its input. */
export function useFocusRef<Form extends FieldValues>(
  control: Control<Form>,
  { name, ref }: Pick<ControllerRenderProps, 'name' | 'ref'>,
): RefCallback<Focusable> {
  return useCallback(
    (input) => {
      ref(input);
      inputsOf(control).set(name, input);
    },
    [control, name, ref],
  );
}

/** For the Return key. The form's `setFocus` waits for a timer, and the next keys would go to the old field. */
export function focusNow<Form extends FieldValues>(control: Control<Form>, name: FieldPath<Form>): void {
  inputsOf(control).get(name)?.focus();
}
