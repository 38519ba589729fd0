const {existsSync} = require('node:fs');
const {join} = require('node:path');

const firebaseFiles = {
  ios: 'ios/GoogleService-Info.plist',
  android: 'android/app/google-services.json',
};

// Firebase fails the native build without its file, so it is left out then.
const firebase = {
  platforms: Object.fromEntries(
    Object.entries(firebaseFiles)
      .filter(([, file]) => !existsSync(join(__dirname, file)))
      .map(([platform]) => [platform, null]),
  ),
};

module.exports = {
  project: {ios: {automaticPodsInstallation: true}},
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
