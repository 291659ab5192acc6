export const FAKE_PASS_BYTES = new Uint8Array([80, 75]);

/** The status, body and headers with which the mocked backend answers POST /pass. */
export const FAKE_PASS_RESPONSE = [
  200,
  FAKE_PASS_BYTES.buffer,
  { 'content-type': 'application/vnd.apple.pkpass' },
];
