import { type BitMatrix, create as createQrCode } from 'qrcode';

import { readText } from '@/engine/layouts/cell';
import { isSideBySide, splitFigure } from '@/engine/layouts/figure';
import {
  drawBodyMessage,
  getCurrentRow,
  getPaging,
  type LayoutContext,
  type LayoutOutput,
  limitFontSize,
} from '@/engine/layouts/layout';
import { BLACK, WHITE } from '@/engine/scene/colors';
import { alignSquare, insetFrame, isWide, splitBottom } from '@/engine/scene/frames';
import type { Frame, PathCommand, SceneNode } from '@/engine/scene/scene';
import { drawRect } from '@/engine/scene/shapes';
import {
  drawTextStack,
  getHeadlineStyle,
  getSecondaryStyle,
  measureTextHeight,
  removeLoneSurrogates,
  sanitizeText,
  type StyledText,
} from '@/engine/scene/text';
import { getDisplayText } from '@/engine/table/cell-values';

/** The light margin that the QR standard requires, in modules. */
const QUIET_ZONE = 4;
/** In modules. It stays within the outermost module of the quiet zone. */
const CORNER_RADIUS = 3;
/** In points. A phone's camera cannot resolve smaller modules on another screen. */
const MIN_MODULE_SIZE = 1.25;
/** The capacity of the largest QR code at error correction level L. */
const MAX_BYTE_COUNT = 2953;

// A screen is never torn or stained, and the lowest correction level has the largest modules. Every
// mask pattern gives a valid code, and scoring all eight takes most of the encoding time.
const CODE_OPTIONS = { errorCorrectionLevel: 'L', maskPattern: 2 } as const;

const WIDE_TITLE_SCALE = 1.3;
const NARROW_TITLE_SCALE = 0.85;
const MAX_TITLE_SHARE = 0.25;
const TITLE_GAP_SHARE = 0.025;
/** A lower frame gives all its height to the code. */
const MIN_TITLED_HEIGHT = 84;

/** Returns null when `value` has no code that is readable at `side` points. */
function createMatrix(value: string, side: number): BitMatrix | null {
  const data = new TextEncoder().encode(value);
  if (data.length > MAX_BYTE_COUNT) {
    return null;
  }

  const { modules } = createQrCode([{ mode: 'byte', data }], CODE_OPTIONS);
  return side / (modules.size + 2 * QUIET_ZONE) >= MIN_MODULE_SIZE ? modules : null;
}

/** Traces each horizontal run of dark modules as one rectangle. */
function traceModules(matrix: BitMatrix, moduleSize: number, margin: number): PathCommand[] {
  const commands: PathCommand[] = [];
  for (let rowIndex = 0; rowIndex < matrix.size; rowIndex += 1) {
    const top = (margin + rowIndex) * moduleSize;
    const bottom = (margin + rowIndex + 1) * moduleSize;
    let runLength = 0;
    for (let columnIndex = 0; columnIndex <= matrix.size; columnIndex += 1) {
      if (columnIndex < matrix.size && matrix.get(rowIndex, columnIndex)) {
        runLength += 1;
      } else if (runLength > 0) {
        const left = (margin + columnIndex - runLength) * moduleSize;
        const right = (margin + columnIndex) * moduleSize;
        commands.push(
          ['M', left, top],
          ['L', right, top],
          ['L', right, bottom],
          ['L', left, bottom],
          ['Z'],
        );
        runLength = 0;
      }
    }
  }
  return commands;
}

function drawCode(matrix: BitMatrix, frame: Frame): SceneNode[] {
  const moduleSize = frame.width / (matrix.size + 2 * QUIET_ZONE);
  return [
    drawRect(frame, WHITE, CORNER_RADIUS * moduleSize),
    {
      type: 'path',
      frame: insetFrame(frame, moduleSize),
      commands: traceModules(matrix, moduleSize, QUIET_ZONE - 1),
      color: BLACK,
      backgroundColor: WHITE,
      opacity: 1,
    },
  ];
}

function arrangeCode(
  context: LayoutContext,
  title: StyledText,
  value: string,
): [Frame, SceneNode[]] {
  const { theme, frame } = context;
  if (isSideBySide(context)) {
    const [codeFrame, textFrame] = splitFigure(context, 1);
    // Other values, such as a Wi-Fi code with its password, are not meant to be read.
    const address = sanitizeText(/^https?:\/\/(.+)/i.exec(value)?.[1] ?? '');
    const caption = {
      text: address || context.labels.scan,
      style: { ...getSecondaryStyle(theme), lineLimit: 2 },
    };
    return [codeFrame, drawTextStack([title, caption], textFrame)];
  }
  const maxTitleSize = { width: frame.width, height: frame.height * MAX_TITLE_SHARE };
  const titleHeight =
    frame.height < MIN_TITLED_HEIGHT ? 0 : measureTextHeight(title.text, maxTitleSize, title.style);
  const [titleFrame, codeFrame] = splitBottom(
    frame,
    titleHeight,
    Math.min(titleHeight, frame.height * TITLE_GAP_SHARE),
  );
  return [
    codeFrame,
    drawTextStack([{ ...title, style: { ...title.style, align: 'center' } }], titleFrame),
  ];
}

export function drawQrCode(baseContext: LayoutContext): LayoutOutput {
  const context = limitFontSize(baseContext, { lineCount: 4, emCount: 8 });
  const { theme, size, result, labels } = context;
  const row = getCurrentRow(result);
  const paging = getPaging(result);
  const column = result.slots.value?.column;
  const value = column ? removeLoneSurrogates(getDisplayText(row, column.name)) : '';
  if (value === '') {
    return { ...drawBodyMessage(context, { icon: 'sliders', title: labels.noValue }), paging };
  }

  const scale = isWide(size) ? WIDE_TITLE_SCALE : NARROW_TITLE_SCALE;
  const title = {
    text: readText(context, row, 'title'),
    style: getHeadlineStyle(theme, scale, row.textColor),
  };
  const [codeArea, textNodes] = arrangeCode(context, title, value);
  const codeFrame = alignSquare(codeArea, Infinity);
  const matrix = createMatrix(value, codeFrame.width);
  if (!matrix) {
    return {
      ...drawBodyMessage(context, { icon: 'warning', ...labels.messages.codeTooLong }),
      paging,
    };
  }
  const summary = [labels.qrCode, title.text].filter(Boolean).join(', ');
  return { nodes: [...drawCode(matrix, codeFrame), ...textNodes], paging, summary };
}
