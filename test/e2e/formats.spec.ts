import type { Page } from '@playwright/test';
import { createWork, someWork } from '../support/formattedClasses';
import { button, choose, expect, field, test, text } from './fixtures';
import { expectAccessible, expectNoOverflow } from './support/accessibility';
import { answer, expectStored, fillObject, fromClassMenu, saveObject } from './support/entry';
import { inViewSettings, radio, rowTitles, seedView, setSlot } from './support/views';

const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

test('each format is entered with its own editor', async ({ page, account, open }) => {
  const { work, clients } = await createWork(account.api);
  await page.setViewportSize({ width: 320, height: 640 });
  await open(`/class/${work.id}/new-object`);
  await fillObject(page, { Task: 'Porch' });
  await button(page, 'Client: Choose from Clients').click();
  await field(page, 'Search or add').fill('acm');
  await expect(button(page, /^Birch/)).toBeHidden();
  await expectAccessible(page);
  await button(page, /^Acme York/).click();

  await radio(page, 'Started').click();
  await expect(field(page, 'Fee')).toBeFocused();
  await fillObject(page, { Fee: '$5', Discount: '15', Travel: '12.5', Visits: '3', Time: '1' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/no other currency/, /duration with its units/]);
  await fillObject(page, { Fee: '1,200.5' });
  await button(page, 'hours').click();
  await page.keyboard.type('5');
  await button(page, 'minutes').click();
  await expect(text(page, 'Read as 1 h 5 min.')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await checkbox(page, 'Paint').click();
  await button(page, 'New value for Trades').click();
  await field(page, 'Search or add').fill('Slate');
  await page.keyboard.press('Enter');
  await expect(checkbox(page, 'Slate')).toBeChecked();
  await radio(page, '4 stars').click();
  await page.getByRole('switch', { name: 'Paid' }).click();
  for (const affix of ['€', '%', 'km']) await expect(text(page, affix)).toBeVisible();
  await expectAccessible(page);
  await expectNoOverflow(page);
  await button(page, 'Save').click();
  await expectStored(account, work.id, [
    ['Porch', clients.objectIds[1], 'Started', 1_200.5, 0.15, 12.5, 3_900, 3, 'Paint, Slate', 4, 1],
  ]);
});

test('an address has its keyboard, and a button only while it can be opened', async ({
  page,
  account,
  open,
}) => {
  const { clients } = await createWork(account.api);
  await open(`/class/${clients.id}/object/${clients.objectIds[0]}`);
  for (const [name, mode] of Object.entries({ Site: 'url', Phone: 'tel', Mail: 'email' }))
    await expect(field(page, name)).toHaveAttribute('inputmode', mode);
  await expect(button(page, 'Call Phone')).toBeVisible();

  const opened: string[] = [];
  await page.exposeFunction('noteOpened', (address: string) => opened.push(address));
  await page.evaluate('void (window.open = noteOpened)');
  await button(page, 'Open Site').click();
  await button(page, 'Write to Mail').click();
  await expect.poll(() => opened).toEqual(['https://acme.example/', 'mailto:ann@acme.example']);
  await fillObject(page, { Site: 'ftp://acme.example' });
  await expect(button(page, 'Open Site')).toBeHidden();
});

test('rows, groups, aggregates, filters and bulk edit follow the formats', async ({
  page,
  account,
  open,
}) => {
  const { work } = await createWork(account.api, someWork);
  const sumOf = (propertyId: string) => ({ propertyId, aggregation: 'sum' }) as const;
  await seedView(account.api, work, ['Trades', 'Task', sumOf('Fee'), 'Client', sumOf('Time')]);
  await open(`/class/${work.id}`);
  await expect(text(page, 'Fee sum €1,520.51')).toBeVisible();
  await expect(text(page, 'Time sum 27:00')).toBeVisible();
  await expect(text(page, '-€19.99')).toHaveCSS('color', 'rgb(220, 38, 38)');
  await expectAccessible(page);

  await inViewSettings(page, async () => {
    await setSlot(page, 0);
    await button(page, 'Add condition').click();
    await choose(page, 'Condition 1', 'has none of');
    await page.getByRole('checkbox', { name: /^Glass,/ }).click();
    await setSlot(page, 3);
    await button(page, 'Add condition').click();
    await button(page, 'Value 1: Choose from Clients').click();
    await button(page, /^Acme Leeds/).click();
    await setSlot(page, 4);
    await button(page, 'Add condition').click();
    await field(page, 'Value 1').fill('45m');
  });
  for (const chip of ['Trades lacks Glass', 'Client = Acme', 'Time > 0:45'])
    await expect(text(page, chip)).toBeVisible();
  await expect.poll(() => rowTitles(page)).toEqual(['Porch', 'Porch']);

  await fromClassMenu(page, 'Select objects');
  await button(page, 'Select all 1').click();
  await button(page, 'Set property').click();
  await choose(page, 'Property', 'Stage');
  await radio(page, 'Quoted').click();
  await answer(page, 'Set');
  const stage = async () =>
    (await account.api.get(`/objects?classId=${work.id}`)).body[0].values[work.ids.Stage];
  await expect.poll(stage).toBe('Quoted');
});

test('a link adds and opens its object, which lists what links to it', async ({ page, account, open }) => {
  const { work, clients } = await createWork(account.api, someWork);
  await account.api.patch(`/properties/${clients.ids.Town}`, { required: true });
  await open(`/class/${work.id}/object/${work.objectIds[2]}`);
  await button(page, 'Open Birch & Co').click();
  const linking = page.getByRole('group', { name: 'Work' }).getByRole('button');
  await expect(linking).toHaveText([/^Window/, /Add/]);
  await button(page, 'Add to Work').click();
  await expect(button(page, 'Client: Birch & Co')).toBeVisible();
  await saveObject(page, { Task: 'Gate' });
  await expect(linking).toHaveText([/^Gate/, /^Window/, /Add/]);

  await linking.first().click();
  await account.api.delete(`/objects/${clients.objectIds[2]}`);
  await button(page, 'Client: Birch & Co (deleted)').click();
  await field(page, 'Search or add').fill('Cedar');
  await answer(page, 'Add “Cedar” to Clients');
  // The new client opens for its required value.
  await saveObject(page, { Town: 'Leeds' });
  await expect(button(page, 'Client: Cedar')).toBeVisible();
  await button(page, 'Save').click();
  const newest = async (classId: string) =>
    (await account.api.get(`/objects?classId=${classId}`)).body.at(-1);
  await expect.poll(async () => (await newest(clients.id)).values[clients.ids.Name]).toBe('Cedar');
  await expect
    .poll(async () => (await newest(work.id)).values[work.ids.Client])
    .toBe((await newest(clients.id)).id);
});
