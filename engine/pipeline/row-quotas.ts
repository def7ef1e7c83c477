import type { Group } from '@/engine/pipeline/group-rows';

/** Returns each group's share of `rowLimit`, filling the groups in order. */
export function allocateInOrder(groups: readonly Group[], rowLimit: number): number[] {
  let remainingCount = rowLimit;
  return groups.map((group) => {
    const quota = Math.min(group.rows.length, remainingCount);
    remainingCount -= quota;
    return quota;
  });
}

/** Returns each group's even share of `rowLimit`. What a small group leaves goes to the others. */
export function allocateEvenly(groups: readonly Group[], rowLimit: number): number[] {
  const quotas = groups.map(() => 0);
  const smallestFirst = groups
    .slice(0, rowLimit)
    .map((group, groupIndex) => ({ groupIndex, rowCount: group.rows.length }))
    .sort((first, second) => first.rowCount - second.rowCount);
  let remainingCount = rowLimit;
  smallestFirst.forEach(({ groupIndex, rowCount }, index) => {
    const evenShare = Math.floor(remainingCount / (smallestFirst.length - index));
    quotas[groupIndex] = Math.min(rowCount, evenShare);
    remainingCount -= quotas[groupIndex];
  });
  return quotas;
}
