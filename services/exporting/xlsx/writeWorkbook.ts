import { deviceZoneName, nameKey, splitBySize, sumOf, uniqueName } from '@rowlark/core';
import { encodeInTurns, type StreamedFile } from '../../files/files';
import type { Progress } from '../../async/steps';
import { ZONE_CONSTANT } from '../../importing/xlsx/workbookZone';
import { zipFile, type NewZipEntry } from '../../zip/writeZip';
import type { ExportSheet, ExportSheets } from '../sheet';
import { Styles } from './styles';
import { rangeOf, worksheetParts } from './worksheet';
import { DECLARATION, escapeText, MAIN_NAMESPACE, Numbering, SCHEMAS } from './xml';

const SPREADSHEET = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;

/** By this Import knows that every row is an object, and every digit meant. */
const APPLICATION_XML =
  `${DECLARATION}<Properties xmlns="${SCHEMAS}/officeDocument/2006/extended-properties">` +
  '<Application>Rowlark</Application></Properties>';

const CHARACTERS_PER_PART = 64 * 1024;
/** The share of the work that goes into the sheets. Their texts follow. */
const SHEETS_SHARE = 0.85;

/** Most texts have nothing to escape, and no spaces that a reader could drop. */
const NEEDS_CARE = /[\u0000-\u001f&<>_\ufffe\uffff]|^ | $|  /;

const SHEET_NAME_LENGTH = 31;
const UNFIT_FOR_A_SHEET_NAME = /[\u0000-\u001f\\/?*:[\]]+/g;
/** Excel keeps it for tracked changes. */
const RESERVED_SHEET_NAME = 'history';

/** A file in the `xl` folder. Its kind is the last word of both its content type and its relationship. */
interface Part {
  path: string;
  kind: string;
  xml(): Iterable<string>;
}

function legalNames(sheets: ExportSheets): string[] {
  const taken = new Set([RESERVED_SHEET_NAME]);
  return sheets.map(({ name }) => {
    const short = name
      .replace(UNFIT_FOR_A_SHEET_NAME, ' ')
      .replace(/^['\s]+/, '')
      .slice(0, SHEET_NAME_LENGTH);
    const legal = uniqueName(short.replace(/['\s]+$/, '') || 'Sheet', taken, SHEET_NAME_LENGTH);
    taken.add(nameKey(legal));
    return legal;
  });
}

/** The sheets are the first of the relationships. */
function workbookXml(sheets: ExportSheets): string {
  const names = legalNames(sheets).map(escapeText);
  const tabs = names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`);
  // Excel expects a filter's range under this name too.
  const ranges = sheets.map((sheet, at) => {
    const range = `'${names[at]?.replaceAll("'", "''")}'!${rangeOf(sheet).replace(/[A-Z]+|\d+/g, '$$$&')}`;
    return `<definedName name="_xlnm._FilterDatabase" localSheetId="${at}" hidden="1">${range}</definedName>`;
  });
  const zone = `<definedName name="${ZONE_CONSTANT}" hidden="1">"${deviceZoneName()}"</definedName>`;
  return (
    `${DECLARATION}<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIPS}">` +
    '<bookViews><workbookView/></bookViews>' +
    `<sheets>${tabs.join('')}</sheets><definedNames>${ranges.join('')}${zone}</definedNames></workbook>`
  );
}

function relationshipsXml(targets: readonly Omit<Part, 'xml'>[]): string {
  const links = targets.map(
    ({ path, kind }, at) =>
      `<Relationship Id="rId${at + 1}" Type="${RELATIONSHIPS}/${kind}" Target="${path}"/>`,
  );
  return `${DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`;
}

function contentTypesXml(parts: readonly Part[]): string {
  const types = [{ path: 'workbook.xml', kind: 'sheet.main' }, ...parts].map(
    ({ path, kind }) => `<Override PartName="/xl/${path}" ContentType="${SPREADSHEET}.${kind}+xml"/>`,
  );
  return (
    `${DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">` +
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
    '<Default Extension="xml" ContentType="application/xml"/><Override PartName="/docProps/app.xml" ' +
    `ContentType="application/vnd.openxmlformats-officedocument.extended-properties+xml"/>${types.join('')}</Types>`
  );
}

function stringXml(text: string): string {
  return NEEDS_CARE.test(text)
    ? `<si><t xml:space="preserve">${escapeText(text)}</t></si>`
    : `<si><t>${text}</t></si>`;
}

const lengthInXml = ({ length }: string): number => length + 16;

function* stringsParts(texts: readonly string[], onProgress: Progress): Generator<string> {
  yield `${DECLARATION}<sst xmlns="${MAIN_NAMESPACE}">`;
  let count = 0;
  for (const run of splitBySize(texts, lengthInXml, CHARACTERS_PER_PART)) {
    onProgress(count / texts.length);
    yield run.map(stringXml).join('');
    count += run.length;
  }
  yield '</sst>';
}

function* entriesOf(sheets: ExportSheets, onProgress: Progress): Generator<NewZipEntry> {
  const shared = { styles: new Styles(), strings: new Numbering() };
  const sizeOf = ({ columns, items }: ExportSheet): number => columns.length * (items.length + 1);
  const startOf = (at: number): number =>
    (SHEETS_SHARE * sumOf(sheets.slice(0, at), sizeOf)) / sumOf(sheets, sizeOf);
  const between =
    (from: number, to: number): Progress =>
    (done) =>
      onProgress(from + (to - from) * done);

  // Writing the sheets gathers their strings and styles, which therefore come last.
  const parts: Part[] = [
    ...sheets.map((sheet, at) => ({
      path: `worksheets/sheet${at + 1}.xml`,
      kind: 'worksheet',
      xml: () => worksheetParts(sheet, shared, between(startOf(at), startOf(at + 1))),
    })),
    {
      path: 'sharedStrings.xml',
      kind: 'sharedStrings',
      xml: () => stringsParts(shared.strings.texts(), between(SHEETS_SHARE, 1)),
    },
    { path: 'styles.xml', kind: 'styles', xml: () => [shared.styles.toXml()] },
  ];

  const entry = (path: string, xml: Iterable<string>): NewZipEntry => ({
    path,
    content: encodeInTurns(xml),
    packing: 'compressed',
  });
  yield entry('[Content_Types].xml', [contentTypesXml(parts)]);
  yield entry('_rels/.rels', [
    relationshipsXml([
      { path: 'xl/workbook.xml', kind: 'officeDocument' },
      { path: 'docProps/app.xml', kind: 'extended-properties' },
    ]),
  ]);
  yield entry('docProps/app.xml', [APPLICATION_XML]);
  yield entry('xl/workbook.xml', [workbookXml(sheets)]);
  yield entry('xl/_rels/workbook.xml.rels', [relationshipsXml(parts)]);
  for (const { path, xml } of parts) yield entry(`xl/${path}`, xml());
  onProgress(1);
}

/** Each sheet has at least one column. */
export function workbookFile(
  title: string,
  sheets: ExportSheets,
  onProgress: Progress = () => undefined,
): StreamedFile {
  return {
    ...zipFile(title, entriesOf(sheets, onProgress)),
    extension: 'xlsx',
    mimeType: `${SPREADSHEET}.sheet`,
  };
}
