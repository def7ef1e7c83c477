import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { API_TIMEOUT_MS } from '@/services/api/request-api';
import { callHost, type HostError, type HostRequest } from '@/widgets/ios/call-host';

const ILLEGAL_URL_CHARACTERS = /[^\w\-.~:/?#@!$&'()*+,;=%]+/g;

/** Given one illegal character, Foundation would also encode the URL's existing escapes again. */
export function encodeIllegalCharacters(url: string): string {
  return url.replace(ILLEGAL_URL_CHARACTERS, encodeURIComponent);
}

function createHostRequest(config: InternalAxiosRequestConfig): HostRequest {
  const headers = Object.entries(config.headers.toJSON(true));
  return {
    method: (config.method ?? 'get').toUpperCase(),
    url: encodeIllegalCharacters(axios.getUri(config)),
    headers: Object.fromEntries(headers.map(([name, value]) => [name, String(value)])),
    timeoutMs: config.timeout || API_TIMEOUT_MS,
  };
}

/** An axios adapter over URLSession. An adapter has to apply `validateStatus` itself. */
export async function sendThroughHost(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const request = createHostRequest(config);
  const { result, body } = await callHost('sendRequest', { request }, config.data).catch(
    (error: HostError) => {
      const code = error.code === 'timeout' ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK;
      throw new AxiosError(error.message, code, config);
    },
  );

  const response: AxiosResponse = { ...result, statusText: '', data: body, config };
  if (config.validateStatus && !config.validateStatus(result.status)) {
    const message = `Request failed with status code ${result.status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  }
  return response;
}
