/** Returns at most `sampleSize` items, evenly spaced. */
export function sampleEvenly<Item>(items: readonly Item[], sampleSize: number): Item[] {
  if (items.length <= sampleSize) {
    return items.slice();
  }
  const stride = items.length / sampleSize;
  return Array.from({ length: sampleSize }, (_, index) => items[Math.floor(index * stride)]);
}
