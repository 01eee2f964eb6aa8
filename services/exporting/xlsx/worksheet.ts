import { rulesOf, type Key, type Value } from '@rowlark/core';
import { quantile } from 'd3-array';
import type { Progress } from '../../async/steps';
import type { ExportSheet, ExportColumn } from '../sheet';
import { cellKindOf, TEXT_FORMAT, type NumberCells } from './cellKinds';
import { HEADER_STYLES, type Styles } from './styles';
import { columnLetters, DECLARATION, MAIN_NAMESPACE, type Numbering } from './xml';

const CELLS_PER_PART = 2_000;
/** The share of the work that goes into looking at the columns. */
const PLANNING = 0.1;

/** In characters. */
const WIDTHS = { least: 8, most: 50, filterButton: 4 };
const SAMPLED_TEXTS = 200;

const FROZEN_HEADER =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" ' +
  'state="frozen"/><selection pane="bottomLeft" activeCell="A2" sqref="A2"/></sheetView></sheetViews>';

/** What a workbook's sheets have in common. */
export interface Shared {
  styles: Styles;
  /** The previews of iOS show these more reliably than text within the cells. */
  strings: Numbering;
}

interface PlannedColumn {
  /** Its `<col>`. */
  setting: string;
  header: string;
  /** Empty for a blank. */
  cellAt(item: unknown, row: string): string;
}

/** A few long texts do not widen the column. */
function widthOfTexts(texts: readonly string[]): number {
  // From the Hangul block on, most characters take two places.
  return (quantile(texts, 0.95, (text) => text.replace(/[^\u0000-\u10ff]/g, '..').length) ?? 0) + 2;
}

function planColumn(
  { name, valueType, cellOf, blankLabel }: ExportColumn<unknown>,
  index: number,
  items: readonly unknown[],
  { styles, strings }: Shared,
): PlannedColumn {
  const { toCell = (value: Key): Value => value } = rulesOf(valueType);
  const kind = cellKindOf(valueType);
  const filledIn = (some: readonly unknown[]): Key[] => some.map(cellOf).filter((value) => value !== null);
  const numbers = kind?.(filledIn(items) as never[], valueType) as NumberCells<Key> | undefined;
  const sample = numbers ? [] : filledIn(items.slice(0, SAMPLED_TEXTS)).map((value) => `${toCell(value)}`);
  const width = Math.max(
    Math.min(numbers?.width ?? widthOfTexts(sample), WIDTHS.most),
    widthOfTexts([name]) + WIDTHS.filterButton,
    WIDTHS.least,
  );

  // A cell's reference is optional and a quarter of the bytes, but some viewers misplace cells that have none.
  const start = `<c r="${columnLetters(index)}`;
  const style = styles.styleOf(numbers?.format ?? TEXT_FORMAT);
  const asText = `" s="${styles.styleOf(TEXT_FORMAT)}" t="s"><v>`;
  const asNumber = `" s="${style}"${numbers?.isBoolean ? ' t="b"' : ''}><v>`;

  function cellAt(item: unknown, row: string): string {
    const value = cellOf(item);
    const number = value === null ? undefined : numbers?.numberOf(value);
    if (number !== undefined) {
      const ownFormat = numbers?.formatOf?.(value as Key);
      const attributes = ownFormat ? `" s="${styles.styleOf(ownFormat)}"><v>` : asNumber;
      return `${start}${row}${attributes}${number}</v></c>`;
    }
    const text = value === null ? blankLabel : toCell(value);
    return text ? `${start}${row}${asText}${strings.numberOf(`${text}`)}</v></c>` : '';
  }

  const headerStyle = HEADER_STYLES[numbers ? 'right' : 'left'];
  return {
    // The style is for the cells that are filled in later.
    setting: `<col min="${index + 1}" max="${index + 1}" width="${Math.ceil(width)}" style="${style}" customWidth="1"/>`,
    header: `${start}1" s="${headerStyle}" t="s"><v>${strings.numberOf(name)}</v></c>`,
    cellAt,
  };
}

/** The header and every row, such as `A1:F20`. */
export function rangeOf({ columns, items }: ExportSheet): string {
  return `A1:${columnLetters(columns.length - 1)}${items.length + 1}`;
}

/** The XML of a sheet with at least one column, in small parts. Excel insists on the order of its elements. */
export function* worksheetParts(sheet: ExportSheet, shared: Shared, onProgress: Progress): Generator<string> {
  const { items } = sheet;
  yield `${DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}"><dimension ref="${rangeOf(sheet)}"/>`;
  yield `${FROZEN_HEADER}<sheetFormatPr defaultRowHeight="15"/><cols>`;
  const columns: PlannedColumn[] = [];
  for (const [index, column] of sheet.columns.entries()) {
    const planned = planColumn(column, index, items, shared);
    columns.push(planned);
    onProgress((PLANNING * index) / sheet.columns.length);
    yield planned.setting;
  }
  yield `</cols><sheetData><row r="1">${columns.map(({ header }) => header).join('')}</row>`;

  const rowsPerPart = Math.ceil(CELLS_PER_PART / columns.length);
  for (let from = 0; from < items.length; from += rowsPerPart) {
    onProgress(PLANNING + ((1 - PLANNING) * from) / items.length);
    const rows = items.slice(from, from + rowsPerPart).map((item, at) => {
      const row = String(from + at + 2);
      return `<row r="${row}">${columns.map(({ cellAt }) => cellAt(item, row)).join('')}</row>`;
    });
    yield rows.join('');
  }
  yield `</sheetData><autoFilter ref="${rangeOf(sheet)}"/></worksheet>`;
}
