import { strFromU8, unzipSync } from 'fflate';
import forge from 'node-forge';
import assert from 'node:assert/strict';
import { generateKeyPairSync, hash, verify } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { CONFIRM_NOTICE, NO_AFFILIATION_NOTICE } from '../../common/rules/notices.js';
import { createDevelopmentCredentials } from '../../dev/passCredentials.js';
import { createPassMuseum, createPassRequest } from '../../test/support/passRequest.js';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory.js';
import { createPassContent } from './passContent.js';
import { createPassSigner, loadPassSigner } from './passSigner.js';

const credentials = createDevelopmentCredentials();
const passSigner = createPassSigner(credentials);

function createPassFiles(overrides) {
  return unzipSync(passSigner.signPass(createPassContent(createPassRequest(overrides))));
}

function createPassJson(overrides) {
  return JSON.parse(strFromU8(createPassFiles(overrides)['pass.json']));
}

function parseSignature(signatureFile) {
  const { asn1, pkcs7, pki } = forge;
  const message = pkcs7.messageFromAsn1(asn1.fromDer(strFromU8(signatureFile, true)));
  const { authenticatedAttributes: attributes, signature } = message.rawCapture;
  const attributeSet = asn1.create(asn1.Class.UNIVERSAL, asn1.Type.SET, true, attributes);
  const digestAttribute = attributes.find(
    ({ value: [type] }) => asn1.derToOid(type.value) === pki.oids.messageDigest,
  );
  return {
    signedBytes: Buffer.from(asn1.toDer(attributeSet).getBytes(), 'binary'),
    signature: Buffer.from(signature, 'binary'),
    messageDigest: forge.util.bytesToHex(digestAttribute.value[1].value[0].value),
  };
}

function writeCredentialFiles(context, keyPassphrase) {
  const directory = createTemporaryDirectory(context);
  const [certificatePath, keyPath, wwdrPath] = ['pass.pem', 'key.pem', 'wwdr.cer'].map((name) =>
    path.join(directory, name),
  );
  const keyOptions = {
    type: 'pkcs8',
    format: 'pem',
    cipher: 'aes-256-cbc',
    passphrase: keyPassphrase,
  };
  writeFileSync(certificatePath, credentials.certificate.toString());
  writeFileSync(keyPath, credentials.privateKey.export(keyOptions));
  writeFileSync(wwdrPath, credentials.wwdrCertificate.raw);
  return { certificatePath, keyPath, keyPassphrase, wwdrPath };
}

describe('archive', () => {
  test('lists the SHA-1 hash of every file in the manifest', () => {
    const { 'manifest.json': manifest, signature, ...files } = createPassFiles();
    const hashEntries = Object.entries(files).map(([name, bytes]) => [name, hash('sha1', bytes)]);

    assert.ok('icon.png' in files);
    assert.deepEqual(JSON.parse(strFromU8(manifest)), Object.fromEntries(hashEntries));
  });

  test('signs the manifest with the key of the certificate', () => {
    const files = createPassFiles();

    const { signedBytes, signature, messageDigest } = parseSignature(files.signature);

    assert.equal(messageDigest, hash('sha1', files['manifest.json']));
    assert.equal(verify('sha1', signedBytes, credentials.certificate.publicKey, signature), true);
  });
});

describe('pass.json', () => {
  test('takes its identifiers from the certificate', () => {
    const pass = createPassJson();

    assert.equal(pass.passTypeIdentifier, 'pass.example.rotunda');
    assert.equal(pass.teamIdentifier, 'DEVELOPMENT');
  });

  test('shows the expiry day and expires when that day ends in Hawaii', () => {
    const pass = createPassJson({ expiry: '2028-01-01' });

    assert.equal(pass.generic.headerFields[0].value, 'Jan 1, 2028');
    assert.equal(pass.expirationDate, '2028-01-02T09:59:59.000Z');
  });

  test('keeps the serial number when the card is renewed', () => {
    const renewedPass = createPassJson({ expiry: '2029-01-01', programs: ['AHS'], museums: [] });

    assert.equal(renewedPass.serialNumber, createPassJson().serialNumber);
  });

  test('gives another card another serial number', () => {
    assert.notEqual(
      createPassJson({ memberNumber: '7' }).serialNumber,
      createPassJson().serialNumber,
    );
  });

  test('marks a conditional museum on the back and on the lock screen', () => {
    const pass = createPassJson({ museums: [createPassMuseum({ needsConfirmation: true })] });

    assert.equal(pass.generic.backFields[0].value, 'City Science Hall, Dayton');
    assert.equal(pass.generic.backFields[0].label, 'Nearby museum · confirm coverage first');
    assert.deepEqual(pass.locations, [
      {
        latitude: 39.7612,
        longitude: -84.1934,
        relevantText: 'City Science Hall is nearby. Ask whether your card is honoured.',
      },
    ]);
  });

  test('carries both notices', () => {
    const values = createPassJson().generic.backFields.map((field) => field.value);

    assert.ok(values.includes(CONFIRM_NOTICE));
    assert.ok(values.includes(NO_AFFILIATION_NOTICE));
  });

  for (const memberNumber of ['000123', '1e5', '2027-01-01', '<a href="tel:1">"%@"</a>']) {
    test(`keeps the member number ${memberNumber} as text`, () => {
      assert.equal(createPassJson({ memberNumber }).generic.secondaryFields[1].value, memberNumber);
    });
  }

  test('has no barcode, attributed value or data detector', () => {
    const pass = createPassJson();

    assert.doesNotMatch(JSON.stringify(pass), /barcode|attributedValue/);
    for (const field of pass.generic.backFields) assert.deepEqual(field.dataDetectorTypes, []);
  });
});

describe('credentials', () => {
  test('loads PEM and DER certificates and an encrypted key', (context) => {
    const loadedSigner = loadPassSigner(writeCredentialFiles(context, 'passphrase'));

    assert.deepEqual(loadedSigner.expiresAt, passSigner.expiresAt);
  });

  test('names the variable when the passphrase is wrong', (context) => {
    const passSigning = { ...writeCredentialFiles(context, 'passphrase'), keyPassphrase: 'wrong' };

    assert.throws(() => loadPassSigner(passSigning), /PASS_KEY_PASSPHRASE/);
  });

  test('names the expected format when the certificate file holds something else', (context) => {
    const passSigning = writeCredentialFiles(context, 'passphrase');

    assert.throws(
      () => loadPassSigner({ ...passSigning, certificatePath: passSigning.keyPath }),
      /PASS_CERTIFICATE_PATH .*Expected a PEM or DER certificate/,
    );
  });

  test('rejects the key of another certificate', () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 1024 });

    assert.throws(() => createPassSigner({ ...credentials, privateKey }), /not the private key/);
  });

  test('rejects a WWDR certificate that is not the issuer', () => {
    const wwdrCertificate = credentials.certificate;

    assert.throws(() => createPassSigner({ ...credentials, wwdrCertificate }), /not the issuer/);
  });

  test('rejects a certificate without a pass type identifier', () => {
    const certificate = credentials.wwdrCertificate;

    assert.throws(() => createPassSigner({ ...credentials, certificate }), /Pass Type ID/);
  });
});
