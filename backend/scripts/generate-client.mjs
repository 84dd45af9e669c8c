// Generates the Prisma client into src/generated, unless it is newer than the schema and Prisma.
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { createRequire } from 'node:module';

const prisma = createRequire(import.meta.url).resolve('prisma/build/index.js');
const changedAt = path => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

if (
  changedAt('src/generated/client.ts') <=
  Math.max(...['prisma/schema.prisma', prisma].map(changedAt))
) {
  execFileSync(process.execPath, [prisma, 'generate', '--no-hints'], {
    stdio: 'inherit',
    // Generating does not run the native schema engine; naming any file stops its download.
    env: { ...process.env, PRISMA_SCHEMA_ENGINE_BINARY: prisma, CHECKPOINT_DISABLE: '1' },
  });
}
