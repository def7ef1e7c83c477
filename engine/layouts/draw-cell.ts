import { type Cell, readRowName } from '@/engine/layouts/cell';
import {
  drawCheckbox,
  drawImage,
  drawPlayButton,
  drawRating,
  RATING_WIDTH_EMS,
} from '@/engine/layouts/cell-graphics';
import type { LayoutContext } from '@/engine/layouts/layout';
import { getSpeechLink } from '@/engine/links';
import { alignFrame, alignSquare, splitRight } from '@/engine/scene/frames';
import { fillLabel } from '@/engine/scene/labels';
import type { Frame, SceneNode, Size } from '@/engine/scene/scene';
import { createTapTarget } from '@/engine/scene/shapes';
import {
  drawText,
  fitTextStyle,
  getLineHeight,
  measureTextHeight,
  type TextStyle,
} from '@/engine/scene/text';
import { measureText } from '@/engine/scene/text-metrics';

const CHECKBOX_SIZE_EMS = 1.35;
const MAX_CHECKBOX_SIZE = 44;
export const THUMBNAIL_SIZE_EMS = 1.9;
const PLAY_BUTTON_SIZE_EMS = 1.25;
const MAX_PLAY_BUTTON_SIZE = 22;
const PLAY_BUTTON_GAP = 6;

function getPlayButtonSize(style: TextStyle): number {
  return Math.min(PLAY_BUTTON_SIZE_EMS * style.fontSize, MAX_PLAY_BUTTON_SIZE);
}

function hasText(cell: Cell): boolean {
  return cell.render === 'text' || cell.render === 'speech';
}

function measurePlayButton(cell: Cell, style: TextStyle): number {
  return cell.render === 'speech' && cell.text !== ''
    ? getPlayButtonSize(style) + PLAY_BUTTON_GAP
    : 0;
}

function getTextSize(cell: Cell, size: Size, style: TextStyle): Size {
  return { width: size.width - measurePlayButton(cell, style), height: size.height };
}

/** Returns the width that `cell` takes on one line. */
export function measureCellWidth(cell: Cell | null, style: TextStyle): number {
  switch (cell?.render) {
    case undefined:
      return 0;
    case 'checkbox':
      return CHECKBOX_SIZE_EMS * style.fontSize;
    case 'image':
      return THUMBNAIL_SIZE_EMS * style.fontSize;
    case 'rating':
      return RATING_WIDTH_EMS * style.fontSize;
    case 'text':
    case 'speech':
      return measureText(cell.text, style) + measurePlayButton(cell, style);
  }
}

/** Returns the height of `cell` with its text wrapped within `size`: at least one line. */
export function measureCellHeight(cell: Cell | null, style: TextStyle, size: Size): number {
  const textHeight =
    cell && hasText(cell) ? measureTextHeight(cell.text, getTextSize(cell, size, style), style) : 0;
  return Math.max(textHeight, getLineHeight(style));
}

/** `fitTextStyle` for a cell of any render type. */
export function fitCellStyle(
  cell: Cell | null,
  size: Size,
  style: TextStyle,
  minFontSize?: number,
): TextStyle {
  return cell && hasText(cell)
    ? fitTextStyle(cell.text, getTextSize(cell, size, style), style, minFontSize)
    : fitTextStyle('', size, style);
}

function drawCheckboxCell(
  context: LayoutContext,
  cell: Cell,
  frame: Frame,
  style: TextStyle,
): SceneNode[] {
  const { theme, labels, view } = context;
  const side = Math.min(CHECKBOX_SIZE_EMS * style.fontSize, MAX_CHECKBOX_SIZE);
  const nodes = drawCheckbox(theme, cell.isChecked, alignSquare(frame, side, style.align));
  if (!cell.isWritable) {
    return nodes;
  }
  const name = readRowName(context, cell.row) || cell.label;
  const label = fillLabel(cell.isChecked ? labels.uncheck : labels.check, { name });
  const action = {
    type: 'toggleCell',
    viewId: view.id,
    rowId: cell.row.id,
    slot: cell.slot,
  } as const;
  return [...nodes, createTapTarget(frame, action, label)];
}

/** Draws the button that opens the app and speaks `cell`. All of `frame` takes the tap. */
export function drawSpeechButton(
  context: LayoutContext,
  cell: Cell,
  frame: Frame,
  style: TextStyle,
): SceneNode[] {
  const { theme, labels, reference, view } = context;
  const url = getSpeechLink(reference, { viewId: view.id, rowId: cell.row.id, slot: cell.slot });
  return [
    ...drawPlayButton(theme, alignSquare(frame, getPlayButtonSize(style), 'right')),
    createTapTarget(frame, { type: 'openLink', url }, fillLabel(labels.speak, { text: cell.text })),
  ];
}

function drawSpeechCell(
  context: LayoutContext,
  cell: Cell,
  frame: Frame,
  style: TextStyle,
): SceneNode[] {
  if (cell.text === '') {
    return [];
  }
  const contentFrame = alignFrame(frame, { width: measureCellWidth(cell, style) }, style.align);
  const [buttonFrame, textFrame] = splitRight(contentFrame, measurePlayButton(cell, style));
  return [
    ...drawText(cell.text, textFrame, style),
    ...drawSpeechButton(context, cell, buttonFrame, style),
  ];
}

/** Draws `cell` by its render type, aligned by `style` and centred vertically in `frame`. */
export function drawCell(
  context: LayoutContext,
  cell: Cell | null,
  frame: Frame,
  style: TextStyle,
): SceneNode[] {
  const { theme } = context;
  switch (cell?.render) {
    case undefined:
      return [];
    case 'text':
      return drawText(cell.text, frame, style);
    case 'speech':
      return drawSpeechCell(context, cell, frame, style);
    case 'checkbox':
      return drawCheckboxCell(context, cell, frame, style);
    case 'rating':
      return drawRating(cell.rating, frame, style, theme.colors.accent);
    case 'image':
      return drawImage(
        theme,
        cell.image,
        alignSquare(frame, THUMBNAIL_SIZE_EMS * style.fontSize, style.align),
      );
  }
}
