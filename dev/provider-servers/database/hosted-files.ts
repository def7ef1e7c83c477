import type { Context } from 'hono';

/** A path segment that stands for the stored image URL. */
export function encodeFileKey(url: string): string {
  return Buffer.from(url).toString('base64url');
}

/** `expiresAt` is in epoch milliseconds. */
export function serveHostedFile(context: Context, fileKey: string, expiresAt: number): Response {
  if (expiresAt > Date.now()) {
    return context.redirect(Buffer.from(fileKey, 'base64url').toString());
  }
  return context.text('Request has expired', 403);
}
