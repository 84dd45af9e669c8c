import { execFileSync } from 'node:child_process';
import { TABLES } from '../src/cli/tables';
import { Connection } from '../src/database/connection';
import { Prisma } from '../src/generated/client';
import { BACKEND_DIR } from '../src/paths';
import { useApi } from './support/api';

const api = useApi();

/** Every column, index, constraint and enum value of the first schema on the search path. */
const DESCRIBE = `
  SELECT replace(line, current_schema || '.', '') AS line FROM (
    SELECT concat_ws(' ', table_name, column_name, udt_name, datetime_precision, is_nullable, column_default)
      FROM information_schema.columns WHERE table_schema = current_schema
    UNION SELECT concat_ws(' ', tablename, indexdef) FROM pg_indexes WHERE schemaname = current_schema
    UNION SELECT concat_ws(' ', conname, pg_get_constraintdef(oid))
      FROM pg_constraint WHERE connamespace = current_schema::regnamespace
    UNION SELECT concat_ws(' ', typname, array_agg(enumlabel ORDER BY enumsortorder))
      FROM pg_enum JOIN pg_type t ON t.oid = enumtypid
      WHERE typnamespace = current_schema::regnamespace GROUP BY typname
  ) AS described (line) WHERE line NOT LIKE 'migrations%' ORDER BY 1`;

test("the migrations make what Prisma's own engine makes from schema.prisma", async () => {
  const sql = execFileSync(process.execPath, ['scripts/schema-sql.mjs'], { cwd: BACKEND_DIR });
  const client = await api.app.get(Connection).pool.connect();
  try {
    const migrated = (await client.query(DESCRIBE)).rows;
    await client.query(`BEGIN; CREATE SCHEMA fresh; SET LOCAL search_path = fresh; ${sql}`);
    expect(migrated).toEqual((await client.query(DESCRIBE)).rows);
    expect(migrated).toContainEqual({ line: 'Trip startDate text NO' });
  } finally {
    await client.query('ROLLBACK').finally(() => client.release());
  }
});

test('a backup covers every table', () => {
  expect([...TABLES].sort()).toEqual(Object.values(Prisma.ModelName).sort());
});
