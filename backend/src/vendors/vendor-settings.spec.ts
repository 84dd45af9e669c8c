import 'reflect-metadata';
import { VendorSettings } from './vendor-settings';

test("a team id alone, as app links need, sets up nothing, and the root is Apple's", () => {
  const settings = new VendorSettings({ APPLE_TEAM_ID: 'TEAM123456' });
  expect([settings.APPLE_KEY_FILE, settings.APP_STORE_ENVIRONMENTS]).toEqual([
    undefined,
    undefined,
  ]);
  expect(settings.APP_STORE_ROOT_SHA256).toMatch(/^63343ABF/);
});

test('environments are read in any case and spacing', () => {
  const settings = new VendorSettings({ APP_STORE_ENVIRONMENTS: 'Production , sandbox' });
  expect(settings.APP_STORE_ENVIRONMENTS).toEqual(['production', 'sandbox']);
});

test.each([
  [{ APPLE_KEY_ID: 'KEY1234567' }, 'APPLE_TEAM_ID: Required with APPLE_KEY_ID.'],
  [{ PLAY_PUSH_ACCOUNT: 'push@example.com' }, 'PLAY_KEY_FILE: Required with PLAY_PUSH_ACCOUNT.'],
  [{ APPLE_KEY_FILE: 'missing.p8' }, 'Cannot read missing.p8 as a .p8 private key.'],
  [{ PLAY_KEY_FILE: 'package.json' }, "Cannot read package.json as a service account's JSON key."],
  [{ APP_STORE_ENVIRONMENTS: 'xcode' }, 'Use production, sandbox or both.'],
])('%j stops the start', (environment, cause) => {
  expect(() => new VendorSettings(environment)).toThrow(cause);
});
