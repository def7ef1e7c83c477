/** Two 32-bit lanes that hold the sum of the hashes added so far. */
interface HashSum {
  low: number;
  high: number;
}

// Odd constants with well-distributed bits, written as signed 32-bit integers.
const LOW_MULTIPLIER = 0x9e3779b1 | 0;
const HIGH_MULTIPLIER = 0x85ebca6b | 0;
const LANE_DIGIT_COUNT = 6;

const floatView = new Float64Array(1);
const wordView = new Int32Array(floatView.buffer);

/** Adds the hash of `text` under `seed` to `sum`. The order of additions does not matter. */
export function addTextHash(sum: HashSum, text: string, seed: number): void {
  const { imul } = Math;
  const { length } = text;
  // The loop reads pairs of characters, so the first character of an odd length joins the seed.
  let low = length % 2 === 0 ? seed : imul(seed ^ text.charCodeAt(0), HIGH_MULTIPLIER);
  let high = imul(length, HIGH_MULTIPLIER);
  for (let index = length % 2; index < length; index += 2) {
    const pair = text.charCodeAt(index) | (text.charCodeAt(index + 1) << 16);
    const mixed = imul(low ^ pair, LOW_MULTIPLIER);
    // The lanes feed each other, so a collision in one of them does not carry over.
    low = high ^ mixed ^ (mixed >>> 15);
    high = mixed;
  }
  sum.low = (sum.low + imul(low ^ (high >>> 16), HIGH_MULTIPLIER)) | 0;
  sum.high = (sum.high + high) | 0;
}

/** Like `addTextHash`, on the bits of `value`, which is much faster than printing it. */
export function addNumberHash(sum: HashSum, value: number, seed: number): void {
  const { imul } = Math;
  floatView[0] = value;
  let low = imul(seed ^ wordView[1], LOW_MULTIPLIER);
  low ^= low >>> 15;
  let high = imul(low ^ wordView[0], HIGH_MULTIPLIER);
  high ^= high >>> 13;
  sum.low = (sum.low + imul(low ^ (high >>> 16), HIGH_MULTIPLIER)) | 0;
  sum.high = (sum.high + high) | 0;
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
