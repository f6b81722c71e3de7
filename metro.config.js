const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite in the browser is WebAssembly.
config.resolver.assetExts.push('wasm');

// music-metadata imports file-type, whose regular expressions Hermes cannot compile.
config.resolver.resolveRequest = (context, name, platform) =>
  name === 'file-type'
    ? { type: 'sourceFile', filePath: require.resolve('./src/core/library/tags/fileType.ts') }
    : context.resolveRequest(context, name, platform);

// These values are written into the code, so a release must not reuse what another build cached.
config.cacheVersion = ['EXPO_PUBLIC_SPOTIFY_STAND_IN', 'EXPO_PUBLIC_SPOTIFY_CLIENT_ID']
  .map((name) => process.env[name] ?? '')
  .join();

module.exports = config;
