import { LIMITS } from '@rowlark/core';
import { parse as parseWithPositions } from 'lossless-json';
import type { Steps } from '../../async/steps';
import { excerpt, ImportError, lineAt } from '../messages';
import { oneLine } from '../table';
import { closersOf, graft, reopenersOf, type OpenContainer } from './pieces';

export type Json = string | number | boolean | null | Json[] | JsonObject;
export interface JsonObject {
  [key: string]: Json;
}

const CHARACTERS_PER_STEP = 32 * 1024;
const PIECE_LENGTH = 256 * 1024;
/** A quote or bracket; a number too long for a double, or Python's NaN; a comment or a trailing comma. */
const TOKEN = /["[\]{}]|-?\d[\d.]{15,}(?:[eE][-+]?\d+)?|NaN|-?Infinity|\/\/.*|,(?=\s*[\]}])/g;

function endOfString(text: string, open: number): number {
  for (let quote = text.indexOf('"', open + 1); quote !== -1; quote = text.indexOf('"', quote + 1)) {
    let backslashes = 0;
    while (text[quote - 1 - backslashes] === '\\') backslashes++;
    if (backslashes % 2 === 0) return quote + 1;
  }
  return text.length;
}

/** What `JSON.parse` is given in a token's place. A long id becomes a string, so that it keeps every digit. */
function standardForm(token: string): string {
  if (token === ',' || token.startsWith('//')) return '';
  return /[.eE]/.test(token) ? token : `"${token}"`;
}

/** `JSON.parse` names no position on a phone, so a second parser is asked where the fault is. */
function locateFault(document: string, firstLine: number): ImportError {
  let position = 0;
  try {
    parseWithPositions(document, null, { onDuplicateKey: () => undefined });
  } catch (error) {
    position = Number(/at position (\d+)$/.exec(String(error))?.[1] ?? 0);
  }
  if (position >= document.trimEnd().length) return new ImportError({ code: 'jsonCutOff' });
  const text = excerpt(oneLine(document.slice(position, position + 100)).trim(), 24);
  return new ImportError({ code: 'invalidJson', line: firstLine - 1 + lineAt(document, position), text });
}

/** Parses one document, a long one in pieces. Several in a row, as in JSON Lines, give an array of them. */
export function* parseJsonInSteps(text: string, pieceLength = PIECE_LENGTH): Steps<Json> {
  const tokens = new RegExp(TOKEN);
  const documents: Json[] = [];
  const open: OpenContainer[] = [];
  let reopened: OpenContainer[] = [];
  let [start, copied, nextPause] = [0, 0, 0];
  let [mended, lastString] = ['', ''];

  const parsePiece = (piece: string): Json => {
    try {
      return JSON.parse(piece) as Json;
    } catch {
      throw locateFault(piece, lineAt(text, start));
    }
  };
  const finishPiece = (end: number, closers = ''): void => {
    const piece = reopenersOf(reopened) + mended + text.slice(copied, end) + closers;
    if (reopened.length > 0) graft(documents.at(-1) as Json, parsePiece(piece), reopened.slice(1));
    else if (piece.trim() !== '') documents.push(parsePiece(piece));
    reopened = [...open];
    mended = '';
    start = copied = text[end] === ',' ? end + 1 : end;
    tokens.lastIndex = start;
  };

  for (let match = tokens.exec(text); match; match = tokens.exec(text)) {
    const token = match[0];
    const opens = token === '[' || token === '{';
    if (token === '"') {
      tokens.lastIndex = endOfString(text, match.index);
      lastString = text.slice(match.index, tokens.lastIndex);
    } else if (opens) {
      open.push({ isArray: token === '[', quotedKey: lastString });
      if (open.length > LIMITS.jsonDepth) throw new ImportError({ code: 'tooDeep', limit: LIMITS.jsonDepth });
    } else if (token === ']' || token === '}') {
      open.pop();
      if (open.length === 0) finishPiece(tokens.lastIndex);
    } else {
      const standard = standardForm(token);
      if (standard.startsWith('"')) lastString = standard;
      mended += text.slice(copied, match.index) + standard;
      copied = tokens.lastIndex;
    }
    const end = tokens.lastIndex;
    if (end - start > pieceLength && text[end] === ',' && !opens && open.length > 0)
      finishPiece(end, closersOf(open));
    if (end < nextPause) continue;
    nextPause = end + CHARACTERS_PER_STEP;
    yield end / text.length;
  }
  finishPiece(text.length);
  return documents.length === 1 ? (documents[0] ?? null) : documents;
}

export function isObject(value: Json | undefined): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isScalar(value: Json): value is string | number | boolean | null {
  return typeof value !== 'object' || value === null;
}
