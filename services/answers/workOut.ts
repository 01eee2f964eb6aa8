import { readDateSpan, rulesOf, toWallTime, type DateSpan, type Key } from '@rowlark/core';
import type { Steps } from '../async/steps';
import type { ClassData } from '../store/snapshot';
import {
  aggregate,
  figureOf,
  filledColumns,
  formatAggregate,
  isApplied,
  rowComparison,
  type FilterCondition,
  type Formatter,
  type Planner,
  type Row,
  type ViewEngine,
  type ViewPlan,
  type ViewResult,
} from '../views';
import { answerViewOf, DATE_SLOT, VALUE_SLOT } from './answerView';
import type { ResolvedAnswer } from './resolveAnswer';
import { spansUpTo, TREND_LENGTH } from './trendSpans';

export interface AnswerContext {
  engine: ViewEngine;
  planOf: Planner;
  formatter: Formatter;
  now: number;
}

export interface AnswerOutcome {
  /** Undefined where there is no value to show. */
  text: string | undefined;
  /** The colour of a highlight that the figure meets in its view. */
  color: string | undefined;
  isNegativeAmount: boolean;
  /** The oldest first, with null for a period without values. Empty where there is no trend to show. */
  trend: (number | null)[];
  /** True where the trend's bars are levels, such as a weight, and not amounts, which start at zero. */
  isLevel: boolean;
}

type Contents = Pick<ClassData, 'properties' | 'objects'>;

/** The condition that makes an answer one of "this month" or "last 30 days". */
export function spanConditionOf(conditions: readonly FilterCondition[]): FilterCondition | undefined {
  return conditions.find((condition) => condition.filter.op === 'within' && isApplied(condition));
}

function totalOf(rows: readonly Row[], { measure }: ResolvedAnswer, { columns }: ViewResult): number | null {
  const column = columns[VALUE_SLOT];
  if (!column || measure === 'latest') return rows.length;
  // A month without expenses has cost nothing, though it has no average.
  return measure === 'sum' && rows.length === 0 ? 0 : aggregate(rows, column, measure);
}

/** The same total for the spans before the answer's own, or for one over all time, by month. */
function* trendOfTotal(
  resolved: ResolvedAnswer,
  result: ViewResult,
  contents: Contents,
  { engine, formatter: { firstWeekday }, now }: AnswerContext,
): Steps<AnswerOutcome['trend']> {
  const condition = spanConditionOf(result.conditions);
  const dates = condition?.column ?? result.columns[DATE_SLOT];
  if (!dates) return [];
  const latest = (condition?.operands ?? readDateSpan('this month', now, firstWeekday)) as DateSpan;
  const spans = spansUpTo(latest, toWallTime(now), firstWeekday);
  const view = answerViewOf(resolved, contents.properties);
  const filters = view.filters?.filter((_, position) => position !== condition?.place.position);
  const { members } = engine.run({ ...contents, view: { ...view, filters }, now }).total;
  yield 0.5;
  const times = members.map((row) => (dates.keyIn(row) ?? NaN) as number);
  const rowsIn = spans.map(([start, end]) =>
    members.filter((_, at) => (times[at] as number) >= start && (times[at] as number) < end),
  );
  const hasEarlier = rowsIn.slice(0, -1).some((rows) => rows.length > 0);
  return hasEarlier ? rowsIn.map((rows) => totalOf(rows, resolved, result)) : [];
}

/** A count takes the colour of the first highlight that one of its objects meets: red, say, if one is past its date. */
function colorOfCount(rows: readonly Row[], view: ViewPlan): string | undefined {
  for (const column of filledColumns(view.columns))
    for (const row of rows) {
      const color = view.highlightOf(row, column);
      if (color) return color;
    }
  return undefined;
}

function isNegativeAmount(value: Key | null | undefined, { property }: ResolvedAnswer): boolean {
  return Boolean(property && rulesOf(property).marksNegatives) && Number(value) < 0;
}

function latestOutcome(resolved: ResolvedAnswer, { columns, total, highlightOf }: ViewResult): AnswerOutcome {
  const column = columns[VALUE_SLOT];
  const newestFirst = rowComparison({ columns: filledColumns(columns.slice(DATE_SLOT)), creation: 'desc' });
  const rows = total.members.filter((row) => column?.keyIn(row) !== null).sort(newestFirst);
  const [latest] = rows;
  const figure = latest && column ? figureOf(latest, column) : undefined;
  const dates = column?.family === 'number' ? columns[DATE_SLOT] : null;
  const dated = dates ? rows.slice(0, TREND_LENGTH).filter((row) => dates.keyIn(row) !== null) : [];
  return {
    text: figure?.text,
    color: latest && figure && highlightOf(latest, figure.column),
    isNegativeAmount: isNegativeAmount(figure?.value, resolved),
    trend: dated.length > 1 ? dated.map((row) => Number(column?.keyIn(row))).reverse() : [],
    isLevel: true,
  };
}

export function* workOut(
  resolved: ResolvedAnswer,
  contents: Contents,
  context: AnswerContext,
): Steps<AnswerOutcome> {
  const { engine, planOf, formatter, now } = context;
  const { properties, objects } = contents;
  const { measure } = resolved;
  const result = engine.run({ properties, objects, view: answerViewOf(resolved, properties), now });
  yield 0.3;
  if (measure === 'latest') return latestOutcome(resolved, result);

  const column = result.columns[VALUE_SLOT];
  const { members } = result.total;
  const value = totalOf(members, resolved, result);
  const format = (total: number): string =>
    column ? formatAggregate(total, column, measure) : formatter.number(total);
  return {
    text: value === null ? undefined : format(value),
    color: column ? undefined : colorOfCount(members, planOf(resolved.view, properties, now)),
    isNegativeAmount: isNegativeAmount(value, resolved),
    trend: yield* trendOfTotal(resolved, result, { properties, objects }, context),
    isLevel: measure !== 'sum' && measure !== 'count',
  };
}
