import { suggestTier } from './suggestTier';

test.each([
  ['a new account the middle plan', { tier: 'none', isActive: false, used: 0 }, 0, 't999'],
  ['a lapsed account its old plan', { tier: 't99', isActive: false, used: 99 }, 0, 't99'],
  ['a lapsed account a plan that holds its objects', { tier: 't99', isActive: false, used: 100 }, 0, 't999'],
  ['a subscriber the next plan up', { tier: 't99', isActive: true, used: 5 }, 0, 't999'],
  ['a plan that holds the skipped rows too', { tier: 't99', isActive: true, used: 99 }, 901, 't9999'],
  ['the largest plan when none is enough', { tier: 't9999', isActive: true, used: 9_999 }, 1, 't9999'],
] as const)('it offers %s', (_name, plan, skipped, tier) => {
  expect(suggestTier(plan, skipped)).toBe(tier);
});
