import { holdsDates, type CellFormat, type PlannedColumn } from '@rowlark/core';
import { pinZone } from '../classes';
import { asPart, withProgress, type Steps } from '../async/steps';
import { convertColumn } from './columns/convert';
import { isDateOrder, isDecimalMark, type Evidence } from './columns/formats';
import { areCounts } from './columns/suggestType';
import { doubtUnits, knownBareUnit, type UnitDoubts } from './columns/unitDoubts';
import { doubtYears, type YearDoubt } from './columns/years';
import { matchLinks, readingTitles } from './links';
import {
  mapColumns,
  type ColumnChoice,
  type ColumnChoices,
  type ImportTarget,
  type MappedColumn,
} from './mapping';
import { draftProperty, type PropertyDraft } from './newProperty';
import { columnNotices, tableNotices } from './notices';
import { findPlan, plannedColumns, toPlan } from './plans';
import { contradicts, currencyQuestions, formatQuestions, unitQuestions, yearQuestions } from './questions';
import { asOneColumn, readColumn, suitedJoin, weighFormats, withEarlierTypes } from './readColumn';
import type { ColumnRecipe, ReadColumn, ImportReading } from './reading';
import { findBetterType } from './retypes';
import { headerKey, type SourceTable } from './table';

/** A column with its property, and the evidence of its own cells for each format. */
interface WeighedColumn
  extends
    Pick<ColumnRecipe, 'source' | 'joined' | 'property' | 'link' | 'isNew'>,
    Omit<PropertyDraft, 'valueType'> {
  evidence: Evidence | undefined;
}

interface ColumnWithDoubts {
  column: ReadColumn;
  yearDoubt: YearDoubt | undefined;
  unitDoubts: UnitDoubts;
}

type Findings = Pick<ImportReading, 'columns' | 'questions' | 'retypes' | 'notices'>;

/** What speaks for one format or another, beside a column's own cells. */
interface Hints {
  choice: ColumnChoice | undefined;
  remembered: PlannedColumn | undefined;
  /** What was answered for other columns, and what those and the separator show. */
  inThisFile: readonly (CellFormat | undefined)[];
  target: ImportTarget;
}

function* weighColumn(
  mapped: MappedColumn,
  target: ImportTarget,
  choice: ColumnChoice = {},
): Steps<WeighedColumn> {
  const { source, id, name, existing } = mapped;
  const { valueType, ...draft } = existing
    ? { valueType: existing }
    : yield* draftProperty(asOneColumn(mapped), choice, target);
  const { property, link } = readingTitles({ ...valueType, id, name }, target);
  const joined = suitedJoin(mapped.joined, property);
  const evidence = yield* weighFormats(asOneColumn({ source, joined }), property, target.notation.dateOrder);
  return { ...draft, source, joined, property, link, isNew: !existing, evidence };
}

function chooseFormat(
  column: WeighedColumn,
  { choice, remembered, inThisFile, target }: Hints,
): CellFormat | null {
  if (!column.evidence) return null;
  const { best, possible, disputedRow } = column.evidence;
  const disputed = disputedRow === undefined ? undefined : asOneColumn(column).cells[disputedRow];
  if (choice?.format && disputed && possible.includes(choice.format)) return choice.format;
  const { decimalMark, dateOrder } = target.notation;
  const usualMark = disputed?.includes(',') ? decimalMark : '.';
  const preferences = [remembered?.format, ...inThisFile, usualMark, dateOrder, ...best];
  return preferences.find((format) => format && best.includes(format)) ?? null;
}

function* readWeighed(weighed: WeighedColumn, hints: Hints): Steps<ColumnWithDoubts> {
  const { source, joined, property, link, isNew, mayNarrow } = weighed;
  const { choice, remembered, target } = hints;
  const format = chooseFormat(weighed, hints);
  const yearDoubt = isDateOrder(format)
    ? doubtYears(source, (yield* convertColumn(source, format)).values, target.locale)
    : undefined;
  const unitDoubts = isDecimalMark(format) ? yield* doubtUnits(asOneColumn(weighed), property, format) : {};
  const answers = {
    format,
    years: holdsDates(property) ? (choice?.years ?? remembered?.years ?? yearDoubt?.likelier) : undefined,
    bareUnit:
      knownBareUnit(property, [choice?.bareUnit, remembered?.bareUnit]) ?? unitDoubts.bareUnit?.likelier,
    clockForm: choice?.clockForm ?? remembered?.clockForm ?? unitDoubts.clockForm?.likelier,
  };
  const column = yield* readColumn({ source, joined, property, link, isNew, ...answers });
  if (mayNarrow && !target.expectsFractions && areCounts(column))
    column.property = { ...property, type: 'integer' };
  return { column, yearDoubt, unitDoubts };
}

/** Adds the dates as the last such file's order of day and month reads them, by which its objects are recognised. */
function* withEarlierOrder(column: ReadColumn, format: CellFormat | null | undefined): Steps<ReadColumn> {
  if (!isDateOrder(format) || !isDateOrder(column.format) || format === column.format) return column;
  return { ...column, inEarlierOrder: (yield* readColumn({ ...column, format })).values };
}

/** Adds a column to the reading, in the better type if there is one and it is accepted. */
function* addColumn(
  reading: Findings,
  given: WeighedColumn,
  hints: Hints,
  fileUsesPoint: boolean,
): Steps<void> {
  const { choice, remembered, target } = hints;
  const { t } = target;
  let weighed = given;
  let attempt = yield* readWeighed(weighed, hints);

  const better = yield* findBetterType(attempt.column, target);
  if (better) {
    const { source, joined, property } = given;
    // While it is still asked whether 1.250 has decimals, an integer property is not widened for it.
    const isOpen =
      better.text !== undefined &&
      formatQuestions(attempt.column, given.evidence, fileUsesPoint, t).length > 0;
    const isAccepted = choice?.retypes ?? !isOpen;
    reading.retypes.push({ ...better, source, property, isAccepted });
    if (isAccepted) {
      const existing = { ...property, ...better.to };
      weighed = yield* weighColumn(
        { source, joined, id: property.id, name: property.name, existing },
        target,
      );
      attempt = yield* readWeighed(weighed, hints);
      attempt.column.retypedWith = pinZone(target.notation, []);
    }
  }

  const { evidence, strayCell, doubtfulCurrencies } = weighed;
  const inBothOrders = yield* withEarlierOrder(attempt.column, remembered?.format);
  const column = yield* withEarlierTypes(inBothOrders, target.notation.dateOrder);
  reading.columns.push(column);
  reading.questions.push(
    ...formatQuestions(column, evidence, fileUsesPoint, t),
    ...yearQuestions(column, attempt.yearDoubt, t),
    ...unitQuestions(column, attempt.unitDoubts, t),
    ...currencyQuestions(column, doubtfulCurrencies, choice?.currency, t),
  );
  reading.notices.push(
    ...columnNotices(
      column,
      {
        isMixed: evidence?.isMixed,
        strayCell,
        earlierOrder: contradicts(column) ? remembered?.format : undefined,
      },
      t,
    ),
  );
}

/** Maps a table's columns to properties, gives each one format and checks every cell. */
export function* readColumns(
  table: SourceTable,
  target: ImportTarget,
  choices: ColumnChoices,
): Steps<ImportReading> {
  const mapping = mapColumns(table, target, choices);
  const partCount = mapping.mapped.length * 2;
  const weighed: WeighedColumn[] = [];
  for (const mapped of mapping.mapped) {
    const steps = weighColumn(mapped, target, choices.get(mapped.source.key));
    weighed.push(yield* asPart(weighed.length, partCount, steps));
  }

  const knownPlan = findPlan(target.plans ?? [], table);
  const planned = plannedColumns(knownPlan ? [knownPlan] : []);
  const shown = weighed.flatMap(({ evidence }) => (evidence?.possible.length === 1 ? evidence.possible : []));
  const inThisFile = [
    ...[...choices.values()].map(({ format }) => format),
    ...shown,
    table.layout.separator === ';' ? ',' : undefined,
  ] as const;
  const fileUsesPoint = shown.includes('.') && !shown.includes(',');

  const found: Findings = {
    columns: [],
    questions: [],
    retypes: [],
    notices: tableNotices(table, mapping, target.t),
  };
  for (const [index, column] of weighed.entries()) {
    const { key } = column.source;
    const hints = { choice: choices.get(key), remembered: planned.get(headerKey(key)), inThisFile, target };
    yield* asPart(weighed.length + index, partCount, addColumn(found, column, hints, fileUsesPoint));
  }
  const plan = toPlan(table, found.columns, mapping.declined, knownPlan);
  const rows = { table, rowCount: table.lines.length, columns: found.columns };
  return { ...found, ...(yield* withProgress(1, matchLinks(rows, target, choices))), plan };
}
