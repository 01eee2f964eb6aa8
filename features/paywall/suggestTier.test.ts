import { suggestTier } from './suggestTier';

test.each([
  ['a new account the middle plan', 'none', undefined, 0, undefined, 't999'],
  ['a plan that has ended, or will, again', 't999', undefined, 500, undefined, 't999'],
  ['a lapsed account a plan that holds its objects', 't99', undefined, 100, undefined, 't999'],
  ['a subscriber the next plan up', 't99', 't99', 5, undefined, 't999'],
  ['the next plan up when an ending one is full', 't99', undefined, 99, 0, 't999'],
  ['a plan that holds the skipped rows too', 't99', 't99', 99, 901, 't9999'],
  ['the largest plan when none is enough', 't9999', 't9999', 9_999, 1, 't9999'],
] as const)('it offers %s', (_name, tier, renewsAs, used, pastCap, suggested) => {
  expect(suggestTier({ tier, renewsAs, used }, pastCap)).toBe(suggested);
});
