import type { Layout, View } from '@/engine/configuration';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import { getCell, getImageUrl } from '@/engine/table/cell-values';

export interface ImageNeed {
  readonly url: string;
  /** The longest side to downsample to. */
  readonly maxPixelSize: number;
}

/**
 * A listing needs the rows that its largest widget shows. A paged layout needs the pages that taps
 * can reach before the next refresh. Sizes keep a scene within the iOS extension's memory.
 */
const IMAGE_LIMITS: Partial<Record<Layout, { rowCount: number; maxPixelSize: number }>> = {
  list: { rowCount: 24, maxPixelSize: 128 },
  table: { rowCount: 24, maxPixelSize: 128 },
  grid: { rowCount: 24, maxPixelSize: 300 },
  form: { rowCount: 10, maxPixelSize: 256 },
  card: { rowCount: 10, maxPixelSize: 500 },
  flipCard: { rowCount: 10, maxPixelSize: 600 },
  photo: { rowCount: 10, maxPixelSize: 700 },
};

const MAX_IMAGE_COUNT = 48;

/** Lists the distinct cell images that the view can show from its current page onward. */
export function getImageNeeds(view: Pick<View, 'layout'>, result: PipelineResult): ImageNeed[] {
  const limits = IMAGE_LIMITS[view.layout];
  if (!limits) {
    return [];
  }
  const columnNames = Object.values(result.slots).flatMap((slot) =>
    slot?.column && slot.mapping.render === 'image' ? slot.column.name : [],
  );
  // Paging wraps around, so the first rows follow the last.
  const startIndex = Math.max(0, result.pageIndex - result.rowOffset);
  const rows = [...result.rows.slice(startIndex), ...result.rows.slice(0, startIndex)];
  const urls = rows
    .slice(0, limits.rowCount)
    .flatMap((row) => columnNames.flatMap((name) => getImageUrl(getCell(row, name)) ?? []));
  return Array.from(new Set(urls))
    .slice(0, MAX_IMAGE_COUNT)
    .map((url) => ({ url, maxPixelSize: limits.maxPixelSize }));
}
