import { join } from 'node:path';
import type { Pool } from 'pg';
import { OperatorError } from '../operator-error';
import { BACKEND_DIR } from '../paths';
import type { Settings } from '../settings/settings';
import type { Connection } from './connection';
import { openEmbedded } from './embedded';
import { createPool } from './pool';

function openPostgres(connectionString: string): Connection {
  const pool = createPool({ connectionString, keepAlive: true });
  return { pool, preparesStatements: true, close: () => pool.end() };
}

/** Replicas that start together wait for one another, so each migration is applied once. */
async function migrate(pool: Pool): Promise<void> {
  const { runner } = await import('node-pg-migrate');
  const dbClient = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot reach the database: ${error.message || error.code}`);
  });
  try {
    await runner({
      dbClient,
      dir: join(BACKEND_DIR, 'prisma', 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    dbClient.release();
  }
}

export async function openDatabase(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>,
): Promise<Connection> {
  const connection = settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL)
    : await openEmbedded(settings.DATA_DIR);
  try {
    await migrate(connection.pool);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
