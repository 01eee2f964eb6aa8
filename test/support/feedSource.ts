import type { IncomingMessage, ServerResponse } from 'node:http';
import { listen } from '../../server/http/listen';

/** Text is sent as it is and anything else as JSON. A function writes the answer itself. */
type Answer = string | object | ((response: ServerResponse) => void);

export type FeedSource = Awaited<ReturnType<typeof startFeedSource>>;

export const failWith = (status: number) => (response: ServerResponse) =>
  void response.writeHead(status).end();

/** A feed's host on loopback. It records every request, and allows caching as many real ones do. */
export async function startFeedSource() {
  const requests: Pick<IncomingMessage, 'method' | 'url' | 'headers'>[] = [];
  let answers: Answer[] = [[]];
  const listener = await listen(
    ({ method, url, headers }, response) => {
      requests.push({ method, url, headers });
      response.setHeader('Access-Control-Allow-Origin', '*').setHeader('Cache-Control', 'max-age=600');
      const answer = answers.length > 1 ? answers.shift() : answers[0];
      if (typeof answer === 'function') answer(response);
      else response.end(typeof answer === 'string' ? answer : JSON.stringify(answer));
    },
    0,
    '127.0.0.1',
  );
  return {
    url: `http://127.0.0.1:${listener.port}/data`,
    requests,
    answerWith: (next: Answer) => void (answers = [next]),
    /** The last one stays. */
    answerInTurn: (...next: Answer[]) => void (answers = next),
    close: listener.close,
  };
}
