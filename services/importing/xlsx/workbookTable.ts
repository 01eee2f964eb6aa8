import { asPart, withProgress, type Steps } from '../../async/steps';
import { ZipError } from '../../zip/zipError';
import { isValueKind, kindOf } from '../cellKinds';
import { firstTexts } from '../cells';
import { ImportError, type ImportProblem } from '../messages';
import { headerKey, type FoundTable, type KnownHeaders, type LayoutChoices } from '../table';
import { readSheet, type SourceSheet } from './sheet';
import { readSheetTable } from './sheetTable';
import { openWorkbook, type SheetEntry, type Workbook } from './workbook';
import { refuseAsDamaged } from './xml';

/** In an export of our own, every line under the first is an object, also one that looks like a total. */
const EXPORT_LAYOUT: LayoutChoices = { headerLine: 1, tableCount: 1, leavesOut: [] };
const SHEET_LIMITS: ImportProblem['code'][] = ['tooManyColumns', 'tooSparse', 'tooManyFilledCells'];
const MOST_DETAILS = 8;
const SENTENCE = /(?:\S+\s+){4}\S|:$/;

interface OpenWorkbook extends Workbook {
  readSheets: Map<SheetEntry, SourceSheet>;
}

// Each choice in the preview reads the table again, which should not mean unpacking it again.
const opened = new WeakMap<Uint8Array, OpenWorkbook>();

function* readOrRefuse(
  entry: SheetEntry,
  workbook: OpenWorkbook,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<FoundTable> {
  const { headerLine = EXPORT_LAYOUT.headerLine } = layout;
  const settled = workbook.conventions.isOwnExport ? { ...EXPORT_LAYOUT, ...layout, headerLine } : layout;
  try {
    const sheet = workbook.readSheets.get(entry) ?? (yield* readSheet(workbook, entry.path));
    workbook.readSheets.set(entry, sheet);
    return yield* withProgress(1, readSheetTable(sheet, settled, knownHeaders));
  } catch (error) {
    if (!(error instanceof ImportError) || !SHEET_LIMITS.includes(error.problem.code)) throw error;
    return {
      layout: {},
      columns: [],
      lines: [],
      leftOut: [],
      unevenLines: [],
      tables: [],
      problem: error.problem,
    };
  }
}

function* tableOn(
  entry: SheetEntry,
  workbook: OpenWorkbook,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<FoundTable> {
  const table = yield* readOrRefuse(entry, workbook, layout, knownHeaders);
  const sheets = workbook.sheets.map((other) => ({
    name: other.name,
    isHidden: other.isHidden,
    isChosen: other === entry,
  }));
  return { ...table, sheets };
}

/** A title over a few pairs, such as "Author, Jo" and "Version, 2". */
function listsDetails({ columns, lines, leftOut }: FoundTable): boolean {
  return (
    columns.length === 2 &&
    lines.length <= MOST_DETAILS &&
    leftOut.some(({ reason, text }) => reason === 'aboveHeader' && text !== '') &&
    !firstTexts(columns[1]?.cells ?? [], MOST_DETAILS)
      .map(kindOf)
      .every(isValueKind)
  );
}

/** False for an empty sheet, and for a cover with a few lines about the workbook. */
export function holdsTable(table: FoundTable): boolean {
  const { columns, lines, problem } = table;
  const texts = firstTexts(columns[0]?.cells ?? [], 20);
  const isProse = texts.filter((text) => SENTENCE.test(text.slice(0, 200))).length * 2 >= texts.length;
  const namedColumns = columns.filter(({ header }) => header !== '' && !header.endsWith(':')).length;
  if (lines.length === 0) return problem !== undefined;
  if (listsDetails(table)) return false;
  return namedColumns > 1 || columns.length > 2 || (lines.length > 1 && !isProse) || lines.length > 20;
}

const SHEET_RANKS = { empty: 0, cover: 1, table: 2 };

/** A table ranks higher for each header that the class knows, if there are several: one may match by chance. */
function rankOf(table: FoundTable, knownCount: number): number {
  const hasRows = table.lines.length > 0;
  if (hasRows && knownCount > 1) return SHEET_RANKS.table + knownCount;
  if (holdsTable(table)) return SHEET_RANKS.table;
  return hasRows ? SHEET_RANKS.cover : SHEET_RANKS.empty;
}

/** The first visible sheet that holds a table, unless a later one has more of the class's names. */
function* likeliestTable(
  workbook: OpenWorkbook,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<FoundTable> {
  const visible = workbook.sheets.filter(({ isHidden }) => !isHidden);
  let best: { table: FoundTable; rank: number } | undefined;
  for (const entry of visible.length > 0 ? visible : workbook.sheets) {
    const table = yield* tableOn(entry, workbook, layout, knownHeaders);
    const known = table.columns.filter(({ key }) => knownHeaders.has(headerKey(key))).length;
    const rank = rankOf(table, known);
    if (rank > (best?.rank ?? -1)) best = { table, rank };
    if (rank >= SHEET_RANKS.table && known >= knownHeaders.size) break;
  }
  if (!best) throw new ImportError({ code: 'noRows' });
  return best.table;
}

export function* readWorkbookTable(
  bytes: Uint8Array,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<FoundTable> {
  try {
    const workbook = opened.get(bytes) ?? {
      ...(yield* asPart(0, 2, openWorkbook(bytes))),
      readSheets: new Map(),
    };
    opened.set(bytes, workbook);
    const chosen = workbook.sheets.find(({ name }) => name === layout.sheet);
    const steps = chosen
      ? tableOn(chosen, workbook, layout, knownHeaders)
      : likeliestTable(workbook, layout, knownHeaders);
    return yield* asPart(1, 2, steps);
  } catch (error) {
    if (error instanceof ZipError) refuseAsDamaged();
    throw error;
  }
}
