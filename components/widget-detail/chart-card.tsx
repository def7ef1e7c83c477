import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { BarPlot, LinePlot } from '@/components/widget-detail/axis-plots';
import { Figure } from '@/components/widget-detail/figure';
import { PiePlot } from '@/components/widget-detail/pie-plot';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import { formatPointLabel, mergeSlices, SERIES_COLORS } from '@/engine/scene/chart-slices';
import { formatTotal, getTotalFormat } from '@/engine/scene/number-format';
import { DEFAULT_CHART_TYPE } from '@/engine/slots';
import type { ViewRows } from '@/hooks/use-view-rows';

/** The card's padding and border. */
const CARD_INSET = 17;

interface ChartCardProps {
  readonly rows: ViewRows;
  /** The widget's result, whose point limit keeps the plot responsive. */
  readonly result: PipelineResult;
  readonly width: number;
}

export function ChartCard({
  rows,
  result: { chart, slots },
  width,
}: ChartCardProps): ReactElement | null {
  const { t } = useTranslation(['widget-detail', 'widget']);
  const {
    view: { aggregation, chartType },
    context,
  } = rows;
  const isPie = chartType === 'pie' || chartType === 'doughnut';
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const points = useMemo(() => {
    const allPoints = chart?.points ?? [];
    const shownPoints = isPie
      ? mergeSlices(allPoints, SERIES_COLORS.length, context.labels.other)
      : allPoints;
    return shownPoints.map((point) => ({
      ...point,
      label: formatPointLabel(point, aggregation, context),
    }));
  }, [aggregation, chart, context, isPie]);
  if (!chart || points.length === 0) {
    return null;
  }

  const selectedIndex = touchedIndex !== null && touchedIndex < points.length ? touchedIndex : null;
  const valueColumn = slots.y?.column;
  const valueName = (valueColumn ?? slots.x?.column)?.name ?? '';
  const totalLabel = t(`widget:totals.${aggregation?.function ?? 'sum'}`, { column: valueName });
  // A line of raw values is a level, such as a price, whose sum means nothing.
  const showsLastPoint = chartType === 'line' && aggregation === null;
  const summary = showsLastPoint
    ? points[points.length - 1]
    : { label: totalLabel, value: chart.total.value };
  const headline = selectedIndex === null ? summary : points[selectedIndex];
  const { pointCount } = chart;
  const formatValue = (value: number | null): string =>
    formatTotal(value, valueColumn, aggregation, context.locale);

  function selectPoint(index: number | null): void {
    if (index !== selectedIndex) {
      playSelectionHaptic();
      setTouchedIndex(index);
    }
  }

  /** Cycles through the points, and the summary after the last one. */
  function moveSelection(offset: number): void {
    const stopCount = points.length + 1;
    const index = ((selectedIndex ?? points.length) + offset + stopCount) % stopCount;
    selectPoint(index === points.length ? null : index);
  }

  const plotProps = {
    points,
    selectedIndex,
    onSelect: selectPoint,
    width: width - 2 * CARD_INSET,
    locale: context.locale,
  };
  const AxisPlot = (chartType ?? DEFAULT_CHART_TYPE) === 'line' ? LinePlot : BarPlot;
  return (
    <Card testID="chart-card" className="mt-4 gap-3 p-4">
      <View className="-mr-2 flex-row items-center">
        <Figure label={headline.label} value={formatValue(headline.value)} className="flex-1" />
        <IconButton
          icon="chevron-left"
          label={t('chart.previousPoint')}
          onPress={() => moveSelection(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('chart.nextPoint')}
          onPress={() => moveSelection(1)}
        />
      </View>
      {isPie ? (
        <PiePlot {...plotProps} isDoughnut={chartType === 'doughnut'} formatValue={formatValue} />
      ) : (
        <>
          <AxisPlot
            {...plotProps}
            dateStyle={aggregation?.dateBucket === 'month' ? 'month' : 'dayMonth'}
            numberFormat={getTotalFormat(valueColumn, aggregation)}
          />
          <Text variant="caption" color="textMuted" className="text-center">
            {t('chart.series', {
              value: aggregation ? totalLabel : valueName,
              label: slots.x?.column?.name,
            })}
          </Text>
        </>
      )}
      {pointCount > chart.points.length && (
        <Notice message={t('chart.limited', { shownCount: chart.points.length, pointCount })} />
      )}
      {chart.total.skippedCellCount > 0 && (
        <Notice
          tone="warning"
          message={t('chart.skipped', { count: chart.total.skippedCellCount })}
        />
      )}
    </Card>
  );
}
