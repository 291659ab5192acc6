import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PKPass } from 'passkit-generator';

const ARTWORK_DIRECTORY = path.join(import.meta.dirname, '../../assets/pass');

function readArtwork() {
  const fileNames = readdirSync(ARTWORK_DIRECTORY).filter((name) => name.endsWith('.png'));
  return Object.fromEntries(
    fileNames.map((name) => [name, readFileSync(path.join(ARTWORK_DIRECTORY, name))]),
  );
}

/**
 * Returns `{ expiresAt, signPass(content) }`. `certificate` and `wwdrCertificate`, its issuer, are
 * X509Certificate instances, and `privateKey` is a KeyObject.
 */
export function createPassSigner({ certificate, privateKey, wwdrCertificate }) {
  const { UID: passTypeIdentifier, OU: teamIdentifier } = certificate.toLegacyObject().subject;
  if (!passTypeIdentifier?.startsWith('pass.') || !teamIdentifier) {
    throw new Error('PASS_CERTIFICATE_PATH is not a Pass Type ID certificate.');
  }
  if (!certificate.checkPrivateKey(privateKey)) {
    throw new Error('PASS_KEY_PATH is not the private key of PASS_CERTIFICATE_PATH.');
  }
  if (!certificate.verify(wwdrCertificate.publicKey)) {
    throw new Error('PASS_WWDR_PATH is not the issuer of PASS_CERTIFICATE_PATH.');
  }

  const artwork = readArtwork();
  const certificates = {
    signerCert: certificate.toString(),
    signerKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    wwdr: wwdrCertificate.toString(),
  };
  return {
    expiresAt: new Date(certificate.validTo),
    signPass(content) {
      const passJson = JSON.stringify({ ...content, passTypeIdentifier, teamIdentifier });
      const files = { ...artwork, 'pass.json': Buffer.from(passJson) };
      return new PKPass(files, certificates).getAsBuffer();
    },
  };
}

// OpenSSL's messages, such as "no start line", do not say what is wrong with the file.
function readCredential(variableName, filePath, { description, parseBytes }) {
  try {
    return parseBytes(readFileSync(filePath));
  } catch (error) {
    const reason = error.syscall ? error.message : `Expected ${description}.`;
    throw new Error(`Cannot read ${variableName} ${filePath}: ${reason}`, { cause: error });
  }
}

/** Creates the signer from the files in `config.passSigning`. */
export function loadPassSigner({ certificatePath, keyPath, keyPassphrase, wwdrPath }) {
  const certificateFormat = {
    description: 'a PEM or DER certificate',
    parseBytes: (bytes) => new X509Certificate(bytes),
  };
  const keyFormat = {
    description: 'a PEM private key, and its PASS_KEY_PASSPHRASE if it is encrypted',
    parseBytes: (bytes) => createPrivateKey({ key: bytes, passphrase: keyPassphrase }),
  };
  return createPassSigner({
    certificate: readCredential('PASS_CERTIFICATE_PATH', certificatePath, certificateFormat),
    privateKey: readCredential('PASS_KEY_PATH', keyPath, keyFormat),
    wwdrCertificate: readCredential('PASS_WWDR_PATH', wwdrPath, certificateFormat),
  });
}
