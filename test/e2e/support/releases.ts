import { appendFile, cp, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { makeInstallable } from '../../../server/webBuild/makeInstallable';
import { startTestServer } from '../../support/testServer';
import { WEB_BUILD } from '../../support/webBuild';

/** A server whose web app is finished as a release is, from the suite's own build. */
export async function startReleaseSite() {
  const webRoot = await mkdtemp(path.join(tmpdir(), 'rowlark-release-'));
  const page = path.join(webRoot, 'index.html');

  /** Replaces every file. The bundle gets a name of its own, and writes `name` into the page's `data-release`. */
  async function publish(name: string) {
    await rm(webRoot, { recursive: true });
    await cp(WEB_BUILD, webRoot, { recursive: true });
    const html = await readFile(page, 'utf8');
    const bundle = /\/_expo\/[^"]+\.js/.exec(html)![0];
    const renamed = bundle.replace('.js', `-${name}.js`);
    await rename(webRoot + bundle, webRoot + renamed);
    await appendFile(webRoot + renamed, `\ndocument.documentElement.dataset.release = '${name}';`);
    await writeFile(page, html.replace(bundle, renamed));
    await makeInstallable(webRoot);
  }

  await publish('first');
  const server = await startTestServer({ webRoot });
  return { server, publish, close: () => Promise.all([server.close(), rm(webRoot, { recursive: true })]) };
}
