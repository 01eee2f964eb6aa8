import assert from 'node:assert/strict';
import { test } from 'node:test';
import { standInPurchase } from '../../dev/billing/standIn';
import { startSession } from '../../server/auth/sessions';
import { apiClient } from '../support/apiClient';
import { databaseText } from '../support/databaseText';
import { eventually } from '../support/eventually';
import { mediaApi } from '../support/mediaApi';
import { startMediaHost, testPicture } from '../support/mediaHost';
import { startTestServer } from '../support/testServer';

test("deleting an account removes every row, file and token of it, and nothing of another's", async (t) => {
  const [server, host] = await Promise.all([startTestServer(), startMediaHost()]);
  t.after(() => Promise.all([server.close(), host.close()]));
  host.serve('/cover.jpg', await testPicture());

  async function furnishedAccount() {
    const account = await server.createAccount('none');
    const media = mediaApi(server, account);
    await account.api.mustPost('/subscription/verify', {
      store: 'appStore',
      receipt: standInPurchase('t99', account.id).receipt,
    });
    await account.api.mustPost('/auth/signin', { email: account.email });
    await media.upload('picture', await testPicture());
    await media.settled((await media.importUrls('picture', [host.url('/cover.jpg')]))[0]!);
    return { ...account, media, otherToken: await startSession(server.context.pool, account.id) };
  }
  const rowsOf = async ({ id, email }: { id: string; email: string }) =>
    (await databaseText(server)).split('\n').filter((row) => row.includes(id) || row.includes(email));

  const [staying, leaving] = [await furnishedAccount(), await furnishedAccount()];
  await apiClient(server.backend, staying.otherToken).post('/auth/signout');
  const stayingRows = await rowsOf(staying);
  assert.ok((await rowsOf(leaving)).length >= 10);

  assert.equal((await leaving.api.delete('/account')).status, 204);
  assert.deepEqual(await leaving.media.onDisk(), []);
  for (const token of [leaving.token, leaving.otherToken, staying.otherToken]) {
    const { status, body } = await apiClient(server.backend, token).get('/changes');
    assert.deepEqual([status, Boolean(body.accountDeleted)], [401, token !== staying.otherToken]);
  }
  for (const { id } of [leaving, staying]) {
    const { body } = await apiClient(server.backend).get(`/auth/deletions/${id}`);
    assert.deepEqual(body, { accountDeleted: id === leaving.id });
  }
  // The last row to go is the job that makes sure of the files.
  await eventually(async () => (await rowsOf(leaving)).length === 0);
  assert.deepEqual(await rowsOf(staying), stayingRows);
  assert.equal((await staying.media.onDisk()).length, 2);
});
