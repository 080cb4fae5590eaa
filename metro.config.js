const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

config.resolver.sourceExts.push('sql');
// SQLite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = withNativewind(config, { disableTypeScriptGeneration: true });
