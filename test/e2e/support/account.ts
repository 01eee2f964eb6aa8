import type { Page } from '@playwright/test';
import { OBJECT_CAPS, type PaidTier } from '@rowlark/core';
import { RESULT_KEY, type StandInResult } from '../../../dev/billing/standIn';
import { button, expect } from '../fixtures';
import { answer } from './entry';

export function paywall(page: Page) {
  return page.getByRole('heading', { name: 'Choose a plan' });
}

export function planOption(page: Page, tier: PaidTier) {
  return page.getByRole('radio', {
    name: new RegExp(`^${OBJECT_CAPS[tier].toLocaleString('en-US')} objects`),
  });
}

export function setPurchaseResult(page: Page, result: StandInResult) {
  return page.evaluate(([key, value]) => localStorage.setItem(key, value), [RESULT_KEY, result] as const);
}

/** Buys on the open paywall, and waits for it to close. */
export async function buyPlan(page: Page, tier: PaidTier) {
  await planOption(page, tier).click();
  await button(page, 'Subscribe').click();
  await expect(paywall(page)).toBeHidden();
}

/** From Settings, to Sign-in. */
export async function signOut(page: Page) {
  await button(page, 'Sign out').click();
  await answer(page, 'Sign out');
  await expect(button(page, 'Send code')).toBeVisible();
}
