import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

import { KJUR } from 'jsrsasign';

// Apple's library accepts only chains that carry these marker extensions.
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

export function createKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

/** Self-signed when `issuer` is omitted. */
function createCertificate(name, extensions, issuer?) {
  const { publicKey, privateKey } = createKeyPair();
  const pem = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, base64: new X509Certificate(pem).raw.toString('base64') };
}

export function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** A new root, intermediate and leaf certificate that sign payloads as the App Store does. */
export function createSigningChain() {
  const root = createCertificate('Test root', [AUTHORITY_EXTENSION]);
  const intermediate = createCertificate(
    'Test intermediate',
    [AUTHORITY_EXTENSION, INTERMEDIATE_MARKER],
    root,
  );
  const leaf = createCertificate('Test leaf', [LEAF_MARKER], intermediate);
  const header = { alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] };
  return {
    rootCertificate: root.base64,
    signPayload(payload) {
      const content = `${encodeSegment(header)}.${encodeSegment(payload)}`;
      const signature = sign('sha256', Buffer.from(content), {
        key: leaf.privateKey,
        dsaEncoding: 'ieee-p1363',
      });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}
