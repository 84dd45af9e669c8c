import { randomBytes } from 'node:crypto';
import { cpSync, existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { openEmbedded } from '../../src/database/embedded';
import { BACKEND_DIR } from '../../src/paths';

export interface TestDatabase {
  /** The settings that point a server at it. */
  settings: Record<string, string>;
  remove(): Promise<void>;
}

/** Set by `make test-postgres`. Each test file then makes a database of its own on that server. */
export const POSTGRES_URL = process.env.DATABASE_URL;

export const temporaryFolder = () => mkdtempSync(join(tmpdir(), 'countdown-test-'));

/** Initialising PGlite takes seconds, so it is done once for each build and then copied. */
async function emptyDataFolder() {
  const template = join(BACKEND_DIR, 'dist', '.empty-data');
  if (!existsSync(template)) {
    const draft = mkdtempSync(`${template}-`);
    await (await openEmbedded(draft)).close();
    try {
      renameSync(draft, template);
    } catch {
      // Another test worker got there first.
      rmSync(draft, { recursive: true });
    }
  }
  return template;
}

export async function embeddedDatabase(): Promise<TestDatabase> {
  const folder = temporaryFolder();
  cpSync(await emptyDataFolder(), folder, { recursive: true });
  return {
    settings: { DATA_DIR: folder },
    remove: async () => rmSync(folder, { recursive: true, force: true }),
  };
}

async function administer(sql: string) {
  const client = new Client(POSTGRES_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

export async function postgresDatabase(): Promise<TestDatabase> {
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`CREATE DATABASE ${name}`);
  const url = new URL(POSTGRES_URL!);
  url.pathname = name;
  return {
    settings: { DATABASE_URL: url.href, JWT_SECRET: randomBytes(32).toString('hex') },
    remove: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export const testDatabase = () => (POSTGRES_URL ? postgresDatabase() : embeddedDatabase());
