import { PROPERTY_TYPES, type CellFormat, type DateOrder, type PropertyType } from '@rowlark/core';
import { asPart, type Steps } from '../steps';
import { firstTexts } from './cells';
import { areAllWhole, cellReader, convertColumn, onlyIntegers } from './columns/convert';
import { weighDateFormats, weighNumberFormats, type Evidence } from './columns/formats';
import { suggestType } from './columns/suggestType';
import { mapColumns, type ColumnChoices, type ImportTarget, type MappedColumn } from './mapping';
import { columnNotices, tableNotices } from './notices';
import { findPlan, plannedColumns, toPlan } from './plans';
import { textAt, type Question, type ReadColumn, type Reading } from './reading';
import { headerKey, type SourceColumn, type Table } from './table';

interface Weighed {
  mapped: MappedColumn;
  type: PropertyType;
  obstacle: string | undefined;
  evidence: Evidence | undefined;
}

export function* weighFormats(
  source: SourceColumn,
  type: PropertyType,
  localOrder: DateOrder,
): Steps<Evidence | undefined> {
  const { family } = PROPERTY_TYPES[type];
  if (family === 'number') return yield* weighNumberFormats(source);
  return family === 'date' ? yield* weighDateFormats(source, localOrder) : undefined;
}

function* weighColumn(mapped: MappedColumn, localOrder: DateOrder): Steps<Weighed> {
  const { type, obstacle } = mapped.type
    ? { type: mapped.type, obstacle: undefined }
    : yield* suggestType(mapped.source, localOrder);
  return { mapped, type, obstacle, evidence: yield* weighFormats(mapped.source, type, localOrder) };
}

export function* readColumn(column: Omit<ReadColumn, 'values' | 'unreadable'>): Steps<ReadColumn> {
  const { source, property, format } = column;
  const converted = yield* convertColumn(source, format ?? property.type);
  return { ...column, ...(property.type === 'integer' ? onlyIntegers(converted) : converted) };
}

/** Whole numbers make an integer property, unless they are written like 12.00: the next file will have cents. */
function narrowed(column: ReadColumn): ReadColumn {
  const { source, property, values, format } = column;
  if (property.type !== 'double' || !areAllWhole(values)) return column;
  const decimals = format === ',' ? /,\d+(?![\de])/i : /\.\d+(?![\de])/i;
  if (firstTexts(source.cells, 100).some((text) => decimals.test(text))) return column;
  return { ...column, property: { ...property, type: 'integer' } };
}

function questionFor(column: ReadColumn, evidence: Evidence | undefined, fileUsesPoint: boolean): Question[] {
  if (evidence?.disputedRow === undefined) return [];
  const text = textAt(column, evidence.disputedRow);
  // Beside other columns with a decimal point, 1.005 is as plain as they are.
  if (fileUsesPoint && column.format === '.' && text.includes('.') && !evidence.isMixed) return [];
  const answers = evidence.possible.map((format) => ({
    format,
    value: cellReader(column.source, format)(text) ?? null,
  }));
  return [{ column, text, answers }];
}

/** Maps a table's columns to properties, gives each one format and checks every cell. */
export function* readColumns(table: Table, target: ImportTarget, choices: ColumnChoices): Steps<Reading> {
  const { notation, t } = target;
  const mapping = mapColumns(table, target, choices);
  const partCount = mapping.mapped.length * 2;
  const weighed: Weighed[] = [];
  for (const mapped of mapping.mapped)
    weighed.push(yield* asPart(weighed.length, partCount, weighColumn(mapped, notation.dateOrder)));

  const knownPlan = findPlan(target.plans ?? [], table);
  const remembered = plannedColumns(knownPlan ? [knownPlan] : []);
  const answered = [...choices.values()].map(({ format }) => format);
  const shown = weighed.flatMap(({ evidence }) => (evidence?.possible.length === 1 ? evidence.possible : []));
  const hasSemicolons = table.layout.separator === ';';
  const fileUsesPoint = shown.includes('.') && !shown.includes(',');

  const chooseFormat = (
    { key }: SourceColumn,
    { best, possible, disputedRow }: Evidence,
  ): CellFormat | null => {
    const answer = choices.get(key)?.format;
    if (answer && disputedRow !== undefined && possible.includes(answer)) return answer;
    const preferences = [
      remembered.get(headerKey(key))?.format,
      ...answered,
      ...shown,
      hasSemicolons ? ',' : '.',
      notation.dateOrder,
      ...best,
    ] as const;
    return preferences.find((format) => format && best.includes(format)) ?? null;
  };

  const columns: ReadColumn[] = [];
  const questions: Question[] = [];
  const notices = tableNotices(table, mapping, t);
  for (const { mapped, type, obstacle, evidence } of weighed) {
    const { source, id, name, isNew } = mapped;
    const format = evidence ? chooseFormat(source, evidence) : null;
    const steps = readColumn({ source, property: { id, name, type }, isNew, format });
    const read = yield* asPart(weighed.length + columns.length, partCount, steps);
    const column = mapped.type || target.expectsFractions ? read : narrowed(read);
    columns.push(column);
    questions.push(...questionFor(column, evidence, fileUsesPoint));
    notices.push(...columnNotices(column, evidence?.isMixed ?? false, obstacle, t));
  }

  const plan = toPlan(table, columns, mapping.declined, knownPlan?.keyPropertyId);
  return { table, rowCount: table.lines.length, columns, questions, notices, plan };
}
