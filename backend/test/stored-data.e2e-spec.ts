import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { startApi } from './support/api';
import { Client } from './support/client';
import { temporaryFolder } from './support/database';

const fixture = (name: string) => readFileSync(join(__dirname, 'fixtures', name));

// The archive is a data folder that release 1.0 wrote, and the JSON is what that release replied.
// Never remake them: a change to the schema or to PGlite has to open this folder.
test('the data folder of release 1.0 opens whole, and can be written to', async () => {
  const { recordedAt, credentials, token, replies } = JSON.parse(
    fixture('data-1.0.json').toString(),
  );
  const folder = temporaryFolder();
  execFileSync('tar', ['-xf', '-', '-C', folder], {
    input: brotliDecompressSync(fixture('data-1.0.tar.br')),
  });
  const api = await startApi({ settings: { DATA_DIR: folder, DATABASE_URL: '', JWT_SECRET: '' } });
  try {
    api.clock.set(recordedAt);
    const owner = new Client(api.url, token);
    for (const path of Object.keys(replies)) {
      expect({ [path]: await owner.read(path) }).toMatchObject({ [path]: replies[path] });
    }
    await api.anonymous.post('/auth/session', { provider: 'password', ...credentials }).expect(200);
    await owner.patch(`/trips/${replies['/trips'][1].id}`, { endDate: '2027-06-14' }).expect(200);
  } finally {
    await api.close();
    rmSync(folder, { recursive: true });
  }
});
