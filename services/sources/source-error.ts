export type SourceErrorCode =
  | 'signInNeeded'
  | 'noAccess'
  | 'notFound'
  | 'rateLimited'
  | 'tooLarge'
  | 'unavailable'
  | 'unsupportedFile'
  | 'cancelled'
  // The remaining codes come only from writes.
  | 'rowMissing'
  | 'rowAmbiguous'
  | 'cellComputed'
  | 'valueRejected'
  | 'unconfirmed';

/** A provider failure. Its message holds no cell value and no token; the app words it by `code`. */
export class SourceError extends Error {
  readonly code: SourceErrorCode;

  constructor(code: SourceErrorCode, message: string) {
    super(message);
    this.name = 'SourceError';
    this.code = code;
  }
}

/** The provider answered with an error status. `body` may hold user data, so never log it. */
export class SourceResponseError extends SourceError {
  readonly status: number;
  readonly body: unknown;

  constructor(code: SourceErrorCode, response: { status: number; body: unknown }) {
    super(code, `The provider answered with HTTP status ${response.status}`);
    this.status = response.status;
    this.body = response.body;
  }
}

export function hasSourceErrorCode(error: unknown, code: SourceErrorCode): boolean {
  return error instanceof SourceError && error.code === code;
}
