import { rulesOf, type Property } from '@rowlark/core';

/** Whether a form refuses the property when it is blank. A blank tick is an answer too. */
export function needsValue(property: Property): boolean {
  return Boolean(property.required) && rulesOf(property).dimension !== 'truth';
}
