const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The product code is outside this project's root.
config.watchFolders = [path.resolve(__dirname, "..")];
// Without this, Metro crawls and watches the server's virtual environment.
config.resolver.blockList.push(/[/\\]\.venv[/\\]/);
config.resolver.sourceExts.push("sql");
// The browser preview loads expo-sqlite as WebAssembly, and a web font.
config.resolver.assetExts.push("wasm", "woff2");

module.exports = config;
