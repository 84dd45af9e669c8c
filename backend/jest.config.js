module.exports = {
  transform: { '\\.ts$': ['ts-jest', { diagnostics: false }] },
  testMatch: ['<rootDir>/src/**/*.spec.ts', '<rootDir>/test/**/*.e2e-spec.ts'],
  moduleNameMapper: { '^@countdown/core$': '<rootDir>/../core/src' },
  testTimeout: 180_000,
};
