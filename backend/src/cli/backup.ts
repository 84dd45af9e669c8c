import { countOf } from '@countdown/core';
import { open } from 'node:fs/promises';
import type { PoolClient } from 'pg';
import { Connection } from '../database/connection';
import { OperatorError } from '../operator-error';
import { appliedMigrations, type BackupLine } from './backup-file';
import type { Command } from './command';
import { TABLES } from './tables';

const BATCH_ROWS = 1000;

async function* batchesOf(client: PoolClient, table: string): AsyncGenerator<unknown[]> {
  await client.query(`DECLARE batch CURSOR FOR SELECT row_to_json(t) AS row FROM "${table}" t`);
  for (;;) {
    const { rows } = await client.query<{ row: unknown }>(`FETCH ${BATCH_ROWS} FROM batch`);
    if (rows.length === 0) {
      break;
    }
    yield rows.map(({ row }) => row);
  }
  await client.query('CLOSE batch');
}

export const backup: Command = {
  parameters: ['FILE'],
  summary: 'Writes one snapshot of all data to a new file',
  async run(app, path) {
    const file = await open(path, 'wx', 0o600).catch((error: Error) => {
      throw new OperatorError(`Cannot write the backup: ${error.message}`);
    });
    const write = (line: BackupLine): Promise<void> => file.appendFile(`${JSON.stringify(line)}\n`);
    const client = await app.get(Connection).pool.connect();
    try {
      await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
      await write({ migrations: await appliedMigrations(client) });
      let total = 0;
      for (const table of TABLES) {
        for await (const rows of batchesOf(client, table)) {
          await write({ table, rows });
          total += rows.length;
        }
      }
      await write({ total });
      await file.sync();
      return `Wrote ${countOf(total, 'row')} to ${path}.`;
    } finally {
      await client.query('ROLLBACK').finally(() => client.release());
      await file.close();
    }
  },
};
