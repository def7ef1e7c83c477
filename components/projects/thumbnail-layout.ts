import type { Widget } from '@/engine/configuration';
import { WIDGET_SIZES } from '@/engine/scene/scene';

export const THUMBNAIL_GAP = 10;

/** A row that is too wide at these heights is scaled down. */
const MAX_HEIGHTS = { small: 112, medium: 112, large: 168 };
/** A wider row than this makes its widgets too small to read. */
const MAX_ROW_WIDTH = WIDGET_SIZES.medium.width + WIDGET_SIZES.small.width;

interface Thumbnail {
  readonly widget: Widget;
  readonly scale: number;
}

/** A large widget is the hardest to read at this scale, so it only fills a nearly empty row. */
function selectWidgets(widgets: readonly Widget[]): Widget[] {
  const row: Widget[] = [];
  let rowWidth = 0;
  for (const widget of widgets) {
    const { width } = WIDGET_SIZES[widget.size];
    if (widget.size !== 'large' && rowWidth + width <= MAX_ROW_WIDTH) {
      row.push(widget);
      rowWidth += width;
    }
  }
  const largeWidget = widgets.find(({ size }) => size === 'large');
  return largeWidget && rowWidth <= WIDGET_SIZES.small.width ? [largeWidget, ...row] : row;
}

/** Chooses the widgets that a project's card shows, and scales them to fit `availableWidth`. */
export function arrangeThumbnails(widgets: readonly Widget[], availableWidth: number): Thumbnail[] {
  const thumbnails = selectWidgets(widgets).map((widget) => ({
    widget,
    scale: MAX_HEIGHTS[widget.size] / WIDGET_SIZES[widget.size].height,
  }));
  const gapsWidth = (thumbnails.length - 1) * THUMBNAIL_GAP;
  const thumbnailsWidth = thumbnails.reduce(
    (sum, { widget, scale }) => sum + WIDGET_SIZES[widget.size].width * scale,
    0,
  );
  const fitScale = Math.min(1, (availableWidth - gapsWidth) / thumbnailsWidth);
  return thumbnails.map(({ widget, scale }) => ({ widget, scale: scale * fitScale }));
}
