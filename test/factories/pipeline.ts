import type { Aggregation, View } from '@/engine/configuration';
import type { PipelineContext, PipelineResult } from '@/engine/pipeline/pipeline-result';
import { runPipeline } from '@/engine/pipeline/run-pipeline';
import type { Table } from '@/engine/table/table';
import { createMapping, createView } from '@/test/factories/configuration';

/** Local noon on Saturday 2027-01-09. */
export const PIPELINE_CONTEXT: PipelineContext = { now: new Date(2027, 0, 9, 12), locale: 'en-US' };

export function runView(
  table: Table,
  view: Partial<View> = {},
  context: Partial<PipelineContext> = {},
): PipelineResult {
  return runPipeline(table, createView(view), { ...PIPELINE_CONTEXT, ...context });
}

/** Runs a bar chart of the columns X and Y. */
export function runChart(table: Table, view: Partial<View> = {}): PipelineResult {
  const mappings = [createMapping('x', 'X'), createMapping('y', 'Y')];
  return runView(table, { layout: 'chart', chartType: 'bar', mappings, ...view });
}

export function createAggregation(overrides: Partial<Aggregation> = {}): Aggregation {
  return { function: 'sum', dateBucket: null, invertSign: false, ...overrides };
}

/** Returns the integers from 1 to `length`. */
export function createSequence(length: number): number[] {
  return Array.from({ length }, (_, index) => index + 1);
}

export function repeatValue<Value>(value: Value, count: number): Value[] {
  return Array.from({ length: count }, () => value);
}

/** Returns each mapped column by slot name. */
export function getMappedColumns(view: Pick<View, 'mappings'>): Record<string, string> {
  return Object.fromEntries(view.mappings.map(({ slot, column }) => [slot, column]));
}
