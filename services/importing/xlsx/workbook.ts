import { cleanText, memoize, sumOf } from '@rowlark/core';
import { withProgress, type Steps } from '../../async/steps';
import { ImportError } from '../messages';
import { builtInCode } from './formatCodes';
import type { Conventions, NumberFormat } from './numberFormat';
import { numberFormatOf } from './numberFormats';
import { problemOfArchive, problemOfCompoundFile } from './otherFormats';
import {
  checkUnpackedSize,
  openArchive,
  readPart,
  readRelationships,
  type Archive,
  type Relationship,
} from './parts';
import { readSharedStrings, unescapeText } from './strings';
import { foreignZoneOf } from './workbookZone';
import { isTrue, named, refuseAsDamaged } from './xml';

const OWN_APPLICATION = 'Rowlark';

export interface SheetEntry {
  name: string;
  isHidden: boolean;
  path: string;
}

export interface Workbook {
  archive: Archive;
  /** Those with cells, and none that is only a chart. */
  sheets: SheetEntry[];
  strings: string[];
  conventions: Conventions;
  /** Its writer leaves it to the spreadsheet app to work the formulas out. */
  asksForCalculation: boolean;
  formatOfStyle(style: number): NumberFormat;
}

function findPart(relationships: readonly Relationship[], type: string): string | undefined {
  return relationships.find((other) => other.type === type)?.path;
}

function* namesOwnApplication(archive: Archive, relationships: readonly Relationship[]): Steps<boolean> {
  const path = findPart(relationships, 'extended-properties') ?? '';
  const [application] = archive.entries.has(path) ? yield* readPart(archive, path, ['Application']) : [];
  return application?.text === OWN_APPLICATION;
}

/** The code of each style's number format. */
function* readStyles(archive: Archive, path: string): Steps<string[]> {
  const elements = yield* readPart(archive, path, ['numFmt', 'xf']);
  const codes = new Map(
    named(elements, 'numFmt', 'numFmts').map(({ attributes }) => [
      attributes.numFmtId,
      attributes.formatCode,
    ]),
  );
  return named(elements, 'xf', 'cellXfs').map(
    ({ attributes: { numFmtId = '0' } }) => codes.get(numFmtId) ?? builtInCode(Number(numFmtId)),
  );
}

/** Reads all that a workbook's sheets share. */
export function* openWorkbook(bytes: Uint8Array): Steps<Workbook> {
  const problem = problemOfCompoundFile(bytes);
  if (problem) throw new ImportError(problem);
  const archive = openArchive(bytes);
  if ([...archive.entries.values()].some(({ isEncrypted }) => isEncrypted))
    throw new ImportError({ code: 'password' });

  const atRoot = yield* withProgress(0, readRelationships(archive, ''));
  const path = findPart(atRoot, 'officeDocument');
  const elements = path?.endsWith('.xml')
    ? yield* withProgress(0, readPart(archive, path, ['sheet', 'workbookPr', 'calcPr', 'definedName']))
    : [];
  const listed = named(elements, 'sheet', 'sheets');
  if (!path || listed.length === 0) throw new ImportError(problemOfArchive(archive));

  const parts = yield* withProgress(0, readRelationships(archive, path));
  const partsById = new Map(parts.map((part) => [part.id, part]));
  const sheets = listed.flatMap(({ attributes: { id, name = '', state = 'visible' } }, index) => {
    // The sheet of an old macro may have no part.
    const part = id ? (partsById.get(id) ?? refuseAsDamaged()) : undefined;
    return part?.type === 'worksheet'
      ? {
          name: cleanText(unescapeText(name)).trim() ? unescapeText(name) : `${index + 1}`,
          isHidden: state !== 'visible',
          path: part.path,
        }
      : [];
  });
  const [stylesPath, stringsPath] = ['styles', 'sharedStrings'].map((type) => findPart(parts, type));
  const paths = [stylesPath, stringsPath, ...sheets.map((sheet) => sheet.path)];
  checkUnpackedSize(sumOf(paths, (other = '') => archive.entries.get(other)?.size ?? 0));

  const conventions = {
    countsFrom1904: isTrue(named(elements, 'workbookPr', 'workbook')[0]?.attributes.date1904),
    isOwnExport: yield* withProgress(0, namesOwnApplication(archive, atRoot)),
    zone: foreignZoneOf(elements),
  };
  const codes = stylesPath ? yield* withProgress(0, readStyles(archive, stylesPath)) : [];
  const formatOfCode = memoize((code: string) => numberFormatOf(code, conventions));
  return {
    archive,
    sheets,
    // Some writers name this part although they have no use for it.
    strings:
      stringsPath && archive.entries.has(stringsPath) ? yield* readSharedStrings(archive, stringsPath) : [],
    conventions,
    asksForCalculation: isTrue(named(elements, 'calcPr')[0]?.attributes.fullCalcOnLoad),
    formatOfStyle: (style) => formatOfCode(codes[style] ?? 'General'),
  };
}
