import { apiClient } from '../../common/services/apiClient.js';
import { MAX_DATASET_BYTES, parseDatasetDownload } from '../rules/datasetUpdate.js';

// The system's HTTP cache would echo the server's ETag, which a server could make unique to one
// device. A request that has its own condition bypasses that cache on iOS and Android.
const REQUEST_HEADERS = { 'If-None-Match': '"none"' };

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Resolves to a result of `parseDatasetDownload`, to `{ status: 'tooLarge' }` or to
 * `{ status: 'requestFailed', error }`.
 */
export async function downloadDataset(currentDataset) {
  const abortController = new AbortController();
  try {
    const { data: text } = await apiClient.get('/museums', {
      headers: REQUEST_HEADERS,
      responseType: 'text',
      signal: abortController.signal,
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > MAX_DATASET_BYTES) abortController.abort();
      },
    });
    // Progress events are throttled, so a fast download can end before one exceeds the limit.
    if (text.length > MAX_DATASET_BYTES) return { status: 'tooLarge' };
    return await parseDatasetDownload(text, currentDataset, yieldToEventLoop);
  } catch (error) {
    if (abortController.signal.aborted) return { status: 'tooLarge' };
    return { status: 'requestFailed', error };
  }
}
