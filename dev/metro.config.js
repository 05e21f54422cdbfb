const { readdirSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const UNWATCHED_NAME = /^(\..*|node_modules|android|build|dist)$/;

const config = getDefaultConfig(__dirname);
const rootDirectory = path.dirname(__dirname);

// The app's source lies outside this project root, where Metro would not see edits.
config.watchFolders = readdirSync(rootDirectory, { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && !UNWATCHED_NAME.test(entry.name))
  .map((entry) => path.join(rootDirectory, entry.name));

module.exports = config;
