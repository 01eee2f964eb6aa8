import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { dependencies } from './package.json';
import { makeInstallable } from './webBuild/makeInstallable';

const WEB_BUILD = path.join(__dirname, '..', 'dist');
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Bundles our own source, `core/` included. The server's packages stay in node_modules. */
function bundleCommands(): Promise<unknown> {
  return build({
    absWorkingDir: __dirname,
    entryPoints: ['bin/start.ts', 'bin/grant.ts'],
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies).filter((name) => name !== '@rowlark/core'),
    logLevel: 'info',
  });
}

async function compress(file: string): Promise<void> {
  const content = await readFile(file);
  for (const [extension, compressor] of Object.entries(COMPRESSORS))
    await writeFile(`${file}.${extension}`, await compressor(content));
}

async function finishWebBuild(): Promise<void> {
  if (!existsSync(path.join(WEB_BUILD, 'sw.js'))) await makeInstallable(WEB_BUILD);
  const files = await readdir(WEB_BUILD, { recursive: true });
  await Promise.all(
    files.filter((file) => /\.(js|wasm|ttf)$/.test(file)).map((file) => compress(path.join(WEB_BUILD, file))),
  );
}

void Promise.all([bundleCommands(), existsSync(WEB_BUILD) && finishWebBuild()]);
