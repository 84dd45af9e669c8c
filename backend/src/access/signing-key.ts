import { createSecretKey, type KeyObject, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../settings/settings';

function storedSecret(dataDir: string): string {
  const file = join(dataDir, 'jwt-secret');
  if (!existsSync(file)) {
    writeFileSync(`${file}.new`, randomBytes(32).toString('base64url'), {
      mode: 0o600,
      flush: true,
    });
    renameSync(`${file}.new`, file);
  }
  return readFileSync(file, 'utf8').trim();
}

/** A key object, because jsonwebtoken would otherwise parse the secret again for every request. */
export const signingKey = ({ JWT_SECRET, DATA_DIR }: Settings): KeyObject =>
  createSecretKey(JWT_SECRET ?? storedSecret(DATA_DIR), 'utf8');
