import { screen } from '@testing-library/react-native';
import { expectText, moveAppTo, press, type } from '../gestures';
import { createPhone } from '../renderApp';

test('History shows a conflict and an entry with its values, and Undo takes Keep both back', async () => {
  const { account, server, open } = await createPhone();
  const { id, ids, objectIds } = await account.api.createClass(
    'Books',
    { Title: 'string', Pages: 'integer' },
    [['Dune', 412]],
  );
  open(`/class/${id}`);
  await press(/^Dune/);
  await type('Pages', '500');
  server.interfere({ pushing: 'objects', loses: 'request', times: Infinity });
  await press('Save');
  await screen.findByLabelText(/^Dune.*500/);
  await account.api.patch(`/objects/${objectIds[0]}`, {
    values: { [ids.Title]: 'Dune I' },
    updatedAt: new Date(Date.now() + 30_000).toISOString(),
  });
  server.stopInterfering();
  moveAppTo('background');
  moveAppTo('active');

  await press('Review 1 conflict');
  await expectText('Dune I was changed on two devices');
  await press('Keep both');
  await expectText('Both changes are kept');
  await press(/^Edited Dune I/);
  await expectText('412');
  await press('Undo');
  expect(await screen.findAllByText('Undone')).not.toEqual([]);
});
