import { deleteBack, insertCall, insertPiece, type Typing } from './typing';

/** Bars mark the caret, or the ends of a selection. */
function after(marked: string, ...changes: ((typing: Typing) => Typing)[]) {
  const start = marked.indexOf('|');
  const first = {
    text: marked.replaceAll('|', ''),
    selection: { start, end: Math.max(start, marked.lastIndexOf('|') - 1) },
  };
  const { text, selection } = changes.reduce((typing, change) => change(typing), first);
  return `${text.slice(0, selection.end)}|${text.slice(selection.end)}`;
}
const keys = (...pieces: string[]) => pieces.map((piece) => (typing) => insertPiece(typing, piece));
const call =
  (name: string, takesParts = true) =>
  (typing) =>
    insertCall(typing, name, takesParts);

test('keys write a formula as a person would space it, and step out of a function', () => {
  expect(after('|', ...keys('[A]', '−'), call('MAX'), ...keys('[B]', ',', '[C]', ')', '<', '='))).toBe(
    '[A] − MAX([B], [C]) <=|',
  );
  expect(after('|[A] / 2| + 1', call('ROUND'))).toBe('ROUND([A] / 2|) + 1');
  expect(after('[Due] -|', call('TODAY', false))).toBe('[Due] - TODAY()|');
});

test('properties tapped in a row become the parts of a function', () => {
  expect(after('|', call('RUNNINGSUM'), ...keys('[A]', '−', '[B]', '[Day]'))).toBe(
    'RUNNINGSUM([A] − [B], [Day]|)',
  );
  expect(after('|', call('MAX'), ...keys('[Day]'), call('TODAY', false))).toBe('MAX([Day], TODAY()|)');
});

test.each([
  ['1 + [Unit price]|', '1 +|'],
  ['1 + ROUND(|)', '1 +|'],
  ['1 + 25|', '1 + 2|'],
  ['"🙂|"', '"|"'],
  ['|1 + |2', '|2'],
  ['|1', '|1'],
])('deleting back in %s leaves %s', (before, left) => expect(after(before, deleteBack)).toBe(left));
