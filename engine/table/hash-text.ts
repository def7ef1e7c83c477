/** Two 32-bit lanes that hold the sum of the hashes added so far. */
export interface HashSum {
  low: number;
  high: number;
}

// Odd constants with well-distributed bits, written as signed 32-bit integers.
const LOW_MULTIPLIER = 0x9e3779b1 | 0;
const HIGH_MULTIPLIER = 0x85ebca6b | 0;
const LANE_DIGIT_COUNT = 6;

/** Adds the hash of `text` under `seed` to `sum`. The order of additions does not matter. */
export function addTextHash(sum: HashSum, text: string, seed: number): void {
  const { imul } = Math;
  const { length } = text;
  let low = seed;
  let high = imul(seed + length, HIGH_MULTIPLIER);
  for (let index = 0; index < length; index += 2) {
    // Past the end, charCodeAt returns NaN, which shifts to 0.
    const word = text.charCodeAt(index) | (text.charCodeAt(index + 1) << 16);
    low = imul(low ^ word, LOW_MULTIPLIER);
    low ^= low >>> 15;
    high = imul(high ^ word, HIGH_MULTIPLIER);
    high ^= high >>> 13;
  }
  sum.low = (sum.low + imul(low ^ (high >>> 16), HIGH_MULTIPLIER)) | 0;
  sum.high = (sum.high + imul(high ^ (low >>> 16), LOW_MULTIPLIER)) | 0;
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
