import type { Span } from '@rowlark/core';

/** A formula being written. */
export interface Typing {
  text: string;
  selection: Span;
}

function replaced(text: string, { start, end }: Span, piece: string): Typing {
  const caret = start + piece.length;
  return { text: text.slice(0, start) + piece + text.slice(end), selection: { start: caret, end: caret } };
}

const ENDS_VALUE = /[\])\d"”]$/;
const STARTS_VALUE = /^[[A-Z]/;
/** A [name], a function with its opening parenthesis, or one character, with a space on either side. */
const LAST_PIECE = /\s?(?:\[[^[\]]*\]|[A-Z]+\(|\S)?\s?$/u;

/** Puts a piece in the selection's place, with the space or comma before it that a person would type. */
export function insertPiece({ text, selection }: Typing, piece: string): Typing {
  const { start, end } = selection;
  if (piece === ')' && text[end] === ')') return replaced(text, { start: end, end: end + 1 }, piece);
  const previous = text.charAt(start - 1);
  const isNextPart = text[end] === ')' && ENDS_VALUE.test(previous) && STARTS_VALUE.test(piece);
  if (isNextPart) return replaced(text, selection, `, ${piece}`);
  const needsSpace =
    /[^\s(]/.test(previous) && !',)'.includes(piece) && !['<=', '>=', '<>'].includes(previous + piece);
  return replaced(text, selection, needsSpace ? ` ${piece}` : piece);
}

/** Wraps the selection in a function, and leaves the caret before its closing parenthesis. */
export function insertCall(typing: Typing, name: string, takesParts: boolean): Typing {
  const inner = takesParts ? typing.text.slice(typing.selection.start, typing.selection.end) : '';
  const { text, selection } = insertPiece(typing, `${name}(${inner})`);
  const caret = takesParts ? selection.end - 1 : selection.end;
  return { text, selection: { start: caret, end: caret } };
}

/** Deletes the selection, or else the whole name, word or sign before the caret. */
export function deleteBack({ text, selection }: Typing): Typing {
  const { start, end } = selection;
  if (start < end) return replaced(text, selection, '');
  const [last = ''] = LAST_PIECE.exec(text.slice(0, start)) ?? [];
  const isEmptyCall = last.endsWith('(') && text[end] === ')';
  return replaced(text, { start: start - last.length, end: isEmptyCall ? end + 1 : end }, '');
}
