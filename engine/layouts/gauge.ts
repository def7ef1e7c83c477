import { readText } from '@/engine/layouts/cell';
import { isSideBySide, splitFigure } from '@/engine/layouts/figure';
import {
  countSkippedCells,
  drawBodyMessage,
  getCurrentRow,
  getPaging,
  type LayoutContext,
  type LayoutOutput,
  limitFontSize,
} from '@/engine/layouts/layout';
import {
  alignFrame,
  insetFrame,
  isTall,
  isWide,
  splitBottom,
  splitGrid,
  splitTop,
} from '@/engine/scene/frames';
import { formatGauge, type GaugeTexts, getGaugeReading } from '@/engine/scene/gauge-reading';
import { fillLabel } from '@/engine/scene/labels';
import { parsePath } from '@/engine/scene/paths';
import type { Frame, PathNode, SceneNode } from '@/engine/scene/scene';
import { drawSurface, TILE_GAP } from '@/engine/scene/shapes';
import {
  drawFittedText,
  drawText,
  drawTextStack,
  fitTextStyle,
  getBodyStyle,
  getCaptionStyle,
  getHeadlineStyle,
  getLineHeight,
  getSecondaryStyle,
  measureTextHeight,
  type StyledText,
} from '@/engine/scene/text';

interface Gauge extends GaugeTexts {
  readonly fraction: number;
  readonly title: string;
  readonly ruleColor: string | null;
}

const SWEEP_ANGLE = (4 * Math.PI) / 3;
const TRACK_OPACITY = 0.16;
const MIN_VISIBLE_FRACTION = 0.001;
const DIAL_MARGIN = 2;
// Shares of the dial's width.
const STROKE_SHARE = 0.1;
const HEIGHT_SHARE = 0.78;
const PERCENT_BOX = { top: 0.3, width: 0.64, height: 0.29 };
const TARGET_BOX = { top: 0.59, width: 0.64, height: 0.15 };
/** A narrower dial has no room for the target below the percentage. */
const MIN_TARGET_DIAL_WIDTH = 80;

const PERCENT_SCALE = 2;
const TALL_PERCENT_SCALE = 4;
const VALUE_SCALE = 1.9;
const STATISTIC_SCALE = 1.4;
const STATISTIC_LINE_COUNT = 3.4;
const MAX_TITLE_SHARE = 0.3;
const SECTION_GAP = 8;

function drawArc(frame: Frame, fraction: number, color: string, opacity: number): PathNode {
  const strokeWidth = frame.width * STROKE_SHARE;
  const center = frame.width / 2;
  const radius = center - strokeWidth / 2;
  const formatPoint = (angle: number): string =>
    `${center + radius * Math.sin(angle)} ${center - radius * Math.cos(angle)}`;
  const startAngle = -SWEEP_ANGLE / 2;
  const sweepAngle = SWEEP_ANGLE * fraction;
  const largeArcFlag = sweepAngle > Math.PI ? 1 : 0;
  const arc = `A${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(startAngle + sweepAngle)}`;
  const commands = parsePath(`M${formatPoint(startAngle)}${arc}`);
  return { type: 'path', frame, color, opacity, strokeWidth, commands };
}

function drawDial(
  context: LayoutContext,
  gauge: Gauge,
  area: Frame,
  hasTarget: boolean,
): SceneNode[] {
  const { theme, size, labels } = context;
  const width = Math.min(area.width, (area.height - 2 * DIAL_MARGIN) / HEIGHT_SHARE);
  const frame = alignFrame(area, { width, height: width * HEIGHT_SHARE });
  const getBoxFrame = (box: typeof PERCENT_BOX): Frame => ({
    ...alignFrame(frame, { width: width * box.width, height: width * box.height }),
    y: frame.y + width * box.top,
  });
  const centred = { align: 'center', lineLimit: 1 } as const;
  const scale = isTall(size) ? TALL_PERCENT_SCALE : PERCENT_SCALE;
  const percentStyle = { ...getHeadlineStyle(theme, scale, gauge.ruleColor), ...centred };
  const arcColor = gauge.ruleColor === null ? theme.colors.accent : percentStyle.color;
  const target =
    hasTarget && width >= MIN_TARGET_DIAL_WIDTH
      ? fillLabel(labels.ofTarget, { value: gauge.max })
      : '';
  return [
    drawArc(frame, 1, theme.colors.text, TRACK_OPACITY),
    ...(gauge.fraction >= MIN_VISIBLE_FRACTION
      ? [drawArc(frame, gauge.fraction, arcColor, 1)]
      : []),
    ...drawFittedText(gauge.percent, getBoxFrame(PERCENT_BOX), percentStyle),
    ...drawFittedText(target, getBoxFrame(TARGET_BOX), { ...getSecondaryStyle(theme), ...centred }),
  ];
}

function createFigureText(
  context: LayoutContext,
  gauge: Gauge,
  text: string,
  scale: number,
  frame: Frame,
): StyledText {
  const style = { ...getHeadlineStyle(context.theme, scale, gauge.ruleColor), lineLimit: 1 };
  return { text, style: fitTextStyle(text, frame, style) };
}

function drawSideBySide(context: LayoutContext, gauge: Gauge): SceneNode[] {
  const { theme, labels } = context;
  const [dialFrame, textFrame] = splitFigure(context, 1 / HEIGHT_SHARE);
  const texts = [
    { text: gauge.title, style: getBodyStyle(theme, gauge.ruleColor) },
    createFigureText(context, gauge, gauge.value, VALUE_SCALE, textFrame),
    { text: fillLabel(labels.ofTarget, { value: gauge.max }), style: getSecondaryStyle(theme) },
  ];
  return [...drawDial(context, gauge, dialFrame, false), ...drawTextStack(texts, textFrame)];
}

function drawStatistics(context: LayoutContext, gauge: Gauge, frame: Frame): SceneNode[] {
  const { theme, labels } = context;
  const statistics = [
    { label: labels.current, text: gauge.value },
    { label: labels.remaining, text: gauge.remaining },
  ];
  return splitGrid(frame, 1, statistics.length, TILE_GAP).flatMap((tileFrame, index) => {
    const { label, text } = statistics[index];
    const textFrame = insetFrame(tileFrame, SECTION_GAP + TILE_GAP, 0);
    const texts = [
      { text: label.toUpperCase(), style: getCaptionStyle(theme) },
      createFigureText(context, gauge, text, STATISTIC_SCALE, textFrame),
    ];
    return [drawSurface(theme, tileFrame), ...drawTextStack(texts, textFrame)];
  });
}

function drawStacked(context: LayoutContext, gauge: Gauge): SceneNode[] {
  const { theme, frame, size } = context;
  const isLarge = isTall(size) && isWide(size);
  const gap = isLarge ? SECTION_GAP : 0;
  const statisticsHeight = isLarge ? STATISTIC_LINE_COUNT * getLineHeight(theme) : 0;
  const [statisticsFrame, upperFrame] = splitBottom(frame, statisticsHeight, gap);
  const titleStyle = {
    ...(isLarge ? getBodyStyle : getSecondaryStyle)(theme, gauge.ruleColor),
    lineLimit: theme.lineLimit,
  };
  const maxTitleSize = { width: frame.width, height: upperFrame.height * MAX_TITLE_SHARE };
  const titleHeight = measureTextHeight(gauge.title, maxTitleSize, titleStyle);
  const [titleFrame, dialFrame] = splitTop(upperFrame, titleHeight, gap);
  return [
    ...drawText(gauge.title, titleFrame, titleStyle),
    ...drawDial(context, gauge, dialFrame, true),
    ...(isLarge ? drawStatistics(context, gauge, statisticsFrame) : []),
  ];
}

export function drawGauge(baseContext: LayoutContext): LayoutOutput {
  const lineCount = isTall(baseContext.size) ? 10 : 4;
  const context = limitFontSize(baseContext, { lineCount, emCount: 6 });
  const { view, result, labels, locale } = context;
  const status = result.totals
    ? { skippedCellCount: countSkippedCells(result) }
    : { paging: getPaging(result) };
  const reading = getGaugeReading(view, result, locale);
  if (!reading) {
    return {
      ...drawBodyMessage(context, { icon: 'sliders', ...labels.messages.noNumbers }),
      ...status,
    };
  }
  const row = result.totals ? null : getCurrentRow(result);
  const gauge: Gauge = {
    ...formatGauge(reading, view, result, locale),
    fraction: reading.fraction,
    title: row ? readText(context, row, 'title') : '',
    ruleColor: row?.textColor ?? null,
  };
  const draw = isSideBySide(context) ? drawSideBySide : drawStacked;
  return { nodes: draw(context, gauge), ...status };
}
