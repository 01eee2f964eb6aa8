import { cleanText, nameKey } from './text';

test('a long text is composed throughout', () => {
  const text = 'Café, Việt, 한글, が. '.repeat(500);
  expect(cleanText(text.normalize('NFD'))).toBe(text);
});

test('an overlong run of combining marks is kept, but not sorted as a whole', () => {
  const text = `x${'\u0301\u0316'.repeat(1_000)} Cafe\u0301`;
  expect(cleanText(text)).toMatch(/^x\p{M}{2000} Café$/u);
  expect(cleanText(text)).not.toBe(text.normalize('NFC'));
});

test('names are the same whatever their case, in Turkish too', () => {
  expect(nameKey('İLK PİŞİRİM')).toBe(nameKey('ilk pişirim'));
  expect(nameKey('kır')).not.toBe(nameKey('kir'));
});
