import { once } from 'node:events';
import { createServer } from '../server/createServer';
import { listen } from '../server/http/listen';
import { spawnExpo } from './expoCli';
import { buildFirstBundle } from './firstBundle';
import { portsBeside } from './ports';
import { ensureDatabase } from './server/database';
import { inboxPage, startMailInbox } from './server/mailInbox';
import { startOpenIdProvider } from './server/openIdProvider';
import { SAMPLE_EMAIL, seedSampleAccount } from './server/sampleAccount';
import { sampleFeedsApp } from './server/sampleFeeds';
import { devServices } from './server/services';

async function runUntilStopped(): Promise<void> {
  const ports = portsBeside(Number(process.env.PORT ?? 8081));
  const databaseUrl = await ensureDatabase('rowlark_dev');
  const inbox = await startMailInbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const provider = await startOpenIdProvider();
  const server = await createServer({
    ...devServices(databaseUrl, inbox.smtpUrl),
    allowedOrigins: [new RegExp(`^(http|exp)://[^/]+:${ports.expo}$`)],
    signInProviders: provider.signInProviders,
  });
  await seedSampleAccount(server.context, `http://localhost:${ports.feeds}`);
  // The API and the feeds listen on every interface, so that a phone on the same network reaches them.
  const listeners = [
    await listen(server.app, ports.api),
    await listen(sampleFeedsApp(), ports.feeds),
    await listen(inboxPage(inbox), ports.inbox, '127.0.0.1'),
  ];

  console.log(`
Rowlark
  App    http://localhost:${ports.expo}
  API    http://localhost:${ports.api}
  Inbox  http://127.0.0.1:${ports.inbox}
  Feeds  http://localhost:${ports.feeds}
Sign in as ${SAMPLE_EMAIL} for sample data, or with any other address. The code appears here and in the inbox.
`);

  const expo = spawnExpo('start', '--port', String(ports.expo), 'dev');
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  void buildFirstBundle(`http://localhost:${ports.expo}`);
  const [exitCode] = await once(expo, 'exit');
  for (const part of [...listeners, server, inbox, provider]) await part.close();
  process.exit(exitCode);
}

runUntilStopped().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE' ? `${error.message}\nSet PORT to use other ports.` : error.message,
  );
  process.exit(1);
});
