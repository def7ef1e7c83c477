import { getFooterNotes, getUpdatedTexts, type Omissions } from '@/engine/scene/footer-texts';
import { alignSquare, isWide, splitBottom, splitLeft, splitRight } from '@/engine/scene/frames';
import { drawIcon, type IconName } from '@/engine/scene/icons';
import { fillLabel } from '@/engine/scene/labels';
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
export interface FooterStatus extends Omissions {
  readonly paging?: Paging;
}

interface FooterFrames {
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

/** Returns the longest time, then the longest note, that fit `width` together; else the shortest. */
function fitStatusTexts(
  updatedTexts: readonly string[],
  notes: readonly string[],
  width: number,
  style: TextStyle,
): { updatedText: string; note: string } {
  const pairs = updatedTexts.flatMap((updatedText) => notes.map((note) => ({ updatedText, note })));
  const fittingPair = pairs.find(({ updatedText, note }) => {
    const noteWidth = note === '' ? 0 : ITEM_GAP + measureText(note, style);
    return measureText(updatedText, style) + noteWidth <= width;
  });
  return fittingPair ?? pairs[pairs.length - 1];
}

export function drawFooter(
  context: FooterContext,
  frames: FooterFrames,
  status: FooterStatus,
): SceneNode[] {
  const style = getStatusStyle(context.theme);
  const iconWidth = ICON_WIDTH_EMS * style.fontSize;

  const [pagerNodes, lineFrame] =
    status.paging && status.paging.pageCount > 1
      ? drawPager(context, status.paging, frames.statusFrame)
      : [[], frames.statusFrame];

  const updatedTexts = getUpdatedTexts(context, context.fetchedAt);
  const notes = getFooterNotes(context, status);
  const textWidth = lineFrame.width - iconWidth;
  const { updatedText, note } = fitStatusTexts(updatedTexts, notes, textWidth, style);
  // The texts share the spare width, in case the platform draws one wider than its estimate.
  const noteWidth = measureText(note, style);
  const spareWidth = Math.max(0, textWidth - measureText(updatedText, style) - noteWidth);
  const [noteFrame, updatedFrame] = splitRight(lineFrame, noteWidth + spareWidth / 2);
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
