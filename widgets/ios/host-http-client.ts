import { API_TIMEOUT_MS } from '@/services/api/request-api';
import type { HttpClient, HttpRequest, HttpResponse } from '@/services/widget-services';
import { callHost, type HostRequest } from '@/widgets/ios/call-host';

const ILLEGAL_URL_CHARACTERS = /[^\w\-.~:/?#@!$&'()*+,;=%]+/g;
const JSON_MEDIA_TYPE = 'application/json';

class StatusError extends Error {
  constructor(readonly response: HttpResponse<unknown>) {
    super(`validateStatus refused the status ${response.status}`);
    this.name = 'StatusError';
  }
}

/** Given one illegal character, Foundation would also encode the URL's existing escapes again. */
export function encodeIllegalCharacters(url: string): string {
  return url.replace(ILLEGAL_URL_CHARACTERS, encodeURIComponent);
}

function createHostRequest(request: HttpRequest): HostRequest {
  const { baseURL = '', url = '', method = 'GET', headers, data, timeout } = request;
  return {
    method: method.toUpperCase(),
    url: encodeIllegalCharacters(baseURL + url),
    headers: {
      Accept: JSON_MEDIA_TYPE,
      ...(data !== undefined && { 'Content-Type': JSON_MEDIA_TYPE }),
      ...headers,
    },
    timeoutMs: timeout || API_TIMEOUT_MS,
  };
}

/** A string is already encoded, as a token request's form is. */
function serializeBody(data: unknown): string | null {
  if (data === undefined) {
    return null;
  }
  return typeof data === 'string' ? data : JSON.stringify(data);
}

/** As in axios, a body that is not JSON stays text. */
function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

async function sendRequest<Data>(request: HttpRequest): Promise<HttpResponse<Data>> {
  const { data, validateStatus = isSuccessStatus } = request;
  const input = { request: createHostRequest(request) };
  const { result, body } = await callHost('sendRequest', input, serializeBody(data));
  // The caller states the type of the body, which axios does not check either.
  const response = { ...result, data: parseBody(body ?? '') as Data };
  if (validateStatus !== null && !validateStatus(response.status)) {
    throw new StatusError(response);
  }
  return response;
}

/** Sends requests through URLSession. Bundling axios would cost memory that the extension lacks. */
export const hostHttpClient: HttpClient = { request: sendRequest };
