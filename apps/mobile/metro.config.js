const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite ships its browser build as WebAssembly.
config.resolver.assetExts.push('wasm');
// The DSN is written into the code as it is compiled, and Metro's cache would otherwise keep the last build's.
config.cacheVersion += process.env.EXPO_PUBLIC_SENTRY_DSN ?? '';

module.exports = config;
