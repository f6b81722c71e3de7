const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite in the browser is WebAssembly.
config.resolver.assetExts.push('wasm');

// music-metadata imports file-type, whose regular expressions Hermes cannot compile.
config.resolver.resolveRequest = (context, name, platform) =>
  name === 'file-type'
    ? { type: 'sourceFile', filePath: require.resolve('./src/core/library/tags/fileType.ts') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
