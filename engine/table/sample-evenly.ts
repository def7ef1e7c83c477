/** Returns at most `sampleSize` items, evenly spaced. */
export function sampleEvenly<Item>(items: readonly Item[], sampleSize: number): Item[] {
  if (items.length <= sampleSize) {
    return items.slice();
  }
  const stride = items.length / sampleSize;
  const sample: Item[] = [];
  for (let index = 0; index < sampleSize; index++) {
    sample.push(items[Math.floor(index * stride)]);
  }
  return sample;
}
