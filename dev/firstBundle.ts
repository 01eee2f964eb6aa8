import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_MS = 250;

async function fetchPage(appUrl: string): Promise<string> {
  for (;;) {
    const answer = await fetch(appUrl, { headers: { accept: 'text/html' } }).catch(() => undefined);
    if (answer) return answer.text();
    await sleep(RETRY_MS);
  }
}

/** Metro builds nothing until it is asked, so this asks for what a browser would, as soon as Expo listens. */
export async function buildFirstBundle(appUrl: string): Promise<void> {
  const startedAt = Date.now();
  console.log(
    'Building the app. The first time takes a few minutes, and the page is blank until it is done.',
  );
  try {
    const script = /<script src="([^"]+)"/.exec(await fetchPage(appUrl))?.[1];
    if (!script) throw new Error("Expo's page names no bundle.");
    const bundle = await fetch(new URL(script.replaceAll('&amp;', '&'), appUrl));
    await bundle.arrayBuffer();
    if (!bundle.ok) throw new Error("See Expo's messages above.");
    console.log(`\nThe app is ready after ${Math.round((Date.now() - startedAt) / 1_000)} s: ${appUrl}\n`);
  } catch (error) {
    console.error(
      `The first build did not finish. ${(error as Error).message} Opening ${appUrl} tries again.`,
    );
  }
}
