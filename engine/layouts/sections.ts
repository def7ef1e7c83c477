import type { LayoutContext, LayoutOutput } from '@/engine/layouts/layout';
import type { FormattedRow, RowGroup } from '@/engine/pipeline/pipeline-result';
import { formatGroupLabel } from '@/engine/scene/cell-format';
import { EPSILON, splitBottom, splitRight, splitTop, sumNumbers } from '@/engine/scene/frames';
import type { Frame, SceneNode } from '@/engine/scene/scene';
import { drawDivider } from '@/engine/scene/shapes';
import { drawText, getCaptionStyle, getLineHeight } from '@/engine/scene/text';
import { measureText } from '@/engine/scene/text-metrics';

/** A full-width line of a layout: one list row, or one line of tiles or chips. */
export interface Line {
  readonly height: number;
  /** The table rows that it shows. A group's header shows none. */
  readonly rowCount: number;
  readonly draw: (frame: Frame) => SceneNode[];
}

interface SectionOptions {
  /** Creates the line that starts at `rows[startIndex]`, wrapping its text within `maxHeight`. */
  readonly createLine: (
    rows: readonly FormattedRow[],
    startIndex: number,
    maxHeight: number,
  ) => Line;
  readonly gap: number;
  /** How much each line may grow to take up spare height. */
  readonly maxStretch: number;
  readonly hasDividers?: boolean;
}

const HEADER_MARGIN_EMS = 0.4;

function createGroupHeader(context: LayoutContext, group: RowGroup, isFirst: boolean): Line {
  const style = getCaptionStyle(context.theme);
  const lineHeight = getLineHeight(style);
  const label = formatGroupLabel(group, context).toUpperCase();
  const count = String(group.rowCount);
  const text = `${label} · ${count}`;
  return {
    height: lineHeight + (isFirst ? 0 : HEADER_MARGIN_EMS * context.theme.fontSize),
    rowCount: 0,
    draw: (frame) => {
      const [textFrame] = splitBottom(frame, lineHeight);
      if (measureText(text, style) <= frame.width) {
        return drawText(text, textFrame, style);
      }
      const [countFrame, labelFrame] = splitRight(textFrame, measureText(` ${count}`, style));
      return [
        ...drawText(label, labelFrame, style),
        ...drawText(count, countFrame, { ...style, align: 'right' }),
      ];
    },
  };
}

/** Collects the whole lines that fit. A header is kept only together with a line of its group. */
function collectLines(
  context: LayoutContext,
  groups: readonly RowGroup[] | null,
  { createLine, gap }: SectionOptions,
): Line[] {
  const lines: Line[] = [];
  let remainingHeight = context.frame.height;
  for (const group of groups ?? [null]) {
    const { rows } = group ?? context.result;
    const header = group && createGroupHeader(context, group, lines.length === 0);
    remainingHeight -= header ? header.height + gap : 0;
    let rowIndex = 0;
    while (rowIndex < rows.length) {
      const line = createLine(rows, rowIndex, remainingHeight);
      if (line.height > remainingHeight + EPSILON) {
        return lines;
      }
      if (header && rowIndex === 0) {
        lines.push(header);
      }
      lines.push(line);
      remainingHeight -= line.height + gap;
      rowIndex += line.rowCount;
    }
  }
  return lines;
}

/** Stacks the lines of a List, Grid or Flow, under their group headers when the view is grouped. */
export function drawSections(context: LayoutContext, options: SectionOptions): LayoutOutput {
  const { result, theme, frame } = context;
  const { gap, maxStretch, hasDividers } = options;
  const groupedLines = collectLines(context, result.groups, options);
  // Where a header and a line do not fit together, the data matters more.
  const lines = groupedLines.length > 0 ? groupedLines : collectLines(context, null, options);

  const usedHeight = sumNumbers(lines.map((line) => line.height + gap)) - gap;
  const stretchableCount = lines.filter((line) => line.rowCount > 0).length;
  const stretch = Math.min((frame.height - usedHeight) / stretchableCount, maxStretch);

  const nodes: SceneNode[] = [];
  let remainingFrame = frame;
  for (const [index, line] of lines.entries()) {
    const isHeader = line.rowCount === 0;
    const [lineFrame, nextFrame] = splitTop(
      remainingFrame,
      line.height + (isHeader ? 0 : stretch),
      gap,
    );
    remainingFrame = nextFrame;
    nodes.push(...line.draw(lineFrame));
    if (hasDividers && !isHeader && lines[index + 1]?.rowCount) {
      nodes.push(drawDivider(theme, lineFrame));
    }
  }
  const shownRowCount = sumNumbers(lines.map((line) => line.rowCount));
  return { nodes, hiddenItemCount: result.filteredRowCount - shownRowCount };
}
