import type { TextAlign } from '@/engine/configuration';
import type { Frame, Size } from '@/engine/scene/scene';

/** Absorbs floating-point error where a length is compared with the sum of its parts. */
export const EPSILON = 0.001;

/** Between the small widget's side and the medium widget's width on every phone. */
const SIZE_CLASS_THRESHOLD = 240;
/** Only Android launchers offer a shorter side. */
const COMPACT_THRESHOLD = 140;

const ALIGN_FACTORS: Record<TextAlign, number> = { left: 0, center: 0.5, right: 1 };

export function isCompact(size: Size): boolean {
  return Math.min(size.width, size.height) < COMPACT_THRESHOLD;
}

export function isWide(size: Size): boolean {
  return size.width >= SIZE_CLASS_THRESHOLD;
}

export function isTall(size: Size): boolean {
  return size.height >= SIZE_CLASS_THRESHOLD;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Counts the items of `itemLength` that fit in `length`, with `gap` between them. */
export function countFittingItems(length: number, itemLength: number, gap: number = 0): number {
  return Math.max(0, Math.floor((length + gap + EPSILON) / (itemLength + gap)));
}

export function insetFrame(frame: Frame, horizontal: number, vertical: number = horizontal): Frame {
  const insetX = Math.min(horizontal, frame.width / 2);
  const insetY = Math.min(vertical, frame.height / 2);
  return {
    x: frame.x + insetX,
    y: frame.y + insetY,
    width: frame.width - 2 * insetX,
    height: frame.height - 2 * insetY,
  };
}

/** Positions a box of at most `size` in `frame`, centred vertically. */
export function alignFrame(frame: Frame, size: Partial<Size>, align: TextAlign = 'center'): Frame {
  const width = Math.min(size.width ?? frame.width, frame.width);
  const height = Math.min(size.height ?? frame.height, frame.height);
  return {
    x: frame.x + (frame.width - width) * ALIGN_FACTORS[align],
    y: frame.y + (frame.height - height) / 2,
    width,
    height,
  };
}

export function alignSquare(frame: Frame, maxSide: number, align: TextAlign = 'center'): Frame {
  const side = Math.min(maxSide, frame.width, frame.height);
  return alignFrame(frame, { width: side, height: side }, align);
}

// Each split returns the part that was cut off, then the rest. Both stay inside `frame`.

export function splitLeft(frame: Frame, width: number, gap: number = 0): [Frame, Frame] {
  const { x, y, height } = frame;
  const offset = clampNumber(width + gap, 0, frame.width);
  return [
    { x, y, width: clampNumber(width, 0, frame.width), height },
    { x: x + offset, y, width: frame.width - offset, height },
  ];
}

export function splitRight(frame: Frame, width: number, gap: number = 0): [Frame, Frame] {
  const [part, rest] = splitLeft(frame, width, gap);
  return [
    { ...part, x: frame.x + frame.width - part.width },
    { ...rest, x: frame.x },
  ];
}

export function splitTop(frame: Frame, height: number, gap: number = 0): [Frame, Frame] {
  const { x, y, width } = frame;
  const offset = clampNumber(height + gap, 0, frame.height);
  return [
    { x, y, width, height: clampNumber(height, 0, frame.height) },
    { x, y: y + offset, width, height: frame.height - offset },
  ];
}

export function splitBottom(frame: Frame, height: number, gap: number = 0): [Frame, Frame] {
  const [part, rest] = splitTop(frame, height, gap);
  return [
    { ...part, y: frame.y + frame.height - part.height },
    { ...rest, y: frame.y },
  ];
}

/** Cuts consecutive columns of the given `widths` from the left of `frame`. */
export function splitColumns(frame: Frame, widths: readonly number[], gap: number = 0): Frame[] {
  let rest = frame;
  return widths.map((width) => {
    const [column, nextRest] = splitLeft(rest, width, gap);
    rest = nextRest;
    return column;
  });
}

/** Stacks rows of the given `heights`, centred vertically in `frame`. */
export function stackRows(frame: Frame, heights: readonly number[]): Frame[] {
  let rest = alignFrame(frame, { height: sumNumbers(heights) });
  return heights.map((height) => {
    const [row, nextRest] = splitTop(rest, height);
    rest = nextRest;
    return row;
  });
}

/** Divides `frame` into equal cells, in row-major order. */
export function splitGrid(
  frame: Frame,
  rowCount: number,
  columnCount: number,
  gap: number = 0,
): Frame[] {
  const width = Math.max(0, (frame.width - gap * (columnCount - 1)) / columnCount);
  const height = Math.max(0, (frame.height - gap * (rowCount - 1)) / rowCount);
  return Array.from({ length: rowCount * columnCount }, (_, index) => ({
    x: frame.x + (index % columnCount) * (width + gap),
    y: frame.y + Math.floor(index / columnCount) * (height + gap),
    width,
    height,
  }));
}

/** Reduces the largest of `lengths` to a common limit, so that their sum fits `availableLength`. */
export function shrinkLengths(lengths: readonly number[], availableLength: number): number[] {
  const ascendingLengths = [...lengths].sort((first, second) => first - second);
  let remainingLength = Math.max(0, availableLength);
  for (const [index, length] of ascendingLengths.entries()) {
    const limit = remainingLength / (lengths.length - index);
    if (length > limit) {
      return lengths.map((candidate) => Math.min(candidate, limit));
    }
    remainingLength -= length;
  }
  return [...lengths];
}
