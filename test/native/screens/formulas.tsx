import { screen, waitFor } from '@testing-library/react-native';
import { expectText, press, type } from '../gestures';
import { createPhone } from '../renderApp';

async function withLedger() {
  const phone = await createPhone();
  const ledger = await phone.account.api.createClass(
    'Ledger',
    { Day: 'date', Amount: 'double', Balance: 'string' },
    [
      ['2024-03-01', 10],
      ['2024-03-02', -2.5],
    ],
  );
  return { ...phone, ledger };
}

test('a formula is picked from the offers, changed with keys and saved', async () => {
  const { account, open, ledger } = await withLedger();
  open(`/class/${ledger.id}/edit`);
  await press(/^Type of Balance/);
  await press(/^Calculated/);
  await press(/Running total of Amount/, 'radio');
  await screen.findByLabelText('In the order of: Day');
  await press('Insert ×');
  await press('Insert Day');
  await expectText('A number belongs here, not [Day].');
  await press('Delete the last part');
  await press('Insert Amount');
  await screen.findByLabelText('Mar 2, 2024: -18.75');
  for (const name of ['Done', 'Done', 'Save']) await press(name);
  await waitFor(async () =>
    expect((await account.api.get(`/properties/${ledger.ids.Balance}`)).body).toMatchObject({
      type: 'double',
      formula: 'RUNNINGSUM([Amount], [Day]) × [Amount]',
    }),
  );
});

test('the Object editor shows a result as it is typed', async () => {
  const { account, open, ledger } = await withLedger();
  await account.api.patch(`/properties/${ledger.ids.Balance}`, { formula: 'RUNNINGSUM([Amount], [Day])' });
  open(`/class/${ledger.id}/new-object`);
  await type('Amount', '4');
  await screen.findByLabelText('Balance: 11.5');
});
