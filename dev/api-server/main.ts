import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createInMemoryApi } from '@/dev/api-server/create-in-memory-api';

const DEFAULT_PORT = 8000;

const hostname = process.env.HOST ?? '127.0.0.1';
const port = Number(process.env.PORT ?? DEFAULT_PORT);
const server = new Hono().use(cors({ exposeHeaders: ['ETag'] })).route('/', createInMemoryApi());

serve({ fetch: server.fetch, hostname, port });
