import type { DataObject } from '@rowlark/core';

export interface PendingObject {
  object: DataObject;
  /** Resolves with false if the store refused it. */
  isSaved: Promise<boolean>;
}

/**
 * "Save and add another" opens the next form before the save has ended, so that no key goes to the old one. That
 * stays open but hidden, and comes back as it was if the store refuses its object.
 */
export interface OpenForm {
  /** Counted from 0. */
  number: number;
  pending?: PendingObject;
}

export function shownForm(forms: readonly OpenForm[]): OpenForm | undefined {
  return forms.find(({ pending }) => !pending);
}

export function afterSubmit(forms: readonly OpenForm[], number: number, pending: PendingObject): OpenForm[] {
  const saving = forms.map((form) => (form.number === number ? { number, pending } : form));
  const lastNumber = Math.max(...forms.map((form) => form.number));
  return shownForm(saving) ? saving : [...saving, { number: lastNumber + 1 }];
}

export function withoutForm(forms: readonly OpenForm[], number: number): OpenForm[] {
  return forms.filter((form) => form.number !== number);
}

/** The form that was opened in the meantime waits behind it. */
export function afterRefusal(forms: readonly OpenForm[], number: number): OpenForm[] {
  return forms.map((form) => (form.number === number ? { number } : form));
}
