import { Injectable } from '@nestjs/common';
import { PrismaPg } from '@prisma/adapter-pg';
import { hash } from 'node:crypto';
import { Prisma, PrismaClient } from '../generated/client';
import { Connection } from './connection';
import { CONNECTION_WAIT_MS } from './pool';

/**
 * Inside a transaction use only this, and do nothing slow: the embedded database has one
 * connection, which the transaction holds.
 */
export type Transaction = Prisma.TransactionClient;

@Injectable()
export class Database extends PrismaClient {
  constructor({ pool, preparesStatements }: Connection) {
    super({
      adapter: new PrismaPg(pool, {
        statementNameGenerator: preparesStatements ? ({ sql }) => hash('sha1', sql) : undefined,
      }),
      transactionOptions: { maxWait: CONNECTION_WAIT_MS, timeout: CONNECTION_WAIT_MS },
      // Other formats quote the query's arguments, which would put them in the log.
      errorFormat: 'minimal',
    });
  }
}

export const isDuplicate = (error: unknown): boolean =>
  error instanceof Prisma.PrismaClientKnownRequestError && error.code === 'P2002';
