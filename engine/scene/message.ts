import { alignSquare, splitTop, stackRows, sumNumbers } from '@/engine/scene/frames';
import { drawIcon, type IconName } from '@/engine/scene/icons';
import type { Frame, SceneNode } from '@/engine/scene/scene';
import {
  drawTextStack,
  fitTextStyle,
  getHeadlineStyle,
  getSecondaryStyle,
  measureTextStack,
  type StyledText,
} from '@/engine/scene/text';
import type { Theme } from '@/engine/scene/theme';

/** Replaces a layout that has nothing to draw. */
export interface Message {
  readonly icon: IconName;
  readonly title: string;
  readonly hint?: string;
}

const ICON_SIZE_EMS = 2.1;
const ICON_GAP_EMS = 0.5;
const TEXT_OVERRIDES = { align: 'center', lineLimit: 3 } as const;

export function describeMessage({ title, hint }: Message): string {
  return hint === undefined ? title : `${title}. ${hint}`;
}

/** Centres `message` in `frame`. Where height is short, it omits the icon, then the hint. */
export function drawMessage(theme: Theme, message: Message, frame: Frame): SceneNode[] {
  const titleStyle = { ...getHeadlineStyle(theme, 1), ...TEXT_OVERRIDES };
  const texts: StyledText[] = [
    { text: message.title, style: fitTextStyle(message.title, frame, titleStyle) },
    { text: message.hint ?? '', style: { ...getSecondaryStyle(theme), ...TEXT_OVERRIDES } },
  ];
  const textHeight = sumNumbers(measureTextStack(texts, { ...frame, height: Infinity }));
  const iconSize = ICON_SIZE_EMS * theme.fontSize;
  const iconRowHeight = iconSize + ICON_GAP_EMS * theme.fontSize;
  if (textHeight + iconRowHeight > frame.height) {
    return drawTextStack(textHeight > frame.height ? texts.slice(0, 1) : texts, frame);
  }
  const [iconRow, textFrame] = stackRows(frame, [iconRowHeight, textHeight]);
  const [iconFrame] = splitTop(iconRow, iconSize);
  return [
    drawIcon(message.icon, alignSquare(iconFrame, iconSize), theme.colors.accent),
    ...drawTextStack(texts, textFrame),
  ];
}
