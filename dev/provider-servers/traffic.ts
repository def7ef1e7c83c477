import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';

import { findGrant } from '@/dev/provider-servers/oauth';
import type { ProviderStore } from '@/dev/provider-servers/store';
import type { Provider } from '@/engine/configuration';

const MAX_LOGGED_REQUEST_COUNT = 5000;

export interface LoggedRequest {
  provider: Provider;
  /** The account of the bearer token; null for consent and token requests. */
  email: string | null;
  method: string;
  /** Includes the query string. */
  path: string;
}

/** An omitted field matches every request. */
export interface RequestFilter {
  provider?: Provider;
  email?: string;
  method?: string;
  pathIncludes?: string;
}

export type FaultEffect =
  | { kind: 'status'; status: number; body?: unknown; retryAfterSeconds?: number }
  /** The request takes effect, and the connection then breaks. */
  | { kind: 'lostResponse' }
  | { kind: 'delay'; durationMs: number };

export interface Fault extends RequestFilter {
  effect: FaultEffect;
  /** The number of matching requests that succeed first. The default is 0. */
  skipCount?: number;
  /** The number of requests that fail. The default is 1. */
  count?: number;
}

export interface Traffic {
  requests: LoggedRequest[];
  faults: (Fault & { skipCount: number; count: number })[];
}

export function matchesFilter(request: LoggedRequest, filter: RequestFilter): boolean {
  return (
    (filter.provider ?? request.provider) === request.provider &&
    (filter.email ?? request.email) === request.email &&
    (filter.method ?? request.method) === request.method &&
    request.path.includes(filter.pathIncludes ?? '')
  );
}

function consumeFault(traffic: Traffic, request: LoggedRequest): FaultEffect | null {
  const fault = traffic.faults.find((entry) => entry.count > 0 && matchesFilter(request, entry));
  if (!fault) {
    return null;
  }
  if (fault.skipCount > 0) {
    fault.skipCount -= 1;
    return null;
  }
  fault.count -= 1;
  return fault.effect;
}

/** Sends a truncated response, because a browser repeats a request that got no byte at all. */
async function breakConnection({ incoming }: HttpBindings): Promise<void> {
  incoming.socket.end('HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\n{');
  await once(incoming.socket, 'finish');
  incoming.socket.destroy();
}

/** Logs each request to `provider`, and applies the injected faults. */
export function interceptTraffic(
  store: ProviderStore,
  traffic: Traffic,
  provider: Provider,
): MiddlewareHandler<{ Bindings: HttpBindings }> {
  return async (context, next) => {
    const { pathname, search } = new URL(context.req.url);
    const email = findGrant(store, context.req.header('Authorization'))?.email ?? null;
    const request = { provider, email, method: context.req.method, path: pathname + search };
    traffic.requests = [...traffic.requests.slice(1 - MAX_LOGGED_REQUEST_COUNT), request];

    const effect = consumeFault(traffic, request);
    if (effect?.kind === 'status') {
      context.res = Response.json(effect.body ?? {}, { status: effect.status });
      context.header('Retry-After', effect.retryAfterSeconds?.toString());
      return;
    }
    if (effect?.kind === 'delay') {
      await sleep(effect.durationMs);
    }
    await next();
    if (effect?.kind === 'lostResponse') {
      await breakConnection(context.env);
    }
  };
}
