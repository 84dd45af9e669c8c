module.exports = {
  transform: { '\\.ts$': ['ts-jest', { diagnostics: false }] },
  testMatch: ['<rootDir>/src/**/*.spec.ts'],
};
