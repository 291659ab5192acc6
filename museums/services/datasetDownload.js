import { apiClient } from '../../common/services/apiClient.js';
import { yieldToEventLoop } from '../../common/services/eventLoop.js';
import { MAX_DATASET_BYTES, parseDatasetDownload } from '../rules/datasetUpdate.js';

// The system's HTTP cache would echo the server's ETag, which a server could make unique to one
// device. A request that has its own condition bypasses that cache on iOS and Android.
const REQUEST_HEADERS = { 'If-None-Match': '"none"' };

/**
 * Resolves to a result of `parseDatasetDownload`, to a `status` of `tooLarge` or `stalled`, or to
 * `{ status: 'requestFailed', error }`.
 */
export async function downloadDataset(currentDataset) {
  const abortController = new AbortController();
  // React Native's AbortSignal has no `reason`.
  let abortStatus;
  let idleTimeoutId;

  function abortDownload(status) {
    abortStatus = status;
    abortController.abort();
  }

  function restartIdleTimeout() {
    clearTimeout(idleTimeoutId);
    idleTimeoutId = setTimeout(() => abortDownload('stalled'), apiClient.defaults.timeout);
  }

  restartIdleTimeout();
  try {
    const { data: text } = await apiClient.get('/museums', {
      headers: REQUEST_HEADERS,
      responseType: 'text',
      // On Android `timeout` limits the whole transfer, which a slow connection would never finish.
      timeout: 0,
      signal: abortController.signal,
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > MAX_DATASET_BYTES) abortDownload('tooLarge');
        else restartIdleTimeout();
      },
    });
    // Progress events are throttled, so a fast download can end before one exceeds the limit.
    if (text.length > MAX_DATASET_BYTES) return { status: 'tooLarge' };
    return await parseDatasetDownload(text, currentDataset, yieldToEventLoop);
  } catch (error) {
    return abortStatus ? { status: abortStatus } : { status: 'requestFailed', error };
  } finally {
    clearTimeout(idleTimeoutId);
  }
}
