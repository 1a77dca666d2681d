import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import { createStore } from 'zustand';
import { toApiError } from './api.error';

const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestOptions extends AxiosRequestConfig {
  /** If true, a network error does not put the app in the offline state. */
  isOptional?: boolean;
}

/** Sends requests and derives the offline state from their outcomes. */
export function createHttpClient(baseURL: string) {
  const instance = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  const connectionStore = createStore(() => ({ isOffline: false }));

  async function sendRequest<Body>({ isOptional, ...config }: RequestOptions) {
    try {
      const response = await instance.request<Body>(config);
      // A captive Wi-Fi portal responds to every URL with status 200 and HTML.
      if (response.status === 200 && typeof response.data !== 'object') throw new AxiosError();
      connectionStore.setState({ isOffline: false });
      return response;
    } catch (error) {
      if (config.signal?.aborted || !axios.isAxiosError<null>(error)) throw error;
      if (!isOptional) connectionStore.setState({ isOffline: !error.response });
      throw toApiError(error);
    }
  }

  return { sendRequest, connectionStore };
}

export type HttpClient = ReturnType<typeof createHttpClient>;
