import {
  type CalendarItem,
  drawCalendarGrid,
  getItemColor,
  measureWeekHeight,
} from '@/engine/layouts/calendar-grid';
import { readText } from '@/engine/layouts/cell';
import { type LayoutContext, type LayoutOutput, limitFontSize } from '@/engine/layouts/layout';
import { drawSections, type Line } from '@/engine/layouts/sections';
import { formatCalendarDay } from '@/engine/scene/date-format';
import {
  alignFrame,
  isTall,
  isWide,
  splitLeft,
  splitRight,
  splitTop,
  sumNumbers,
} from '@/engine/scene/frames';
import type { Frame, SceneNode } from '@/engine/scene/scene';
import { drawCapsule } from '@/engine/scene/shapes';
import {
  drawFittedText,
  drawText,
  drawTextStack,
  getBodyStyle,
  getCaptionStyle,
  getHeadlineStyle,
  getLineHeight,
  getSecondaryStyle,
  measureTextStack,
} from '@/engine/scene/text';
import { measureText, measureWidestText } from '@/engine/scene/text-metrics';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getLocalDay,
  getMonthStart,
  getWeekStart,
  splitDay,
} from '@/engine/table/calendar-days';
import { getCalendarDay, getCell } from '@/engine/table/cell-values';

/** The dates at the top of the layout, and the frame that they leave for the next items. */
type Overview = [SceneNode[], Frame];

const MARKER_WIDTH = 3;
const MARKER_GAP = 7;
const ITEM_PADDING_EMS = 0.5;
const STACKED_ITEM_PADDING_EMS = 0.1;
const ITEM_SCALE = 0.95;
const MAX_STRETCH_EMS = 0.5;
const MAX_DATE_SHARE = 0.45;
const DAY_NUMBER_SCALE = 2.4;
const MONTH_TITLE_SCALE = 1.25;
const MAX_MONTH_SHARE = 0.72;
const SECTION_GAP = 3;
const MAX_SUMMARY_ITEM_COUNT = 5;

function listDays(startDay: string, weekCount: number): string[] {
  return Array.from({ length: weekCount * DAYS_PER_WEEK }, (_, index) => addDays(startDay, index));
}

function drawToday({ theme, frame, now, locale }: LayoutContext): Overview {
  const today = getLocalDay(now);
  const number = String(splitDay(today).dayOfMonth);
  const numberStyle = { ...getHeadlineStyle(theme, DAY_NUMBER_SCALE), lineLimit: 1 };
  const names = [
    {
      text: formatCalendarDay(today, 'longWeekday', locale).toUpperCase(),
      style: getCaptionStyle(theme),
    },
    { text: formatCalendarDay(today, 'longMonth', locale), style: getSecondaryStyle(theme) },
  ];
  const numberWidth = measureText(number, numberStyle);
  const namesWidth = Math.max(...names.map(({ text, style }) => measureText(text, style)));
  const [dateLine, itemsFrame] = splitTop(frame, getLineHeight(numberStyle));
  const dateFrame = alignFrame(
    dateLine,
    { width: numberWidth + SECTION_GAP + namesWidth },
    theme.align,
  );
  const [numberFrame, namesFrame] = splitLeft(dateFrame, numberWidth, SECTION_GAP);
  return [
    [...drawText(number, numberFrame, numberStyle), ...drawTextStack(names, namesFrame)],
    itemsFrame,
  ];
}

function measureGridHeight(context: LayoutContext, weekCount: number): number {
  return (
    getLineHeight(getCaptionStyle(context.theme)) +
    weekCount * (measureWeekHeight(context) + SECTION_GAP)
  );
}

function drawWeek(context: LayoutContext, items: readonly CalendarItem[]): Overview {
  const days = listDays(getWeekStart(getLocalDay(context.now)), 1);
  const [gridFrame, itemsFrame] = splitTop(context.frame, measureGridHeight(context, 1));
  return [drawCalendarGrid(context, days, items, gridFrame), itemsFrame];
}

function drawMonth(context: LayoutContext, items: readonly CalendarItem[]): Overview {
  const { theme, frame, now, locale } = context;
  const monthStart = getMonthStart(getLocalDay(now));
  const monthEnd = getMonthStart(monthStart, 1);
  const gridStart = getWeekStart(monthStart);
  const weekCount = Math.ceil(countDaysBetween(gridStart, monthEnd) / DAYS_PER_WEEK);
  const titleStyle = { ...getHeadlineStyle(theme, MONTH_TITLE_SCALE), lineLimit: 1 };
  const [titleFrame, lowerFrame] = splitTop(frame, getLineHeight(titleStyle), MARKER_GAP);
  const gridHeight = Math.min(
    measureGridHeight(context, weekCount),
    lowerFrame.height * MAX_MONTH_SHARE,
  );
  const [gridFrame, itemsFrame] = splitTop(lowerFrame, gridHeight, SECTION_GAP);
  const isInMonth = (day: string): boolean => day >= monthStart && day < monthEnd;
  const nodes = [
    ...drawFittedText(
      formatCalendarDay(monthStart, 'longMonthYear', locale),
      titleFrame,
      titleStyle,
    ),
    ...drawCalendarGrid(context, listDays(gridStart, weekCount), items, gridFrame, isInMonth),
  ];
  return [nodes, itemsFrame];
}

function drawOverview(context: LayoutContext, items: readonly CalendarItem[]): Overview {
  if (!isWide(context.size)) {
    return drawToday(context);
  }
  return isTall(context.size) ? drawMonth(context, items) : drawWeek(context, items);
}

/** Centred or right-aligned titles line up only when every item's date takes the same width. */
function getMinDateWidth(context: LayoutContext, items: readonly CalendarItem[]): number {
  const { theme, frame } = context;
  if (theme.align === 'left') {
    return 0;
  }
  const maxItemCount = Math.ceil(frame.height / getLineHeight(theme));
  const dateTexts = items.slice(0, maxItemCount).map(({ row }) => readText(context, row, 'date'));
  return measureWidestText(dateTexts, getSecondaryStyle(theme));
}

function createItemLine(
  context: LayoutContext,
  item: CalendarItem,
  { maxHeight, minDateWidth }: Record<'maxHeight' | 'minDateWidth', number>,
): Line {
  const { theme, size } = context;
  const { row } = item;
  const titleStyle = {
    ...getBodyStyle(theme, row.textColor),
    fontSize: theme.fontSize * ITEM_SCALE,
  };
  const title = { text: readText(context, row, 'title'), style: titleStyle };
  const date = {
    text: readText(context, row, 'date'),
    style: getSecondaryStyle(theme, row.textColor),
  };
  const isDateInline = isWide(size) && title.text !== '';
  const texts = isDateInline ? [title] : [title, date];
  const maxDateWidth = context.frame.width * MAX_DATE_SHARE;
  const naturalDateWidth = Math.max(measureText(date.text, date.style), minDateWidth);
  const dateWidth = isDateInline ? Math.min(naturalDateWidth + MARKER_GAP, maxDateWidth) : 0;
  const padding = (isWide(size) ? ITEM_PADDING_EMS : STACKED_ITEM_PADDING_EMS) * theme.fontSize;
  const textWidth = context.frame.width - MARKER_WIDTH - MARKER_GAP - dateWidth;
  const textHeight = sumNumbers(
    measureTextStack(texts, { width: textWidth, height: maxHeight - padding }),
  );

  const draw = (frame: Frame): SceneNode[] => {
    const [markerFrame, contentFrame] = splitLeft(frame, MARKER_WIDTH, MARKER_GAP);
    const [dateFrame, textFrame] = splitRight(contentFrame, dateWidth);
    return [
      drawCapsule(
        alignFrame(markerFrame, { height: textHeight * ITEM_SCALE }),
        getItemColor(context, item),
      ),
      ...drawTextStack(texts, textFrame),
      ...drawText(date.text, dateFrame, { ...date.style, align: 'right' }),
    ];
  };
  return { height: textHeight + padding, rowCount: 1, draw };
}

function drawNextItems(
  context: LayoutContext,
  nextItems: readonly CalendarItem[],
  frame: Frame,
): LayoutOutput {
  const { theme, size, result, labels } = context;
  if (nextItems.length === 0) {
    return { nodes: drawFittedText(labels.nothingPlanned, frame, getSecondaryStyle(theme)) };
  }
  const pastRowCount = result.rowOffset + result.rows.length - nextItems.length;
  const nextResult = {
    ...result,
    rows: nextItems.map((item) => item.row),
    filteredRowCount: result.filteredRowCount - pastRowCount,
  };
  const listContext = { ...context, frame, result: nextResult };
  const minDateWidth = getMinDateWidth(listContext, nextItems);
  return drawSections(listContext, {
    createLine: (_, index, maxHeight) =>
      createItemLine(context, nextItems[index], { maxHeight, minDateWidth }),
    gap: 0,
    maxStretch: MAX_STRETCH_EMS * theme.fontSize,
    hasDividers: isWide(size),
  });
}

/** Shows today, the week or the month, by size, above the next items. */
export function drawCalendar(baseContext: LayoutContext): LayoutOutput {
  const context = limitFontSize(baseContext, {
    lineCount: isTall(baseContext.size) ? 11 : 4.7,
    emCount: 8,
  });
  const { result, now, locale } = context;
  const column = result.slots.date?.column;
  const items = result.rows.flatMap((row) => {
    const day = column ? getCalendarDay(getCell(row, column.name)) : null;
    return day === null ? [] : { day, row };
  });
  const today = getLocalDay(now);
  const nextItems = items.filter((item) => item.day >= today);
  const [overviewNodes, itemsFrame] = drawOverview(context, items);
  const list = drawNextItems(context, nextItems, itemsFrame);
  const itemSummaries = nextItems
    .slice(0, MAX_SUMMARY_ITEM_COUNT)
    .map(({ row }) => `${readText(context, row, 'title')} ${readText(context, row, 'date')}`);
  const summary = [formatCalendarDay(today, 'dayMonthYear', locale), ...itemSummaries].join(', ');
  return { ...list, nodes: [...overviewNodes, ...list.nodes], summary };
}
