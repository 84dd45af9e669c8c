import { Pool } from 'pg';
import { postgresDatabase } from '../support/database';
import { spawnServer, stopServers } from '../support/server-process';

/** Two built servers, started together on one new PostgreSQL database. They use the real clock. */
export async function startReplicas(extra: Record<string, string> = {}) {
  const database = await postgresDatabase();
  const settings = { ...database.settings, ...extra };
  const [first, second] = await Promise.all([spawnServer(settings), spawnServer(settings)]);
  /** For arranging and checking rows directly. */
  const sql = new Pool({ connectionString: settings.DATABASE_URL }).on('error', () => {});
  return {
    first,
    second,
    sql,
    /** Pass these to `spawnServer` for one more replica. */
    settings,
    async close() {
      await Promise.all([stopServers(), sql.end()]);
      await database.remove();
    },
  };
}

export type Replicas = Awaited<ReturnType<typeof startReplicas>>;
