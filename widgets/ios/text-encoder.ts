const MAX_BYTES_PER_CODE_UNIT = 3;

/** Stands for `TextEncoder`, which JavaScriptCore lacks. */
export class Utf8Encoder {
  encode(text: string): Uint8Array {
    const bytes = new Uint8Array(MAX_BYTES_PER_CODE_UNIT * text.length);
    return bytes.slice(0, this.encodeInto(text, bytes).written);
  }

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
