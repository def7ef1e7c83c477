import { millisecondsInHour } from 'date-fns/constants';

/** Notion's image URLs last one hour, and Airtable's two. */
export const SIGNED_URL_LIFETIME_MS = millisecondsInHour;

/** Airtable signs the whole path, so its adapter appends the attachment's id as a fragment. */
const ATTACHMENT_URL_PATTERN = /^(https?:\/\/[^/]+)\/.*(#attachment=\w+)$/;
/** The query parameters of Amazon S3's and Notion's signed URLs. */
const SIGNATURE_PARAMETER_PATTERN = /[?&](x-amz-[\w-]+|signature|expir\w+)=[^&#]*/gi;

/** Returns the same text for every signed URL of one picture. */
export function getImageIdentity(url: string): string {
  return url.replace(ATTACHMENT_URL_PATTERN, '$1$2').replace(SIGNATURE_PARAMETER_PATTERN, '');
}

export function isSignedUrl(url: string): boolean {
  return getImageIdentity(url) !== url;
}
