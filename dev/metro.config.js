const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The product code is outside this project's root.
config.watchFolders = [path.resolve(__dirname, "..")];
// Without this, Metro crawls and watches the server's virtual environment.
config.resolver.blockList.push(/[/\\]\.venv[/\\]/);
config.resolver.sourceExts.push("sql");
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");

module.exports = config;
