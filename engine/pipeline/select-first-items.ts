import { sampleEvenly } from '@/engine/table/sample-evenly';

/** Up to this multiple of the limit, sorting every item costs less than partitioning first. */
export const MAX_SURPLUS_FACTOR = 1.5;

/**
 * Returns the first `limit` items in stable order, by a partial quicksort. The pivot is the item of
 * a sorted sample that should fall just after index `limit`.
 */
export function selectFirstItems<Item>(
  items: readonly Item[],
  compare: ((first: Item, second: Item) => number) | null,
  limit: number,
): Item[] {
  if (!compare || limit <= 0) {
    return items.slice(0, Math.max(0, limit));
  }
  if (items.length <= limit * MAX_SURPLUS_FACTOR) {
    return items.slice().sort(compare).slice(0, limit);
  }
  const sample = sampleEvenly(items, Math.ceil(Math.sqrt(items.length))).sort(compare);
  const pivotIndex = Math.ceil((sample.length * limit) / items.length) + 1;
  const pivot = sample[Math.min(pivotIndex, sample.length - 1)];
  const candidates = items.filter((item) => compare(item, pivot) <= 0);
  // Ties with the pivot can keep every item, in which case partitioning again would not end.
  const firstItems =
    candidates.length < items.length
      ? selectFirstItems(candidates, compare, limit)
      : candidates.sort(compare).slice(0, limit);
  if (firstItems.length === limit) {
    return firstItems;
  }
  const laterItems = items.filter((item) => compare(item, pivot) > 0);
  return firstItems.concat(selectFirstItems(laterItems, compare, limit - firstItems.length));
}
