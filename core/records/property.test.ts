import { titlePropertyOf } from './property';

const day = { type: 'date' } as const;
const name = { type: 'string' } as const;
const tags = { type: 'string', format: { kind: 'tags', options: [] } } as const;
const calculated = { type: 'string', formula: '"late"' } as const;
const chosen = { ...calculated, isTitle: true };

test.each([
  ['the first string', [day, tags, calculated, name], name],
  ['a date before tags or a formula', [tags, calculated, day], day],
  ['tags where there is nothing else', [tags], tags],
  ['the chosen property', [name, chosen], chosen],
])('the title is %s', (_, properties, title) => {
  expect(titlePropertyOf(properties)).toBe(title);
});
