import { useEffect, useState } from 'react';
import { prepareOfflineTiles } from './offlineTiles.js';

/**
 * Prepares the bundled tiles whenever the device is offline. Returns `{ status, directoryUri }`,
 * where `status` is `pending`, `ready` or `failed`.
 */
export function useOfflineTiles(isOnline) {
  const [tiles, setTiles] = useState({ status: 'pending' });

  useEffect(() => {
    if (isOnline) return;
    prepareOfflineTiles().then(
      (directoryUri) => setTiles({ status: 'ready', directoryUri }),
      (error) => {
        console.warn('Failed to unpack the offline tile archive.', error);
        setTiles({ status: 'failed' });
      },
    );
  }, [isOnline]);

  return tiles;
}
