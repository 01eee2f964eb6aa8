import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createWork, someWork } from '../../support/formattedClasses';
import { viewOf } from '../../support/viewFixtures';
import { expectText, press, type } from '../gestures';
import { createPhone } from '../renderApp';

test('each format is entered with a keypad, chips, stars, a switch or a picker', async () => {
  const { account, open } = await createPhone();
  const { work, clients } = await createWork(account.api);
  open(`/class/${work.id}/new-object`);
  await type('Task', 'Porch');
  await press('Client: Choose from Clients');
  await press(/^Birch/);
  await press('Started', 'radio');
  const typed = { Fee: '19.99', Discount: '15', Travel: '12.5', Time: '90' };
  for (const [label, digits] of Object.entries(typed)) {
    expect(screen.getByLabelText(label)).toHaveProp('inputMode', 'decimal');
    await type(label, digits);
  }
  await press('minutes');
  await press('New value for Trades');
  await type('Search or add', 'Slate');
  await press('Add “Slate”');
  await press('4 stars', 'radio');
  await press('Paid', 'switch');
  await press('Save');
  await waitFor(async () => {
    const [porch] = (await account.api.get(`/objects?classId=${work.id}`)).body;
    const [, client, ...others] = Object.values(porch.values);
    expect(client).toBe(clients.objectIds[2]);
    expect(others).toEqual(['Started', 19.99, 0.15, 12.5, 5_400, null, 'Slate', 4, 1]);
  });
});

test('a phone number is handed to the dialler, and a device without one says so', async () => {
  const { account, open } = await createPhone();
  const { clients } = await createWork(account.api, someWork);
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  open(`/class/${clients.id}/object/${clients.objectIds[0]}`);
  await expectText('Porch');
  await press('Call Phone');
  expect(openURL).toHaveBeenCalledWith('tel:+441134960000');
  await expectText('No app on this device opens this.');
});

test('a row shows pills and stars, and ticks and steps in place', async () => {
  const { account, open } = await createPhone();
  const { work } = await createWork(account.api, someWork);
  const { Stage, Trades, Joy, Visits, Paid } = work.ids;
  await account.api.mustPost('/views', {
    classId: work.id,
    index: 0,
    slots: viewOf([Stage, Trades, Joy, Visits, Paid]).slots,
  });
  open(`/class/${work.id}`);
  await press(/^Increase Visits of Glass/);
  await expectText('Window · Visits: 1');
  await press(/^Paid of Glass/, 'checkbox');
  await expectText('Window · Paid: Yes');
});
