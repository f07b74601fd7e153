const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// expo-sqlite's web build is WebAssembly.
config.resolver.assetExts.push("wasm");
// These are compiled in, and Metro would otherwise reuse those from an earlier build.
config.cacheVersion += JSON.stringify([process.env.EXPO_PUBLIC_BACKEND_URL, process.env.EXPO_PUBLIC_STUDY_CONTACT]);

module.exports = config;
