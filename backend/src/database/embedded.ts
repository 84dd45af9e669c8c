import { once } from 'node:events';
import { mkdir, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { lock } from 'proper-lockfile';
import { exitWith, OperatorError } from '../operator-error';
import { workerFile } from '../paths';
import type { Connection } from './connection';
import { findLender, lend, recordSockets, removeSockets, SOCKETS_PREFIX } from './lending';
import { createEmbeddedPool } from './pool';

const STALE_LOCK_MS = 4000;
const LOCK_RETRY_MS = 250;

const inUse = (dataDir: string): OperatorError =>
  new OperatorError(
    `The data folder ${dataDir} is already in use by another server. ` +
      'Stop that one, or give this one its own DATA_DIR.',
  );

/** A second process on the same folder would silently lose commits. */
async function lockFolder(dataDir: string): Promise<() => Promise<void>> {
  const lender = await findLender(dataDir);
  if (lender) {
    lender.line.destroy();
    throw inUse(dataDir);
  }
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    return await lock(dataDir, {
      lockfilePath: join(dataDir, 'lock'),
      stale: STALE_LOCK_MS,
      update: 1000,
      // Long enough for the lock of a killed server to go stale.
      retries: { retries: STALE_LOCK_MS / LOCK_RETRY_MS + 8, factor: 1, minTimeout: LOCK_RETRY_MS },
      onCompromised: () => exitWith(new OperatorError(`Lost the lock on ${dataDir}; stopping.`)),
    });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw code === 'ELOCKED'
      ? inUse(dataDir)
      : new OperatorError(`Cannot use DATA_DIR: ${message}`);
  }
}

export async function openEmbedded(dataDir: string): Promise<Connection> {
  const unlock = await lockFolder(dataDir);
  await removeSockets(dataDir);
  // Not in the data folder: a socket's path may be only about 100 bytes long.
  const sockets = await mkdtemp(join(tmpdir(), SOCKETS_PREFIX));
  const worker = new Worker(workerFile('database/embedded'), {
    workerData: { folder: join(dataDir, 'database'), socket: join(sockets, '.s.PGSQL.5432') },
    execArgv: [],
  });
  await once(worker, 'message').catch((error: Error) => {
    throw new OperatorError(`Cannot open the database in ${dataDir}: ${error.message}`);
  });

  // The session outlives each connection, and so would its prepared statements.
  const pool = createEmbeddedPool(sockets, 'DEALLOCATE ALL');
  const lending = lend(pool, sockets);
  await recordSockets(dataDir, sockets);
  return {
    pool,
    preparesStatements: true,
    async close() {
      lending.close();
      await pool.end();
      worker.postMessage('close');
      await once(worker, 'message');
      await worker.terminate();
      await removeSockets(dataDir);
      await unlock();
    },
  };
}
