/**
 * The part of `TextEncoder` that the engine uses. JavaScriptCore has none. It lacks `encode`, so the
 * extension cannot call fflate's `strToU8`, which uses that method when the global exists.
 */
export class Utf8Encoder {
  /** `destination` must have room for all of `text`. */
  encodeInto(text: string, destination: Uint8Array): TextEncoderEncodeIntoResult {
    // Each character of the result is one UTF-8 byte.
    const byteText = unescape(encodeURIComponent(text.toWellFormed()));
    const byteCount = byteText.length;
    for (let index = 0; index < byteCount; index++) {
      destination[index] = byteText.charCodeAt(index);
    }
    return { read: text.length, written: byteCount };
  }
}
