import { verify, X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { hasExtension } from './certificateExtensions';

// Apple's root also signs developers' certificates. Only the App Store's chain has both extensions.
/** 1.2.840.113635.100.6.11.1 */
const LEAF_OID_HEX = '2a864886f76364060b01';
/** 1.2.840.113635.100.6.2.1 */
const INTERMEDIATE_OID_HEX = '2a864886f76364060201';

const threeStringsSchema = z.tuple([z.string(), z.string(), z.string()]);
const headerSchema = z.object({
  alg: z.literal('ES256'),
  x5c: threeStringsSchema,
});
const payloadSchema = z.looseObject({ signedDate: z.number() });

function decodeJson(base64url: string): unknown {
  return JSON.parse(Buffer.from(base64url, 'base64url').toString());
}

function isIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
): boolean {
  return (
    issuer.ca &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey)
  );
}

function isValidAt(
  { validFrom, validTo }: X509Certificate,
  time: number,
): boolean {
  return Date.parse(validFrom) <= time && time <= Date.parse(validTo);
}

/** Returns the leaf of `x5c`. The root in `x5c` is ignored in favor of the trusted `root`. */
function verifyChain(
  x5c: string[],
  root: X509Certificate,
  signedDate: number,
): X509Certificate {
  const [leaf, intermediate] = x5c.map(
    base64 => new X509Certificate(Buffer.from(base64, 'base64')),
  );
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('x5c does not chain to the root certificate');
  }
  if (
    !hasExtension(leaf, LEAF_OID_HEX) ||
    !hasExtension(intermediate, INTERMEDIATE_OID_HEX)
  ) {
    throw new Error('x5c lacks an App Store extension');
  }
  if (
    ![leaf, intermediate, root].every(certificate =>
      isValidAt(certificate, signedDate),
    )
  ) {
    throw new Error(`A certificate is not valid at signedDate ${signedDate}`);
  }
  return leaf;
}

/** Returns the payload of `jws`. Throws unless the App Store signed it. */
export function verifyAppStoreJws(jws: string, root: X509Certificate): unknown {
  const [encodedHeader, encodedPayload, signature] = threeStringsSchema.parse(
    jws.split('.'),
  );
  const { x5c } = headerSchema.parse(decodeJson(encodedHeader));
  const payload = payloadSchema.parse(decodeJson(encodedPayload));
  const leaf = verifyChain(x5c, root, payload.signedDate);
  const isSignatureValid = verify(
    'sha256',
    Buffer.from(`${encodedHeader}.${encodedPayload}`),
    { key: leaf.publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  if (!isSignatureValid) {
    throw new Error('The signature does not match the leaf certificate');
  }
  return payload;
}
