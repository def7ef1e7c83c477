import type { Aggregation, ChartType } from '@/engine/configuration';
import { getTotal, summarizeNumbers } from '@/engine/pipeline/aggregate';
import type { ViewRules } from '@/engine/pipeline/pipeline-result';
import { findColumn } from '@/engine/table/columns';
import type { Table } from '@/engine/table/table';
import type { ColumnProfile } from '@/engine/views/column-profiles';
import { type CreateId, getMappedProfile } from '@/engine/views/fill-slots';
import { findColumnForSlot } from '@/engine/views/slot-preferences';

const COUNT: Aggregation = { function: 'count', dateBucket: null, invertSign: false };
const DEFAULT_GAUGE_MAX = 100;

function suggestChartType(xProfile: ColumnProfile): ChartType {
  if (xProfile.type === 'date') {
    return 'line';
  }
  return xProfile.isCategory || xProfile.hasRole('category') ? 'doughnut' : 'bar';
}

export function suggestChartAggregation(
  x: ColumnProfile,
  y: ColumnProfile | null,
): Aggregation | null {
  const dateBucket = x.type === 'date' ? 'day' : null;
  if (y?.type !== 'number') {
    return { ...COUNT, dateBucket };
  }
  // Two readings on one day, such as weights or balances, must not be added up.
  const isReading = x.type === 'date' && !y.isAdditive;
  const isSummed = (x.hasRepeats || x.hasRole('category')) && !isReading;
  // A bank export lists spending as negative amounts, which a doughnut cannot show.
  const invertSign = y.isMoney && y.isMostlyNegative;
  return isSummed ? { function: 'sum', dateBucket, invertSign } : null;
}

function suggestChartSettings(
  view: ViewRules,
  profiles: readonly ColumnProfile[],
): Partial<ViewRules> {
  const x = getMappedProfile(view, 'x', profiles);
  const y = getMappedProfile(view, 'y', profiles);
  if (!x) {
    return { chartType: view.chartType ?? 'bar' };
  }
  const isConfigured = view.chartType !== null && y?.type === 'number';
  return {
    chartType: view.chartType ?? suggestChartType(x),
    aggregation: isConfigured ? view.aggregation : suggestChartAggregation(x, y),
  };
}

/** Rounds up to one significant digit: 1,340 becomes 2,000. */
function roundUpMaximum(value: number): number {
  const unit = 10 ** Math.floor(Math.log10(value));
  return Number((Math.ceil(value / unit) * unit).toPrecision(1));
}

function suggestGaugeMax(view: ViewRules, table: Table, columnName: string): number {
  const rows = table.rows.filter(
    (row) => !row.isTotal && typeof row.cells[columnName] === 'number',
  );
  const aggregation: Aggregation = view.aggregation ?? { ...COUNT, function: 'max' };
  // Every cell is typed, so the locale has no effect.
  const summary = summarizeNumbers(rows, columnName, aggregation, 'en');
  const highest = getTotal(summary, aggregation).value ?? 0;
  if (findColumn(table.columns, columnName)?.numberFormat?.isPercent && highest <= 1) {
    return 1;
  }
  return highest > 0 ? roundUpMaximum(highest) : DEFAULT_GAUGE_MAX;
}

function suggestGaugeSettings(
  view: ViewRules,
  table: Table,
  profiles: readonly ColumnProfile[],
  createId: CreateId,
): Partial<ViewRules> {
  const value = getMappedProfile(view, 'value', profiles);
  if (!value || getMappedProfile(view, 'max', profiles)) {
    return {};
  }
  if (value.type === 'number') {
    return { gaugeMax: view.gaugeMax ?? suggestGaugeMax(view, table, value.name) };
  }
  // Without numbers, the gauge shows the share of rows that are checked or filled.
  const { name } = findColumnForSlot('gauge', 'title', profiles) ?? value;
  return {
    aggregation: COUNT,
    mappings: [
      ...view.mappings.filter((mapping) => mapping.slot === 'value'),
      { id: createId(), slot: 'max', column: name, render: 'text', speechLanguage: null },
    ],
  };
}

/** Adds what a mapped Chart or Gauge still needs in order to draw something. */
export function completeLayoutSettings<Rules extends ViewRules>(
  view: Rules,
  table: Table,
  profiles: readonly ColumnProfile[],
  createId: CreateId,
): Rules {
  if (view.layout === 'chart') {
    return { ...view, ...suggestChartSettings(view, profiles) };
  }
  if (view.layout === 'gauge') {
    return { ...view, ...suggestGaugeSettings(view, table, profiles, createId) };
  }
  return view;
}
