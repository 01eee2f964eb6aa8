import { escapeText, DECLARATION, MAIN_NAMESPACE, Numbering } from './xml';

/** The numbers of formats that every workbook knows. Those of its own start at 164. */
const BUILT_IN = new Map([
  ['General', 0],
  ['@', 49],
]);
const FIRST_OWN_FORMAT = 164;

export const HEADER_STYLES = { left: 1, right: 2 } as const;
const FIRST_CELL_STYLE = 3;

const FONT = '<sz val="11"/><name val="Calibri"/><family val="2"/>';
// Excel takes the first two fills for its own.
const FILLS =
  '<fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>' +
  '<fill><patternFill patternType="solid"><fgColor rgb="FFE8EDF5"/><bgColor indexed="64"/></patternFill></fill>';

function headerStyle(side: string): string {
  // On the right, the filter's button would cover the end of the name.
  const alignment = `<alignment horizontal="${side}"${side === 'right' ? ' indent="2"' : ''}/>`;
  return (
    '<xf numFmtId="49" fontId="1" fillId="2" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" ' +
    `applyFill="1" applyAlignment="1">${alignment}</xf>`
  );
}

/** A workbook's cell styles: the default, the header's, and one for each number format that is asked for. */
export class Styles {
  private readonly formats = new Numbering();

  styleOf(format: string): number {
    return FIRST_CELL_STYLE + this.formats.numberOf(format);
  }

  /** Excel insists on the order of these elements. */
  toXml(): string {
    const formats = this.formats.texts();
    const own = formats.filter((format) => !BUILT_IN.has(format));
    const idOf = (format: string): number => BUILT_IN.get(format) ?? FIRST_OWN_FORMAT + own.indexOf(format);
    const codes = own.map((code) => `<numFmt numFmtId="${idOf(code)}" formatCode="${escapeText(code)}"/>`);
    const styles = [
      '<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>',
      ...Object.keys(HEADER_STYLES).map(headerStyle),
      ...formats.map(
        (code) =>
          `<xf numFmtId="${idOf(code)}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>`,
      ),
    ];
    return [
      `${DECLARATION}<styleSheet xmlns="${MAIN_NAMESPACE}">`,
      codes.length > 0 ? `<numFmts count="${codes.length}">${codes.join('')}</numFmts>` : '',
      `<fonts count="2"><font>${FONT}</font><font><b/>${FONT}</font></fonts>`,
      `<fills count="3">${FILLS}</fills>`,
      '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>',
      '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
      `<cellXfs count="${styles.length}">${styles.join('')}</cellXfs>`,
      '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>',
      '</styleSheet>',
    ].join('');
  }
}
