import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './expoCli';

const PLATFORMS = ['web', 'ios', 'android'];
const NOT_FOR_RELEASE = /^\/?(dev|test|bench|server)\//;

function bundledFiles(folder: string): string[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) => (JSON.parse(readFileSync(path.join(folder, name), 'utf8')) as { sources: string[] }).sources,
    );
}

/** Bundles the release entry for every platform, and reads the source maps to see what went in. */
async function checkBundles(output: string): Promise<void> {
  // Hermes's compiler is not shipped for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo('export', '--source-maps', '--output-dir', output, ...bytecode);
  for (const platform of PLATFORMS) {
    const files = bundledFiles(path.join(output, '_expo', 'static', 'js', platform));
    const strays = files.filter((file) => NOT_FOR_RELEASE.test(file));
    if (!files.some((file) => /^\/?features\//.test(file)))
      throw new Error(`The ${platform} bundle lacks the app.`);
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
    // victory-native accepts newer parts than fit together, and each older one then brings a core of its own.
    if (files.some((file) => /victory-[\w-]+\/node_modules\/victory-/.test(file)))
      throw new Error("Victory is bundled twice. Lock every victory-* package at victory-native's version.");
    console.log(`${platform}: ${files.length} files, none from dev/, test/, bench/ or server/`);
  }
}

const output = mkdtempSync(path.join(tmpdir(), 'rowlark-bundles-'));
void checkBundles(output).finally(() => rmSync(output, { recursive: true }));
