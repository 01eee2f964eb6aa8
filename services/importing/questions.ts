import { cellText } from './cells';
import { cellReader } from './columns/convert';
import type { Evidence } from './columns/formats';
import { withYears, type YearDoubt } from './columns/years';
import { asOneColumn } from './readColumn';
import type { Answer, Question, ReadColumn } from './reading';

function ask(
  column: ReadColumn,
  topic: Question['topic'],
  row: number,
  answers: readonly Answer[],
): Question {
  const source = asOneColumn(column);
  const text = cellText(source.cells[row] ?? '');
  return {
    column,
    topic,
    text,
    answers: answers.map((answer) => {
      const { format, years }: ReadColumn = { ...column, [topic]: answer };
      const value = cellReader(withYears(source, years), format ?? column.property.type)(text) ?? null;
      return { answer, value };
    }),
  };
}

export function formatQuestions(
  column: ReadColumn,
  evidence: Evidence | undefined,
  fileUsesPoint: boolean,
): Question[] {
  if (evidence?.disputedRow === undefined) return [];
  const question = ask(column, 'format', evidence.disputedRow, evidence.possible);
  // Beside other columns with a decimal point, 1.005 is as plain as they are.
  const isPlain = fileUsesPoint && column.format === '.' && question.text.includes('.') && !evidence.isMixed;
  return isPlain ? [] : [question];
}

export function yearQuestions(column: ReadColumn, doubt: YearDoubt | undefined): Question[] {
  return doubt ? [ask(column, 'years', doubt.row, [doubt.other, 'usual'])] : [];
}

/** Whether a file's dates cannot be in the order that the last file of its kind was read in. */
export function contradicts({ values, inEarlierOrder = [] }: ReadColumn): boolean {
  return inEarlierOrder.some((date, row) => date === null && values[row] !== null);
}
