import type { TFunction } from 'i18next';

/** Why nothing can be imported. */
export type ImportProblem =
  | { code: 'empty' | 'noRows' | 'webPage' | 'xml' | 'workbook' | 'notText' | 'needsEncoding' }
  | { code: 'noTable' | 'jsonCutOff' | 'tooSparse' | 'nothingMapped' }
  | { code: 'damagedWorkbook' | 'password' | 'xls' | 'xlsb' | 'ods' | 'numbers' | 'backup' | 'archive' }
  | { code: 'unpacksTooLarge' | 'tooManyFilledCells'; limit: number }
  | { code: 'tooLarge' | 'tooDeep' | 'tooManyColumns'; limit: number }
  | { code: 'unclosedQuote'; line: number }
  | { code: 'invalidJson'; line: number; text: string }
  | { code: 'tableMissing'; path: string };

export type LeftOutReason =
  | 'aboveHeader'
  | 'emptyLines'
  | 'unitsRow'
  | 'repeatedHeader'
  | 'totalRow'
  | 'closingNote'
  | 'otherTable'
  | 'tooManyCells';

/** What a person should know about how a file was read. */
export type ImportNotice =
  | { code: LeftOutReason; line: number; lastLine: number; count: number }
  | { code: 'garbled' | 'noHeader' }
  | { code: 'brokenRows' | 'unevenRows' | 'blankHeaders' | 'unmatchedColumns'; list: string; count: number }
  | { code: 'hiddenRows' | 'uncalculated'; list: string; count: number }
  | { code: 'joined'; column: string; name: string }
  | { code: 'otherOrder'; column: string; order: string; earlierOrder: string }
  | { code: 'tooManyProperties'; limit: number }
  | { code: 'duplicateHeader' | 'mixedDateOrders' | 'mixedDecimalMarks' | 'serialDates'; column: string }
  | { code: 'unitDropped' | 'mixedCurrencies' | 'keptAsText'; column: string; text: string };

export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem) {
    super(problem.code);
    this.problem = problem;
  }
}

export function describeMessage({ code, ...details }: ImportProblem | ImportNotice, t: TFunction): string {
  return t(`importing.messages.${code}`, details);
}

const LISTED_ITEMS = 10;

export function asList(items: readonly (string | number)[]): { list: string; count: number } {
  const list = items.slice(0, LISTED_ITEMS).join(', ');
  return { list: items.length > LISTED_ITEMS ? `${list}…` : list, count: items.length };
}

/** Enough of a cell or a line to recognise it by. */
export function excerpt(text: string, length = 80): string {
  return text.length > length ? `${text.slice(0, length)}…` : text;
}

export function lineAt(text: string, index: number): number {
  return text.slice(0, index).split(/\r\n?|\n/).length;
}
