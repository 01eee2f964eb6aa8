import { freshEmail } from '../support/accounts';
import { expect, signInByMail, test, text } from './fixtures';
import { buyPlan } from './support/account';

test('a new user signs in with the mailed code and stays signed in', async ({ page, server }) => {
  await page.goto('/');
  await signInByMail(page, server, freshEmail());
  await buyPlan(page, 't9999');
  await expect(text(page, 'Create your first class')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Create your first class')).toBeVisible();
});

test('a class made elsewhere appears without a reload', async ({ page, account, open }) => {
  await open();
  await expect(text(page, 'Create your first class')).toBeVisible();
  await account.api.createClass('Books', { Title: 'string' }, [['Dune'], ['Emma']]);
  await expect(text(page, 'Books')).toBeVisible();
});
