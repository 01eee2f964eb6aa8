import { strToU8, zipSync } from 'fflate';

/** A number with its format's code or built-in number, or a cell's XML after its reference. */
export type TestCell = string | number | boolean | null | [number, string | number] | { xml: string };

export interface TestSheet {
  name?: string;
  state?: string;
  rows?: TestCell[][];
  /** In place of `rows`. */
  rowsXml?: string;
  merges?: string[];
  /** The attributes of each defined table. */
  tables?: string[];
}

interface TestWorkbook {
  /** The content of each shared string. */
  strings?: string[];
  /** Goes into the workbook's own part. */
  settings?: string;
}

const TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const escape = (text: string) => text.replace(/[&<"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const relationships = (targets: string[][]) =>
  `<Relationships>${targets.map(([type, path], at) => `<Relationship Id="r${at}" Type="${TYPES}/${type}" Target="${path}"/>`).join('')}</Relationships>`;

/** The XML of a small workbook, by path. */
export function workbookParts(sheets: TestSheet[], { strings = [], settings = '' }: TestWorkbook = {}) {
  const formats: (string | number)[] = [0];
  function cellXml(cell: TestCell) {
    if (typeof cell === 'string') return ` t="inlineStr"><is><t>${escape(cell)}</t></is></c>`;
    if (typeof cell === 'boolean') return ` t="b"><v>${+cell}</v></c>`;
    if (typeof cell === 'number') return `><v>${cell}</v></c>`;
    if (!Array.isArray(cell)) return cell?.xml ?? '/>';
    if (!formats.includes(cell[1])) formats.push(cell[1]);
    return ` s="${formats.indexOf(cell[1])}"><v>${cell[0]}</v></c>`;
  }
  const rowXml = (cells: TestCell[], row: number) =>
    `<row r="${row + 1}">${cells.map((cell, at) => `<c r="${String.fromCharCode(65 + at)}${row + 1}"${cellXml(cell)}`).join('')}</row>`;

  const parts: Record<string, string> = {};
  sheets.forEach(({ rows = [], rowsXml = rows.map(rowXml).join(''), merges = [], tables = [] }, at) => {
    parts[`xl/worksheets/${at}.xml`] =
      `<worksheet><sheetData>${rowsXml}</sheetData><mergeCells>${merges.map((ref) => `<mergeCell ref="${ref}"/>`).join('')}</mergeCells></worksheet>`;
    tables.forEach((attributes, index) => (parts[`xl/tables/${at}-${index}.xml`] = `<table ${attributes}/>`));
    parts[`xl/worksheets/_rels/${at}.xml.rels`] = relationships(
      tables.map((_, index) => ['table', `../tables/${at}-${index}.xml`]),
    );
  });
  const codes = formats.map((code, at) =>
    typeof code === 'string' ? `<numFmt numFmtId="${200 + at}" formatCode="${escape(code)}"/>` : '',
  );
  const styles = formats.map((code, at) => `<xf numFmtId="${typeof code === 'string' ? 200 + at : code}"/>`);
  const tabs = sheets.map(
    ({ name, state = 'visible' }, at) =>
      `<sheet name="${name ?? `Sheet${at + 1}`}" state="${state}" r:id="r${at}"/>`,
  );
  return Object.assign(parts, {
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook>${settings}<sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships([
      ...sheets.map((_, at) => ['worksheet', `worksheets/${at}.xml`]),
      ['styles', '/xl/styles.xml'],
      ['sharedStrings', 'strings.xml'],
    ]),
    'xl/styles.xml': `<styleSheet><numFmts>${codes.join('')}</numFmts><cellXfs>${styles.join('')}</cellXfs></styleSheet>`,
    'xl/strings.xml': `<sst>${strings.map((xml) => `<si>${xml}</si>`).join('')}</sst>`,
  });
}

export function zipOf(parts: Record<string, string>) {
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}

export function workbookOf(sheets: TestSheet[], workbook?: TestWorkbook) {
  return zipOf(workbookParts(sheets, workbook));
}
