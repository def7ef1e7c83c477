import type { Widget } from '@/engine/configuration';
import { WIDGET_SIZES } from '@/engine/scene/scene';

export const THUMBNAIL_GAP = 10;

// Maximum heights. A row that is too wide at these is scaled down.
const SINGLE_ROW_HEIGHT = 112;
const DOUBLE_ROW_HEIGHT = 168;
/** A wider row than this makes its widgets too small to recognise. */
const MAX_ROW_WIDTH = (3 * WIDGET_SIZES.medium.width) / 2;
const MIN_THUMBNAIL_COUNT = 2;

/** Widgets of one size, stacked. */
export interface ThumbnailColumn {
  readonly widgets: readonly Widget[];
  readonly scale: number;
}

function sumNumbers(numbers: readonly number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}

function selectRow(widgets: readonly Widget[]): Widget[][] {
  const row: Widget[] = [];
  for (const widget of widgets) {
    const rowWidth = sumNumbers([...row, widget].map(({ size }) => WIDGET_SIZES[size].width));
    if (row.length < MIN_THUMBNAIL_COUNT || rowWidth <= MAX_ROW_WIDTH) {
      row.push(widget);
    }
  }
  return row.map((widget) => [widget]);
}

/** Prefers two widgets of one size, which stack to the height of a large one. */
function selectCompanions(widgets: readonly Widget[]): Widget[] {
  const pairs = (['medium', 'small'] as const).map((sizeName) =>
    widgets.filter(({ size }) => size === sizeName).slice(0, 2),
  );
  return pairs.find((pair) => pair.length === 2) ?? widgets.slice(0, 1);
}

function scaleColumn(widgets: readonly Widget[], height: number): ThumbnailColumn {
  const [{ size }] = widgets;
  const equalShare = (height - (widgets.length - 1) * THUMBNAIL_GAP) / widgets.length;
  return { widgets, scale: equalShare / WIDGET_SIZES[size].height };
}

function selectColumns(widgets: readonly Widget[]): ThumbnailColumn[] {
  const largeWidget = widgets.find(({ size }) => size === 'large');
  if (largeWidget === undefined) {
    return selectRow(widgets).map((column) => scaleColumn(column, SINGLE_ROW_HEIGHT));
  }
  const largeColumn = scaleColumn([largeWidget], DOUBLE_ROW_HEIGHT);
  const companions = selectCompanions(widgets.filter((widget) => widget !== largeWidget));
  switch (companions.length) {
    case 0:
      return [largeColumn];
    case 1:
      return [largeColumn, { ...largeColumn, widgets: companions }];
    default:
      return [largeColumn, scaleColumn(companions, DOUBLE_ROW_HEIGHT)];
  }
}

/** Chooses the widgets that a project's card shows, and scales them to fit `availableWidth`. */
export function arrangeThumbnails(
  widgets: readonly Widget[],
  availableWidth: number,
): ThumbnailColumn[] {
  const columns = selectColumns(widgets);
  const gapsWidth = (columns.length - 1) * THUMBNAIL_GAP;
  const columnsWidth = sumNumbers(
    columns.map((column) => WIDGET_SIZES[column.widgets[0].size].width * column.scale),
  );
  const fitScale = Math.min(1, (availableWidth - gapsWidth) / columnsWidth);
  return columns.map((column) => ({ ...column, scale: column.scale * fitScale }));
}
