import { type Cell, readCell } from '@/engine/layouts/cell';
import { drawImage } from '@/engine/layouts/cell-graphics';
import { drawSpeechButton } from '@/engine/layouts/draw-cell';
import {
  getCurrentRow,
  getPaging,
  type LayoutContext,
  type LayoutOutput,
} from '@/engine/layouts/layout';
import { getChromeTheme } from '@/engine/scene/chrome';
import {
  alignFrame,
  alignSquare,
  insetFrame,
  isTall,
  isWide,
  splitBottom,
  splitLeft,
  splitRight,
  splitTop,
} from '@/engine/scene/frames';
import { drawIcon } from '@/engine/scene/icons';
import type { Frame, SceneNode, Size } from '@/engine/scene/scene';
import { createTapTarget, drawSurface } from '@/engine/scene/shapes';
import {
  drawText,
  fitTextStyle,
  getCaptionStyle,
  getHeadlineStyle,
  getLineHeight,
  type TextStyle,
} from '@/engine/scene/text';
import { measureText } from '@/engine/scene/text-metrics';

const CARD_PADDING = 8;
const WIDE_CARD_PADDING = 12;
const TOP_PADDING_SHARE = 0.11;
const MAX_TOP_PADDING = 16;
const MAX_HINT_HEIGHT = 44;
const HINT_HEIGHT_SHARE = 0.28;
const HINT_ICON_WIDTH_EMS = 1.4;
const SPEECH_BUTTON_WIDTH = 36;
const BACK_SCALE = 0.8;
const MIN_FONT_SIZE = 10;
/** A lower card leaves out the column's name. */
const MIN_LABELLED_CARD_HEIGHT = 84;

function getFrontScale(size: Size): number {
  if (!isWide(size)) {
    return 1.8;
  }
  return isTall(size) ? 3.2 : 2.3;
}

function drawHint(text: string, frame: Frame, style: TextStyle): SceneNode[] {
  const iconWidth = HINT_ICON_WIDTH_EMS * style.fontSize;
  const visibleText = iconWidth + measureText(text, style) <= frame.width ? text : '';
  const width = iconWidth + measureText(visibleText, style);
  const [iconFrame, textFrame] = splitLeft(alignFrame(frame, { width }, style.align), iconWidth);
  return [
    drawIcon('flip', alignSquare(iconFrame, style.fontSize, 'left'), style.color, style.opacity),
    ...drawText(visibleText, textFrame, { ...style, align: 'left' }),
  ];
}

function drawFace(context: LayoutContext, cell: Cell, frame: Frame): SceneNode[] {
  const { theme, size, state } = context;
  const [, contentFrame] = splitTop(
    frame,
    Math.min(frame.height * TOP_PADDING_SHARE, MAX_TOP_PADDING),
  );
  if (cell.render === 'image') {
    return drawImage(theme, cell.image, contentFrame);
  }
  const labelStyle = getCaptionStyle(getChromeTheme(theme, size));
  const hasLabel = context.frame.height >= MIN_LABELLED_CARD_HEIGHT;
  const [labelFrame, textFrame] = splitTop(contentFrame, hasLabel ? getLineHeight(labelStyle) : 0);
  const scale = getFrontScale(size) * (state.isFlipped ? BACK_SCALE : 1);
  const style: TextStyle = {
    ...getHeadlineStyle(theme, scale, cell.row.textColor),
    fontWeight: state.isFlipped ? 'medium' : 'bold',
  };
  return [
    ...drawText(cell.label.toUpperCase(), labelFrame, labelStyle),
    ...drawText(cell.text, textFrame, fitTextStyle(cell.text, textFrame, style, MIN_FONT_SIZE)),
  ];
}

export function drawFlipCard(context: LayoutContext): LayoutOutput {
  const { theme, frame, size, result, state, labels } = context;
  const cell = readCell(context, getCurrentRow(result), state.isFlipped ? 'back' : 'front');
  const hint = state.isFlipped ? labels.flipBack : labels.flip;
  const chromeTheme = getChromeTheme(theme, size);
  const padding = isWide(size) ? WIDE_CARD_PADDING : CARD_PADDING;
  const hintHeight = Math.min(frame.height * HINT_HEIGHT_SHARE, MAX_HINT_HEIGHT);
  const [hintLine, faceFrame] = splitBottom(insetFrame(frame, padding, 0), hintHeight);

  const isSpoken = cell?.render === 'speech' && cell.text !== '';
  const buttonWidth = isWide(size) ? SPEECH_BUTTON_WIDTH : hintHeight;
  const [buttonFrame, besideButtonFrame] = splitRight(hintLine, isSpoken ? buttonWidth : 0);
  const hintFrame =
    theme.align === 'center' && isWide(size)
      ? insetFrame(hintLine, buttonFrame.width, 0)
      : besideButtonFrame;
  const nodes = [
    drawSurface(theme, frame),
    ...(cell ? drawFace(context, cell, faceFrame) : []),
    ...drawHint(hint, hintFrame, { ...getCaptionStyle(chromeTheme), fontWeight: 'regular' }),
    createTapTarget(isSpoken ? faceFrame : frame, { type: 'flip' }, hint),
    ...(isSpoken
      ? [
          createTapTarget(besideButtonFrame, { type: 'flip' }, labels.otherSide),
          ...drawSpeechButton(context, cell, buttonFrame, getHeadlineStyle(chromeTheme, 1)),
        ]
      : []),
  ];
  return { nodes, paging: getPaging(result), summary: cell?.text };
}
