import { isComparable, linkedClassIdOf, notationOfLocale, type Property, type Value } from '@rowlark/core';
import type { TFunction } from 'i18next';
import { createI18n } from '../../services/i18n';
import {
  chosenSheetOf,
  countWarnings,
  describeMessage,
  describeQuestion,
  describeRetype,
  describeWarning,
  findImportProblem,
  leftOutNotices,
  listWarnings,
  readImportNow,
  textAt,
  type ImportReading,
  type ImportSource,
  type LinkedClass,
} from '../../services/importing';
import { withResults } from './calculate';

const LISTED_WARNINGS = 20;

type GivenProperty = Pick<Property, 'name' | 'type' | 'format' | 'formula'>;

interface InspectOptions {
  locale?: string;
  encoding?: string;
  /** Of a workbook. Without it, the first that holds a table. */
  sheet?: string;
  /** Without them, types are suggested as for a new class. */
  properties?: GivenProperty[];
}

/** A refused file has only `messages`. */
export interface Inspection {
  properties?: (GivenProperty & { column: string | null })[];
  rows?: Value[][];
  warnings?: number;
  messages: string[];
}

/** There is no account here, so each link leads to a class without objects. */
function emptyClass(id: string): LinkedClass {
  return {
    id,
    name: id,
    properties: [{ id: 'title', name: 'Title', type: 'string' }],
    objects: [],
    deletedObjects: [],
  };
}

/** The choices that the preview would offer, as they are preselected, and its first warnings. */
function describeChoices(reading: ImportReading, t: TFunction): string[] {
  const messages: string[] = [];
  const { tables, sheets = [] } = reading.table;
  if (sheets.length > 1)
    messages.push(
      `${t('importing.options.sheet')}: ${chosenSheetOf(reading.table)}. ${t('importing.options.sheetHint', { count: sheets.length })}`,
    );
  const chosenTable = tables.find(({ isChosen }) => isChosen)?.name;
  if (chosenTable)
    messages.push(
      `${t('importing.options.table')}: ${chosenTable}. ${t('importing.options.tableHint', { count: tables.length })}`,
    );
  for (const question of reading.questions) {
    const taken = question.answers.filter(({ answer }) => answer === question.chosen);
    const assumed = taken.map(({ name, value }) =>
      t('importing.assumedAnswer', { answer: value === undefined ? name : `${value} (${name})` }),
    );
    messages.push([describeQuestion(question, t), ...assumed].join(' '));
  }
  for (const accepted of reading.retypes.filter(({ isAccepted }) => isAccepted)) {
    const { offer, reason } = describeRetype(accepted, t);
    messages.push(`${offer}. ${reason}`);
  }
  for (const warning of listWarnings(reading, LISTED_WARNINGS)) {
    const { place, fault } = describeWarning(warning, reading.table, t);
    messages.push(`${place}: ${fault}`);
  }
  return messages;
}

/** What Import would make of a file, with the preselected answer to every question. */
export function inspect(
  source: ImportSource,
  { locale = 'en-US', encoding, sheet, properties = [] }: InspectOptions = {},
): Inspection {
  const { t } = createI18n(locale);
  const given = properties.map(({ name, type, format, formula }, index) => ({
    id: `p${index}`,
    name,
    type,
    format,
    formula,
  }));
  const classes = given.flatMap((property) => linkedClassIdOf(property) ?? []).map(emptyClass);
  const { reading, problem } = readImportNow(
    source,
    { properties: given, classes, notation: notationOfLocale(locale), locale, t },
    { encoding, sheet },
  );
  if (problem) return { messages: [describeMessage(problem, t)] };

  if (sheet !== undefined && chosenSheetOf(reading.table) !== sheet)
    return { messages: [`There is no sheet named “${sheet}”.`] };

  const messages = [...leftOutNotices(reading.table), ...reading.notices].map((notice) =>
    describeMessage(notice, t),
  );
  const importProblem = findImportProblem(reading);
  if (importProblem) return { messages: [describeMessage(importProblem, t), ...messages] };

  messages.push(...describeChoices(reading, t));

  const shown = (given.length > 0 ? given : reading.columns.map(({ property }) => property)).map(
    (property) => ({
      ...property,
      column: reading.columns.find((column) => column.property.id === property.id),
    }),
  );
  const report = {
    properties: shown.map(({ column, ...property }) => {
      const { name, type, format, formula } = column?.property ?? property;
      return {
        name,
        type,
        ...(format && { format }),
        ...(formula && { formula }),
        column: column?.source.header ?? null,
      };
    }),
    rows: reading.table.lines.map((_, row) =>
      shown.map(({ column }) => {
        const value = column?.values[row] ?? null;
        return column && value !== null && (column.link || !isComparable(column.property))
          ? textAt(column, row)
          : value;
      }),
    ),
    warnings: countWarnings(reading),
    messages,
  };
  return withResults(report, t);
}
