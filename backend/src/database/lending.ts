// Only one process may open the embedded database, and two connections to it would interleave.
// So a command borrows it from the running server, whose own queries wait meanwhile.
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { join } from 'node:path';
import type { Pool } from 'pg';
import type { Connection } from './connection';
import { createEmbeddedPool } from './pool';

/** The file in the data folder that says where the running server's sockets are. */
export const socketsPointer = (dataDir: string): string => join(dataDir, 'sockets');
const lendingSocket = (sockets: string): string => join(sockets, 'lend');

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
  try {
    const sockets = await readFile(socketsPointer(dataDir), 'utf8');
    const line = connect(lendingSocket(sockets));
    await once(line, 'connect');
    return { sockets, line };
  } catch {
    return null;
  }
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
