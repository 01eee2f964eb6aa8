import type { ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '@rowlark/core';
import { createManualClock } from '../../test/support/feedDevice';
import { failWith, startFeedSource, type FeedSource } from '../../test/support/feedSource';
import { fetchReply } from './fetchReply';

let source: FeedSource;
const clock = createManualClock();
const fetchOnce = () => fetchReply(source.url, new AbortController().signal, clock);

beforeAll(async () => void (source = await startFeedSource()));
afterAll(() => source.close());

test('a reply arrives as its bytes', async () => {
  source.answerWith('123');
  expect(await fetchOnce()).toEqual({ body: Uint8Array.from([49, 50, 51]) });
});

test('an error status and a dropped connection are failures', async () => {
  source.answerWith(failWith(429));
  expect(await fetchOnce()).toEqual({ failure: { code: 'http', status: 429 } });
  source.answerWith((response: ServerResponse) => response.destroy());
  expect(await fetchOnce()).toEqual({ failure: { code: 'unreachable' } });
});

test('15 seconds end even a reply that keeps trickling in', async () => {
  const answering = new Promise<ServerResponse>((resolve) => source.answerWith(resolve));
  const onReply = jest.fn();
  const reply = fetchOnce().then(onReply);
  const response = await answering;
  for (let second = 0; second < 15; second++) {
    expect(onReply).not.toHaveBeenCalled();
    response.write(' ');
    await clock.pass(1);
  }
  await reply;
  expect(onReply).toHaveBeenCalledWith({ failure: { code: 'timeout' } });
});

describe('10 MB', () => {
  const tooMuch = Buffer.alloc(LIMITS.feedReplyBytes + 1, ' ');

  test('are taken', async () => {
    source.answerWith((response: ServerResponse) => response.end(tooMuch.subarray(1)));
    expect((await fetchOnce()).failure).toBeUndefined();
  });

  test.each<[string, (response: ServerResponse) => void]>([
    ['is only announced', (response) => response.writeHead(200, { 'Content-Length': 1e9 }).write('[')],
    ['never ends', (response) => response.write(tooMuch)],
    [
      'is compressed',
      (response) => response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(tooMuch)),
    ],
  ])('and more is refused where it %s', async (_name, answer) => {
    source.answerWith(answer);
    expect(await fetchOnce()).toEqual({ failure: { code: 'tooLarge' } });
  });
});
