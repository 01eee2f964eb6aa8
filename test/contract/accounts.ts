import assert from 'node:assert/strict';
import { test } from 'node:test';
import { freshEmail } from '../support/accounts';
import { apiClient } from '../support/apiClient';
import { type Scene } from './scene';

/** Signing in, and keeping accounts apart. */
export function testAccounts({ getServer, withBooks }: Scene) {
  test('a mailed code signs in once, and signing out ends the session', async () => {
    const { backend, codeFor } = getServer();
    const [anonymous, email] = [apiClient(backend), freshEmail()];
    assert.equal((await anonymous.post('/auth/signin', { email })).status, 202);
    const code = codeFor(email);
    const { body } = await anonymous.post('/auth/signin', { email, code });
    assert.deepEqual([body.profile.email, body.profile.tier], [email, 'none']);
    assert.equal((await anonymous.post('/auth/signin', { email, code })).body.error.code, 'wrongCode');
    const api = apiClient(backend, body.token);
    assert.deepEqual((await api.get('/classes')).body, []);
    assert.equal((await api.post('/auth/signout')).status, 204);
    assert.equal((await api.get('/classes')).status, 401);
  });

  test('another account sees nothing, and can use the same ids without touching the first', async () => {
    const { books, listed, book, first } = await withBooks();
    const other = apiClient(getServer().backend, (await getServer().createAccount()).token);
    assert.deepEqual((await other.get('/changes')).body.objects, []);
    assert.equal((await other.delete(`/objects/${first}`)).status, 404);
    assert.equal((await other.post('/objects', { id: first, ...book('Theirs') })).status, 404);
    assert.equal(
      (await other.post('/classes', { id: books.id, name: 'Theirs', presence: 'erased' })).status,
      200,
    );
    assert.deepEqual(await listed(), [['Dune', 412]]);
  });
}
