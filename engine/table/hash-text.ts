// Row ids and file names hold these hashes, so their values are a stored format.

/** Two 32-bit lanes that combine the hashes added so far. Their order does not matter. */
interface HashSum {
  low: number;
  high: number;
}

// Odd constants with well-distributed bits, written as signed 32-bit integers.
const LOW_MULTIPLIER = 0x9e3779b1 | 0;
const HIGH_MULTIPLIER = 0x85ebca6b | 0;
const LANE_DIGIT_COUNT = 6;
const BYTES_PER_WORD = 4;
const WORDS_PER_BLOCK = 2;

const { imul } = Math;
const encoder = new TextEncoder();
const numberBuffer = new Float64Array(1);
const numberWords = new Int32Array(numberBuffer.buffer);
// Two views of one buffer. Calls reuse it, because allocating it costs more than hashing a row.
let textWords = new Int32Array(0);
let textBytes = new Uint8Array(0);

/** Writes `text` to `textWords` as UTF-8, zero-padded to a whole block. Returns its byte count. */
function encodeText(text: string): number {
  // A UTF-16 code unit takes at most three bytes, so one word for each is enough.
  const requiredWordCount = text.length + WORDS_PER_BLOCK;
  if (textWords.length < requiredWordCount) {
    textWords = new Int32Array(2 * requiredWordCount);
    textBytes = new Uint8Array(textWords.buffer);
  }
  const byteCount = encoder.encodeInto(text, textBytes).written;
  textBytes.fill(0, byteCount, byteCount + WORDS_PER_BLOCK * BYTES_PER_WORD);
  return byteCount;
}

/**
 * Adds the hash of `text` under `seed` to `sum`. It reads blocks of encoded bytes, because
 * `charCodeAt` takes several times as long without a JIT compiler.
 */
export function addTextHash(sum: HashSum, text: string, seed: number): void {
  const byteCount = encodeText(text);
  const words = textWords;
  const wordCount = Math.ceil(byteCount / BYTES_PER_WORD);
  let low = seed;
  let high = imul(byteCount, LOW_MULTIPLIER);
  for (let index = 0; index < wordCount; index += WORDS_PER_BLOCK) {
    const first = imul(low ^ words[index], LOW_MULTIPLIER);
    const second = imul(high ^ words[index + 1], HIGH_MULTIPLIER);
    // A product carries a change only upwards. Without this step, the next block could cancel it.
    low = imul(first ^ (first >>> 15) ^ (second >>> 24), HIGH_MULTIPLIER);
    high = second ^ low;
  }
  sum.low ^= imul(low ^ (high >>> 16), HIGH_MULTIPLIER);
  sum.high ^= high;
}

/** Like `addTextHash`, on the bits of `value`, which is much faster than printing it. */
export function addNumberHash(sum: HashSum, value: number, seed: number): void {
  numberBuffer[0] = value;
  let low = imul(seed ^ numberWords[1], LOW_MULTIPLIER);
  low ^= low >>> 15;
  let high = imul(low ^ numberWords[0], HIGH_MULTIPLIER);
  high ^= high >>> 13;
  sum.low ^= imul(low ^ (high >>> 16), HIGH_MULTIPLIER);
  sum.high ^= high;
}

function formatLane(lane: number): string {
  return (lane >>> 1).toString(36).padStart(LANE_DIGIT_COUNT, '0');
}

/** Formats 62 bits of `sum` as 12 lower-case letters and digits. */
export function formatHash(sum: HashSum): string {
  return formatLane(sum.high) + formatLane(sum.low);
}

/** Returns a 62-bit non-cryptographic hash that is safe in file names. */
export function hashText(text: string): string {
  const sum = { low: 0, high: 0 };
  addTextHash(sum, text, 1);
  return formatHash(sum);
}
