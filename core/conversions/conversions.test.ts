import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { convertValue, NEUTRAL_NOTATION, PLAIN, readValue, rulesOf } from '..';

function sourcesOf(version) {
  const folder = path.join(__dirname, version);
  return readdirSync(folder)
    .sort()
    .map((name) => readFileSync(path.join(folder, name), 'utf8').replaceAll('\r', ''));
}
const importsOf = (version) =>
  sourcesOf(version).flatMap((source) => [...source.matchAll(/from '(.+)'/g)].map(([, name]) => name));
const german = { decimalMark: ',', dateOrder: 'dmy', offsets: [[0, 60]] };

test.each([
  ['version1', '138d0374259f28a891179493690c46bac80828c8bce9a5c9232f077c4c7cd594'],
  ['version2', '63a15edea21e70d40c1aa5b7a3a7719d44ae6d26b17793afdcdf8ddce8e14766'],
])('the conversions of %s are unchanged', (version, hash) => {
  expect(createHash('sha256').update(sourcesOf(version).join('')).digest('hex')).toBe(hash);
});

test('the conversions import nothing but earlier ones and a hash', () => {
  expect(importsOf('version1').filter((name) => !name.startsWith('./'))).toEqual([
    '@noble/hashes/sha2.js',
    '@noble/hashes/utils.js',
  ]);
  expect(importsOf('version2').filter((name) => !/^\.\/|^\.\.\/version1/.test(name))).toEqual([]);
});

test('a cleared value stays cleared when the parsers learn to read it', () => {
  const parse = jest.spyOn(rulesOf(PLAIN.double), 'parse').mockReturnValue(0.5);
  const retypes = [{ id: 'r', from: 'string', notation: NEUTRAL_NOTATION }];
  expect(readValue({ values: { p: '50%' }, writtenAs: {} }, { id: 'p', type: 'double', retypes })).toBeNull();
  parse.mockRestore();
});

test.each([
  ['50%', 'string', 'double', NEUTRAL_NOTATION, null],
  ['4dr', 'string', 'integer', NEUTRAL_NOTATION, -4],
  ['(1979)', 'string', 'integer', NEUTRAL_NOTATION, -1979],
  ['02134', 'string', 'integer', NEUTRAL_NOTATION, 2134],
  ['1,200', 'string', 'double', NEUTRAL_NOTATION, null],
  ['1.234,50 €', 'string', 'double', german, 1234.5],
  [5.5, 'double', 'integer', german, null],
  [1.759, 'double', 'string', german, '1.759'],
  [20240301, 'integer', 'date', german, '2024-03-01'],
  ['2009-10', 'string', 'date', NEUTRAL_NOTATION, '2009-10-01'],
  ['14.3.24 21:30', 'string', 'date', german, '2024-03-14T20:30:00.000Z'],
  ['30 Feb 2024', 'text', 'date', german, null],
  ['one\ntwo', 'text', 'string', german, 'one\ntwo'],
  ['x'.repeat(2_001), 'text', 'string', german, null],
  ['https://example.com/a.jpg', 'string', 'picture', german, 'url-4f6858ff9696ea3881ca824e'],
  ['file-0123456789abcdef', 'picture', 'string', german, null],
])('conversion %# gives its released result', (value, from, to, notation, expected) => {
  expect(convertValue(value, PLAIN[from], PLAIN[to], { notation })).toBe(expected);
});
