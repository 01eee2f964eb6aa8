const ELLIPSIS = '…';

/** Leaving out fewer characters than this would only make a short value harder to read. */
const WORTH_CUTTING = 24;

/** How many items two lists or texts have in common at their start, and after that at their end. */
export function sharedEnds(a: ArrayLike<string>, b: ArrayLike<string>): { head: number; tail: number } {
  const shorter = Math.min(a.length, b.length);
  let [head, tail] = [0, 0];
  while (head < shorter && a[head] === b[head]) head++;
  while (head + tail < shorter && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail++;
  return { head, tail };
}

export function cutTo(length: number, text: string): string {
  return text.length > length ? text.slice(0, length) + ELLIPSIS : text;
}

/** Two texts without most of what they share at either end. The whole words within `context` characters stay. */
export function aroundDifference(a: string, b: string, context: number): [string, string] {
  if (a === b) return [a, b];
  const { head, tail } = sharedEnds(a, b);
  const shared = { start: a.slice(0, head), end: a.slice(a.length - tail) };
  const start =
    head < context + WORTH_CUTTING
      ? shared.start
      : ELLIPSIS + shared.start.slice(-context).replace(/^\S*\s/, '');
  const end =
    tail < context + WORTH_CUTTING
      ? shared.end
      : shared.end.slice(0, context).replace(/\s\S*$/, '') + ELLIPSIS;
  const excerpt = (text: string): string => start + text.slice(head, text.length - tail) + end;
  return [excerpt(a), excerpt(b)];
}
