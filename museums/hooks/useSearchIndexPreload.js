import { useEffect } from 'react';
import { extendSearchIndex, INDEX_CHUNK_SIZE } from '../rules/searchIndex.js';
import { useMuseums } from './useMuseums.js';

/** Builds the search index in chunks between frames, so that the first keystroke need not. */
export function useSearchIndexPreload() {
  const museums = useMuseums();

  useEffect(() => {
    let timeoutId = setTimeout(function indexNextChunk() {
      const isComplete = extendSearchIndex(museums, INDEX_CHUNK_SIZE);
      if (!isComplete) timeoutId = setTimeout(indexNextChunk);
    });
    return () => clearTimeout(timeoutId);
  }, [museums]);
}
