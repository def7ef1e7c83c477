import type { LayoutContext } from '@/engine/layouts/layout';
import type { ChartPoint } from '@/engine/pipeline/pipeline-result';
import { formatPointLabel } from '@/engine/scene/chart-slices';
import { formatCompactNumber, formatTotal, getTotalFormat } from '@/engine/scene/number-format';
import { sanitizeText, type TextStyle } from '@/engine/scene/text';
import { measureWidestText } from '@/engine/scene/text-metrics';

export function readPointLabel(context: LayoutContext, point: ChartPoint): string {
  return sanitizeText(formatPointLabel(point, context.view.aggregation, context));
}

export function formatValue({ view, result, locale }: LayoutContext, value: number | null): string {
  return formatTotal(value, result.slots.y?.column, view.aggregation, locale);
}

/** Formats `values` in full, or all in compact form when one is wider than `maxWidth`. */
export function formatFittingValues(
  context: LayoutContext,
  values: readonly number[],
  maxWidth: number,
  style: TextStyle,
): string[] {
  const texts = values.map((value) => formatValue(context, value));
  if (measureWidestText(texts, style) <= maxWidth) {
    return texts;
  }
  const format = getTotalFormat(context.result.slots.y?.column, context.view.aggregation);
  return values.map((value) => formatCompactNumber(value, format, context.locale));
}
