import type { View, Widget } from '@/engine/configuration';
import {
  alignFrame,
  clampNumber,
  EPSILON,
  insetFrame,
  isCompact,
  isTall,
  isWide,
  shrinkLengths,
  splitColumns,
  splitRight,
  splitTop,
  sumNumbers,
} from '@/engine/scene/frames';
import type { Frame, SceneNode, Size } from '@/engine/scene/scene';
import { createTapTarget, drawAccentFill } from '@/engine/scene/shapes';
import {
  drawText,
  fitTextStyle,
  getHeadlineStyle,
  getLineHeight,
  getSecondaryStyle,
  type TextStyle,
} from '@/engine/scene/text';
import { measureText } from '@/engine/scene/text-metrics';
import type { Theme } from '@/engine/scene/theme';

interface HeaderContext {
  readonly widget: Widget;
  readonly view: View;
  readonly theme: Theme;
  readonly size: Size;
}

interface Header {
  readonly nodes: readonly SceneNode[];
  /** The part of the content frame below the header. */
  readonly remainingFrame: Frame;
}

const HEADER_GAP = 4;
const TITLE_GAP = 8;
const MIN_TITLE_SHARE = 0.36;
const MIN_TITLE_SCALE = 0.85;

const INLINE_TAB_HEIGHT_EMS = 1.65;
const STACKED_TAB_HEIGHT_EMS = 1.45;
const TAB_PADDING_EMS = 0.62;
const MIN_TAB_PADDING_EMS = 0.35;
const MIN_INITIAL_TAB_WIDTH_EMS = 1.3;
const MAX_ACTIVE_TAB_SHARE = 0.5;
const ABBREVIATION_LENGTH = 3;
const MIN_TRUNCATED_TAB_WIDTH_EMS = 3.1;
const MIN_LABEL_INSET_EMS = 0.2;

function getTabStyle(theme: Theme): TextStyle {
  return { ...getSecondaryStyle(theme), fontWeight: 'medium', align: 'center' };
}

function measureTabs({ widget, theme }: HeaderContext, paddingEms: number): number[] {
  const style = getTabStyle(theme);
  return widget.views.map(
    (view) => measureText(view.name, style) + 2 * paddingEms * theme.fontSize,
  );
}

/** Tabs give up their padding first, then the inactive ones give up the ends of their names. */
function fitTabWidths(context: HeaderContext, width: number): number[] {
  const { widget, view: activeView, theme } = context;
  const tabCount = widget.views.length;
  const tightWidths = measureTabs(context, MIN_TAB_PADDING_EMS);
  const spareWidth = (width - sumNumbers(tightWidths)) / tabCount;
  const maxExtraWidth = 2 * (TAB_PADDING_EMS - MIN_TAB_PADDING_EMS) * theme.fontSize;
  if (spareWidth >= -EPSILON) {
    return tightWidths.map((tabWidth) => tabWidth + Math.min(spareWidth, maxExtraWidth));
  }

  const activeIndex = widget.views.indexOf(activeView);
  const minInitialWidth = Math.min(MIN_INITIAL_TAB_WIDTH_EMS * theme.fontSize, width / tabCount);
  const activeWidth = Math.min(
    tightWidths[activeIndex] + maxExtraWidth,
    width * MAX_ACTIVE_TAB_SHARE,
    width - (tabCount - 1) * minInitialWidth,
  );
  const inactiveWidths = tightWidths.filter((_, index) => index !== activeIndex);
  const widths = shrinkLengths(inactiveWidths, width - activeWidth);
  widths.splice(activeIndex, 0, activeWidth);
  return widths;
}

/** Drops a first word that another view's name also starts with, as in "View 2" and "View 3". */
function getDistinctName({ views }: Widget, view: View): string {
  const [firstWord, ...otherWords] = view.name.trim().split(/\s+/);
  const isShared = views.some((other) => other !== view && other.name.startsWith(`${firstWord} `));
  return isShared && otherWords.length > 0 ? otherWords.join(' ') : view.name.trim();
}

/** A tab too narrow for an ellipsis shows the first letters of its name instead. */
function drawTabLabel(
  { theme, widget }: HeaderContext,
  view: View,
  frame: Frame,
  style: TextStyle,
): SceneNode[] {
  const maxWidth = frame.width - 2 * MIN_LABEL_INSET_EMS * theme.fontSize;
  if (measureText(view.name, style) <= maxWidth) {
    return drawText(view.name, frame, style);
  }
  const name = getDistinctName(widget, view);
  if (frame.width >= MIN_TRUNCATED_TAB_WIDTH_EMS * theme.fontSize) {
    return drawText(name, insetFrame(frame, MIN_TAB_PADDING_EMS * theme.fontSize, 0), style);
  }
  const letters = Array.from(name);
  const abbreviation = letters.slice(0, ABBREVIATION_LENGTH).join('');
  const label = measureText(abbreviation, style) <= maxWidth ? abbreviation : letters[0];
  return drawText(label ?? '', frame, style);
}

function drawTabs(context: HeaderContext, frame: Frame, align: Theme['align']): SceneNode[] {
  const { widget, view: activeView, theme } = context;
  const widths = fitTabWidths(context, frame.width);
  const tabFrames = splitColumns(alignFrame(frame, { width: sumNumbers(widths) }, align), widths);
  const style = getTabStyle(theme);
  const activeStyle = { ...style, color: theme.onAccentColor, opacity: 1 };

  return widget.views.flatMap((view, index) => {
    const tabFrame = tabFrames[index];
    const isActive = view === activeView;
    const tapFrame = { ...tabFrame, y: 0, height: frame.y + frame.height + HEADER_GAP };
    return [
      ...(isActive ? [drawAccentFill(theme, tabFrame)] : []),
      ...drawTabLabel(context, view, tabFrame, isActive ? activeStyle : style),
      createTapTarget(tapFrame, { type: 'selectView', viewId: view.id }, view.name),
    ];
  });
}

function getTitleStyle(theme: Theme): TextStyle {
  return { ...getHeadlineStyle(theme, 1), color: theme.colors.accent, lineLimit: 1 };
}

function drawTitle({ widget, theme }: HeaderContext, frame: Frame): SceneNode[] {
  const minFontSize = theme.fontSize * MIN_TITLE_SCALE;
  const style = fitTextStyle(widget.name, frame, getTitleStyle(theme), minFontSize);
  return drawText(widget.name, frame, style);
}

/** Draws the widget's name and, when it has several views, a tab for each. */
export function drawHeader(context: HeaderContext, frame: Frame): Header {
  const { widget, theme, size } = context;
  const titleHeight = getLineHeight(theme);
  if (widget.views.length === 1) {
    const [titleFrame, remainingFrame] = splitTop(frame, titleHeight, HEADER_GAP);
    return { nodes: drawTitle(context, titleFrame), remainingFrame };
  }

  const titleWidth = measureText(widget.name, getTitleStyle(theme));
  const maxTabsWidth =
    frame.width - Math.min(titleWidth, frame.width * MIN_TITLE_SHARE) - TITLE_GAP;
  const tabsWidth = sumNumbers(measureTabs(context, TAB_PADDING_EMS));
  const hasRoomForBoth = titleWidth + TITLE_GAP + tabsWidth <= frame.width;
  const tightTabsWidth = sumNumbers(measureTabs(context, MIN_TAB_PADDING_EMS));
  const hasRoomForNames = tightTabsWidth <= maxTabsWidth;
  const prefersOneLine = isWide(size) && (isCompact(size) || (hasRoomForNames && !isTall(size)));
  if (hasRoomForBoth || prefersOneLine) {
    // Tabs give up their padding before the title is truncated.
    const inlineTabsWidth = clampNumber(
      frame.width - titleWidth - TITLE_GAP,
      tightTabsWidth,
      tabsWidth,
    );
    const lineHeight = INLINE_TAB_HEIGHT_EMS * theme.fontSize;
    const [lineFrame, remainingFrame] = splitTop(frame, lineHeight, HEADER_GAP);
    const [tabsFrame, titleFrame] = splitRight(
      lineFrame,
      Math.min(inlineTabsWidth, maxTabsWidth),
      TITLE_GAP,
    );
    const titleNodes = drawTitle({ ...context, theme: { ...theme, align: 'left' } }, titleFrame);
    return { nodes: [...titleNodes, ...drawTabs(context, tabsFrame, 'right')], remainingFrame };
  }

  // A compact widget has no room for the title and the tabs on separate lines.
  const hasTitle = isTall(size) || !isCompact(size);
  const [titleFrame, lowerFrame] = splitTop(frame, titleHeight, HEADER_GAP);
  const tabHeight =
    (isTall(size) ? INLINE_TAB_HEIGHT_EMS : STACKED_TAB_HEIGHT_EMS) * theme.fontSize;
  const [tabsFrame, remainingFrame] = splitTop(
    hasTitle ? lowerFrame : frame,
    tabHeight,
    HEADER_GAP,
  );
  const titleNodes = hasTitle ? drawTitle(context, titleFrame) : [];
  return { nodes: [...titleNodes, ...drawTabs(context, tabsFrame, theme.align)], remainingFrame };
}
