import { readText } from '@/engine/layouts/cell';
import { type LayoutContext, type LayoutOutput, limitFontSize } from '@/engine/layouts/layout';
import type { FormattedRow, RowGroup } from '@/engine/pipeline/pipeline-result';
import { formatGroupLabel } from '@/engine/scene/cell-format';
import { getSeriesColor } from '@/engine/scene/chart-slices';
import {
  alignFrame,
  clampNumber,
  countFittingItems,
  EPSILON,
  insetFrame,
  isTall,
  splitGrid,
  splitLeft,
  splitTop,
  sumNumbers,
} from '@/engine/scene/frames';
import type { Frame, SceneNode } from '@/engine/scene/scene';
import { drawDot, drawSurface, TILE_GAP } from '@/engine/scene/shapes';
import {
  drawText,
  drawTextStack,
  getBodyStyle,
  getCaptionStyle,
  getLineHeight,
  getSecondaryStyle,
  measureTextStack,
  type StyledText,
  type TextStyle,
} from '@/engine/scene/text';
import { measureText } from '@/engine/scene/text-metrics';

const MIN_LANE_WIDTH_EMS = 5.4;
/** A header and two cards. */
const MIN_TALL_LANE_HEIGHT_EMS = 9;
/** A header and one plain title. */
const MIN_SUMMARY_LANE_LINE_COUNT = 1.8;
const DOT_SIZE_EMS = 0.52;
const DOT_WIDTH_EMS = 0.9;
const TITLE_SCALE = 0.9;
const CARD_PADDING_EMS = { horizontal: 0.5, vertical: 0.36, tallVertical: 0.65 };
const CARD_RADIUS = 8;
const CARD_GAP = 4;
// Lanes usually run from open to done: amber, blue, purple and pink, with green for the last.
const LANE_SERIES_INDEXES = [1, 0, 4, 5];
const LAST_LANE_SERIES_INDEX = 3;

interface Cards {
  readonly nodes: SceneNode[];
  readonly cardCount: number;
}

function getLaneColor({ theme, result }: LayoutContext, laneIndex: number): string {
  const isLast = laneIndex > 0 && laneIndex + 1 === result.groups?.length;
  const seriesIndex = isLast
    ? LAST_LANE_SERIES_INDEX
    : LANE_SERIES_INDEXES[laneIndex % LANE_SERIES_INDEXES.length];
  return getSeriesColor(seriesIndex, theme.colors.background);
}

function drawLaneHeader(
  context: LayoutContext,
  group: RowGroup,
  index: number,
  frame: Frame,
): SceneNode[] {
  const { theme } = context;
  const countStyle: TextStyle = { ...getSecondaryStyle(theme), align: 'left' };
  const labelStyle: TextStyle = { ...countStyle, fontWeight: 'bold', opacity: 1 };
  const label = formatGroupLabel(group, context);
  const count = String(group.rowCount);
  const countGap = measureText(' ', countStyle) / 2;
  const dotWidth = DOT_WIDTH_EMS * theme.fontSize;
  const width =
    dotWidth + measureText(label, labelStyle) + countGap + measureText(count, countStyle);
  const [dotFrame, textFrame] = splitLeft(alignFrame(frame, { width }, theme.align), dotWidth);
  const maxLabelWidth = textFrame.width - measureText(count, countStyle) - countGap;
  const labelWidth = Math.min(measureText(label, labelStyle), maxLabelWidth);
  const [labelFrame, countFrame] = splitLeft(textFrame, labelWidth, countGap);

  return [
    drawDot(dotFrame, DOT_SIZE_EMS * theme.fontSize, getLaneColor(context, index), 'left'),
    ...drawText(label, labelFrame, labelStyle),
    ...drawText(count, countFrame, countStyle),
  ];
}

function readCardTexts(context: LayoutContext, row: FormattedRow): StyledText[] {
  const { theme } = context;
  const titleStyle = {
    ...getBodyStyle(theme, row.textColor),
    fontSize: theme.fontSize * TITLE_SCALE,
  };
  const subtitleStyle = {
    ...getSecondaryStyle(theme, row.textColor),
    fontSize: getCaptionStyle(theme).fontSize,
  };
  return [
    { text: readText(context, row, 'title'), style: titleStyle },
    { text: readText(context, row, 'subtitle'), style: subtitleStyle },
  ];
}

/** Draws the whole cards that fit. In a summary a card is its title alone, without a tile. */
function drawCards(
  context: LayoutContext,
  group: RowGroup,
  frame: Frame,
  isSummary: boolean,
): Cards {
  const { theme, size } = context;
  const { horizontal, vertical, tallVertical } = CARD_PADDING_EMS;
  const paddingUnit = isSummary ? 0 : theme.fontSize;
  const horizontalPadding = horizontal * paddingUnit;
  const verticalPadding = (isTall(size) ? tallVertical : vertical) * paddingUnit;

  const nodes: SceneNode[] = [];
  let cardCount = 0;
  let remainingFrame = frame;
  for (const row of group.rows) {
    const texts = readCardTexts(context, row).slice(0, isSummary ? 1 : 2);
    const maxTextFrame = insetFrame(remainingFrame, horizontalPadding, verticalPadding);
    const textHeight = sumNumbers(measureTextStack(texts, maxTextFrame));
    const height = Math.max(textHeight, getLineHeight(texts[0].style)) + 2 * verticalPadding;
    if (height > remainingFrame.height + EPSILON) {
      break;
    }
    const [cardFrame, nextFrame] = splitTop(remainingFrame, height, isSummary ? 0 : CARD_GAP);
    nodes.push(
      ...(isSummary ? [] : [drawSurface(theme, cardFrame, CARD_RADIUS)]),
      ...drawTextStack(texts, insetFrame(cardFrame, horizontalPadding, verticalPadding)),
    );
    cardCount += 1;
    remainingFrame = nextFrame;
  }
  return { nodes, cardCount };
}

/** Lanes stand side by side. Where only one fits the width, they are stacked as a summary. */
export function drawKanban(baseContext: LayoutContext): LayoutOutput {
  const context = limitFontSize(baseContext, { lineCount: 4.2, emCount: MIN_LANE_WIDTH_EMS });
  const { theme, frame, result } = context;
  // When the lane column is missing, every card is in one lane without a value.
  const groups = result.groups ?? [
    { value: null, label: '', rowCount: result.filteredRowCount, rows: result.rows },
  ];
  const maxColumnCount = countFittingItems(
    frame.width,
    MIN_LANE_WIDTH_EMS * theme.fontSize,
    TILE_GAP,
  );
  const isSummary = maxColumnCount <= 1;
  const minLaneHeight = isSummary
    ? MIN_SUMMARY_LANE_LINE_COUNT * getLineHeight(theme)
    : MIN_TALL_LANE_HEIGHT_EMS * theme.fontSize;
  const neededRowCount = Math.ceil(groups.length / Math.max(1, maxColumnCount));
  const rowCount = clampNumber(
    countFittingItems(frame.height, minLaneHeight, TILE_GAP),
    1,
    neededRowCount,
  );
  const columnCount = clampNumber(maxColumnCount, 1, Math.ceil(groups.length / rowCount));
  const laneFrames = splitGrid(frame, rowCount, columnCount, TILE_GAP);
  const headerHeight = getLineHeight(getSecondaryStyle(theme));

  const lanes = groups.slice(0, laneFrames.length).map((group, index): Cards => {
    const [headerFrame, lowerFrame] = splitTop(
      laneFrames[index],
      headerHeight,
      isSummary ? 0 : CARD_GAP,
    );
    const [, cardsFrame] = splitLeft(lowerFrame, isSummary ? DOT_WIDTH_EMS * theme.fontSize : 0);
    const { nodes, cardCount } = drawCards(context, group, cardsFrame, isSummary);
    return { nodes: [...drawLaneHeader(context, group, index, headerFrame), ...nodes], cardCount };
  });
  return {
    nodes: lanes.flatMap((lane) => lane.nodes),
    hiddenItemCount: result.filteredRowCount - sumNumbers(lanes.map((lane) => lane.cardCount)),
  };
}
