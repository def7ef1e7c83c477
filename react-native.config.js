const { loadProjectEnv } = require('@expo/env');

// Gradle and CocoaPods evaluate this file without the Expo CLI, which would load .env.
loadProjectEnv(__dirname, { silent: true });

const UNLINKED = { platforms: { android: null, ios: null } };

// Firebase's native modules fail to build or start without its configuration files.
module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_JSON
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
