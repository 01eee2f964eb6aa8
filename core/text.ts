import { z } from 'zod';

// Below the combining marks, every character but NUL is already in its stored form.
const ALREADY_CLEAN = /^[\u0001-\u02ff]*$/;
const SURROGATE_PAIR_OR_HALF = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

// Unicode's stream-safe format allows 30 combining marks in a row, and no language needs more.
const OVERLONG_RUN = /\p{M}{31}/uy;
const PIECE_LENGTH = 128;

/** Sorting a run of marks takes time by the square of its length, so an overlong one is sorted in pieces. */
function toNfc(text: string): string {
  let normalized = '';
  let start = 0;
  for (let cut = PIECE_LENGTH; cut < text.length; cut += PIECE_LENGTH) {
    OVERLONG_RUN.lastIndex = cut;
    if (!OVERLONG_RUN.test(text)) continue;
    normalized += text.slice(start, cut).normalize('NFC');
    start = cut;
  }
  return normalized + text.slice(start).normalize('NFC');
}

/** The stored form of any text: NFC, without the NULs and lone surrogates that PostgreSQL refuses. */
export function cleanText(text: string): string {
  if (ALREADY_CLEAN.test(text)) return text;
  return toNfc(
    text.replaceAll('\0', '').replace(SURROGATE_PAIR_OR_HALF, (match) => (match.length === 2 ? match : '')),
  );
}

export function textUpTo(length: number): z.ZodString {
  return z.string().overwrite(cleanText).max(length);
}

export function nameUpTo(length: number): z.ZodString {
  return z.string().overwrite(cleanText).trim().min(1).max(length);
}

/** Two names with the same key count as the same name. */
export function nameKey(name: string): string {
  // Left to `toLowerCase`, the Turkish İ would become an i with a second dot.
  return cleanText(name).trim().replaceAll('İ', 'i').toLowerCase();
}

/** "Price", or else "Price (2)", "Price (3)"…, shortened to fit. `takenKeys` holds `nameKey`s. */
export function uniqueName(wanted: string, takenKeys: ReadonlySet<string>, maxLength: number): string {
  for (let attempt = 1; ; attempt++) {
    const suffix = attempt === 1 ? '' : ` (${attempt})`;
    const name = cleanText(wanted.slice(0, maxLength - suffix.length)).trimEnd() + suffix;
    if (!takenKeys.has(nameKey(name))) return name;
  }
}

/** The 32-bit FNV-1a hash of a text's UTF-16 units. Checksums and stored origins depend on it. */
export function fnv1a(text: string): number {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  return hash;
}
