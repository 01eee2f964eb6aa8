import Color from 'color';
import { ACCENTS, tintIn } from '../../theme';
import { optionColorOf } from './optionColors';

test('an option has its own colour, or else one by its place', () => {
  const options = [{ label: 'a' }, { label: 'b', color: '#123456' }, { label: 'c' }];
  const property = { type: 'string', format: { kind: 'choice', options } } as const;
  expect(options.map(({ label }) => optionColorOf(property, label))).toEqual([
    ACCENTS.blue.light,
    '#123456',
    ACCENTS.amber.light,
  ]);
});

test.each(['light', 'dark'] as const)('a pill of any colour can be read in the %s scheme', (scheme) => {
  for (const stored of [
    ...Object.values(ACCENTS).map(({ light }) => light),
    '#FFFF00',
    '#000000',
    '#FFFFFF',
  ]) {
    const { fill, ink } = tintIn(scheme, stored);
    expect(Color(ink).contrast(Color(fill))).toBeGreaterThan(4.5);
  }
});
