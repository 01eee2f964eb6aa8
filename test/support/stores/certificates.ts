import { generateKeyPairSync, X509Certificate, type KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';

// What Apple's library looks for in the intermediate and in the leaf.
const INTERMEDIATE_MARK = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARK = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY = { extname: 'basicConstraints', cA: true };

export function ellipticKeys() {
  return generateKeyPairSync('ec', { namedCurve: 'P-256' });
}

export function pemOf(key: KeyObject) {
  return key.export({ type: key.type === 'public' ? 'spki' : 'pkcs8', format: 'pem' }).toString();
}

function certify(name: string, ext: object[], issuer?: { name: string; privateKey: KeyObject }) {
  const { publicKey, privateKey } = ellipticKeys();
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: pemOf(publicKey),
    ext,
    sigalg: 'SHA256withECDSA',
    cakey: pemOf(issuer?.privateKey ?? privateKey),
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** Signs as the App Store does, under a root of its own. */
export function createSigner(ocspUrl?: string) {
  const ocsp = ocspUrl ? [{ extname: 'authorityInfoAccess', array: [{ ocsp: ocspUrl }] }] : [];
  const root = certify('Test Root', [AUTHORITY]);
  const intermediate = certify('Test Intermediate', [AUTHORITY, INTERMEDIATE_MARK, ...ocsp], root);
  const leaf = certify('Test Leaf', [LEAF_MARK, ...ocsp], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    root: root.der,
    sign: (payload: object) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
