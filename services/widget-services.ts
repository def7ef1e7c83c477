import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import type { Provider } from '@/engine/configuration';
import type { Size } from '@/engine/scene/scene';
import type { RowOperations } from '@/services/sources/source-provider';

export interface OAuthEndpoints {
  /** Null when this build has no OAuth client for the provider. */
  readonly clientId: string | null;
  readonly authorizationUrl: string;
  readonly tokenUrl: string;
  /** The redirect URI that is registered with the provider. */
  readonly redirectUri: string;
}

export interface Endpoints {
  readonly apiUrl: string;
  /** Where the server's callback pages for Airtable and Notion return to the app. */
  readonly oauthReturnUrl: string;
  readonly gsheets: OAuthEndpoints & { readonly sheetsUrl: string; readonly driveUrl: string };
  readonly excel: OAuthEndpoints & { readonly graphUrl: string };
  readonly airtable: OAuthEndpoints & { readonly apiUrl: string };
  /** The server holds Notion's OAuth client. */
  readonly notion: { readonly isEnabled: boolean; readonly apiUrl: string };
}

export interface HttpRequest extends Pick<
  AxiosRequestConfig<unknown>,
  'baseURL' | 'url' | 'method' | 'data' | 'timeout' | 'signal' | 'validateStatus'
> {
  readonly headers?: Readonly<Record<string, string>>;
}

export type HttpResponse<Data> = Pick<AxiosResponse<Data>, 'status' | 'headers' | 'data'>;

/** The part of axios that the iOS extension also implements. */
export interface HttpClient {
  /** For a status that `validateStatus` refuses, the error has a `response` property. */
  request<Data>(request: HttpRequest): Promise<HttpResponse<Data>>;
}

/** Keys hold only letters, digits, `.`, `-` and `_`. Every method rejects while it is locked. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/**
 * One flat directory of text files that the app and the widget process share.
 * Names hold only letters, digits, `.`, `-` and `_`.
 */
export interface FileStorage {
  /** Resolves to null when the file does not exist. */
  readFile(name: string): Promise<string | null>;
  /** Atomic: a reader gets the previous or the new content, and a failure keeps the previous. */
  writeFile(name: string, content: string): Promise<void>;
  /** Creates the file, or resolves to false when it exists. Of two processes, one succeeds. */
  createFileExclusively(name: string, content: string): Promise<boolean>;
  /** Does nothing when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  listFiles(): Promise<string[]>;
}

export interface ImageRequest {
  /** An `http(s):` URL, or a `data:` URL for a photo from the library. */
  readonly url: string;
  readonly headers: Readonly<Record<string, string>>;
  /** The longest side after downsampling. */
  readonly maxPixelSize: number;
  readonly maxByteCount: number;
  readonly timeoutMs: number;
}

/** Image files that the app and the widget process share. Keys follow the rule for file names. */
export interface ImageCache {
  /** Downloads, downsamples and stores an image. Resolves to its stored size in pixels. */
  saveImage(key: string, request: ImageRequest): Promise<Size>;
  /** Resolves to null when no image has that key. */
  getImageUri(key: string): Promise<string | null>;
  deleteImage(key: string): Promise<void>;
  listImageKeys(): Promise<string[]>;
}

export interface Clock {
  getNow(): Date;
  sleep(durationMs: number): Promise<void>;
}

/** What each process supplies: the app, Android's headless task and the iOS extension. */
export interface PlatformServices {
  readonly http: HttpClient;
  readonly endpoints: Endpoints;
  readonly secureStorage: SecureStorage;
  readonly fileStorage: FileStorage;
  readonly imageCache: ImageCache;
  readonly clock: Clock;
  /** The device's BCP 47 tag. */
  readonly locale: string;
  /** A smaller size for a spreadsheet's pages, in a process with little memory. */
  readonly pageByteCount?: number;
}

export interface WidgetServices extends PlatformServices {
  readonly sources: Readonly<Record<Provider, RowOperations>>;
}
