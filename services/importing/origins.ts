import { fnv1a, groupBy, LIMITS, MINUTE_MS, type Value } from '@rowlark/core';

/** What a file held for one property of an object. Blank cells get no note. */
export interface CellNote {
  digest: number;
  /** For a time that named no zone: the minutes ahead of UTC of the zone that it was read in. */
  offset?: number;
}

/** By property id. */
export type CellNotes = Map<string, CellNote>;

type Origin = string | null | undefined;

interface OriginWriter {
  add(propertyId: string, digest: number, offset?: number): void;
  finish(): string;
}

export interface OriginCodec {
  /** Empty for no origin, and for a form that this release does not know. */
  read(origin: Origin): CellNotes;
  write(notes: CellNotes, options?: { coversRow: boolean }): string;
  /** Writes a row's origin note by note, which spares an import a map for each row. */
  begin(): OriginWriter;
}

/** The digest of a blank cell, and of no value. */
export const BLANK = 0;

// The first character names the form. Each note is a hash of its property's id, its digest, and perhaps a point
// and its offset. In a row's origin a cell without a note was blank; otherwise nothing is known of that cell.
const FORMS = { row: '1', someCells: '2' };
const KNOWN_FORM = /^[12](?:[\w-]{7}(?:\.[\w-]{2})?)*$/;
const TAG_LENGTH = 3;
const DIGEST_LENGTH = 4;
const OFFSET_LENGTH = 2;
const OFFSET_OF_UTC = 2_048;

const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const DIGIT_VALUES = Array.from({ length: 128 }, (_, code) => DIGITS.indexOf(String.fromCharCode(code)));
const DIGIT_CODES = Array.from(DIGITS, (digit) => digit.charCodeAt(0));
const POINT = '.'.charCodeAt(0);

/** An origin's characters. An import would otherwise make and join millions of tiny strings. */
type Codes = (number | undefined)[];

function pushNote(codes: Codes, tag: number, digest: number): void {
  codes.push(
    DIGIT_CODES[tag >>> 12],
    DIGIT_CODES[(tag >>> 6) & 63],
    DIGIT_CODES[tag & 63],
    DIGIT_CODES[digest >>> 18],
    DIGIT_CODES[(digest >>> 12) & 63],
    DIGIT_CODES[(digest >>> 6) & 63],
    DIGIT_CODES[digest & 63],
  );
}

function pushOffset(codes: Codes, offset: number): void {
  codes.push(POINT, DIGIT_CODES[(offset >>> 6) & 63], DIGIT_CODES[offset & 63]);
}

function fromDigits(text: string, start: number, length: number): number {
  let number = 0;
  for (let at = start; at < start + length; at++)
    number = number * 64 + (DIGIT_VALUES[text.charCodeAt(at)] ?? 0);
  return number;
}

function shortHash(text: string, digitCount: number): number {
  const hash = fnv1a(text);
  const bits = 6 * digitCount;
  return (hash ^ (hash >>> bits)) & ((1 << bits) - 1);
}

/** A value in a form that outlasts a change of type. With an offset, an instant is what the clock showed. */
export function comparableText(value: Value, offset: number | undefined): string {
  return offset === undefined ? `${value}` : `${Date.parse(`${value}`) + offset * MINUTE_MS}`;
}

export function digestValue(value: Value, offset?: number): number {
  return value === null ? BLANK : shortHash(comparableText(value, offset), DIGEST_LENGTH) || BLANK + 1;
}

/** Whether an origin tells all that its object was imported with. */
export function coversRow(origin: Origin): boolean {
  return origin?.[0] === FORMS.row && KNOWN_FORM.test(origin);
}

/** Reads and writes the `origin` of one class's objects. Notes on any other property are dropped. */
export function createOriginCodec(propertyIds: Iterable<string>): OriginCodec {
  const idsByTag = groupBy(new Set(propertyIds), (id) => shortHash(id, TAG_LENGTH));
  const tags = new Map<string, number>();
  for (const [tag, [id, ...others]] of idsByTag) {
    // Two properties with one tag would read each other's notes, so neither gets any.
    if (id === undefined || others.length > 0) idsByTag.delete(tag);
    else tags.set(id, tag);
  }

  function begin(options = { coversRow: true }): OriginWriter {
    const codes: Codes = [(options.coversRow ? FORMS.row : FORMS.someCells).charCodeAt(0)];
    let room = LIMITS.stringLength - 1;
    return {
      add(propertyId, digest, offset) {
        const tag = tags.get(propertyId);
        if (tag === undefined) return;
        room -= TAG_LENGTH + DIGEST_LENGTH + (offset === undefined ? 0 : 1 + OFFSET_LENGTH);
        if (room < 0) return;
        pushNote(codes, tag, digest);
        if (offset !== undefined) pushOffset(codes, offset + OFFSET_OF_UTC);
      },
      finish: () => String.fromCharCode(...(codes as number[])),
    };
  }

  return {
    begin,

    read(origin) {
      const notes: CellNotes = new Map();
      if (!origin || !KNOWN_FORM.test(origin)) return notes;
      for (let at = 1; at < origin.length;) {
        const id = idsByTag.get(fromDigits(origin, at, TAG_LENGTH))?.[0];
        const note: CellNote = { digest: fromDigits(origin, at + TAG_LENGTH, DIGEST_LENGTH) };
        at += TAG_LENGTH + DIGEST_LENGTH;
        if (origin[at] === '.') {
          note.offset = fromDigits(origin, at + 1, OFFSET_LENGTH) - OFFSET_OF_UTC;
          at += 1 + OFFSET_LENGTH;
        }
        if (id !== undefined) notes.set(id, note);
      }
      return notes;
    },

    write(notes, options) {
      const writer = begin(options);
      notes.forEach(({ digest, offset }, id) => writer.add(id, digest, offset));
      return writer.finish();
    },
  };
}
