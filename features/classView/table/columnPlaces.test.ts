import fc from 'fast-check';
import { columnsBetween, offsetShowing, placeColumns } from './columnPlaces';

const sizesOf = (widths: number[], isFitted = true) =>
  widths.map((width) => ({ property: {}, width, isFitted }));

test('columns fill a wide screen, and the frozen one leaves room on a narrow one', () => {
  const wide = placeColumns([...sizesOf([100, 100]), ...sizesOf([60], false)], 1_000, 40);
  expect([wide.frozen, ...wide.others].map(({ width }) => width)).toEqual([450, 450, 60]);
  expect(placeColumns(sizesOf([800, 100], false), 320, 0).viewportWidth).toBe(112);
});

test('exactly the columns that reach into a stretch are drawn', () => {
  const widths = fc.array(fc.integer({ min: 44, max: 800 }), { minLength: 2, maxLength: 200 });
  fc.assert(
    fc.property(widths, fc.nat(100), (all, percent) => {
      const { others, scrollWidth } = placeColumns(sizesOf(all), 390, 0);
      const from = Math.floor(((scrollWidth - 1) * percent) / 100);
      const reaching = others.filter(({ left, width }) => left + width > from && left < from + 300);
      expect(others.slice(...columnsBetween(others, from, from + 300))).toEqual(reaching);
    }),
    { seed: 19 },
  );
});

test.each([
  [150, 50, 100],
  [20, 50, 20],
  [380, 50, 230],
  [380, 500, 380],
])('a stretch at %d of length %d shows at the offset %d', (start, length, offset) => {
  expect(offsetShowing(start, length, 100, 200)).toBe(offset);
});
