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

module.exports = config;
