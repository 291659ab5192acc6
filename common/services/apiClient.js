import { QueryClient } from '@tanstack/react-query';
import axios from 'axios';
import { API_URL } from './config.js';

const REQUEST_TIMEOUT_MS = 10_000;

export const apiClient = axios.create({
  baseURL: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // React Native sends cookies by default; one set by a proxy would identify the device.
  withCredentials: false,
});

// Screens handle offline state and offer their own retry, so the library does neither.
const REQUEST_DEFAULTS = { retry: false, networkMode: 'always' };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { ...REQUEST_DEFAULTS, refetchOnWindowFocus: false },
    mutations: { ...REQUEST_DEFAULTS, gcTime: 0 },
  },
});
