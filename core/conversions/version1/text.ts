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
  return toNfc(
    text.replaceAll('\0', '').replace(SURROGATE_PAIR_OR_HALF, (match) => (match.length === 2 ? match : '')),
  );
}
