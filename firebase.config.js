const { existsSync } = require('node:fs');
const path = require('node:path');

const firebaseFiles = {
  android: path.resolve(__dirname, process.env.GOOGLE_SERVICES_JSON ?? 'google-services.json'),
  ios: path.resolve(__dirname, process.env.GOOGLE_SERVICES_PLIST ?? 'GoogleService-Info.plist'),
};

/** The Firebase plugins fail a prebuild unless both files exist. */
const isFirebaseConfigured = Object.values(firebaseFiles).every(existsSync);

module.exports = { firebaseFiles, isFirebaseConfigured };
