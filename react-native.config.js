const { hasFirebaseFiles } = require("./firebase-files");

const UNLINKED = { platforms: { ios: null, android: null } };

// Firebase's native modules fail at launch without their configuration files.
module.exports = {
  dependencies: hasFirebaseFiles
    ? {}
    : { "@react-native-firebase/app": UNLINKED, "@react-native-firebase/crashlytics": UNLINKED },
};
