import { pickPhoto as pickDevicePhoto } from '../../platform/photos.js';

/** The picker and the manipulator run in a browser, where their temporary copies are blob URLs. */
export function pickPhoto(source) {
  return pickDevicePhoto(source, (uri) => URL.revokeObjectURL(uri));
}
