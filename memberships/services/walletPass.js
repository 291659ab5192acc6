import { apiClient } from '../../common/services/apiClient.js';

/** Holds the temporary pass file that Android shares; a path for the `files` service. */
export const WALLET_PASS_DIRECTORY = 'wallet-passes';
export const PASS_MEDIA_TYPE = 'application/vnd.apple.pkpass';

/** Resolves to the signed pass for a `passRequestSchema` value, as a `Uint8Array`. */
export async function fetchPass(passRequest, signal) {
  const response = await apiClient.post('/pass', passRequest, {
    responseType: 'arraybuffer',
    signal,
  });
  // A Wi-Fi sign-in page answers 200 with HTML.
  const contentType = response.headers['content-type'];
  if (!contentType?.startsWith(PASS_MEDIA_TYPE)) {
    throw new Error(`Expected content type ${PASS_MEDIA_TYPE}, received ${contentType}`);
  }
  return new Uint8Array(response.data);
}
