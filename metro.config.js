const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push("sql");
// Without this, Metro crawls and watches the server's virtual environment.
config.resolver.blockList.push(/[/\\]\.venv[/\\]/);

module.exports = config;
