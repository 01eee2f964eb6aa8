import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { TestServer } from './testServer';

/** A further server on the same database, in a process of its own that a test can kill. */
export async function startServerProcess(
  { context, inbox }: TestServer,
  port = 0,
  nodeOptions: string[] = [],
) {
  const settings = [context.databaseUrl, inbox.smtpUrl, String(port), context.webRoot ?? ''];
  const child = fork(path.join(__dirname, 'serverProcessMain.ts'), settings, {
    execArgv: ['--require', 'tsx/cjs', ...nodeOptions],
  });
  const exited = once(child, 'exit');
  const [chosenPort] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The server ended.'))),
  ]);
  return {
    child,
    port: chosenPort as number,
    url: `http://127.0.0.1:${chosenPort}`,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
