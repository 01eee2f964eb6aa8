import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { expo as app } from '../../app.json';
import { writeServiceWorker } from './serviceWorker';

const ASSETS = path.join(__dirname, '..', '..', 'assets');

// The full square is for systems that cut their own shape from it, and the logo has its corners rounded.
const ICONS = [
  { src: '/icons/192.png', size: 192, from: 'logo.png', purpose: 'any' },
  { src: '/icons/512.png', size: 512, from: 'logo.png', purpose: 'any' },
  { src: '/icons/maskable.png', size: 512, from: 'icon.png', purpose: 'maskable' },
];
const APPLE_ICON = { src: '/icons/apple-touch.png', size: 180, from: 'icon.png' };

const MANIFEST = {
  id: '/',
  name: app.name,
  short_name: app.name,
  description: app.web.description,
  start_url: '/',
  display: 'standalone',
  theme_color: app.web.themeColor,
  background_color: app.web.backgroundColor,
  icons: ICONS.map(({ src, size, purpose }) => ({
    src,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose,
  })),
};

const HEAD_TAGS = `
<link rel="manifest" href="/manifest.webmanifest" />
<link rel="apple-touch-icon" href="${APPLE_ICON.src}" />
<meta name="mobile-web-app-capable" content="yes" />
<meta name="apple-mobile-web-app-capable" content="yes" />
<meta name="apple-mobile-web-app-title" content="${app.name}" />
<meta name="apple-mobile-web-app-status-bar-style" content="default" />
<script src="/register.js" defer></script>
`;

// A file of its own, since the content policy allows no script in the page. Registering fails if the connection
// drops, and the next visit tries again.
const REGISTRATION =
  "addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(() => {}));\n";

async function addTags(page: string): Promise<void> {
  const html = (await readFile(page, 'utf8'))
    // Without this, iOS does not tell the page where the home bar is.
    .replace(/(<meta name="viewport" content="[^"]*)/, '$1, viewport-fit=cover')
    .replace('</head>', `${HEAD_TAGS}</head>`);
  await writeFile(page, html);
}

/** Turns a fresh web export into an app that can be put on a home screen and opens offline. */
export async function makeInstallable(root: string): Promise<void> {
  await mkdir(path.join(root, 'icons'));
  for (const { src, size, from } of [...ICONS, APPLE_ICON])
    await sharp(path.join(ASSETS, from)).resize(size).toFile(path.join(root, src));
  await writeFile(path.join(root, 'manifest.webmanifest'), JSON.stringify(MANIFEST));
  await writeFile(path.join(root, 'register.js'), REGISTRATION);
  await addTags(path.join(root, 'index.html'));
  await writeServiceWorker(root);
}
