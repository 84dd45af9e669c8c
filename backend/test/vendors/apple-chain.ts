import * as x509 from '@peculiar/x509';
import { KeyObject, webcrypto, X509Certificate } from 'node:crypto';
import { signed } from './signing';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Buffer.from([5, 0]);

export interface Link {
  name: string;
  keys: webcrypto.CryptoKeyPair;
  der: string;
}

/** A certificate valid from 2026 to `until`. With no issuer, it signs itself. */
export async function certify(
  name: string,
  { issuer, isCa = false, oid, until = '2040-01-01' }: CertifyOptions = {},
): Promise<Link> {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: `CN=${issuer?.name ?? name}`,
      notBefore: new Date('2026-01-01'),
      notAfter: new Date(until),
      signingAlgorithm: ALGORITHM,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      extensions: [
        new x509.BasicConstraintsExtension(isCa),
        ...(oid ? [new x509.Extension(oid, false, DER_NULL)] : []),
      ],
    },
    webcrypto,
  );
  return { name, keys, der: certificate.toString('base64') };
}

interface CertifyOptions {
  issuer?: Link;
  isCa?: boolean;
  oid?: string;
  until?: string;
}

export const AUTHORITY = { isCa: true, oid: '1.2.840.113635.100.6.2.1' };
export const SIGNER = { oid: '1.2.840.113635.100.6.11.1' };

/** Shaped like the App Store's: signer, authority, root. */
export async function storeChain(): Promise<Link[]> {
  const root = await certify('Root', { isCa: true });
  const authority = await certify('Authority', { ...AUTHORITY, issuer: root });
  return [await certify('Signer', { ...SIGNER, issuer: authority }), authority, root];
}

export const fingerprintOf = ({ der }: Link) =>
  new X509Certificate(Buffer.from(der, 'base64')).fingerprint256;

export const signedBy = (chain: Link[], payload: object) =>
  signed(
    { alg: 'ES256', x5c: chain.map(link => link.der) },
    payload,
    KeyObject.from(chain[0].keys.privateKey),
  );
