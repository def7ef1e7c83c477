import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createInMemoryApi } from '@/dev/api-server/create-in-memory-api';

const DEFAULT_PORT = 8000;

const { HOST: hostname = '127.0.0.1', PORT: port = DEFAULT_PORT } = process.env;
const server = new Hono().use(cors({ exposeHeaders: ['ETag'] })).route('/', createInMemoryApi());

serve({ fetch: server.fetch, hostname, port: Number(port) });
