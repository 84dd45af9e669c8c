// Native modules are the only stand-ins: the app under test talks to a real server.
// Those of one feature live in mobile/__mocks__, where Jest finds them by name.
jest.mock('../../src/device/serverAddress', () => ({ serverAddress: process.env.SERVER_URL }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
