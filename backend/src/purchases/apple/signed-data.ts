import { X509Certificate } from 'node:crypto';
import * as z from 'zod';
import { loadJose } from '../../vendors/vendor-call';

// Apple's root also certifies developers. These extensions mark the store's own signers.
const STORE_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const STORE_AUTHORITY_OID = '1.2.840.113635.100.6.2.1';

const certificate = z.string().transform(der => new X509Certificate(Buffer.from(der, 'base64')));
const headerSchema = z.object({ x5c: z.tuple([certificate, certificate, certificate]) });
type Chain = z.infer<typeof headerSchema>['x5c'];

const signedSchema = z.looseObject({ signedDate: z.number() });

const isIssuedBy = (subject: X509Certificate, issuer: X509Certificate): boolean =>
  issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }: X509Certificate, ms: number): boolean =>
  Date.parse(validFrom) <= ms && ms <= Date.parse(validTo);

/** Node's class does not list extensions. */
async function hasExtension({ raw }: X509Certificate, oid: string): Promise<boolean> {
  const x509 = await import('@peculiar/x509');
  return new x509.X509Certificate(raw.toString('base64')).getExtension(oid) !== null;
}

async function isStoreChain([leaf, authority, root]: Chain, rootSha256: string): Promise<boolean> {
  return (
    root.fingerprint256.replaceAll(':', '') === rootSha256 &&
    isIssuedBy(authority, root) &&
    isIssuedBy(leaf, authority) &&
    (await hasExtension(authority, STORE_AUTHORITY_OID)) &&
    (await hasExtension(leaf, STORE_SIGNER_OID))
  );
}

/**
 * The payload of a JWS that the App Store signed, or null. The certificates need only have been
 * valid at the signing, since a year's subscription can outlast them.
 */
export async function openSigned(jws: string, rootSha256: string): Promise<object | null> {
  const { compactVerify, decodeJwt, decodeProtectedHeader } = await loadJose();
  try {
    const { x5c: chain } = headerSchema.parse(decodeProtectedHeader(jws));
    if (!(await isStoreChain(chain, rootSha256))) {
      return null;
    }
    await compactVerify(jws, chain[0].publicKey, { algorithms: ['ES256'] });
    const payload = signedSchema.parse(decodeJwt(jws));
    return chain.every(link => isValidAt(link, payload.signedDate)) ? payload : null;
  } catch {
    return null;
  }
}
