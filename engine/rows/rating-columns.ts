import type { Widget } from '@/engine/configuration';
import { findColumn } from '@/engine/table/columns';
import type { Column } from '@/engine/table/table';

/** True when a view of `widgets` shows `column` as stars. */
export function isRatingColumn(column: Column, widgets: readonly Widget[]): boolean {
  return widgets
    .flatMap(({ views }) => views)
    .flatMap(({ mappings }) => mappings)
    .some(
      (mapping) => mapping.render === 'rating' && findColumn([column], mapping.column) !== null,
    );
}
