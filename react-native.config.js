const {existsSync} = require('node:fs');
const {join} = require('node:path');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase fails the build without its configuration file, so it is linked only
// on a platform that has one.
const unlinkedPlatforms = Object.fromEntries(
  Object.entries(FIREBASE_FILES)
    .filter(([, path]) => !existsSync(join(__dirname, path)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': {platforms: unlinkedPlatforms},
    '@react-native-firebase/crashlytics': {platforms: unlinkedPlatforms},
  },
};
