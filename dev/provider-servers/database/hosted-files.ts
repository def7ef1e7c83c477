import type { Context } from 'hono';

/** Answers a route whose `url` parameter is the stored image. `expiresAt` is in epoch milliseconds. */
export function serveHostedFile(context: Context, expiresAt: number): Response {
  const url = context.req.param('url');
  return url && expiresAt > Date.now()
    ? context.redirect(url)
    : context.text('Request has expired', 403);
}
