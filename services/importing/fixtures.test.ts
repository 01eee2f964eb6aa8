import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { inspect } from '../../dev/inspect/report';
import { inTimeZone } from '../../test/support/timeZone';

// Each folder has a file's exact bytes and its model-labelled result.
const root = join(__dirname, '../../test/fixtures/imports');
const cases = readdirSync(root)
  .filter((name) => !name.startsWith('.'))
  .map((name) => {
    const input = readdirSync(join(root, name)).find((file) => file.startsWith('input.'));
    const expected = JSON.parse(readFileSync(join(root, name, 'expected.json'), 'utf8'));
    return { ...expected, name, bytes: new Uint8Array(readFileSync(join(root, name, input))) };
  });

const read = ({ bytes, timeZone, locale, encoding }, properties) =>
  inTimeZone(timeZone, () => inspect(bytes, { locale, encoding, properties }));

it.each(cases.filter(({ rows }) => rows))('$name: $about', (file) => {
  expect(read(file, file.properties)).toMatchObject({ rows: file.rows, warnings: file.warnings });
});

it.each(cases.filter(({ inferred }) => inferred))('$name gives a new class the right types', (file) => {
  expect(read(file, undefined)).toMatchObject({ properties: file.properties, rows: file.rows });
});

it.each(cases.filter(({ mustSay }) => mustSay))('$name names $mustSay', (file) => {
  expect(read(file, file.properties).messages[0]).toMatch(new RegExp(file.messageMatches, 'i'));
});
