const { existsSync } = require("node:fs");
const path = require("node:path");

const FIREBASE_FILES = { ios: "./GoogleService-Info.plist", android: "./google-services.json" };

// The Firebase config plugins modify both native projects, so each needs both files.
const hasFirebaseFiles = Object.values(FIREBASE_FILES).every((file) =>
  existsSync(path.join(__dirname, file)),
);

module.exports = { FIREBASE_FILES, hasFirebaseFiles };
