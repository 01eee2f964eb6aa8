import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '@rowlark/core';
import { API_PATH } from '../../server/webBuild/serviceWorker';
import { mediaApi } from '../support/mediaApi';
import { testPicture } from '../support/mediaHost';
import { startServerWithRoutes, type Route } from '../support/routeList';
import type { TestAccount, TestServer } from '../support/testServer';

const PUBLIC_ROUTES = [
  'GET /info',
  'GET /health',
  'GET /ready',
  'POST /auth/signin',
  'POST /auth/social',
  'GET /auth/deletions/:accountId',
  'GET /auth/social/start',
  'GET /auth/social/callback',
  'POST /auth/social/callback',
  'POST /subscription/app-store-notifications',
];
const SESSION_ENDING = ['POST /auth/signout', 'DELETE /account'];
const PRIVATE_WORD = 'Confidential';
const ODD_VALUES = [
  null,
  -1,
  1e308,
  2 ** 31,
  '',
  '\0\ud800',
  '0000-00-00T00:00:00.000Z',
  '0000-01-01T00:00:00.000Z',
  [[]],
  { ['__proto__']: '\0' },
];

let server: TestServer;
let routes: Route[];
before(async () => void ({ server, routes } = await startServerWithRoutes()));
after(() => server.close());

const nameOf = ({ method, path }: Route) => `${method} ${path}`;
const routesBut = (names: string[]) => routes.filter((route) => !names.includes(nameOf(route)));
const takesBody = ({ method }: Route) => method === 'POST' || method === 'PATCH';

async function send(method: string, path: string, token?: string, body?: string | Buffer, extraHeaders = {}) {
  const headers = {
    'content-type': 'application/json',
    ...(token && { authorization: `Bearer ${token}` }),
    ...extraHeaders,
  };
  const answer = await fetch(server.url + path, { method, headers, body, redirect: 'manual' } as RequestInit);
  return { status: answer.status, text: await answer.text(), headers: answer.headers };
}

/** An account with one record of every kind, and for each route a request that is right for those records. */
async function furnishedAccount() {
  const account = await server.createAccount();
  const { api } = account;
  const {
    id: classId,
    ids,
    objectIds,
  } = await api.createClass(PRIVATE_WORD, { [PRIVATE_WORD]: 'string' }, [[PRIVATE_WORD]]);
  const view = await api.mustPost('/views', { classId, index: 0, name: PRIVATE_WORD });
  const feed = await api.mustPost('/feeds', {
    classId,
    url: `${server.url}/${PRIVATE_WORD}`,
    intervalSec: 60,
    format: 'csv',
    mode: 'append',
  });
  const { key } = (await mediaApi(server, account).upload('picture', await testPicture())).body;

  const stamp = {
    updatedAt: new Date(Date.now() + 1_000).toISOString(),
    createdAt: new Date().toISOString(),
    changeId: 'change',
  };
  const object = { ...stamp, id: objectIds[0], classId, values: { [ids[PRIVATE_WORD]]: 'Changed' } };
  const bodies: Record<string, any> = {
    '/classes': { ...stamp, id: classId, name: 'Changed' },
    '/properties': { ...stamp, id: ids[PRIVATE_WORD], classId, name: 'Changed', type: 'string', order: 0 },
    '/views': { ...view, ...stamp, name: 'Changed' },
    '/feeds': { ...feed, ...stamp, url: server.url },
    '/objects': object,
    '/objects/bulk': { puts: [object], deletes: objectIds, media: [] },
    '/changes': {
      since: 1,
      own: [2],
      batches: [{ kind: 'objects', patches: [{ ...object, id: 'pushed', basedOn: null }], media: [] }],
      transfer: { id: 'transfer', offset: 0, isLast: true },
    },
    '/media': { id: key },
    '/media/retry': { keys: [key] },
    '/auth/signin': { email: account.email, code: '123456' },
    '/auth/social': { code: 'code', verifier: 'v'.repeat(40), mailedCode: '123456' },
    '/subscription': { store: 'appStore', receipt: 'receipt', signedPayload: 'payload' },
  };
  const requestFor = ({ path }: Route) => {
    const resource = bodies[`/${path.split('/')[1]}`];
    return { path: path.replace(/:\w+/, resource?.id), body: bodies[path] ?? resource ?? {} };
  };
  return { account, classId, requestFor };
}

async function everythingOf({ api }: TestAccount) {
  return { ...(await api.get('/changes')).body, serverTime: undefined };
}

/** Copies of `value`, in each of which one part is an odd value. */
function* spoiled(value: any): Generator<unknown> {
  yield* ODD_VALUES;
  if (Array.isArray(value)) for (const first of spoiled(value[0])) yield [first, ...value.slice(1)];
  else if (value && typeof value === 'object')
    for (const key of Object.keys(value))
      for (const part of spoiled(value[key])) yield { ...value, [key]: part };
}

test('without a live token, every route but the public ones answers 401', async () => {
  const { account, requestFor } = await furnishedAccount();
  await account.api.post('/auth/signout');
  assert.deepEqual(
    routes
      .map(nameOf)
      .filter((name) => PUBLIC_ROUTES.includes(name))
      .sort(),
    [...PUBLIC_ROUTES].sort(),
  );
  assert.ok(routesBut(PUBLIC_ROUTES).length > 30);
  for (const route of routesBut(PUBLIC_ROUTES)) {
    for (const token of [undefined, 'made-up', account.token]) {
      const { status, text, headers } = await send(route.method, requestFor(route).path, token);
      assert.deepEqual(
        [status, JSON.parse(text).error.code, headers.get('cache-control')],
        [401, 'unauthorized', 'no-store'],
        nameOf(route),
      );
    }
  }
});

test("another account's ids read nothing and change nothing", async () => {
  const { account: owner, classId, requestFor } = await furnishedAccount();
  const before = await everythingOf(owner);
  for (const route of routesBut(PUBLIC_ROUTES)) {
    const { path, body } = requestFor(route);
    const stranger = await server.createAccount();
    const { status, text } = await send(
      route.method,
      `${path}?classId=${classId}`,
      stranger.token,
      takesBody(route) ? JSON.stringify(body) : undefined,
    );
    assert.ok(
      route.path.includes(':') ? status === 404 : status < 500,
      `${nameOf(route)} answered ${status}`,
    );
    for (const secret of [PRIVATE_WORD, owner.id, owner.email])
      assert.ok(!text.includes(secret), nameOf(route));
  }
  assert.deepEqual(await everythingOf(owner), before);
});

test('a body that is malformed or too large gets a 4xx in the one shape of errors', async () => {
  const { account, requestFor } = await furnishedAccount();
  const tooLarge = gzipSync(Buffer.alloc(LIMITS.objectRequestBytes + 1, ' '), { level: 1 });
  const requests: [string | Buffer | undefined, object?][] = [
    ['{"name":'],
    ['"text"'],
    ['['.repeat(20_000) + ']'.repeat(20_000)],
    [Buffer.from([0xff, 0xfe, 0])],
    ['{}', { 'content-type': 'text/plain' }],
    ['{}', { 'content-type': 'application/json; charset=none' }],
    ['{}', { 'content-encoding': 'gzip' }],
    [tooLarge, { 'content-encoding': 'gzip' }],
  ];
  const bodiless = [...SESSION_ENDING, 'POST /media/:key/link', 'POST /media/:key/retry'];
  for (const route of routesBut(bodiless).filter(takesBody)) {
    for (const [index, [body, headers]] of requests.entries()) {
      const { status, text } = await send(route.method, requestFor(route).path, account.token, body, headers);
      assert.ok(status >= 400 && status < 500, `${nameOf(route)} answered body ${index} with ${status}`);
      assert.deepEqual(Object.keys(JSON.parse(text).error), ['code', 'message']);
    }
  }
});

test('no odd value in any field of a body causes a 500', async () => {
  const failures: string[] = [];
  const tryRoute = async (route: Route) => {
    const { account, requestFor } = await furnishedAccount();
    const { path, body } = requestFor(route);
    for (const odd of spoiled(body)) {
      const { status } = await send(route.method, path, account.token, JSON.stringify(odd));
      if (status >= 500) failures.push(`${nameOf(route)} ${JSON.stringify(odd)}`);
    }
  };
  await Promise.all(routesBut(SESSION_ENDING).filter(takesBody).map(tryRoute));
  assert.deepEqual(failures, []);
});

test('an odd id gets a 4xx, and no odd query causes a 500', async () => {
  const { account, requestFor } = await furnishedAccount();
  const oddTexts = ['%00', '%E0%A4%A', "'%20OR%201=1", '9'.repeat(400)];
  const parameters = [
    'since',
    'after',
    'classId',
    'size',
    'kind',
    'key',
    'state',
    'provider',
    'challenge',
    'returnTo',
  ];
  for (const route of routesBut(SESSION_ENDING)) {
    const statusOf = async (path: string) =>
      (await send(route.method, path, account.token, takesBody(route) ? '{}' : undefined)).status;
    for (const odd of oddTexts) {
      if (route.path.includes(':'))
        assert.match(
          String(await statusOf(route.path.replace(/:\w+/, odd))),
          /^4/,
          `${nameOf(route)} ${odd}`,
        );
      const queries =
        route.method === 'GET' ? parameters.map((name) => `${name}=${odd}`) : [`kind=picture&key=${odd}`];
      const statuses = await Promise.all(
        queries.map((query) => statusOf(`${requestFor(route).path}?${query}`)),
      );
      assert.ok(Math.max(...statuses) < 500, `${nameOf(route)} ${odd}`);
    }
  }
});

test("the web app's service worker leaves every route to the server", () => {
  assert.deepEqual(
    routes.filter(({ path }) => !API_PATH.test(path)),
    [],
  );
});
