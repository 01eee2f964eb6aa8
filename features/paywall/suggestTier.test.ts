import { suggestTier } from './suggestTier';

test.each([
  ['a new account the middle plan', 0, 0, undefined, 0, undefined, 't999'],
  ['a plan that has ended, or will, again', 999, 999, undefined, 500, undefined, 't999'],
  ['a lapsed account a plan that holds its objects', 99, 99, undefined, 100, undefined, 't999'],
  ['a subscriber the next plan up', 99, 99, 't99', 5, undefined, 't999'],
  ['the next plan up from the paid one, whatever is granted', 9_999, 99, 't99', 5, undefined, 't999'],
  ['a plan that holds what a grant let in', 9_999, 99, 't99', 1_000, undefined, 't9999'],
  ['the next plan up when an ending one is full', 99, 99, undefined, 99, 0, 't999'],
  ['a plan that holds the skipped rows too', 99, 99, 't99', 99, 901, 't9999'],
  ['the largest plan when none is enough', 9_999, 9_999, 't9999', 9_999, 1, 't9999'],
] as const)('it offers %s', (_name, cap, nextCap, renewsAs, used, pastCap, suggested) => {
  expect(suggestTier({ cap, nextCap, renewsAs, used }, pastCap)).toBe(suggested);
});
