// Prints the SQL that takes a database from one Prisma schema to prisma/schema.prisma:
//   node scripts/schema-sql.mjs [earlier.prisma]
// With no argument it starts from an empty database.
import * as glue from '@prisma/schema-engine-wasm/schema_engine_bg';
import { readFileSync } from 'node:fs';

const wasm = new URL(
  'schema_engine_bg.wasm',
  import.meta.resolve('@prisma/schema-engine-wasm/schema_engine_bg'),
);
const { instance } = await WebAssembly.instantiate(readFileSync(wasm), {
  './schema_engine_bg.js': glue,
});
glue.__wbg_set_wasm(instance.exports);
instance.exports.__wbindgen_start();

const schemaAt = path => ({
  tag: 'schemaDatamodel',
  files: [{ path: 'schema.prisma', content: readFileSync(path, 'utf8') }],
});
const current = schemaAt(new URL('../prisma/schema.prisma', import.meta.url));

// The engine insists on a connection, though comparing two schemas reads nothing from it.
const ok = value => ({ ok: true, value });
const dialect = { provider: 'postgres', adapterName: 'none', errorRegistry: {} };
const connect = async () =>
  ok({
    ...dialect,
    queryRaw: async () => ok({ columnNames: [], columnTypes: [], rows: [] }),
    executeRaw: async () => ok(0),
    executeScript: async () => ok(),
    startTransaction: async () => ok(),
    dispose: async () => ok(),
  });
const engine = await glue.SchemaEngine.new(
  { datamodels: [['schema.prisma', current.files[0].content]] },
  () => {},
  { ...dialect, connect, connectToShadowDb: connect },
);
const { stdout } = await engine.diff({
  from: process.argv[2] ? schemaAt(process.argv[2]) : { tag: 'empty' },
  to: current,
  script: true,
  exitCode: null,
  filters: { externalTables: [], externalEnums: [] },
});
process.stdout.write(stdout);
