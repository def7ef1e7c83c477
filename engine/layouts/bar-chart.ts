import { scaleLinear } from 'd3-scale';

import { formatFittingValues, readPointLabel } from '@/engine/layouts/chart-text';
import type { LayoutContext, LayoutOutput } from '@/engine/layouts/layout';
import type { ChartData, ChartPoint } from '@/engine/pipeline/pipeline-result';
import { type DateStyle, formatCalendarDay } from '@/engine/scene/date-format';
import {
  alignFrame,
  clampNumber,
  countFittingItems,
  splitBottom,
  splitGrid,
  splitLeft,
  splitRight,
  splitTop,
} from '@/engine/scene/frames';
import type { Frame, SceneNode } from '@/engine/scene/scene';
import { drawRect } from '@/engine/scene/shapes';
import {
  drawText,
  getBodyStyle,
  getCaptionStyle,
  getLineHeight,
  getSecondaryStyle,
  type TextStyle,
} from '@/engine/scene/text';
import { measureText, measureWidestText } from '@/engine/scene/text-metrics';
import { countDaysBetween, DAYS_PER_WEEK } from '@/engine/table/calendar-days';

const MIN_COLUMN_WIDTH = 9;
const BAR_SHARE = 0.72;
const MAX_BAR_WIDTH = 48;
const MIN_BAR_LENGTH = 1.5;
const BAR_RADIUS = 5;
const LABEL_GAP = 2;
const ZERO_LINE = { thickness: 1, opacity: 0.3 };
const DAYS_PER_YEAR = 365;

const ROW_SPACING = { min: 1.35, max: 3.2 };
const ROW_BAR_SHARE = 0.6;
const ROW_GAP = 6;
const MAX_ROW_LABEL_SHARE = 0.38;
const MAX_ROW_VALUE_SHARE = 0.26;

/** Returns a function that gives a bar's extent along an axis of `length`, on which zero lies. */
function createBarScale(
  points: readonly ChartPoint[],
  length: number,
): (value: number) => { offset: number; length: number } {
  const values = points.map((point) => point.value);
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  const scale = scaleLinear([min, min === max ? 1 : max], [0, length]);
  return (value) => {
    const barLength = clampNumber(Math.abs(scale(value) - scale(0)), MIN_BAR_LENGTH, length);
    return { offset: Math.min(scale(Math.min(value, 0)), length - barLength), length: barLength };
  };
}

function drawBar({ theme }: LayoutContext, { textColor }: ChartPoint, frame: Frame): SceneNode {
  const color = textColor ? theme.getReadableColor(textColor) : theme.colors.accent;
  return drawRect(frame, color, BAR_RADIUS);
}

function getValueStyle({ theme }: LayoutContext, ruleColor?: string): TextStyle {
  const { color } = getBodyStyle(theme, ruleColor);
  return { ...getCaptionStyle(theme), color, opacity: 1, align: 'center' };
}

function getAxisDateStyle({ view }: LayoutContext, points: readonly ChartPoint[]): DateStyle {
  const days = points.flatMap((point) => point.day ?? []).sort();
  const dayCount = days.length > 0 ? countDaysBetween(days[0], days[days.length - 1]) : 0;
  if (view.aggregation?.dateBucket === 'month') {
    return dayCount < DAYS_PER_YEAR ? 'month' : 'monthYear';
  }
  const isOneWeek = dayCount < DAYS_PER_WEEK && view.aggregation?.dateBucket !== 'week';
  return isOneWeek ? 'weekday' : 'dayMonth';
}

/** Labels every column, or every few where the labels are wider than the columns. */
function drawAxisLabels(
  context: LayoutContext,
  points: readonly ChartPoint[],
  frame: Frame,
): SceneNode[] {
  const style: TextStyle = {
    ...getCaptionStyle(context.theme),
    fontWeight: 'regular',
    align: 'center',
  };
  const dateStyle = getAxisDateStyle(context, points);
  const readLabels = (chosenStyle: DateStyle): string[] =>
    points.map((point) =>
      point.day === null
        ? readPointLabel(context, point)
        : formatCalendarDay(point.day, chosenStyle, context.locale),
    );
  const columnWidth = frame.width / points.length;
  const fullLabels = readLabels(dateStyle);
  const needsInitials =
    dateStyle === 'weekday' && measureWidestText(fullLabels, style) > columnWidth;
  const labels = needsInitials ? readLabels('weekdayInitial') : fullLabels;
  const labelWidth = measureWidestText(labels, style);
  const step =
    labelWidth <= columnWidth ? 1 : Math.ceil((labelWidth + style.fontSize) / columnWidth);
  const width = Math.max(labelWidth, columnWidth);
  const firstIndex = Math.ceil((width - columnWidth) / 2 / columnWidth);
  return labels.flatMap((label, index) => {
    const isLabelled =
      index >= firstIndex &&
      index < labels.length - firstIndex &&
      (index - firstIndex) % step === 0;
    const x = frame.x + (index + 0.5) * columnWidth - width / 2;
    return isLabelled ? drawText(label, { ...frame, x, width }, style) : [];
  });
}

function drawColumns(context: LayoutContext, points: readonly ChartPoint[]): SceneNode[] {
  const { theme, frame } = context;
  const style = getValueStyle(context);
  const lineHeight = getLineHeight(style);
  const columnWidth = frame.width / points.length;
  const values = points.map((point) => point.value);
  const valueTexts = formatFittingValues(context, values, columnWidth, style);
  const valueHeight =
    measureWidestText(valueTexts, style) <= columnWidth ? lineHeight + LABEL_GAP : 0;

  const [axisFrame, upperFrame] = splitBottom(frame, lineHeight, LABEL_GAP);
  const [, plotFrame] = splitTop(upperFrame, valueHeight);
  const scaleBar = createBarScale(points, plotFrame.height);
  const plotBottom = plotFrame.y + plotFrame.height;
  const barWidth = Math.min(columnWidth * BAR_SHARE, MAX_BAR_WIDTH);

  const bars = splitGrid(plotFrame, 1, points.length).flatMap((columnFrame, index) => {
    const point = points[index];
    const { offset, length } = scaleBar(point.value);
    const barTop = plotBottom - offset - length;
    const barFrame = { ...alignFrame(columnFrame, { width: barWidth }), y: barTop, height: length };
    const valueFrame = { ...columnFrame, y: barTop - valueHeight, height: valueHeight };
    return [
      drawBar(context, point, barFrame),
      ...drawText(valueTexts[index], valueFrame, getValueStyle(context, point.textColor)),
    ];
  });
  const zeroFrame = {
    ...plotFrame,
    y: plotBottom - scaleBar(0).offset,
    height: ZERO_LINE.thickness,
  };
  const zeroLine = values.some((value) => value < 0)
    ? [drawRect(zeroFrame, theme.colors.text, 0, ZERO_LINE.opacity)]
    : [];
  return [...zeroLine, ...bars, ...drawAxisLabels(context, points, axisFrame)];
}

function drawRows(context: LayoutContext, points: readonly ChartPoint[]): SceneNode[] {
  const { theme } = context;
  const style = getSecondaryStyle(theme);
  const boldStyle: TextStyle = { ...style, fontWeight: 'bold' };
  const [frame] = splitTop(context.frame, points.length * getLineHeight(style) * ROW_SPACING.max);
  const labels = points.map((point) => readPointLabel(context, point));
  const values = points.map((point) => point.value);
  const valueTexts = formatFittingValues(
    context,
    values,
    frame.width * MAX_ROW_VALUE_SHARE,
    boldStyle,
  );
  const labelWidth = Math.min(measureWidestText(labels, style), frame.width * MAX_ROW_LABEL_SHARE);
  const [labelColumn, rightFrame] = splitLeft(frame, labelWidth, ROW_GAP);
  const [valueColumn, plotFrame] = splitRight(
    rightFrame,
    measureWidestText(valueTexts, boldStyle),
    ROW_GAP,
  );
  const scaleBar = createBarScale(points, plotFrame.width);

  const bars = splitGrid(plotFrame, points.length, 1).flatMap((rowFrame, index) => {
    const point = points[index];
    const { y, height } = rowFrame;
    const { offset, length } = scaleBar(point.value);
    const barFrame = {
      ...alignFrame(rowFrame, { height: height * ROW_BAR_SHARE }),
      x: rowFrame.x + offset,
      width: length,
    };
    const rowStyle = { ...getSecondaryStyle(theme, point.textColor), opacity: 1 };
    return [
      ...drawText(labels[index], { ...labelColumn, y, height }, rowStyle),
      drawBar(context, point, barFrame),
      ...drawText(
        valueTexts[index],
        { ...valueColumn, y, height },
        { ...rowStyle, fontWeight: 'bold', align: 'right' },
      ),
    ];
  });
  const zeroFrame = {
    ...plotFrame,
    x: plotFrame.x + scaleBar(0).offset,
    width: ZERO_LINE.thickness,
  };
  const zeroLine = values.some((value) => value < 0)
    ? [drawRect(zeroFrame, theme.colors.text, 0, ZERO_LINE.opacity)]
    : [];
  return [...zeroLine, ...bars];
}

/** Keeps the latest `maxCount` points of a series that runs forward in time, else the first. */
function limitSeries(points: readonly ChartPoint[], maxCount: number): readonly ChartPoint[] {
  const days = points.flatMap((point) => point.day ?? []);
  const isChronological = days.every((day, index) => index === 0 || days[index - 1] <= day);
  return isChronological ? points.slice(-maxCount) : points.slice(0, maxCount);
}

/** Bars are vertical for dates and for names that fit below them, and horizontal otherwise. */
export function drawBarChart(
  context: LayoutContext,
  { points, pointCount }: ChartData,
): LayoutOutput {
  const { theme, frame } = context;
  if (points[0].day !== null) {
    const shownPoints = limitSeries(
      points,
      Math.max(1, countFittingItems(frame.width, MIN_COLUMN_WIDTH)),
    );
    return {
      nodes: drawColumns(context, shownPoints),
      hiddenItemCount: pointCount - shownPoints.length,
    };
  }
  const columnWidth = frame.width / points.length;
  const labelStyle = getCaptionStyle(theme);
  if (
    points.every((point) => measureText(readPointLabel(context, point), labelStyle) <= columnWidth)
  ) {
    return { nodes: drawColumns(context, points) };
  }
  const rowHeight = getLineHeight(getSecondaryStyle(theme)) * ROW_SPACING.min;
  const shownPoints = points.slice(0, Math.max(1, countFittingItems(frame.height, rowHeight)));
  return {
    nodes: drawRows(context, shownPoints),
    hiddenItemCount: pointCount - shownPoints.length,
  };
}
