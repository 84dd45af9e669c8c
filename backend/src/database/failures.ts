import { Prisma } from '../generated/client';

/** Another request deleted the row, or its parent, first. */
export const isMissingRow = (error: unknown): boolean =>
  error instanceof Prisma.PrismaClientKnownRequestError && ['P2003', 'P2025'].includes(error.code);

// Node's socket errors, PostgreSQL's connection and shutdown classes, and Prisma's equivalents.
const OUTAGE_CODE =
  /^(E(CONN|HOST|NET|PIPE|TIMEDOUT|NOTFOUND|AI_)|08|53300|57P0|P10(01|02|08|17)|P20(24|28|37))/;
// pg gives these no code, and Prisma passes some on only as text.
const OUTAGE_TEXT =
  /Connection terminated|not queryable|timeout exceeded when trying|terminating connection|database system is|reach database server|closed the connection|ConnectionClosed|DatabaseNotReachable/;

export function isDatabaseOutage(error: unknown): boolean {
  const { code, message } = (error ?? {}) as { code?: unknown; message?: unknown };
  return OUTAGE_CODE.test(String(code)) || OUTAGE_TEXT.test(String(message));
}
