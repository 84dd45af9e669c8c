import type { Pool } from 'pg';

/** An open database, embedded or not. */
export abstract class Connection {
  abstract readonly pool: Pool;
  /** False when the session is borrowed from a server, whose statement names would clash. */
  abstract readonly preparesStatements: boolean;
  abstract close(): Promise<void>;
}
