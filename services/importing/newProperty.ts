import {
  currencyMarkIn,
  FORMAT_TYPES,
  formatSchema,
  formatSuitsType,
  holdsFractions,
  optionsOf,
  type FormatKind,
  type ValueKind,
  type ValueType,
} from '@rowlark/core';
import { addOptions, countLabels, mostUsedLabels, type PropertySettings } from '../classes';
import type { Steps } from '../async/steps';
import { formatterFor } from '../views';
import { firstTexts } from './cells';
import { convertColumn, commonUnitOf } from './columns/convert';
import { possibleCurrencies, stringsOf } from './columns/suggestFormat';
import { suggestKind } from './columns/suggestType';
import { asValuesOf } from './columns/variants';
import type { ColumnChoice, ImportTarget } from './mapping';
import type { SourceColumn } from './table';

/** What a new property is to hold. */
export interface PropertyDraft {
  valueType: ValueType;
  /** It becomes an integer if its numbers turn out to be whole. */
  mayNarrow?: boolean;
  /** The cell that kept a column of numbers or dates from being suggested as such. */
  strayCell?: string;
  /** What the cells' sign may stand for, where the device's region does not settle it. */
  doubtfulCurrencies?: string[];
}

type Settings = (column: SourceColumn, choice: ColumnChoice, locale: string) => Steps<object>;

function isFormatKind(kind: ValueKind): kind is FormatKind {
  return Object.hasOwn(FORMAT_TYPES, kind);
}

/**
 * The currency, where there is no need to ask: the workbook states it, the sign means only one, or it is that of the
 * device's region, with whose letters its ISO code starts. Outside Hungary, "Ft" may be feet.
 */
function settledCurrency(column: SourceColumn, locale: string): string | undefined {
  const stated = column.statedType?.format;
  if (stated && 'currency' in stated) return stated.currency;
  const currencies = possibleCurrencies(column);
  const [, region = '-'] = /-([A-Z]{2})\b/.exec(locale) ?? [];
  const mark = currencyMarkIn(firstTexts(column.cells, 1).join()) ?? '';
  const isPlain = currencies.length === 1 && /\p{Sc}|^[A-Z]{3}$/u.test(mark);
  return currencies.find((currency) => isPlain || currency.startsWith(region));
}

function optionsFrom(kind: 'choice' | 'tags'): Settings {
  return function* (column, _choice, locale) {
    const empty: PropertySettings = { id: column.id, type: 'string', format: { kind, options: [] } };
    const counts = countLabels(empty, yield* stringsOf(column));
    return {
      options: optionsOf(addOptions(empty, mostUsedLabels(counts).sort(formatterFor(locale).compareText))),
    };
  };
}

function* countMisfits(column: SourceColumn, max: 5 | 10): Steps<number> {
  const rated = asValuesOf(column, { type: 'integer', format: { kind: 'rating', max } });
  return (yield* convertColumn(rated, '.')).unreadable.length;
}

/** What follows the first number, or stands in the header's brackets. */
function unitShownBy(column: SourceColumn): string | undefined {
  const stated = column.statedType?.format;
  if (stated && 'unit' in stated) return stated.unit;
  const [, afterNumber] = /\d\s*(\D{1,20})$/.exec(firstTexts(column.cells, 1).join()) ?? [];
  return commonUnitOf(column) ?? afterNumber ?? /[([]([^()[\]]{1,20})[)\]]$/.exec(column.header)?.[1];
}

/** For the formats that have settings: as chosen, or else as the cells show them. */
const SETTINGS: Partial<Record<FormatKind, Settings>> = {
  choice: optionsFrom('choice'),
  tags: optionsFrom('tags'),
  *rating(column) {
    return { max: (yield* countMisfits(column, 10)) < (yield* countMisfits(column, 5)) ? 10 : 5 };
  },
  *money(column, { currency }, locale) {
    return { currency: currency ?? settledCurrency(column, locale) };
  },
  *unit(column, { unit }) {
    return { unit: unit ?? unitShownBy(column) };
  },
  *link(_column, { linkedClassId }) {
    return { classId: linkedClassId };
  },
};

/** A format whose setting is still missing, such as a currency, is left off. */
export function* draftProperty(
  column: SourceColumn,
  choice: ColumnChoice,
  { notation, locale = 'en' }: ImportTarget,
): Steps<PropertyDraft> {
  const chosen = choice.destination?.kind === 'new' ? choice.destination.holds : undefined;
  const { kind, strayCell } = chosen
    ? { kind: chosen, strayCell: undefined }
    : yield* suggestKind(column, notation.dateOrder);
  if (!isFormatKind(kind)) {
    const valueType = { type: kind };
    return { valueType, strayCell, mayNarrow: !chosen && holdsFractions(valueType) };
  }

  const settingsOf = SETTINGS[kind];
  const settings = settingsOf ? yield* settingsOf(column, choice, locale) : {};
  const format = formatSchema.safeParse({ kind, ...settings }).data;
  const valueType = { type: FORMAT_TYPES[kind][0], ...(format && { format }) };
  const isDoubtful = !chosen && 'currency' in settings && !settledCurrency(column, locale);
  return {
    valueType,
    mayNarrow: format && holdsFractions(valueType) && formatSuitsType({ type: 'integer', format }),
    doubtfulCurrencies: isDoubtful ? possibleCurrencies(column) : undefined,
  };
}
