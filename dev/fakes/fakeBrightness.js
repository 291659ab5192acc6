/** A browser cannot set the brightness, so the request is recorded for end-to-end tests. */
export async function setFullBrightness(isFull) {
  document.documentElement.dataset.brightness = isFull ? 'full' : 'system';
}
