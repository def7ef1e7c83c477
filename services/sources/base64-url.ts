/** Converts standard base64 to the unpadded, URL-safe alphabet. */
export function convertToBase64Url(base64: string): string {
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=+$/, '');
}
