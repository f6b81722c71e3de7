const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite in the browser is WebAssembly.
config.resolver.assetExts.push('wasm');

/** The build for tests and the demo talks to the stand-in, and installs no service worker. */
const standIns = new Map(
  [
    ['src/platform/spotify/service.ts', 'tools/spotify-stand-in/service.ts'],
    ['src/platform/offline.web.ts', 'src/platform/offline.ts'],
  ].map((files) => files.map((file) => path.join(__dirname, file))),
);

config.resolver.resolveRequest = (context, name, platform) => {
  // music-metadata imports file-type, whose regular expressions Hermes cannot compile.
  if (name === 'file-type') {
    return { type: 'sourceFile', filePath: require.resolve('./src/core/library/tags/fileType.ts') };
  }
  const resolved = context.resolveRequest(context, name, platform);
  const standIn = process.env.SPOTIFY_STAND_IN === '1' && standIns.get(resolved.filePath);
  return standIn ? { ...resolved, filePath: standIn } : resolved;
};

// The Client ID is written into the code, so a build must not reuse what another one cached.
config.cacheVersion = process.env.EXPO_PUBLIC_SPOTIFY_CLIENT_ID ?? '';

module.exports = config;
