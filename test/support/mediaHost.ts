import { readFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import path from 'node:path';
import sharp from 'sharp';
import { listen } from '../../server/http/listen';

export type MediaHost = Awaited<ReturnType<typeof startMediaHost>>;

/** Three seconds of a white square crossing a blue ground, in VP9, which every Chromium plays. */
export const TEST_MOVIE = readFileSync(path.join(__dirname, 'movie.webm'));

/** A JPEG of one colour. */
export function testPicture({ width = 640, height = 480, color = '#2563EB' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

/** A web site on loopback to import from. A path answers 404 until it is given a file or a handler. */
export async function startMediaHost() {
  const contents = new Map<string, Buffer | RequestListener>();
  const requests: string[] = [];
  const answer: RequestListener = (request, response) => {
    requests.push(request.url!);
    const content = contents.get(request.url!.split('?')[0]!);
    if (typeof content === 'function') content(request, response);
    else response.writeHead(content ? 200 : 404, { 'content-length': content?.length ?? 0 }).end(content);
  };
  const { port, close } = await listen(answer, 0, '127.0.0.1');
  return {
    requests,
    url: (pathname: string) => `http://127.0.0.1:${port}${pathname}`,
    serve: (pathname: string, content: Buffer | RequestListener) => void contents.set(pathname, content),
    close,
  };
}
