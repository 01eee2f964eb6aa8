import { optionsOf } from '../support/formattedClasses';
import { mediaApi } from '../support/mediaApi';
import { testPicture } from '../support/mediaHost';
import { button, expect, FAILED_REQUEST, field, test, text } from './fixtures';
import { expectAccessible } from './support/accessibility';
import { expectStored, fillObject, holdStore, saveObject, undo } from './support/entry';
import { radio, seedView } from './support/views';

test('a tin is used up in one tap, every quick tap counts, and a tick is undone', async ({
  page,
  account,
  open,
}) => {
  const { id } = await account.api.createClass(
    'Pantry',
    { Item: 'string', Tins: { kind: 'count' }, Buy: { kind: 'yesNo' } },
    [
      ['Beans', 4],
      ['Soup', 2],
    ],
  );
  await open(`/class/${id}`);
  const tapFiveTimes = (name: string) =>
    button(page, name).evaluate((step: HTMLElement) => [1, 2, 3, 4, 5].forEach(() => step.click()));
  await button(page, 'Decrease Tins of Beans').click();
  await expect(text(page, 'Beans · Tins: 3')).toBeVisible();
  await tapFiveTimes('Increase Tins of Beans');
  await tapFiveTimes('Decrease Tins of Soup');
  await page.getByRole('checkbox', { name: 'Buy of Soup' }).click();
  await expectStored(account, id, [
    ['Beans', 8, null],
    ['Soup', 0, 1],
  ]);
  await expectAccessible(page);
  await undo(page);
  await expectStored(account, id, [
    ['Beans', 8, null],
    ['Soup', 0, null],
  ]);
});

test('a gym set takes two taps and its digits', async ({ page, account, open }) => {
  const gym = await account.api.createClass(
    'Gym',
    { When: 'date', Exercise: { kind: 'choice', options: optionsOf('Squat', 'Row') }, Reps: 'integer' },
    [
      ['2024-03-14T09:30:00.000Z', 'Squat', 12],
      ['2024-03-14T09:40:00.000Z', 'Row', 15],
    ],
  );
  await open(`/class/${gym.id}`);
  await button(page, /^Repeat .*Squat/).click();
  await expect(text(page, 'Last: 12')).toBeVisible();
  await expect(field(page, 'Reps')).toBeFocused();
  await expect.poll(() => page.evaluate('String(getSelection())')).toBe('12');
  await page.keyboard.type('10');
  const beforeSave = new Date().toISOString();
  await button(page, 'Save').click();
  const added = async () => (await account.api.get('/objects')).body[2]?.values;
  await expect.poll(added).toMatchObject({ [gym.ids.Exercise]: 'Squat', [gym.ids.Reps]: 10 });
  expect((await added())[gym.ids.When] >= beforeSave).toBe(true);

  await button(page, 'Add').click();
  await expect(page.getByRole('group', { name: 'Exercise' }).getByRole('radio')).toHaveText(['Squat', 'Row']);
  await radio(page, 'Row').click();
  await expect(text(page, 'Last: 15')).toBeVisible();
  await field(page, 'Time of When').fill('7:15');
  await button(page, 'Yesterday').click();
  await expect(field(page, 'Time of When')).toHaveValue('7:15');
});

test('Repeat in the editor saves the entry first, and a form left open overnight takes the new day', async ({
  page,
  account,
  open,
  consoleGuard,
}) => {
  // The server's clock does not jump, so it asks for the save to be stamped again.
  consoleGuard.allow(FAILED_REQUEST);
  const { id } = await account.api.createClass('Weight', { Day: 'date', Kg: 'double' }, [['2024-03-01', 78]]);
  await page.clock.install({ time: new Date('2024-03-14T23:50:00-04:00') });
  await open(`/class/${id}`);
  await page.getByTestId('object-row').click();
  await fillObject(page, { Kg: '78.2' });
  await button(page, 'Repeat').click();
  await expect(field(page, 'Day')).toHaveValue('Mar 14, 2024');
  await page.clock.setSystemTime(new Date('2024-03-15T07:00:00-04:00'));
  await button(page, 'Save').click();
  await expectStored(account, id, [
    ['2024-03-01', 78.2],
    ['2024-03-15', 78.2],
  ]);
});

test('every form starts with the defaults, and asks for what is required', async ({
  page,
  account,
  open,
}) => {
  const { id, ids } = await account.api.createClass('Expenses', {
    Date: 'date',
    Payee: 'string',
    People: 'integer',
    Amount: 'double',
  });
  await account.api.patch(`/properties/${ids.Payee}`, { default: { kind: 'last' } });
  await account.api.patch(`/properties/${ids.People}`, { default: { kind: 'value', value: 2 } });
  await account.api.patch(`/properties/${ids.Amount}`, { required: true });
  await open(`/class/${id}/new-object`);
  await saveObject(page, { Payee: 'Bakery' });
  await expect(text(page, 'This needs a value.')).toBeVisible();
  const releaseStore = await holdStore(page);
  for (const Amount of ['1', '2', '3']) {
    await expect(field(page, 'Amount')).toBeFocused();
    await page.keyboard.type(Amount);
    await button(page, 'Save and add another').click();
    await expect(text(page, `Required · Last: ${Amount}`)).toBeVisible();
  }
  // Leaving waits for the saves, or Add would reopen the draft of one.
  await button(page, 'Close').click();
  await expect(text(page, 'Required · Last: 3')).toBeVisible();
  await releaseStore();
  await expect(button(page, 'Save and add another')).toBeHidden();
  const day = expect.stringMatching(/^\d{4}-\d\d-\d\d$/);
  await expectStored(
    account,
    id,
    [1, 2, 3].map((amount) => [day, 'Bakery', 2, amount]),
  );
});

test('an object opens on its picture, and steps through its view with nothing lost', async ({
  page,
  server,
  account,
  open,
}) => {
  const cover = (await mediaApi(server, account).upload('picture', await testPicture())).body.key;
  const books = await account.api.createClass(
    'Books',
    { Title: 'string', Pages: 'integer', Cover: 'picture' },
    [
      ['Emma', 474],
      ['Dune', 412, cover],
      ['Elegy', 20],
      ['Kim', 368],
    ],
  );
  await seedView(account.api, books, [
    null,
    'Title',
    { propertyId: 'Pages', filters: [{ op: 'gt', operand: '100' }] },
  ]);
  await open(`/class/${books.id}`);
  await text(page, 'Dune').click();
  await expect(button(page, 'Previous object')).toBeDisabled();
  const [picture, title] = [
    await button(page, 'View Cover').boundingBox(),
    await field(page, 'Title').boundingBox(),
  ];
  expect(picture!.y).toBeLessThan(title!.y);

  await fillObject(page, { Title: 'Zen', Pages: 'many' });
  await button(page, 'Next object').click();
  await expect(text(page, 'Enter a whole number, such as 412.')).toBeVisible();
  await fillObject(page, { Pages: '500' });
  await button(page, 'Next object').click();
  await expect(text(page, '2 of 3 · Books')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Emma');
  await button(page, 'Next object').click();
  await expect(field(page, 'Title')).toHaveValue('Kim');
  await expect(page).toHaveURL(new RegExp(`/object/${books.objectIds[3]}`));
  await expect(button(page, 'Next object')).toBeDisabled();
  await button(page, 'Close').click();
  await expect(button(page, 'Zen, Pages 500')).toBeVisible();
});

test('on a small screen the calendar shows its sixth week', async ({ page, account, open }) => {
  const { id, objectIds } = await account.api.createClass('Days', { Day: 'date' }, [['2024-03-14']]);
  await page.setViewportSize({ width: 320, height: 480 });
  await open(`/class/${id}/object/${objectIds[0]}`);
  await button(page, 'Pick Day from a calendar').click();
  await expect(button(page, 'Mar 31, 2024')).toBeInViewport({ ratio: 0.95 });
});

test('a row that its own count filters out stays under the thumb', async ({ page, account, open }) => {
  const pantry = await account.api.createClass('Pantry', { Item: 'string', Tins: { kind: 'count' } }, [
    ['Beans', 1],
    ['Soup', 1],
  ]);
  await seedView(account.api, pantry, [
    null,
    'Item',
    { propertyId: 'Tins', filters: [{ op: 'lt', operand: '2' }] },
  ]);
  await open(`/class/${pantry.id}`);
  // Each tap goes to the same spot, as soon as the one before it has been saved.
  await button(page, 'Increase Tins of Beans').evaluate(async (step) => {
    const { x, y, width, height } = step.getBoundingClientRect();
    const message = () => /Tins: \d/.exec(document.body.innerText)?.[0];
    for (let taps = 0; taps < 3; taps++) {
      const earlier = message();
      (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
      while (!message() || message() === earlier) await new Promise(requestAnimationFrame);
    }
  });
  await expectStored(account, pantry.id, [
    ['Beans', 4],
    ['Soup', 1],
  ]);
  await expect(text(page, 'Beans')).toBeHidden();
});

test('an open form tells of another unit, and of a number that stars cannot show', async ({
  page,
  account,
  open,
}) => {
  const { id, ids } = await account.api.createClass('Gym', {
    Weight: { kind: 'unit', unit: 'kg' },
    Effort: 'integer',
  });
  await open(`/class/${id}/new-object`);
  await fillObject(page, { Weight: '15', Effort: '12' });
  await account.api.patch(`/properties/${ids.Weight}`, { format: { kind: 'unit', unit: 'lb' } });
  await account.api.patch(`/properties/${ids.Effort}`, { format: { kind: 'rating', max: 5 } });
  await expect(text(page, 'This was changed from kg to lb meanwhile.')).toBeVisible();
  await expect(radio(page, '5 stars')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'You had entered “12”. Choose from 1 to 5 stars.')).toBeVisible();
});

test('Save waits for the object that the picker is adding', async ({ page, account, open }) => {
  const { api } = account;
  const clients = await api.createClass('Clients', { Name: 'string' }, [['Bolt']]);
  const jobs = await api.createClass('Jobs', { Client: { kind: 'link', classId: clients.id } }, [
    clients.objectIds,
  ]);
  await open(`/class/${jobs.id}/object/${jobs.objectIds[0]}`);
  const save = await button(page, 'Save').elementHandle();
  await button(page, 'Client: Bolt').click();
  await field(page, 'Search or add').fill('Crane');
  await button(page, 'Add “Crane” to Clients').evaluate(async (add: HTMLElement, next) => {
    add.click();
    await Promise.resolve();
    (next as HTMLElement).click();
  }, save);
  const clientIds = async () =>
    (await api.get(`/objects?classId=${clients.id}`)).body.map(({ id }: { id: string }) => id);
  await expect.poll(clientIds).toHaveLength(2);
  await expectStored(account, jobs.id, [(await clientIds()).slice(1)]);
});
