import { onlineManager } from '@tanstack/react-query';
import { type AxiosAdapter, type AxiosInstance, create } from 'axios';

import { ApiError, convertAxiosError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

/** Creates an axios instance that times out, refuses requests while offline and rejects with `ApiError`. */
export function createHttpClient(adapter: AxiosAdapter): AxiosInstance {
  const httpClient = create({ adapter, timeout: REQUEST_TIMEOUT_MS });
  httpClient.interceptors.request.use((config) => {
    if (!onlineManager.isOnline()) throw new ApiError('offline', 'The device has no network connection');
    return config;
  });
  httpClient.interceptors.response.use(undefined, (error) => Promise.reject(convertAxiosError(error)));
  return httpClient;
}
