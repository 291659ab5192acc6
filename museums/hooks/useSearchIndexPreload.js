import { useEffect } from 'react';
import { extendSearchIndex } from '../rules/searchIndex.js';
import { useMuseums } from './useMuseums.js';

const CHUNK_MUSEUM_COUNT = 50;

/** Builds the search index in chunks between frames, so that the first keystroke need not. */
export function useSearchIndexPreload() {
  const museums = useMuseums();

  useEffect(() => {
    let timeoutId = setTimeout(function indexNextChunk() {
      const isComplete = extendSearchIndex(museums, CHUNK_MUSEUM_COUNT);
      if (!isComplete) timeoutId = setTimeout(indexNextChunk);
    });
    return () => clearTimeout(timeoutId);
  }, [museums]);
}
