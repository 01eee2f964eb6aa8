import {
  holdsDates,
  holdsFractions,
  PLAIN,
  rulesOf,
  type CellFormat,
  type PlannedColumn,
  type PropertyType,
} from '@rowlark/core';
import { pinZone } from '../classes';
import { asPart, type Steps } from '../steps';
import { convertColumn } from './columns/convert';
import { isDateOrder, type Evidence } from './columns/formats';
import { JOINS } from './columns/joins';
import { areCounts, suggestType } from './columns/suggestType';
import { doubtYears, type YearDoubt } from './columns/years';
import {
  mapColumns,
  type ColumnChoice,
  type ColumnChoices,
  type ImportTarget,
  type MappedColumn,
} from './mapping';
import { columnNotices, tableNotices } from './notices';
import { findPlan, plannedColumns, toPlan } from './plans';
import { contradicts, formatQuestions, yearQuestions } from './questions';
import { asOneColumn, readColumn, weighFormats } from './readColumn';
import type { ReadColumn, Reading } from './reading';
import { findBetterType } from './retypes';
import { headerKey, type Table } from './table';

interface Weighed extends MappedColumn {
  type: PropertyType;
  isSuggested: boolean;
  obstacle: string | undefined;
  evidence: Evidence | undefined;
}

type Findings = Pick<Reading, 'columns' | 'questions' | 'retypes' | 'notices'>;

/** What speaks for one format or another, beside a column's own cells. */
interface Hints {
  choice: ColumnChoice | undefined;
  remembered: PlannedColumn | undefined;
  /** What was answered for other columns, and what those and the separator show. */
  inThisFile: readonly (CellFormat | undefined)[];
  target: ImportTarget;
}

function* weighColumn(mapped: MappedColumn, { notation }: ImportTarget): Steps<Weighed> {
  const { type, obstacle } = mapped.type
    ? { type: mapped.type, obstacle: undefined }
    : yield* suggestType(asOneColumn(mapped), notation.dateOrder);
  const joins = mapped.joined && JOINS[mapped.joined.role].family === rulesOf(PLAIN[type]).family;
  const typed = { ...mapped, type, joined: joins ? mapped.joined : undefined };
  const evidence = yield* weighFormats(asOneColumn(typed), type, notation.dateOrder);
  return { ...typed, isSuggested: !mapped.type, obstacle, evidence };
}

function chooseFormat(column: Weighed, { choice, remembered, inThisFile, target }: Hints): CellFormat | null {
  if (!column.evidence) return null;
  const { best, possible, disputedRow } = column.evidence;
  const disputed = disputedRow === undefined ? undefined : asOneColumn(column).cells[disputedRow];
  if (choice?.format && disputed && possible.includes(choice.format)) return choice.format;
  const { decimalMark, dateOrder } = target.notation;
  const usualMark = disputed?.includes(',') ? decimalMark : '.';
  const preferences = [remembered?.format, ...inThisFile, usualMark, dateOrder, ...best];
  return preferences.find((format) => format && best.includes(format)) ?? null;
}

function* readWeighed(weighed: Weighed, hints: Hints): Steps<{ column: ReadColumn; doubt?: YearDoubt }> {
  const { source, joined, id, name, type, isNew, isSuggested } = weighed;
  const { choice, remembered, target } = hints;
  const format = chooseFormat(weighed, hints);
  const doubt = isDateOrder(format)
    ? doubtYears(source, (yield* convertColumn(source, format)).values, target.locale)
    : undefined;
  const years = holdsDates({ type }) ? (choice?.years ?? remembered?.years ?? doubt?.likelier) : undefined;
  const column = yield* readColumn({ source, joined, property: { id, name, type }, isNew, format, years });
  const narrows = isSuggested && holdsFractions({ type }) && !target.expectsFractions && areCounts(column);
  return { column: narrows ? { ...column, property: { id, name, type: 'integer' } } : column, doubt };
}

function* withEarlierOrder(column: ReadColumn, format: CellFormat | null | undefined): Steps<ReadColumn> {
  if (!isDateOrder(format) || !isDateOrder(column.format) || format === column.format) return column;
  return { ...column, inEarlierOrder: (yield* readColumn({ ...column, format })).values };
}

/** Adds a column to the reading, in the better type if there is one and it is accepted. */
function* addColumn(reading: Findings, given: Weighed, hints: Hints, fileUsesPoint: boolean): Steps<void> {
  const { choice, remembered, target } = hints;
  let weighed = given;
  let { column, doubt } = yield* readWeighed(weighed, hints);

  const better = yield* findBetterType(column, target);
  if (better) {
    // 1.250 needs no wider type if it turns out to be over a thousand.
    const isOpen =
      better.text !== undefined && formatQuestions(column, given.evidence, fileUsesPoint).length > 0;
    const isAccepted = choice?.retypes ?? !isOpen;
    reading.retypes.push({ ...better, source: column.source, property: column.property, isAccepted });
    if (isAccepted) {
      weighed = yield* weighColumn({ ...given, type: better.to }, target);
      ({ column, doubt } = yield* readWeighed(weighed, hints));
      column = { ...column, retypedWith: pinZone(target.notation, []) };
    }
  }

  const { evidence, obstacle } = weighed;
  column = yield* withEarlierOrder(column, remembered?.format);
  reading.columns.push(column);
  reading.questions.push(
    ...formatQuestions(column, evidence, fileUsesPoint),
    ...yearQuestions(column, doubt),
  );
  reading.notices.push(
    ...columnNotices(
      column,
      {
        isMixed: evidence?.isMixed,
        obstacle,
        earlierOrder: contradicts(column) ? remembered?.format : undefined,
      },
      target.t,
    ),
  );
}

/** Maps a table's columns to properties, gives each one format and checks every cell. */
export function* readColumns(table: Table, target: ImportTarget, choices: ColumnChoices): Steps<Reading> {
  const mapping = mapColumns(table, target, choices);
  const partCount = mapping.mapped.length * 2;
  const weighed: Weighed[] = [];
  for (const mapped of mapping.mapped)
    weighed.push(yield* asPart(weighed.length, partCount, weighColumn(mapped, target)));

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
  return { ...found, table, rowCount: table.lines.length, plan };
}
