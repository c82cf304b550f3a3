import { X509Certificate, type KeyPairKeyObjectResult } from 'node:crypto';
import jsrsasign from 'jsrsasign';
import { exportPem, generateEcKeyPair, signJwt } from './jwt.ts';

/** The extensions by which Apple's verifier recognises its intermediate and its receipt-signing certificate. */
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: { null: '' } };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: { null: '' } };
const AUTHORITY = { extname: 'basicConstraints', critical: true, cA: true };

interface Identity extends KeyPairKeyObjectResult {
  readonly name: string;
}

const createIdentity = (role: string): Identity => ({ name: `/CN=Sandbox Store ${role}`, ...generateEcKeyPair() });

function issueCertificate(subject: Identity, issuer: Identity, extensions: { extname: string }[]): X509Certificate {
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: issuer.name },
    subject: { str: subject.name },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: exportPem(subject.publicKey),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: exportPem(issuer.privateKey),
  });
  return new X509Certificate(certificate.getPEM());
}

/** A new root, intermediate and leaf, shaped like the chain that signs App Store data. */
export function createCertificateChain() {
  const root = createIdentity('Root');
  const intermediate = createIdentity('Intermediate');
  const leaf = createIdentity('Leaf');
  const rootCertificate = issueCertificate(root, root, [AUTHORITY]);
  const x5c = [
    issueCertificate(leaf, intermediate, [LEAF_MARKER]),
    issueCertificate(intermediate, root, [AUTHORITY, INTERMEDIATE_MARKER]),
    rootCertificate,
  ].map(({ raw }) => raw.toString('base64'));

  return { rootCertificate, signPayload: (payload: object) => signJwt(payload, leaf.privateKey, { x5c }) };
}
