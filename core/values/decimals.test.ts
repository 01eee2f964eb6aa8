import Big from 'big.js';
import fc from 'fast-check';
import { writePlainNumber, roundDecimal, roundSum } from './decimals';

test.each([
  [1.005, 2, 1.01],
  [-1.005, 2, -1.01],
  [-2.5, 0, -3],
  [-0.004, 2, 0],
  [0.49999999999999994, 0, 0],
  [5e-7, 6, 0.000001],
  [1e300, 6, 1e300],
  [Number.MAX_SAFE_INTEGER, 6, Number.MAX_SAFE_INTEGER],
])('%d at precision %d is %d', (value, decimals, rounded) => {
  expect(roundDecimal(value, decimals)).toBe(rounded);
});

test('the quick paths always agree with exact decimal arithmetic', () => {
  const decimal = fc
    .tuple(fc.maxSafeInteger(), fc.nat(18))
    .map(([digits, shift]) => Number(`${digits}e-${shift}`));
  const half = fc.tuple(fc.integer(), fc.nat(7)).map(([digits, shift]) => Number(`${digits}5e-${shift}`));
  fc.assert(
    fc.property(fc.array(fc.oneof(decimal, half), { minLength: 1 }), fc.nat(6), (terms, decimals) => {
      const exactly = (value) => value.round(decimals, Big.roundHalfUp).toNumber() + 0;
      expect(roundDecimal(terms[0], decimals)).toBe(exactly(Big(terms[0])));
      const sum = terms.reduce((total, term) => total.plus(term), Big(0));
      for (const divisor of [1, 2, terms.length])
        expect(roundSum(terms, divisor, decimals)).toBe(exactly(sum.div(divisor)));
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

test('a small term survives beside large ones that cancel', () => {
  expect(roundSum([1e17, 0.01, -1e17], 1, 2)).toBe(0.01);
});

test('padding adds only zeros', () => {
  expect(writePlainNumber(123456789012.34, 6)).toBe('123456789012.340000');
});
