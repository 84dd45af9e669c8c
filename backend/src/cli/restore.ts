import { countOf } from '@countdown/core';
import { open } from 'node:fs/promises';
import type { PoolClient } from 'pg';
import { Connection } from '../database/connection';
import { OperatorError } from '../operator-error';
import { appliedMigrations, backupLineSchema } from './backup-file';
import type { Command } from './command';

async function load(client: PoolClient, path: string): Promise<number> {
  if ((await client.query('SELECT 1 FROM "User" LIMIT 1')).rowCount) {
    throw new Error('this database already has accounts. Restore into a new one.');
  }
  await client.query('DELETE FROM "RateCounter"; DELETE FROM "Advisory"');
  const migrations = await appliedMigrations(client);
  let loaded = 0;
  for await (const text of (await open(path)).readLines()) {
    const { data: line } = backupLineSchema.safeParse(JSON.parse(text));
    if (!line) {
      break;
    }
    if ('migrations' in line && line.migrations.join() !== migrations.join()) {
      throw new Error('another release made this backup. Restore it with that one, then upgrade.');
    }
    if ('table' in line) {
      const table = `"${line.table}"`;
      await client.query(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
        [JSON.stringify(line.rows)],
      );
      loaded += line.rows.length;
    }
    if ('total' in line && line.total === loaded) {
      return loaded;
    }
  }
  throw new Error('the file is not a whole backup.');
}

export const restore: Command = {
  parameters: ['FILE'],
  summary: 'Loads a backup into a database that has no accounts',
  async run(app, path) {
    const client = await app.get(Connection).pool.connect();
    try {
      await client.query('BEGIN');
      const total = await load(client, path);
      await client.query('COMMIT');
      return `Restored ${countOf(total, 'row')} from ${path}.`;
    } catch (error) {
      await client.query('ROLLBACK');
      const cause =
        error instanceof SyntaxError ? 'the file is not a whole backup.' : (error as Error).message;
      throw new OperatorError(`Nothing was restored: ${cause}`);
    } finally {
      client.release();
    }
  },
};
