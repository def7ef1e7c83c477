import { formatFittingValues, readPointLabel } from '@/engine/layouts/chart-text';
import type { LayoutContext } from '@/engine/layouts/layout';
import type { ChartPoint } from '@/engine/pipeline/pipeline-result';
import { getSeriesColor } from '@/engine/scene/chart-slices';
import { splitGrid, splitLeft, splitRight, sumNumbers } from '@/engine/scene/frames';
import { formatNumber, PERCENT_FORMAT } from '@/engine/scene/number-format';
import type { Frame, PathNode, SceneNode } from '@/engine/scene/scene';
import { drawDot } from '@/engine/scene/shapes';
import { drawText, getBodyStyle, getHeadlineStyle, getSecondaryStyle } from '@/engine/scene/text';
import { measureWidestText } from '@/engine/scene/text-metrics';

const LEGEND_SCALE = 0.92;
const DOT_SIZE_EMS = 0.66;
const DOT_WIDTH_EMS = 1.1;
const LEGEND_GAP = 6;
const MAX_VALUE_SHARE = 0.45;
const PERCENT_WIDTH_EMS = 3.4;
const MIN_PERCENT_LEGEND_WIDTH_EMS = 18;
const TINTED_OPACITY_RATIO = 0.72;

/** Tinted mode has one colour, so there a slice and its legend dot share an opacity instead. */
export function getSlicePaint(
  { theme }: LayoutContext,
  index: number,
): Pick<PathNode, 'color' | 'opacity' | 'tintedOpacity'> {
  const color = getSeriesColor(index, theme.colors.background);
  return { color, opacity: 1, tintedOpacity: TINTED_OPACITY_RATIO ** index };
}

export function drawLegendLabel(
  context: LayoutContext,
  slice: ChartPoint,
  index: number,
  frame: Frame,
  fontSize: number,
): SceneNode[] {
  const { theme } = context;
  const paint = getSlicePaint(context, index);
  const [dotFrame, labelFrame] = splitLeft(frame, DOT_WIDTH_EMS * fontSize);
  const style = { ...getBodyStyle(theme, slice.textColor), fontSize, lineLimit: 1 };
  return [
    { ...drawDot(dotFrame, DOT_SIZE_EMS * fontSize, paint.color, 'left'), ...paint },
    ...drawText(readPointLabel(context, slice), labelFrame, {
      ...style,
      fontWeight: 'regular',
      align: 'left',
    }),
  ];
}

export function drawLegend(
  context: LayoutContext,
  slices: readonly ChartPoint[],
  frame: Frame,
): SceneNode[] {
  const { theme, locale } = context;
  const values = slices.map((slice) => slice.value);
  const sum = sumNumbers(values);
  const baseStyle = getHeadlineStyle(theme, LEGEND_SCALE);
  const valueTexts = formatFittingValues(context, values, frame.width * MAX_VALUE_SHARE, baseStyle);
  const valueWidth = measureWidestText(valueTexts, baseStyle);
  const hasPercent = sum > 0 && frame.width >= MIN_PERCENT_LEGEND_WIDTH_EMS * theme.fontSize;
  const percentWidth = hasPercent ? PERCENT_WIDTH_EMS * theme.fontSize : 0;
  const rightAligned = { align: 'right', lineLimit: 1 } as const;

  return splitGrid(frame, slices.length, 1).flatMap((lineFrame, index) => {
    const slice = slices[index];
    const [percentFrame, leftFrame] = splitRight(lineFrame, percentWidth);
    const [valueFrame, labelFrame] = splitRight(leftFrame, valueWidth, LEGEND_GAP);
    const valueStyle = getHeadlineStyle(theme, LEGEND_SCALE, slice.textColor);
    const percent = hasPercent ? formatNumber(slice.value / sum, PERCENT_FORMAT, locale) : '';
    return [
      ...drawLegendLabel(context, slice, index, labelFrame, baseStyle.fontSize),
      ...drawText(valueTexts[index], valueFrame, { ...valueStyle, ...rightAligned }),
      ...drawText(percent, percentFrame, { ...getSecondaryStyle(theme), ...rightAligned }),
    ];
  });
}
