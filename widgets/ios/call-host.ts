import type { Size } from '@/engine/scene/scene';
import type { LocaleSettings } from '@/locales/device-locale';

export interface HostRequest {
  readonly method: string;
  readonly url: string;
  readonly headers: Readonly<Record<string, string>>;
  readonly timeoutMs: number;
}

type NoInput = Record<string, never>;

/** What Swift does for the script. `HostCall` in ScriptHost.swift mirrors the inputs. */
export interface HostCalls {
  getLocaleSettings: { input: NoInput; result: LocaleSettings };
  sleep: { input: { durationMs: number }; result: null };
  sendRequest: {
    input: { request: HostRequest };
    result: { status: number; headers: Record<string, string> };
  };
  readFile: { input: { name: string }; result: null };
  writeFile: { input: { name: string }; result: null };
  createFileExclusively: { input: { name: string }; result: boolean };
  deleteFile: { input: { name: string }; result: null };
  listFiles: { input: NoInput; result: string[] };
  getSecureItem: { input: { key: string }; result: null };
  setSecureItem: { input: { key: string }; result: null };
  deleteSecureItem: { input: { key: string }; result: null };
  saveImage: {
    input: { key: string; request: HostRequest; maxPixelSize: number; maxByteCount: number };
    result: Size;
  };
  getImageUri: { input: { key: string }; result: null };
  deleteImage: { input: { key: string }; result: null };
  listImageKeys: { input: NoInput; result: string[] };
}

export type HostErrorCode = 'timeout' | 'failed';

/** `body` carries text such as a file's content beside the JSON, which saves a copy of it. */
export type HostFunction = (
  callJson: string,
  body: string | null,
  callback: (errorCode: HostErrorCode | null, resultJson: string, body: string | null) => void,
) => void;

/** The one global that WidgetScript.swift adds to the context. */
declare const pinrowHost: HostFunction;

class HostError extends Error {
  constructor(
    callName: string,
    readonly code: HostErrorCode,
  ) {
    super(`The host call ${callName} ended with "${code}"`);
    this.name = 'HostError';
  }
}

export function callHost<Name extends keyof HostCalls>(
  name: Name,
  input: HostCalls[Name]['input'],
  body: string | null = null,
): Promise<{ result: HostCalls[Name]['result']; body: string | null }> {
  return new Promise((resolve, reject) => {
    pinrowHost(JSON.stringify({ [name]: input }), body, (errorCode, resultJson, replyBody) => {
      if (errorCode === null) {
        resolve({ result: JSON.parse(resultJson), body: replyBody });
      } else {
        reject(new HostError(name, errorCode));
      }
    });
  });
}
