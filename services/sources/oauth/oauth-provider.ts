import type { Tokens } from '@/services/sources/connections';
import type { PlatformServices } from '@/services/widget-services';

export interface Authorization {
  /** The provider's consent page. */
  readonly url: string;
  /** The address at which the browser returns to the app. */
  readonly returnUrl: string;
  /** The value that must come back in the `state` parameter. */
  readonly state: string;
}

export type ExchangeResult =
  | { readonly status: 'granted'; readonly tokens: Tokens; readonly accountLabel: string }
  | { readonly status: 'scopesDeclined' };

/** What differs between the providers' sign-ins. Every method rejects with a `SourceError`. */
export interface OAuthProvider {
  startAuthorization(
    platform: PlatformServices,
    request: { state: string; codeChallenge: string; scopes: readonly string[] },
  ): Promise<Authorization>;
  exchangeCode(
    platform: PlatformServices,
    request: { callbackParameters: URLSearchParams; codeVerifier: string },
  ): Promise<ExchangeResult>;
  /** Resolves to null when the provider refuses `refreshToken`. */
  refreshTokens(
    platform: PlatformServices,
    request: { refreshToken: string; deadline?: number },
  ): Promise<Tokens | null>;
}
