import { Linking } from 'react-native';

/** Holds the launch link, or a link opened while signed out, until a navigator can show it. */
export interface PendingLink {
  setUrl(url: string): void;
  /** Yields each link once, so neither a restart after a crash nor a later sign-in reopens it. */
  takeUrl(): Promise<string | null>;
}

export function createPendingLink(): PendingLink {
  let pendingUrl = Linking.getInitialURL();
  return {
    setUrl(url) {
      pendingUrl = Promise.resolve(url);
    },
    takeUrl() {
      const url = pendingUrl;
      pendingUrl = Promise.resolve(null);
      return url;
    },
  };
}
