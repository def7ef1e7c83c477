import { formatFetchTime } from '@/engine/scene/date-format';
import { alignSquare, isWide, splitBottom, splitLeft, splitRight } from '@/engine/scene/frames';
import { drawIcon, type IconName } from '@/engine/scene/icons';
import { fillLabel } from '@/engine/scene/labels';
import { formatNumber } from '@/engine/scene/number-format';
import type { Frame, SceneNode } from '@/engine/scene/scene';
import type { SceneEnvironment } from '@/engine/scene/scene-input';
import { createTapTarget } from '@/engine/scene/shapes';
import {
  drawText,
  getCaptionStyle,
  getLineHeight,
  measureTextHeight,
  type TextStyle,
} from '@/engine/scene/text';
import { measureText } from '@/engine/scene/text-metrics';
import type { Theme } from '@/engine/scene/theme';

export interface FooterContext extends SceneEnvironment {
  readonly theme: Theme;
  readonly fetchedAt: string | null;
  readonly warning: { readonly text: string; readonly url: string } | null;
}

export interface Paging {
  readonly pageIndex: number;
  readonly pageCount: number;
}

/** What a layout reports for the footer to show. */
export interface FooterStatus {
  readonly hiddenItemCount?: number;
  /** Filled cells that a total left out. */
  readonly skippedCellCount?: number;
  readonly paging?: Paging;
}

export interface FooterFrames {
  readonly bodyFrame: Frame;
  readonly statusFrame: Frame;
  readonly warningFrame: Frame | null;
}

const WARNING_COLOR = '#C2342A';
const FOOTER_GAP = 4;
const ITEM_GAP = 5;
const ICON_SIZE_EMS = 0.95;
const ICON_WIDTH_EMS = 1.3;
const WIDE_PAGER_BUTTON_WIDTH = 26;
const NARROW_PAGER_BUTTON_WIDTH = 21;
/** A warning that leaves less than this for the time and the pager gets its own line. */
const MIN_STATUS_WIDTH = 140;

function getStatusStyle(theme: Theme): TextStyle {
  return { ...getCaptionStyle(theme), fontWeight: 'regular', align: 'left' };
}

function getWarningStyle(theme: Theme): TextStyle {
  const color = theme.getReadableColor(WARNING_COLOR);
  return { ...getCaptionStyle(theme), align: 'left', color, opacity: 1, lineLimit: 2 };
}

/** Reserves the footer's lines at the bottom of `frame`, before the layout fills the rest. */
export function reserveFooter({ theme, warning }: FooterContext, frame: Frame): FooterFrames {
  const lineHeight = getLineHeight(getStatusStyle(theme));
  const [lineFrame, upperFrame] = splitBottom(frame, lineHeight, FOOTER_GAP);
  if (!warning) {
    return { bodyFrame: upperFrame, statusFrame: lineFrame, warningFrame: null };
  }
  const style = getWarningStyle(theme);
  const iconWidth = ICON_WIDTH_EMS * style.fontSize;
  const warningWidth = iconWidth + measureText(warning.text, style);
  if (frame.width - warningWidth >= MIN_STATUS_WIDTH) {
    const [warningFrame, statusFrame] = splitLeft(lineFrame, warningWidth, ITEM_GAP);
    return { bodyFrame: upperFrame, statusFrame, warningFrame };
  }
  const textSize = { width: frame.width - iconWidth, height: upperFrame.height };
  const warningHeight = measureTextHeight(warning.text, textSize, style);
  const [warningFrame, bodyFrame] = splitBottom(upperFrame, warningHeight, FOOTER_GAP / 2);
  return { bodyFrame, statusFrame: lineFrame, warningFrame };
}

/** Extends a frame on the status line over the gap above it and the padding below it. */
function getTapFrame({ size }: FooterContext, frame: Frame): Frame {
  const y = frame.y - FOOTER_GAP;
  return { ...frame, y, height: size.height - y };
}

function drawIconLabel(icon: IconName, text: string, frame: Frame, style: TextStyle): SceneNode[] {
  const [iconFrame, textFrame] = splitLeft(frame, ICON_WIDTH_EMS * style.fontSize);
  const iconSquare = alignSquare(iconFrame, ICON_SIZE_EMS * style.fontSize, 'left');
  return [
    drawIcon(icon, iconSquare, style.color, style.opacity),
    ...drawText(text, textFrame, style),
  ];
}

function drawWarning(context: FooterContext, frames: FooterFrames): SceneNode[] {
  const { warningFrame, statusFrame } = frames;
  if (!context.warning || !warningFrame) {
    return [];
  }
  const { text, url } = context.warning;
  const isOnStatusLine = warningFrame.y === statusFrame.y;
  const tapFrame = isOnStatusLine ? getTapFrame(context, warningFrame) : warningFrame;
  return [
    ...drawIconLabel('warning', text, warningFrame, getWarningStyle(context.theme)),
    createTapTarget(tapFrame, { type: 'openLink', url }, text),
  ];
}

/** Draws the pager at the right of `frame`, and returns the frame that is left. */
function drawPager(context: FooterContext, paging: Paging, frame: Frame): [SceneNode[], Frame] {
  const { theme, labels, size } = context;
  const { pageIndex, pageCount } = paging;
  const style: TextStyle = { ...getStatusStyle(theme), align: 'center' };
  const text = isWide(size)
    ? fillLabel(labels.page, { page: pageIndex + 1, total: pageCount })
    : '';
  const buttonWidth = isWide(size) ? WIDE_PAGER_BUTTON_WIDTH : NARROW_PAGER_BUTTON_WIDTH;
  const [pagerFrame, remainingFrame] = splitRight(
    frame,
    measureText(text, style) + 2 * buttonWidth,
  );
  const [previousFrame, rightFrame] = splitLeft(pagerFrame, buttonWidth);
  const [nextFrame, textFrame] = splitRight(rightFrame, frame.height);

  // The two buttons share the pager and the padding to its right.
  const tapFrame = getTapFrame(context, { ...pagerFrame, width: size.width - pagerFrame.x });
  const [previousTapFrame, nextTapFrame] = splitLeft(tapFrame, tapFrame.width / 2);
  const previousIndex = (pageIndex + pageCount - 1) % pageCount;
  const nextIndex = (pageIndex + 1) % pageCount;
  const nodes = [
    drawIcon('previous', alignSquare(previousFrame, frame.height, 'right'), theme.colors.accent),
    ...drawText(text, textFrame, style),
    drawIcon('next', alignSquare(nextFrame, frame.height), theme.colors.accent),
    createTapTarget(
      previousTapFrame,
      { type: 'selectPage', pageIndex: previousIndex },
      labels.previous,
    ),
    createTapTarget(nextTapFrame, { type: 'selectPage', pageIndex: nextIndex }, labels.next),
  ];
  return [nodes, remainingFrame];
}

/** Returns the wordings of the note at the right of the status line, longest first. */
export function getFooterNotes(context: FooterContext, status: FooterStatus): string[] {
  const { labels, locale } = context;
  const { hiddenItemCount = 0, skippedCellCount = 0 } = status;
  const number = formatNumber(hiddenItemCount, undefined, locale);
  const moreNotes = hiddenItemCount > 0 ? [fillLabel(labels.more, { number }), `+${number}`] : [];
  if (skippedCellCount === 0) {
    return moreNotes;
  }
  const skippedNote = fillLabel(labels.incomplete, { number: skippedCellCount });
  return [...moreNotes.map((note) => `${skippedNote} · ${note}`), skippedNote];
}

/** Returns the wordings of the last fetch's time, longest first. */
export function getUpdatedTexts(context: FooterContext): string[] {
  if (context.fetchedAt === null) {
    return [context.labels.refresh];
  }
  const time = formatFetchTime(new Date(context.fetchedAt), context);
  const shortTime = formatFetchTime(new Date(context.fetchedAt), context, 'short');
  return [fillLabel(context.labels.updated, { time }), time, shortTime];
}

export function drawFooter(
  context: FooterContext,
  frames: FooterFrames,
  status: FooterStatus,
): SceneNode[] {
  const style = getStatusStyle(context.theme);
  const iconWidth = ICON_WIDTH_EMS * style.fontSize;
  const findFitting = (texts: string[], width: number): string | undefined =>
    texts.find((text) => measureText(text, style) <= width);

  const [pagerNodes, lineFrame] =
    status.paging && status.paging.pageCount > 1
      ? drawPager(context, status.paging, frames.statusFrame)
      : [[], frames.statusFrame];

  const updatedTexts = getUpdatedTexts(context);
  const notes = getFooterNotes(context, status);
  const spareWidth = lineFrame.width - iconWidth - measureText(updatedTexts[0], style);
  const note = findFitting(notes, spareWidth) ?? notes.at(-1) ?? '';
  const [noteFrame, updatedFrame] = splitRight(lineFrame, measureText(note, style));
  const updatedText = findFitting(updatedTexts, updatedFrame.width - iconWidth) ?? '';
  const [refreshFrame] = splitLeft(updatedFrame, iconWidth + measureText(updatedTexts[0], style));

  return [
    ...drawWarning(context, frames),
    ...drawIconLabel('refresh', updatedText, updatedFrame, style),
    createTapTarget(
      getTapFrame(context, refreshFrame),
      { type: 'refresh' },
      context.labels.refresh,
    ),
    ...drawText(note, noteFrame, { ...style, align: 'right' }),
    ...pagerNodes,
  ];
}
