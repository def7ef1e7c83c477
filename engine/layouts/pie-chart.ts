import { arc, pie } from 'd3-shape';

import { formatFittingValues } from '@/engine/layouts/chart-text';
import { isSideBySide, splitFigure } from '@/engine/layouts/figure';
import type { LayoutContext, LayoutOutput } from '@/engine/layouts/layout';
import { drawLegend, drawLegendLabel, getSlicePaint } from '@/engine/layouts/pie-legend';
import type { ChartData, ChartPoint } from '@/engine/pipeline/pipeline-result';
import { mergeSlices, SERIES_COLORS } from '@/engine/scene/chart-slices';
import {
  alignFrame,
  alignSquare,
  clampNumber,
  countFittingItems,
  insetFrame,
  isTall,
  splitBottom,
  splitGrid,
} from '@/engine/scene/frames';
import { parsePath, PATH_MARGIN } from '@/engine/scene/paths';
import type { Frame, PathNode, SceneNode } from '@/engine/scene/scene';
import { drawSurface } from '@/engine/scene/shapes';
import {
  drawFittedText,
  getCaptionStyle,
  getHeadlineStyle,
  getLineHeight,
  type TextStyle,
} from '@/engine/scene/text';

const HOLE_SHARE = 0.7;
const TOTAL_WIDTH_SHARE = 0.62;
const TOTAL_HEIGHT_SHARE = 0.3;
/** The total has the body font size in a ring of this diameter, and grows with the ring. */
const BASE_DIAMETER = 92;
const MIN_TOTAL_SCALE = 0.72;
const SLICE_GAP = 2;
const SLICE_CORNER_RADIUS = 3;
const RING_MARGIN = 3;

const SIDE_LEGEND_SPACING = { min: 1.15, max: 1.45 };
const TALL_LEGEND = { spacing: 1.35, maxShare: 0.48, gap: 12 };
const SMALL_LEGEND = { columnCount: 2, maxRowCount: 2, maxShare: 0.36, gap: 3 };

function drawRing(
  context: LayoutContext,
  chart: ChartData,
  slices: readonly ChartPoint[],
  area: Frame,
): SceneNode[] {
  const { theme, view } = context;
  const frame = alignSquare(area, Infinity);
  const radius = frame.width / 2;
  const isDoughnut = view.chartType === 'doughnut';
  const innerRadius = isDoughnut ? radius * HOLE_SHARE : SLICE_GAP;
  const createArc = arc().cornerRadius(SLICE_CORNER_RADIUS).padRadius(radius);
  const sectors = pie<number>().sortValues(null)(slices.map((slice) => slice.value));
  const sliceNodes = sectors.flatMap((sector, index): PathNode[] => {
    const pathData = createArc({
      ...sector,
      innerRadius,
      outerRadius: radius - PATH_MARGIN,
      padAngle: SLICE_GAP / radius,
    });
    const paint = getSlicePaint(context, index);
    return pathData && sector.value > 0
      ? [{ type: 'path', frame, ...paint, commands: parsePath(pathData, radius, radius) }]
      : [];
  });
  const nodes = sliceNodes.length > 0 ? sliceNodes : [drawSurface(theme, frame, radius)];
  if (!isDoughnut || chart.total.value === null) {
    return nodes;
  }

  const totalFrame = alignFrame(frame, {
    width: frame.width * TOTAL_WIDTH_SHARE,
    height: frame.height * TOTAL_HEIGHT_SHARE,
  });
  const scale = Math.max(1, frame.width / BASE_DIAMETER);
  const smallestStyle = getHeadlineStyle(theme, MIN_TOTAL_SCALE);
  const [total] = formatFittingValues(
    context,
    [chart.total.value],
    totalFrame.width,
    smallestStyle,
  );
  const style: TextStyle = { ...getHeadlineStyle(theme, scale), align: 'center', lineLimit: 1 };
  return [...nodes, ...drawFittedText(total, totalFrame, style)];
}

function limitSlices(
  context: LayoutContext,
  chart: ChartData,
  maxSliceCount: number,
): ChartPoint[] {
  return mergeSlices(
    chart.points,
    clampNumber(maxSliceCount, 2, SERIES_COLORS.length),
    context.labels.other,
  );
}

function drawWithSideLegend(context: LayoutContext, chart: ChartData): SceneNode[] {
  const lineHeight = getLineHeight(context.theme);
  const [ringArea, legendArea] = splitFigure(context, 1);
  const ringFrame = insetFrame(ringArea, RING_MARGIN);
  const slices = limitSlices(
    context,
    chart,
    countFittingItems(legendArea.height, lineHeight * SIDE_LEGEND_SPACING.min),
  );
  const legendFrame = alignFrame(legendArea, {
    height: slices.length * lineHeight * SIDE_LEGEND_SPACING.max,
  });
  return [
    ...drawRing(context, chart, slices, ringFrame),
    ...drawLegend(context, slices, legendFrame),
  ];
}

function drawWithTallLegend(context: LayoutContext, chart: ChartData): SceneNode[] {
  const { frame, theme } = context;
  const { spacing, maxShare, gap } = TALL_LEGEND;
  const rowHeight = getLineHeight(theme) * spacing;
  const slices = limitSlices(context, chart, countFittingItems(frame.height * maxShare, rowHeight));
  const [legendFrame, upperFrame] = splitBottom(frame, slices.length * rowHeight + gap);
  const ringFrame = alignFrame(upperFrame, { height: upperFrame.height - gap });
  return [
    ...drawRing(context, chart, slices, ringFrame),
    ...drawLegend(context, slices, legendFrame),
  ];
}

/** The small widget's legend has names only. */
function drawWithSmallLegend(context: LayoutContext, chart: ChartData): SceneNode[] {
  const { frame, theme } = context;
  const { columnCount, maxRowCount, maxShare, gap } = SMALL_LEGEND;
  const style = getCaptionStyle(theme);
  const fittingRowCount = countFittingItems(frame.height * maxShare, getLineHeight(style));
  const slices = limitSlices(context, chart, Math.min(fittingRowCount, maxRowCount) * columnCount);
  const rowCount = Math.ceil(slices.length / columnCount);
  const [legendFrame, ringFrame] = splitBottom(frame, rowCount * getLineHeight(style), gap);
  const labelFrames = splitGrid(legendFrame, rowCount, columnCount);
  return [
    ...drawRing(context, chart, slices, ringFrame),
    ...slices.flatMap((slice, index) =>
      drawLegendLabel(context, slice, index, labelFrames[index], style.fontSize),
    ),
  ];
}

export function drawPieChart(context: LayoutContext, chart: ChartData): LayoutOutput {
  if (isSideBySide(context)) {
    return { nodes: drawWithSideLegend(context, chart) };
  }
  const draw = isTall(context.size) ? drawWithTallLegend : drawWithSmallLegend;
  return { nodes: draw(context, chart) };
}
