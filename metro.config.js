const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// Metro applies this package's "browser" and "react-native" fields before its "exports", then warns that the result is
// not exported. The exports alone lead to the same file.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === '@exodus/bytes/utf16.js' ? { ...context, mainFields: ['main'] } : context,
    name,
    platform,
  );

const filesIn = (folder) => readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file));

// A module is loaded when it is first used, so a launch does not wait for screens that are not shown. That makes each
// use of an import a call, which the logic's loops cannot afford. The entry needs its imports in their order.
config.transformer.getTransformOptions = async (entryFiles) => {
  const logicFiles = ['core', 'services'].flatMap((folder) => filesIn(path.join(__dirname, folder)));
  const eager = [...entryFiles, path.join(__dirname, 'registerApp.tsx'), ...logicFiles];
  const blockList = Object.fromEntries(eager.map((file) => [file, true]));
  return { transform: { experimentalImportSupport: true, inlineRequires: { blockList } } };
};

module.exports = config;
