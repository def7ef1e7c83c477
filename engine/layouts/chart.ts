import { drawBarChart } from '@/engine/layouts/bar-chart';
import { formatValue, readPointLabel } from '@/engine/layouts/chart-text';
import {
  drawBodyMessage,
  type LayoutContext,
  type LayoutOutput,
  limitFontSize,
} from '@/engine/layouts/layout';
import { drawLineChart } from '@/engine/layouts/line-chart';
import { drawPieChart } from '@/engine/layouts/pie-chart';
import { isTall } from '@/engine/scene/frames';
import { DEFAULT_CHART_TYPE } from '@/engine/slots';

const CHARTS = {
  line: drawLineChart,
  bar: drawBarChart,
  pie: drawPieChart,
  doughnut: drawPieChart,
};

const MAX_SUMMARY_POINT_COUNT = 12;

export function drawChart(baseContext: LayoutContext): LayoutOutput {
  const context = limitFontSize(baseContext, {
    lineCount: isTall(baseContext.size) ? 10 : 4,
    emCount: 7,
  });
  const { view, result, labels } = context;
  const { chart } = result;
  if (!chart || chart.points.length === 0) {
    return drawBodyMessage(context, { icon: 'sliders', ...labels.messages.noNumbers });
  }
  const chartType = view.chartType ?? DEFAULT_CHART_TYPE;
  const isTimeSeries = chart.points[0].day !== null;
  const summaryPoints = isTimeSeries
    ? chart.points.slice(-MAX_SUMMARY_POINT_COUNT)
    : chart.points.slice(0, MAX_SUMMARY_POINT_COUNT);
  return {
    summary: summaryPoints
      .map((point) => `${readPointLabel(context, point)} ${formatValue(context, point.value)}`)
      .join(', '),
    hiddenItemCount: chart.pointCount - chart.points.length,
    skippedCellCount: chart.total.skippedCellCount,
    ...CHARTS[chartType](context, chart),
  };
}
