import { LIMITS } from '@rowlark/core';
import { coversRow, createOriginCodec, digestValue } from './origins';

const notes = new Map([
  ['payee', { digest: digestValue('Corner bakery') }],
  ['amount', { digest: digestValue(-6.14) }],
  ['time', { digest: digestValue('2026-03-30T12:00:00.000Z', -210), offset: -210 }],
]);

it('keeps the form that stored objects have', () => {
  const codec = createOriginCodec(notes.keys());
  const stored = '1enoosmAfOo9jBBIyrg4lm.cu';
  expect(codec.write(notes)).toBe(stored);
  expect(codec.read(stored)).toEqual(notes);
});

it.each([null, '', '3abcdefg', '1abc', '1{"a":1}'])('reads nothing from %j', (origin) => {
  expect(createOriginCodec(notes.keys()).read(origin).size).toBe(0);
  expect(coversRow(origin)).toBe(false);
});

it('fits the field even for a class of nothing but times', () => {
  const ids = Array.from({ length: LIMITS.propertiesPerClass }, (_, index) => `p${index}`);
  const origin = createOriginCodec(ids).write(new Map(ids.map((id) => [id, { digest: 1, offset: 60 }])));
  expect(origin.length).toBeLessThanOrEqual(LIMITS.stringLength);
  expect(coversRow(origin)).toBe(true);
});
