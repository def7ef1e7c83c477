import axios, { type AxiosInstance } from 'axios';

import { createInMemoryApi } from '@/dev/api-server/create-in-memory-api';

/** An HTTP client whose requests go to a new in-memory API, without a socket. */
export function createInMemoryHttp(): AxiosInstance {
  const api = createInMemoryApi();
  return axios.create({
    adapter: 'fetch',
    env: { fetch: async (request, options) => api.request(request, options) },
  });
}
