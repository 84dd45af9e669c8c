const { startTestServer } = require('../../../scripts/start-test-server.cjs');

module.exports = async () => {
  globalThis.testServer = await startTestServer();
  process.env.SERVER_URL = globalThis.testServer.url;
};
