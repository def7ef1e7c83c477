import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** Thrown by a route to answer with a provider's JSON error body. */
export function createApiFailure(status: ContentfulStatusCode, body: object): HTTPException {
  return new HTTPException(status, { res: Response.json(body) });
}
