// Only one process may open the embedded database, and two connections to it would interleave.
// So a command borrows it from the running server, whose own queries wait meanwhile.
import { once } from 'node:events';
import { readFile, realpath, rm, writeFile } from 'node:fs/promises';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { basename, join } from 'node:path';
import type { Pool } from 'pg';
import type { Connection } from './connection';
import { createEmbeddedPool } from './pool';

export const SOCKETS_PREFIX = 'countdown-sockets-';

/** The file in the data folder that says where the running server's sockets are. */
const pointerFile = (dataDir: string): string => join(dataDir, 'sockets.json');
const lendingSocket = (sockets: string): string => join(sockets, 'lend');

export async function recordSockets(dataDir: string, sockets: string): Promise<void> {
  await writeFile(
    pointerFile(dataDir),
    JSON.stringify({ folder: await realpath(dataDir), sockets }),
  );
}

async function recordedSockets(dataDir: string): Promise<string | null> {
  try {
    const { folder, sockets } = JSON.parse(await readFile(pointerFile(dataDir), 'utf8'));
    // A copy of a data folder must not lead to the original's server.
    return folder === (await realpath(dataDir)) ? sockets : null;
  } catch {
    return null;
  }
}

/** Only for the holder of the folder's lock. */
export async function removeSockets(dataDir: string): Promise<void> {
  const sockets = await recordedSockets(dataDir);
  if (sockets && basename(sockets).startsWith(SOCKETS_PREFIX)) {
    await rm(sockets, { recursive: true, force: true });
  }
  await rm(pointerFile(dataDir), { force: true });
}

export function lend(pool: Pool, sockets: string): Server {
  return createServer(borrower => {
    const returned = new Promise(resolve => borrower.on('close', resolve));
    borrower.on('error', () => borrower.destroy()).resume();
    pool.connect().then(
      async client => {
        borrower.write('yours');
        await returned;
        client.release();
      },
      () => borrower.destroy(),
    );
  }).listen(lendingSocket(sockets));
}

export interface Lender {
  sockets: string;
  line: Socket;
}

/** The process that has this data folder open, if one on this machine has. */
export async function findLender(dataDir: string): Promise<Lender | null> {
  const sockets = await recordedSockets(dataDir);
  if (!sockets) {
    return null;
  }
  const line = connect(lendingSocket(sockets));
  return once(line, 'connect').then(
    () => ({ sockets, line }),
    () => null,
  );
}

export async function borrow({ sockets, line }: Lender): Promise<Connection> {
  await once(line, 'data');
  const pool = createEmbeddedPool(sockets);
  return {
    pool,
    preparesStatements: false,
    close: () => pool.end().finally(() => line.destroy()),
  };
}
