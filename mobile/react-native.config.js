const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasFirebase = existsSync(join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  // Crashlytics' symbol upload fails the iOS build when Firebase has no config file.
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
