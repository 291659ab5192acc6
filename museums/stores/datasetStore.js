import { create } from 'zustand';
import bundledDataset from '../../data/museums.json';

export const useDatasetStore = create(() => ({ dataset: bundledDataset }));
