import { DAY_MS } from '@rowlark/core';
import { standingOf } from './standing';

const endingIn = (ms: number, willRenew = false) => ({
  subscriptionExpiresAt: new Date(ms).toISOString(),
  willRenew,
});

test('an export is advised from seven days before the end of a plan that will not renew', () => {
  expect(standingOf(endingIn(7 * DAY_MS + 1), true, 0)).toBe('ending');
  expect(standingOf(endingIn(7 * DAY_MS), true, 0)).toBe('endingSoon');
  expect(standingOf(endingIn(DAY_MS, true), true, 0)).toBe('renewing');
});

test('only an account that once had a plan has lapsed', () => {
  expect(standingOf(endingIn(-1), false, 0)).toBe('lapsed');
  expect(standingOf({ subscriptionExpiresAt: null, willRenew: false }, false, 0)).toBe('none');
});

test('no day that has passed is named as a renewal or a change', () => {
  const stepDown = {
    ...endingIn(30 * DAY_MS, true),
    tierChange: { tier: 't99', at: new Date(DAY_MS).toISOString() },
  } as const;
  expect([0, 2, 31].map((days) => standingOf(stepDown, true, days * DAY_MS))).toEqual([
    'changing',
    'renewing',
    'renewalDue',
  ]);
});
