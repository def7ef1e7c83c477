import { readCell, readText } from '@/engine/layouts/cell';
import { drawImage } from '@/engine/layouts/cell-graphics';
import { drawCell, fitCellStyle } from '@/engine/layouts/draw-cell';
import { type LayoutContext, type LayoutOutput, limitFontSize } from '@/engine/layouts/layout';
import { drawSections, type Line } from '@/engine/layouts/sections';
import type { FormattedRow } from '@/engine/pipeline/pipeline-result';
import {
  clampNumber,
  countFittingItems,
  insetFrame,
  isTall,
  isWide,
  splitBottom,
  splitGrid,
  stackRows,
} from '@/engine/scene/frames';
import type { Frame, SceneNode } from '@/engine/scene/scene';
import { drawSurface, TILE_GAP } from '@/engine/scene/shapes';
import {
  drawText,
  getBodyStyle,
  getHeadlineStyle,
  getLineHeight,
  getSecondaryStyle,
  measureTextHeight,
  type TextStyle,
} from '@/engine/scene/text';

const MIN_TILE_WIDTH_EMS = 6.6;
const MIN_NARROW_TILE_WIDTH_EMS = 4.4;
const HORIZONTAL_PADDING_SHARE = 0.09;
const VERTICAL_PADDING_EMS = 0.4;
const VALUE_SCALE = 1.22;
const LARGE_VALUE_SCALE = 1.9;
const LARGE_FONT_SCALE = 1.15;
const NARROW_IMAGE_FONT_SCALE = 0.82;
const MIN_IMAGE_HEIGHT_SHARE = 0.5;
const MAX_STRETCH_EMS = 3.5;
/** A large widget shows up to this many tiles in two columns, which fills it better than three. */
const MAX_LARGE_TILE_COUNT = 8;
const MAX_LARGE_IMAGE_TILE_COUNT = 4;
const MAX_LARGE_TILE_FONT_SIZE = 20;

function hasLargeTiles({ size, result, view, fontScale = 1 }: LayoutContext): boolean {
  const hasRoom = isTall(size) && view.style.fontSize * fontScale <= MAX_LARGE_TILE_FONT_SIZE;
  const maxTileCount = result.slots.image ? MAX_LARGE_IMAGE_TILE_COUNT : MAX_LARGE_TILE_COUNT;
  return hasRoom && !result.groups && result.filteredRowCount <= maxTileCount;
}

function getFontScale(context: LayoutContext): number {
  if (context.result.slots.image) {
    return isWide(context.size) ? 1 : NARROW_IMAGE_FONT_SCALE;
  }
  return hasLargeTiles(context) ? LARGE_FONT_SCALE : 1;
}

function countColumns(context: LayoutContext): number {
  const { theme, frame, size, result } = context;
  const minWidth = (isWide(size) ? MIN_TILE_WIDTH_EMS : MIN_NARROW_TILE_WIDTH_EMS) * theme.fontSize;
  const tileCount = result.filteredRowCount;
  const maxColumnCount = clampNumber(
    countFittingItems(frame.width, minWidth, TILE_GAP),
    1,
    tileCount,
  );
  if (hasLargeTiles(context)) {
    return Math.min(maxColumnCount, 2);
  }
  // Four tiles make two lines of two, not lines of three and one. Image tiles need the height.
  const lineCount = Math.ceil(tileCount / maxColumnCount);
  return result.slots.image ? maxColumnCount : Math.ceil(tileCount / lineCount);
}

function getTileStyles(
  context: LayoutContext,
  ruleColor?: string,
): { titleStyle: TextStyle; valueStyle: TextStyle } {
  const { theme, result } = context;
  const secondaryStyle = getSecondaryStyle(theme, ruleColor);
  const isValueDominant = result.slots.value?.mapping.render === 'text' && !result.slots.image;
  if (!isValueDominant) {
    return { titleStyle: getBodyStyle(theme, ruleColor), valueStyle: secondaryStyle };
  }
  const valueScale = hasLargeTiles(context) ? LARGE_VALUE_SCALE : VALUE_SCALE;
  return {
    titleStyle: { ...secondaryStyle, lineLimit: theme.lineLimit },
    valueStyle: { ...getHeadlineStyle(theme, valueScale, ruleColor), lineLimit: 1 },
  };
}

function createTileLine(
  context: LayoutContext,
  rows: readonly FormattedRow[],
  columnCount: number,
  maxHeight: number,
): Line {
  const { theme, result } = context;
  const tileWidth = splitGrid(context.frame, 1, columnCount, TILE_GAP)[0].width;
  const horizontalPadding = Math.min(tileWidth * HORIZONTAL_PADDING_SHARE, theme.fontSize);
  const verticalPadding = VERTICAL_PADDING_EMS * theme.fontSize;
  const lineStyles = getTileStyles(context);

  const valueHeight = result.slots.value ? getLineHeight(lineStyles.valueStyle) : 0;
  const fixedHeight = valueHeight + 2 * verticalPadding;
  const maxImageHeight = maxHeight - fixedHeight - getLineHeight(lineStyles.titleStyle);
  const preferredImageHeight = result.slots.image ? tileWidth * MIN_IMAGE_HEIGHT_SHARE : 0;
  // A line with most of the frame to itself shrinks its images. A later one is left out instead.
  const isFirstLine = maxHeight > context.frame.height / 2;
  const imageHeight = isFirstLine
    ? Math.min(preferredImageHeight, Math.max(maxImageHeight, theme.fontSize))
    : preferredImageHeight;
  const titleSize = {
    width: tileWidth - 2 * horizontalPadding,
    height: maxHeight - fixedHeight - imageHeight,
  };
  const titles = rows.map((row) => readText(context, row, 'title'));
  const titleHeights = titles.map((title) =>
    measureTextHeight(title, titleSize, lineStyles.titleStyle),
  );
  const textHeight = Math.max(...titleHeights, getLineHeight(lineStyles.titleStyle)) + fixedHeight;

  const drawTile = (row: FormattedRow, index: number, frame: Frame): SceneNode[] => {
    const { titleStyle, valueStyle } = getTileStyles(context, row.textColor);
    const image = readCell(context, row, 'image');
    const value = readCell(context, row, 'value');
    const [textFrame, imageFrame] = splitBottom(frame, image ? textHeight : frame.height);
    const [titleFrame, valueFrame] = stackRows(insetFrame(textFrame, horizontalPadding, 0), [
      titleHeights[index],
      valueHeight,
    ]);
    return [
      drawSurface(theme, frame),
      ...(image ? drawImage(theme, image.image, imageFrame) : []),
      ...drawText(titles[index], titleFrame, titleStyle),
      ...drawCell(context, value, valueFrame, fitCellStyle(value, valueFrame, valueStyle)),
    ];
  };
  return {
    height: imageHeight + textHeight,
    rowCount: rows.length,
    draw: (frame) => {
      const tileFrames = splitGrid(frame, 1, columnCount, TILE_GAP);
      return rows.flatMap((row, index) => drawTile(row, index, tileFrames[index]));
    },
  };
}

export function drawGrid(baseContext: LayoutContext): LayoutOutput {
  const lineCount = baseContext.result.slots.image || hasLargeTiles(baseContext) ? 4.5 : 3;
  const context = limitFontSize(baseContext, {
    lineCount,
    emCount: 5,
    scale: getFontScale(baseContext),
  });
  const columnCount = countColumns(context);
  const hasImages = context.result.slots.image !== undefined;
  return drawSections(context, {
    createLine: (rows, index, maxHeight) =>
      createTileLine(context, rows.slice(index, index + columnCount), columnCount, maxHeight),
    gap: TILE_GAP,
    maxStretch: hasImages
      ? (context.frame.width / columnCount) * (1 - MIN_IMAGE_HEIGHT_SHARE)
      : MAX_STRETCH_EMS * context.theme.fontSize,
  });
}
