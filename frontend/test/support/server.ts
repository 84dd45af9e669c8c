import { startTestServer } from '../../../scripts/start-test-server.cjs';

export default async function startServer() {
  const { url, stop } = await startTestServer();
  process.env.SERVER_URL = url;
  return stop;
}
