import { waitFor } from '@testing-library/react-native';
import { expectText, press, type } from '../gestures';
import { createPhone } from '../renderApp';

test("every kind's settings open, and a choice is saved with a renamed option", async () => {
  const phone = await createPhone();
  const { api } = phone.account;
  const { id, ids } = await api.createClass('Shoes', { Size: 'string' }, [['09'], ['42']]);
  phone.open(`/class/${id}/edit`);
  await press('Type of Size: string');
  for (const [tile, shown] of [
    ['Money', 'US dollar'],
    ['Measure', 'Whole numbers only'],
    ['Rating', '10 stars'],
    ['Duration', 'What do the numbers count?'],
    ['Link', 'Links to'],
    ['Contact', 'E-mail'],
  ]) {
    await press(new RegExp(`^${tile}`), 'radio');
    await expectText(shown);
    await press(/Change$/);
  }
  await press(/^Choice/, 'radio');
  await press('42, 1 object');
  await type('Label', 'Large');
  await press('Apply');
  await press(/^Required/, 'switch');
  await press('Done');
  await press('Save');

  const stored = async () => (await api.get('/objects')).body.map(({ values }) => values[ids.Size]);
  await waitFor(async () => expect(await stored()).toEqual(['09', 'Large']));
  expect((await api.get('/properties')).body).toMatchObject([{ format: { kind: 'choice' }, required: true }]);
});
