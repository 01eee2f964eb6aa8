import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SAMPLE_EMAIL, seedSampleAccount } from '../../dev/server/sampleAccount';
import { findOrCreateAccount } from '../../server/accounts/queries';
import { startSession } from '../../server/auth/sessions';
import { apiClient } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

test('the sample account has every template, with objects, answers, formulas and pictures', async () => {
  const server = await startTestServer();
  after(() => server.close());
  const { pool } = server.context;
  await seedSampleAccount(server.context, server.url);
  const { profile } = await findOrCreateAccount(pool, SAMPLE_EMAIL);
  const api = apiClient(server.backend, await startSession(pool, profile.id));

  const classes = (await api.get('/classes')).body.filter(({ answer }) => answer);
  const filled = new Set((await api.get('/objects')).body.map(({ classId }) => classId));
  assert.equal(classes.filter(({ id }) => filled.has(id)).length, 11);
  const formulas = (await api.get('/properties')).body.map(({ formula }) => formula);
  assert.ok(formulas.includes('SUM([Hours].[Pay])'));
  const { rows } = await pool.query('SELECT status, count(*)::int FROM media_assets GROUP BY status');
  assert.deepEqual(rows, [{ status: 'stored', count: 34 }]);
});
