const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** Starts the built server on a free port and an empty embedded database. */
async function startTestServer(settings = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'countdown-'));
  const server = spawn(process.execPath, [path.join(__dirname, '../backend/dist/main.js')], {
    cwd: folder,
    // Nothing else is inherited, so a developer's DATABASE_URL is never touched.
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      DATA_DIR: folder,
      BILLING: 'local',
      RATE_LIMIT_PER_MINUTE: '1000000',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  const url = await new Promise((resolve, reject) => {
    server.stdout.on('data', chunk => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(chunk);
      if (address) {
        resolve(address[0]);
      }
    });
    exited.then(() => reject(new Error('The server stopped. Has `make build` been run?')));
  });
  const stop = async () => {
    server.kill();
    await exited;
    rmSync(folder, { recursive: true, force: true });
  };
  return { url, folder, pid: server.pid, stop };
}

module.exports = { startTestServer };
