import { readText } from '@/engine/layouts/cell';
import { type LayoutContext, type LayoutOutput, limitFontSize } from '@/engine/layouts/layout';
import { drawSections, type Line } from '@/engine/layouts/sections';
import type { FormattedRow } from '@/engine/pipeline/pipeline-result';
import {
  alignFrame,
  insetFrame,
  isTall,
  isWide,
  splitColumns,
  sumNumbers,
} from '@/engine/scene/frames';
import { drawSurface, TILE_GAP } from '@/engine/scene/shapes';
import {
  drawText,
  getBodyStyle,
  getLineHeight,
  measureTextHeight,
  type StyledText,
} from '@/engine/scene/text';
import { measureText } from '@/engine/scene/text-metrics';

const LARGE_METRICS = { fontScale: 1.05, horizontalPaddingEms: 0.9, verticalPaddingEms: 0.5 };
const WIDE_METRICS = { fontScale: 0.95, horizontalPaddingEms: 0.72, verticalPaddingEms: 0.38 };
const NARROW_METRICS = { fontScale: 0.88, horizontalPaddingEms: 0.5, verticalPaddingEms: 0.26 };
const MAX_STRETCH_EMS = 0.35;

interface Chip extends StyledText {
  readonly width: number;
}

function createChipLine(
  context: LayoutContext,
  rows: readonly FormattedRow[],
  startIndex: number,
  maxHeight: number,
): Line {
  const { theme, size } = context;
  const wideMetrics = isTall(size) ? LARGE_METRICS : WIDE_METRICS;
  const metrics = isWide(size) ? wideMetrics : NARROW_METRICS;
  const fontSize = theme.fontSize * metrics.fontScale;
  const horizontalPadding = metrics.horizontalPaddingEms * theme.fontSize;
  const verticalPadding = metrics.verticalPaddingEms * theme.fontSize;

  const chips: Chip[] = [];
  let remainingWidth = context.frame.width;
  for (const row of rows.slice(startIndex)) {
    const text = readText(context, row, 'title');
    const style = { ...getBodyStyle(theme, row.textColor), fontSize, align: 'center' as const };
    const width = Math.min(measureText(text, style) + 2 * horizontalPadding, context.frame.width);
    if (width > remainingWidth) {
      break;
    }
    chips.push({ text, style, width });
    remainingWidth -= width + TILE_GAP;
  }

  const maxTextSize = {
    width: context.frame.width - 2 * horizontalPadding,
    height: maxHeight - 2 * verticalPadding,
  };
  const lineHeight = getLineHeight({ ...theme, fontSize });
  const textHeights = chips.map(({ text, style }) => measureTextHeight(text, maxTextSize, style));
  const widths = chips.map((chip) => chip.width);
  const lineWidth = sumNumbers(widths) + TILE_GAP * (chips.length - 1);
  return {
    height: Math.max(lineHeight, ...textHeights) + 2 * verticalPadding,
    rowCount: chips.length,
    draw: (frame) => {
      const frames = splitColumns(
        alignFrame(frame, { width: lineWidth }, theme.align),
        widths,
        TILE_GAP,
      );
      return chips.flatMap(({ text, style }, index) => [
        drawSurface(theme, frames[index], lineHeight),
        ...drawText(text, insetFrame(frames[index], horizontalPadding, 0), style),
      ]);
    },
  };
}

export function drawFlow(baseContext: LayoutContext): LayoutOutput {
  const context = limitFontSize(baseContext, { lineCount: 1.7, emCount: 4 });
  return drawSections(context, {
    createLine: (rows, index, maxHeight) => createChipLine(context, rows, index, maxHeight),
    gap: TILE_GAP,
    maxStretch: MAX_STRETCH_EMS * context.theme.fontSize,
  });
}
