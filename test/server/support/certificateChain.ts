import { generateKeyPairSync, X509Certificate, type KeyObject } from 'node:crypto';

import { SignJWT, type JWTPayload } from 'jose';
import jsrsasign from 'jsrsasign';

/** The extensions by which Apple's library recognises the certificates of its chain. */
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY = { extname: 'basicConstraints', cA: true };

interface Identity {
  name: string;
  privateKey: KeyObject;
  certificate: Buffer;
}

interface CertificateChain {
  rootCertificate: Buffer;
  signTransaction: (transaction: JWTPayload) => Promise<string>;
}

export function generatePrivateKeyPem(): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

function issueCertificate(
  name: string,
  extensions: { extname: string }[],
  issuer?: Identity,
): Identity {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signer = issuer ?? { name, privateKey };
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${signer.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  });
  return { name, privateKey, certificate: new X509Certificate(certificate.getPEM()).raw };
}

/** Creates a three-certificate chain with the structure of the App Store's, and new keys. */
export function createCertificateChain(): CertificateChain {
  const root = issueCertificate('Test Root', [AUTHORITY]);
  const intermediate = issueCertificate(
    'Test Intermediate',
    [AUTHORITY, INTERMEDIATE_MARKER],
    root,
  );
  const leaf = issueCertificate('Test Leaf', [LEAF_MARKER], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: root.certificate,
    signTransaction: (transaction) =>
      new SignJWT(transaction).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
