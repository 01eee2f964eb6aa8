import { rulesOf, type Value } from '@rowlark/core';
import type { TFunction } from 'i18next';
import { cellText, firstTexts } from './cells';
import { cellReader } from './columns/convert';
import type { Evidence } from './columns/formats';
import type { UnitDoubts } from './columns/unitDoubts';
import type { YearDoubt } from './columns/years';
import { asOneColumn, asRecipeSays } from './readColumn';
import type { FormatAnswer, ColumnRecipe, ColumnQuestion, ReadColumn } from './reading';
import { describeAnswer } from './wording';

/** Any other can be chosen under the column. */
const OFFERED_CURRENCIES = 4;

function readCell(recipe: ColumnRecipe, text: string): Value {
  return cellReader(asRecipeSays(asOneColumn(recipe), recipe), recipe.format)(text) ?? null;
}

function ask(
  column: ReadColumn,
  topic: 'format' | 'years',
  row: number,
  answers: readonly FormatAnswer[],
  t: TFunction,
): ColumnQuestion {
  const text = cellText(asOneColumn(column).cells[row] ?? '');
  return {
    column,
    topic,
    text,
    chosen: column[topic] ?? undefined,
    answers: answers.map((answer) => ({
      answer,
      name: describeAnswer(answer, t),
      value: readCell({ ...column, [topic]: answer }, text),
    })),
  };
}

export function formatQuestions(
  column: ReadColumn,
  evidence: Evidence | undefined,
  fileUsesPoint: boolean,
  t: TFunction,
): ColumnQuestion[] {
  if (evidence?.disputedRow === undefined) return [];
  const question = ask(column, 'format', evidence.disputedRow, evidence.possible, t);
  // Beside other columns with a decimal point, 1.005 is as plain as they are.
  const isPlain = fileUsesPoint && column.format === '.' && question.text.includes('.') && !evidence.isMixed;
  return isPlain ? [] : [question];
}

export function yearQuestions(
  column: ReadColumn,
  doubt: YearDoubt | undefined,
  t: TFunction,
): ColumnQuestion[] {
  return doubt ? [ask(column, 'years', doubt.row, [doubt.other, 'usual'], t)] : [];
}

export function unitQuestions(column: ReadColumn, doubts: UnitDoubts, t: TFunction): ColumnQuestion[] {
  return (['bareUnit', 'clockForm'] as const).flatMap((topic) => {
    const doubt = doubts[topic];
    if (!doubt) return [];
    const text = cellText(asOneColumn(column).cells[doubt.row] ?? '');
    const answers = doubt.answers.map((answer) => {
      const value = readCell({ ...column, [topic]: answer }, text);
      const cell = value === null ? text : rulesOf(column.property).toCell?.(value);
      return { answer, name: t(`importing.units.${answer}`, { text, cell }) };
    });
    return { column, topic, text, chosen: column[topic], answers };
  });
}

export function currencyQuestions(
  column: ReadColumn,
  currencies: readonly string[] | undefined,
  chosen: string | undefined,
  t: TFunction,
): ColumnQuestion[] {
  if (!currencies) return [];
  const offered = new Set([...currencies.slice(0, OFFERED_CURRENCIES), chosen ?? '', '']);
  const answers = Array.from(offered, (answer) => ({ answer, name: answer || t('importing.noCurrency') }));
  const [text = ''] = firstTexts(asOneColumn(column).cells, 1);
  return [{ column, topic: 'currency', text, chosen: chosen ?? '', answers }];
}

/** Whether a file's dates cannot be in the order that the last file of its kind was read in. */
export function contradicts({ values, inEarlierOrder = [] }: ReadColumn): boolean {
  return inEarlierOrder.some((date, row) => date === null && values[row] !== null);
}
