const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod ships `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // The root .env also holds the server's secrets: only API_URL may enter the bundle.
    [
      'module:react-native-dotenv',
      { path: path.join(__dirname, '../.env'), allowlist: ['API_URL'], quiet: true },
    ],
    'react-native-worklets/plugin',
  ],
};
