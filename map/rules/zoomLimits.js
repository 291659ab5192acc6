export const MIN_ZOOM = 2;
export const MAX_ONLINE_ZOOM = 18;
export const MAX_ARCHIVE_ZOOM = 8;
// Tiles have two pixels per point, so they stay legible one level past their own zoom.
export const MAX_OFFLINE_ZOOM = MAX_ARCHIVE_ZOOM + 1;
