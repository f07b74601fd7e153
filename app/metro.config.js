const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// expo-sqlite's web build is WebAssembly.
config.resolver.assetExts.push("wasm");
// The address is compiled in, and Metro would otherwise reuse the one from an earlier build.
config.cacheVersion += process.env.EXPO_PUBLIC_BACKEND_URL ?? "";

module.exports = config;
