import { computeTotals } from '@/engine/pipeline/aggregate';
import { assumeYears } from '@/engine/pipeline/assume-years';
import { computeChartData } from '@/engine/pipeline/chart-data';
import { findDatelessColumn, findMixedCurrencies } from '@/engine/pipeline/data-problems';
import { excludeTotalRows } from '@/engine/pipeline/exclude-total-rows';
import { filterRows, selectCandidateRows } from '@/engine/pipeline/filter-rows';
import { formatRow } from '@/engine/pipeline/format-rules';
import type {
  FormattedRow,
  PipelineContext,
  PipelineResult,
  Total,
  ViewRules,
} from '@/engine/pipeline/pipeline-result';
import { applyRecurrence } from '@/engine/pipeline/recurrence';
import { type ResolvedView, resolveView } from '@/engine/pipeline/resolve-view';
import { selectRowWindow } from '@/engine/pipeline/row-window';
import { countUndatedRows } from '@/engine/pipeline/undated-rows';
import { findColumn } from '@/engine/table/columns';
import type { Row, Table } from '@/engine/table/table';
import { canAggregate } from '@/engine/views/layout-features';

type Aggregates = Pick<
  PipelineResult,
  'chart' | 'totals' | 'excludedTotalRowCount' | 'possibleTotalRowCount' | 'mixedCurrencies'
>;

const NO_AGGREGATES: Aggregates = {
  chart: null,
  totals: null,
  excludedTotalRowCount: 0,
  possibleTotalRowCount: 0,
  mixedCurrencies: null,
};

function hasAggregates(view: ViewRules): boolean {
  return view.layout === 'chart' || (view.aggregation !== null && canAggregate(view.layout));
}

function computeAggregates(
  table: Table,
  filteredRows: Row[],
  view: ResolvedView,
  context: PipelineContext,
): Aggregates {
  const { layout, aggregation } = view;
  const { locale } = context;
  const undatedRowCount = countUndatedRows(table, view, context);
  const addUndatedRows = (total: Total): Total => ({
    ...total,
    skippedCellCount: total.skippedCellCount + undatedRowCount,
  });
  const mixedCurrencies = findMixedCurrencies(filteredRows, view);
  if (layout === 'chart' || !aggregation) {
    const { chart, ...counts } = computeChartData({ ...table, rows: filteredRows }, view, locale);
    return {
      chart: { ...chart, total: addUndatedRows(chart.total) },
      totals: null,
      mixedCurrencies,
      ...counts,
    };
  }
  const { dataRows, ...counts } = excludeTotalRows(filteredRows);
  const totals = Object.entries(
    computeTotals(dataRows, view.slots, { layout, aggregation }, locale),
  );
  return {
    chart: null,
    totals: Object.fromEntries(totals.map(([slot, total]) => [slot, addUndatedRows(total)])),
    mixedCurrencies,
    ...counts,
  };
}

/** Returns the rows with the dates that the view's rules read. */
function resolveDates(table: Table, view: ViewRules, context: PipelineContext): Row[] {
  const rows = assumeYears(table, view, context);
  return applyRecurrence({ columns: table.columns, rows }, view.recurrence, context);
}

/** Returns the rows that the rules read, and the current version of each toggled row by id. */
function separateToggledRows(
  { columns, rows }: Table,
  view: ViewRules,
  context: PipelineContext,
): { ruleRows: Row[]; toggledRows: ReadonlyMap<string, Row> } {
  const { rowsBeforeToggle } = context;
  // An aggregate has no checkbox to tap again, so it reads the current rows.
  if (!rowsBeforeToggle?.size || hasAggregates(view)) {
    return { ruleRows: rows, toggledRows: new Map() };
  }
  const toggledTable = { columns, rows: rows.filter((row) => rowsBeforeToggle.has(row.id)) };
  const toggledRows = resolveDates(toggledTable, view, context);
  return {
    ruleRows: rows.map((row) => rowsBeforeToggle.get(row.id) ?? row),
    toggledRows: new Map(toggledRows.map((row) => [row.id, row])),
  };
}

/** Applies a view's rules in order: recurrence, filters, sorts, grouping, the row cap, formats. */
export function runPipeline(
  table: Table,
  rules: ViewRules,
  context: PipelineContext,
): PipelineResult {
  const { columns } = table;
  const view = resolveView(rules, columns, context);
  const { ruleRows, toggledRows } = separateToggledRows(table, view, context);
  const recurringRows = resolveDates({ columns, rows: ruleRows }, view, context);
  const candidateRows = selectCandidateRows(
    { columns, rows: recurringRows },
    view.filters,
    context,
  );
  const rows = filterRows({ columns, rows: candidateRows }, view.filters, context);
  const rowWindow = selectRowWindow({ columns, rows }, view, context);

  const formatRows = (windowRows: readonly Row[]): readonly FormattedRow[] =>
    toggledRows.size === 0 && view.compiledFormats.length === 0
      ? windowRows
      : windowRows.map((row) => formatRow(toggledRows.get(row.id) ?? row, view.compiledFormats));
  const groups = rowWindow.groups?.map((group) => ({ ...group, rows: formatRows(group.rows) }));
  const missingFilter = view.filters.find((filter) => !findColumn(columns, filter.column));
  const aggregates = hasAggregates(view)
    ? computeAggregates({ columns, rows: candidateRows }, rows, view, context)
    : NO_AGGREGATES;

  return {
    ...rowWindow,
    ...aggregates,
    slots: view.slots,
    rows: groups ? groups.flatMap((group) => group.rows) : formatRows(rowWindow.rows),
    groups: groups ?? null,
    missingFilterColumn: missingFilter?.column ?? null,
    datelessColumn: findDatelessColumn({ columns, rows: recurringRows }, view),
  };
}
