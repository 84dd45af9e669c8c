import { Injectable } from '@nestjs/common';
import type { Response } from 'express';
import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';

const CACHE_BYTES = 64 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 500;

interface StoredReply {
  version: string;
  etag: string;
  body: Buffer;
}

/**
 * Finished JSON replies. The caller reads `version` from the database on every request, so an
 * entry is never served stale, whichever replica made the change.
 */
@Injectable()
export class ReplyCache {
  private readonly replies = new LRUCache<string, StoredReply>({
    maxSize: CACHE_BYTES,
    sizeCalculation: reply => reply.body.length + ENTRY_OVERHEAD_BYTES,
  });

  async send(
    response: Response,
    key: string,
    version: string,
    load: () => Promise<unknown>,
  ): Promise<void> {
    let reply = this.replies.get(key);
    if (reply?.version !== version) {
      const body = Buffer.from(JSON.stringify(await load()));
      // From the bytes, so that a release with newer zone rules also changes it.
      reply = { version, body, etag: `"${hash('sha1', body, 'base64url')}"` };
      this.replies.set(key, reply);
    }
    response.setHeader('ETag', `W/${reply.etag}`);
    response.setHeader('Cache-Control', 'private, no-cache');
    if (response.req.headers['if-none-match']?.includes(reply.etag)) {
      response.status(304).end();
    } else {
      response.setHeader('Content-Type', 'application/json; charset=utf-8');
      response.setHeader('Content-Length', reply.body.length);
      response.end(reply.body);
    }
  }
}
