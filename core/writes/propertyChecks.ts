import { convertValue, newConversion } from '../conversions';
import type { Edit } from '../records/kinds';
import { convertsValues, suitedDefault, type Property } from '../records/property';
import { linkedClassIdOf, rulesOf } from '../values/kinds';
import { NEUTRAL_NOTATION } from '../values/notation';
import type { AccountState } from './account';

/** A default that an edit leaves alone goes through a change of type like any value. */
function convertedDefault(before: Property, after: Property): Property['default'] {
  if (after.default?.kind !== 'value') return suitedDefault(after) ?? null;
  const conversion = after.retypes.at(-1) ?? newConversion(NEUTRAL_NOTATION);
  const value = convertValue(after.default.value, before, after, conversion);
  return value === null ? null : (suitedDefault({ ...after, default: { kind: 'value', value } }) ?? null);
}

/** The default in its stored form, or converted to a new type. Undefined where it can stay as `wanted` has it. */
export function defaultAfter(
  edit: Edit<'properties'>,
  stored: Property | undefined,
  wanted: Property,
): Pick<Property, 'default'> | undefined {
  if (edit.default) return { default: suitedDefault(wanted) };
  return stored && wanted.default && convertsValues(stored, wanted)
    ? { default: convertedDefault(stored, wanted) }
    : undefined;
}

/** What is wrong with the link or the default that an edit names. */
export function findSettingFault(
  edit: Edit<'properties'>,
  stored: Property | undefined,
  wanted: Property,
  account: AccountState,
): string | undefined {
  const linkedId = linkedClassIdOf(wanted);
  const isNewLink = linkedId && linkedId !== (stored && linkedClassIdOf(stored));
  if (isNewLink && !account.find('classes', linkedId)) return 'format.classId: No class has this id.';
  if (!edit.default || suitedDefault(wanted)) return undefined;
  const { family, expects } = rulesOf(wanted);
  if (family === 'media') return 'default: A picture or movie has none.';
  return edit.default.kind === 'value'
    ? `default.value: Must be ${expects}.`
    : `default.kind: Only a date can start as ${edit.default.kind}.`;
}
