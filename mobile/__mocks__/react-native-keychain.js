const entries = new Map();

module.exports = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: async ({ service }) => entries.get(service) ?? false,
  setGenericPassword: async (username, password, { service }) => {
    entries.set(service, { username, password, service });
    return { service };
  },
  resetGenericPassword: async ({ service }) => {
    entries.delete(service);
    return true;
  },
};
