import { LIMITS } from '@rowlark/core';
import { escapeFormula } from '../../files/spreadsheetText';
import type { Steps } from '../../async/steps';
import { ImportError } from '../messages';
import { readPart, type Archive } from './parts';
import { decodeXml, elementsIn, named, type XmlElement } from './xml';

const SHARED_STRING =
  /<si><t(?: xml:space="preserve")?>([^<]*)<\/t><\/si>|<si\b[^<>]*\/>|<si\b[^]*?(?:<\/si\s*>|$)/g;
const NEEDS_DECODING = /[&\r]|_x|^\s*['=]/;

export function checkCellCount(count: number): void {
  if (count > LIMITS.filledCellsPerSheet)
    throw new ImportError({ code: 'tooManyFilledCells', limit: LIMITS.filledCellsPerSheet });
}

/** Excel writes the characters that XML cannot hold as "_x000D_". */
export function unescapeText(text: string): string {
  return text.replace(/_x([\da-fA-F]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

/**
 * Reading a cell takes off a CSV file's `'` or `="…"`. In a workbook those are part of the text, so they are
 * escaped.
 */
export function toCell(text: string): string {
  const plain = unescapeText(text);
  return /^\s*['=]/.test(plain) ? escapeFormula(plain.trim()) : plain;
}

export function cellOfXmlText(xml: string): string {
  return NEEDS_DECODING.test(xml) ? toCell(decodeXml(xml)) : xml;
}

/** Joins the runs of text in several styles. The pronunciation that Japanese text carries is not on show. */
export function joinRuns(elements: readonly XmlElement[]): string {
  const runs = named(elements, 't').filter(({ parent }) => parent !== 'rPh');
  return runs.map(({ text }) => text).join('');
}

export function* readSharedStrings(archive: Archive, path: string): Steps<string[]> {
  const strings: string[] = [];
  function read(xml: string): void {
    SHARED_STRING.lastIndex = 0;
    for (let match = SHARED_STRING.exec(xml); match; match = SHARED_STRING.exec(xml)) {
      const plain = match[1];
      strings.push(
        plain === undefined ? toCell(joinRuns(elementsIn(match[0], ['t']))) : cellOfXmlText(plain),
      );
    }
    checkCellCount(strings.length);
  }
  yield* readPart(archive, path, [], { container: 'sst', item: 'si', read });
  return strings;
}
