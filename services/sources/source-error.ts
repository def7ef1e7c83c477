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
