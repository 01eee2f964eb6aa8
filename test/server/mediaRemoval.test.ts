import assert from 'node:assert/strict';
import { mkdir, utimes } from 'node:fs/promises';
import type { ServerResponse } from 'node:http';
import path from 'node:path';
import { after, before, test } from 'node:test';
import {
  DAY_MS,
  mediaKeyForUrl,
  NEUTRAL_NOTATION,
  newConversion,
  retype,
  type PropertyType,
} from '@rowlark/core';
import { removeUnusedMedia } from '../../server/media/sweep';
import { eraseExpiredRecords } from '../../server/records/expiry';
import { eventually } from '../support/eventually';
import { createMediaUser } from '../support/mediaApi';
import { startMediaHost, TEST_MOVIE, type MediaHost } from '../support/mediaHost';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let host: MediaHost;
let clockLead = 0;
before(async () => {
  server = await startTestServer({ now: () => Date.now() + clockLead });
  host = await startMediaHost();
  host.serve('/a.webm', TEST_MOVIE);
});
after(async () => {
  await server.close();
  await host.close();
});

/** Runs the chores now, and again after so many days. */
async function passDays(days: number) {
  for (const lead of [0, days * DAY_MS]) {
    clockLead += lead;
    await eraseExpiredRecords(server.context);
    await removeUnusedMedia(server.context);
  }
}

async function userWithClip() {
  const user = await createMediaUser(server);
  await server.setPlan(user.id, 't99', 1_000);
  const { key } = (await user.upload('movie', TEST_MOVIE)).body;
  const { ids, objectIds } = await user.api.createClass('Clips', { Clip: 'movie', Link: 'string' }, [
    [key, host.url('/a.webm')],
  ]);
  return {
    ...user,
    key,
    ids,
    object: `/objects/${objectIds[0]}`,
    async changeType(propertyId: string, type: PropertyType) {
      const property = (await user.api.get(`/properties/${propertyId}`)).body;
      const change = retype(property, { type }, newConversion(NEUTRAL_NOTATION));
      assert.equal((await user.api.patch(`/properties/${propertyId}`, change)).status, 200);
    },
  };
}

test('a file goes after 30 days in which nothing referred to it, counted from the last reference', async () => {
  const { api, object, ids, key, onDisk, get } = await userWithClip();
  const setClip = (value: string | null) => api.patch(object, { values: { [ids.Clip]: value } });
  await passDays(100);
  await setClip(null);
  await passDays(29);
  await setClip(key);
  await passDays(0);
  await setClip(null);
  await passDays(29);
  assert.deepEqual(await onDisk(), [key]);

  await passDays(2);
  assert.deepEqual(await onDisk(), []);
  assert.equal((await get(key)).status, 404);
});

for (const deleted of ['object', 'property', 'class']) {
  test(`a deleted ${deleted} keeps its file until it is erased, and for 30 days more`, async () => {
    const { api, object, ids, key, onDisk } = await userWithClip();
    const { classId } = (await api.get(object)).body;
    await api.delete({ object, property: `/properties/${ids.Clip}`, class: `/classes/${classId}` }[deleted]!);
    await passDays(31);
    await passDays(29);
    assert.deepEqual(await onDisk(), [key]);
    await passDays(2);
    assert.deepEqual(await onDisk(), []);
  });
}

test('changes of type keep the files that they show, and those that undoing them would', async () => {
  const { api, ids, key, changeType, settled, onDisk } = await userWithClip();
  const source = { kind: 'movie', sourceUrl: host.url('/a.webm') } as const;
  await changeType(ids.Clip, 'integer');
  await changeType(ids.Link, 'movie');
  await api.mustPost('/objects/bulk', { media: [source] });
  await settled(mediaKeyForUrl(source));
  await passDays(100);
  assert.deepEqual(await onDisk(), [key, mediaKeyForUrl(source)]);
});

test('a URL that a change of type made a movie is downloaded even if no device asked for it', async () => {
  const { api, object, ids, changeType, settled } = await userWithClip();
  await changeType(ids.Link, 'movie');
  await passDays(0);
  assert.equal((await settled((await api.get(object)).body.values[ids.Link])).status, 'stored');
});

test('a file is kept when its reference is one among thousands', async () => {
  const { api, object, ids, key, upload, onDisk } = await userWithClip();
  const other = (await upload('movie', TEST_MOVIE)).body.key;
  const types = Object.fromEntries(Array.from({ length: 50 }, (_, i) => [`Clip ${i}`, 'movie' as const]));
  const rows = Array.from({ length: 61 }, (_, i) => (i === 30 ? [key] : new Array(50).fill(other)));
  await api.createClass('Reels', types, rows);
  await api.patch(object, { values: { [ids.Clip]: null } });
  await passDays(31);
  assert.deepEqual((await onDisk()).sort(), [key, other].sort());
});

test('what a killed process left half written goes after a day', async () => {
  const { onDisk } = await createMediaUser(server);
  const folder = path.join(server.context.media.directory, 'incoming', 'abandoned');
  await mkdir(folder, { recursive: true });
  await passDays(0);
  assert.deepEqual(await onDisk(), ['abandoned']);
  await utimes(folder, 0, 0);
  await passDays(0);
  assert.deepEqual(await onDisk(), []);
});

test('deleting an account removes its files and jobs, a download under way included', async () => {
  const [user, other] = [await userWithClip(), await userWithClip()];
  const held: ServerResponse[] = [];
  host.serve('/slow.webm', (_request, response) => held.push(response));
  await user.importUrls(
    'movie',
    Array.from({ length: 9 }, (_, n) => host.url(`/slow.webm?${n}`)),
  );
  await eventually(() => held.length === 3);

  assert.equal((await user.api.delete('/account')).status, 204);
  assert.deepEqual(await user.onDisk(), []);
  for (const response of held) response.end(TEST_MOVIE);
  const running = 'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL OR starts_with(key, $1)';
  await eventually(async () => (await server.context.pool.query(running, [user.id])).rowCount === 0);
  assert.deepEqual([await user.onDisk(), await other.onDisk(), held.length], [[], [other.key], 3]);
});
