// A backup is JSON lines: the migrations that it was made under, batches of rows, then a count.
import type { PoolClient } from 'pg';
import * as z from 'zod';
import { Prisma } from '../generated/client';

export const backupLineSchema = z.union([
  z.object({ migrations: z.array(z.string()) }),
  z.object({ table: z.enum(Prisma.ModelName), rows: z.array(z.unknown()) }),
  z.object({ total: z.int() }),
]);
export type BackupLine = z.infer<typeof backupLineSchema>;

export async function appliedMigrations(client: PoolClient): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>('SELECT name FROM migrations ORDER BY id');
  return rows.map(row => row.name);
}
