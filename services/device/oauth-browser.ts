import * as Crypto from 'expo-crypto';
import * as WebBrowser from 'expo-web-browser';

import type { OAuthBrowser } from '@/services/sources/oauth/connect-source';

/** The system's sign-in browser: ASWebAuthenticationSession on iOS, a Custom Tab on Android. */
export const oauthBrowser: OAuthBrowser = {
  // Crypto.getRandomBytes can fall back to Math.random in development; getRandomValues cannot.
  getRandomBytes: (byteCount) => Crypto.getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => Crypto.randomUUID(),
  computeSha256: (text) =>
    Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text, {
      encoding: Crypto.CryptoEncoding.BASE64,
    }),
  openAuthSession: async (url, returnUrl) => {
    const result = await WebBrowser.openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};
