import type { LayoutContext } from '@/engine/layouts/layout';
import type { FormattedRow } from '@/engine/pipeline/pipeline-result';
import { formatCalendarDay } from '@/engine/scene/date-format';
import { alignFrame, alignSquare, splitBottom, splitGrid, splitTop } from '@/engine/scene/frames';
import type { Frame, SceneNode } from '@/engine/scene/scene';
import { drawAccentFill, drawDot } from '@/engine/scene/shapes';
import {
  drawText,
  getBodyStyle,
  getCaptionStyle,
  getLineHeight,
  type TextStyle,
} from '@/engine/scene/text';
import { DAYS_PER_WEEK, getLocalDay, splitDay } from '@/engine/table/calendar-days';

export interface CalendarItem {
  readonly day: string;
  readonly row: FormattedRow;
}

const DOT_SIZE = 4;
const DOT_SPACING = 6;
const MAX_DOT_COUNT = 3;
const DISC_SIZE_EMS = 1.85;
const NUMBER_SCALE = 0.95;
const MAX_NUMBER_DISC_SHARE = 0.6;

export function getItemColor({ theme }: LayoutContext, { row }: CalendarItem): string {
  return row.textColor ? theme.getReadableColor(row.textColor) : theme.colors.accent;
}

/** The height that one week's numbers and dots take at the theme's font size. */
export function measureWeekHeight({ theme }: LayoutContext): number {
  return DISC_SIZE_EMS * theme.fontSize + DOT_SPACING;
}

function drawDay(
  context: LayoutContext,
  day: string,
  items: readonly CalendarItem[],
  frame: Frame,
): SceneNode[] {
  const { theme, now } = context;
  const today = getLocalDay(now);
  const [dotLine, numberFrame] = splitBottom(
    alignFrame(frame, { height: measureWeekHeight(context) }),
    DOT_SPACING,
  );
  const discFrame = alignSquare(numberFrame, Infinity);
  const style: TextStyle = {
    ...getBodyStyle(theme),
    fontSize: Math.min(theme.fontSize * NUMBER_SCALE, discFrame.width * MAX_NUMBER_DISC_SHARE),
    fontWeight: day < today ? 'regular' : 'medium',
    opacity: day < today ? theme.secondaryOpacity : 1,
    align: 'center',
    lineLimit: 1,
  };
  const todayStyle: TextStyle = { ...style, fontWeight: 'bold', color: theme.onAccentColor };
  const dotCount = Math.min(items.length, MAX_DOT_COUNT);
  const dotFrames = splitGrid(alignFrame(dotLine, { width: dotCount * DOT_SPACING }), 1, dotCount);
  return [
    ...(day === today ? [drawAccentFill(theme, discFrame)] : []),
    ...drawText(String(splitDay(day).dayOfMonth), numberFrame, day === today ? todayStyle : style),
    ...dotFrames.map((dotFrame, index) =>
      drawDot(dotFrame, DOT_SIZE, getItemColor(context, items[index])),
    ),
  ];
}

/** Draws `days`, which are whole weeks, under the weekday initials. `isVisible` can blank a day. */
export function drawCalendarGrid(
  context: LayoutContext,
  days: readonly string[],
  items: readonly CalendarItem[],
  frame: Frame,
  isVisible: (day: string) => boolean = () => true,
): SceneNode[] {
  const itemsByDay = new Map(days.map((day): [string, CalendarItem[]] => [day, []]));
  items.forEach((item) => itemsByDay.get(item.day)?.push(item));

  const initialStyle: TextStyle = { ...getCaptionStyle(context.theme), align: 'center' };
  const [initialsFrame, daysFrame] = splitTop(frame, getLineHeight(initialStyle), 1);
  const initials = splitGrid(initialsFrame, 1, DAYS_PER_WEEK).flatMap((initialFrame, index) =>
    drawText(
      formatCalendarDay(days[index], 'weekdayInitial', context.locale),
      initialFrame,
      initialStyle,
    ),
  );
  const dayFrames = splitGrid(daysFrame, days.length / DAYS_PER_WEEK, DAYS_PER_WEEK);
  const numbers = days.flatMap((day, index) =>
    isVisible(day) ? drawDay(context, day, itemsByDay.get(day) ?? [], dayFrames[index]) : [],
  );
  return [...initials, ...numbers];
}
