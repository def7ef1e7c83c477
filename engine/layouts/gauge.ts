import { readText } from '@/engine/layouts/cell';
import { isSideBySide, splitFigure } from '@/engine/layouts/figure';
import { DIAL_ASPECT_RATIO, drawDial, type Gauge } from '@/engine/layouts/gauge-dial';
import {
  drawBodyMessage,
  getCurrentRow,
  getPaging,
  type LayoutContext,
  type LayoutOutput,
  limitFontSize,
} from '@/engine/layouts/layout';
import { countSkippedCells, getGaugeColor } from '@/engine/layouts/totals';
import { insetFrame, isTall, isWide, splitBottom, splitGrid } from '@/engine/scene/frames';
import { formatGauge, getGaugeReading } from '@/engine/scene/gauge-reading';
import { fillLabel } from '@/engine/scene/labels';
import type { Frame, SceneNode } from '@/engine/scene/scene';
import { drawSurface, TILE_GAP } from '@/engine/scene/shapes';
import {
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
  type TextStyle,
} from '@/engine/scene/text';

const VALUE_SCALE = 1.9;
const SMALL_TITLE_SCALE = 0.85;
const LARGE_TITLE_SCALE = 1.15;
const STATISTIC_SCALE = 1.4;
const STATISTIC_LINE_COUNT = 3.4;
const MAX_TITLE_SHARE = 0.3;
const SECTION_GAP = 8;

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
  const [dialFrame, textFrame] = splitFigure(context, DIAL_ASPECT_RATIO);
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
  const titleStyle: TextStyle = {
    ...getHeadlineStyle(theme, isLarge ? LARGE_TITLE_SCALE : SMALL_TITLE_SCALE, gauge.ruleColor),
    fontWeight: 'medium',
    align: 'center',
  };
  const maxTitleSize = { width: frame.width, height: upperFrame.height * MAX_TITLE_SHARE };
  const titleHeight = measureTextHeight(gauge.title, maxTitleSize, titleStyle);
  const [titleFrame, dialFrame] = splitBottom(upperFrame, titleHeight + gap);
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
    ruleColor: getGaugeColor(context),
  };
  const draw = isSideBySide(context) ? drawSideBySide : drawStacked;
  return { nodes: draw(context, gauge), ...status };
}
