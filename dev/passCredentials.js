import forge from 'node-forge';
import { generateKeyPairSync, X509Certificate } from 'node:crypto';

const USER_ID_OID = '0.9.2342.19200300.100.1.1';
const AUTHORITY_SUBJECT = [{ shortName: 'CN', value: 'Rotunda Development CA' }];
const SIGNER_SUBJECT = [
  { type: USER_ID_OID, value: 'pass.example.rotunda' },
  { shortName: 'CN', value: 'Rotunda Development Signer' },
  { shortName: 'OU', value: 'DEVELOPMENT' },
];

function issueCertificate(subject, subjectKeys, authorityKeys) {
  const certificate = forge.pki.createCertificate();
  const isAuthority = subjectKeys === authorityKeys;
  certificate.serialNumber = isAuthority ? '01' : '02';
  certificate.publicKey = forge.pki.publicKeyFromPem(
    subjectKeys.publicKey.export({ type: 'spki', format: 'pem' }),
  );
  certificate.validity.notAfter.setFullYear(certificate.validity.notBefore.getFullYear() + 1);
  certificate.setSubject(subject);
  certificate.setIssuer(AUTHORITY_SUBJECT);
  certificate.setExtensions([{ name: 'basicConstraints', cA: isAuthority }]);
  certificate.sign(
    forge.pki.privateKeyFromPem(authorityKeys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
    forge.md.sha256.create(),
  );
  return new X509Certificate(forge.pki.certificateToPem(certificate));
}

/** Returns self-signed credentials for `createPassSigner`. Apple Wallet rejects their passes. */
export function createDevelopmentCredentials() {
  const authorityKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const signerKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    certificate: issueCertificate(SIGNER_SUBJECT, signerKeys, authorityKeys),
    privateKey: signerKeys.privateKey,
    wwdrCertificate: issueCertificate(AUTHORITY_SUBJECT, authorityKeys, authorityKeys),
  };
}
