const { isFirebaseConfigured } = require('./firebase.config');

const unlinked = { platforms: { ios: null, android: null } };

// Autolinking alone adds a build step that needs the Firebase files.
module.exports = {
  dependencies: isFirebaseConfigured
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
