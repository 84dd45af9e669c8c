// A build without Firebase's config file has no app.
module.exports = { getApps: jest.fn(() => []) };
