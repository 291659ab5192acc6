import { findMuseumById } from '../rules/lookup.js';
import { useDatasetStore } from '../stores/datasetStore.js';

export function useMuseums() {
  return useDatasetStore((state) => state.dataset.museums);
}

/** Returns undefined if the dataset has no museum with `museumId`. */
export function useMuseum(museumId) {
  return findMuseumById(useMuseums(), museumId);
}
