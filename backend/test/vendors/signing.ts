// Tokens are made and read with node:crypto, so that jose is not checked against itself.
import { generateKeyPairSync, type KeyObject, sign, verify } from 'node:crypto';

export const rsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

export const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
const decode = (part: string) => JSON.parse(Buffer.from(part, 'base64url').toString());

export function signed(header: object, payload: object, key: KeyObject) {
  const text = `${encode(header)}.${encode(payload)}`;
  const signature = sign('sha256', Buffer.from(text), { key, dsaEncoding: 'ieee-p1363' });
  return `${text}.${signature.toString('base64url')}`;
}

/** The header and claims together, or null if `key` did not sign the token. */
export function opened(token: string, key: KeyObject) {
  const [header, payload, signature] = token.split('.');
  const isGood = verify(
    'sha256',
    Buffer.from(`${header}.${payload}`),
    { key, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  return isGood ? { ...decode(header), ...decode(payload) } : null;
}
