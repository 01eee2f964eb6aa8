import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { startTestServer, type TestServer } from '../support/testServer';

const FILES = {
  'index.html': 'The page',
  'sw.js': 'The worker',
  'manifest.webmanifest': '{}',
  '_expo/app-123.js': 'The script',
  '_expo/app-123.js.br': brotliCompressSync('The script'),
};

let webRoot: string;
let server: TestServer;
before(async () => {
  webRoot = await mkdtemp(path.join(tmpdir(), '.rowlark-'));
  await mkdir(path.join(webRoot, '_expo'));
  for (const [name, content] of Object.entries(FILES)) await writeFile(path.join(webRoot, name), content);
  server = await startTestServer({ webRoot });
});
after(() => Promise.all([server.close(), rm(webRoot, { recursive: true })]));

async function get(address: string, headers = {}) {
  const answer = await fetch(server.url + address, { headers });
  return { status: answer.status, text: await answer.text(), headers: Object.fromEntries(answer.headers) };
}

test("each of the app's addresses gives the page, fresh and under a policy that forbids foreign scripts", async () => {
  for (const address of ['/', '/class/abc/export', '/delete-account']) {
    const { text, headers } = await get(address, { accept: 'text/html,*/*;q=0.8' });
    assert.deepEqual([text, headers['cache-control']], ['The page', 'no-cache']);
    assert.match(
      headers['content-security-policy']!,
      /frame-ancestors 'none';.*script-src 'self' 'wasm-unsafe-eval';/,
    );
  }
});

test('the files that keep their name from release to release are never used unchecked', async () => {
  const types = { '/sw.js': /javascript/, '/manifest.webmanifest': /manifest\+json/, '/index.html': /html/ };
  for (const [address, type] of Object.entries(types)) {
    const { status, headers } = await get(address);
    assert.deepEqual([status, headers['cache-control']], [200, 'no-cache']);
    assert.match(headers['content-type']!, type);
  }
});

test('a hashed file is cached for good, and compressed for a browser that takes it', async () => {
  for (const encoding of ['br', undefined]) {
    const { text, headers } = await get('/_expo/app-123.js', { 'accept-encoding': encoding ?? 'identity' });
    assert.deepEqual([text, headers['content-encoding']], ['The script', encoding]);
    assert.match(headers['cache-control']!, /immutable/);
    assert.match(headers['content-type']!, /javascript/);
  }
});

test("a missing file is a 404, and neither it nor an account's data is cached", async () => {
  const { token } = await server.createAccount();
  const answers = [
    await get('/_expo/app-456.js'),
    await get('/classes', { authorization: `Bearer ${token}`, origin: 'https://other.example' }),
  ];
  assert.deepEqual(
    answers.map(({ status, headers }) => [
      status,
      headers['cache-control'],
      headers['access-control-allow-origin'],
    ]),
    [
      [404, 'no-store', undefined],
      [200, 'no-store', undefined],
    ],
  );
});
