import type { ChartType } from '@/engine/configuration';
import { WIDGET_SIZES } from '@/engine/scene/scene';
import { addDays } from '@/engine/table/calendar-days';
import { createSequence } from '@/test/factories/pipeline';
import {
  createNames,
  createScene,
  getBodyTexts,
  getNodes,
  getTexts,
  type SceneOptions,
} from '@/test/factories/scene';
import { type CellInput, ERROR_CELL } from '@/test/factories/table';

function createChart(
  chartType: ChartType,
  xValues: CellInput[],
  yValues: CellInput[],
  options: SceneOptions = {},
) {
  return createScene({
    layout: 'chart',
    cells: { Label: xValues, Amount: yValues },
    slots: { x: 'Label', y: 'Amount' },
    ...options,
    rules: { chartType, ...options.rules },
  });
}

test('a doughnut shows the total and a legend, largest first', () => {
  const scene = createChart('doughnut', ['Food', 'Rent'], ['€20', '€30']);

  expect(getBodyTexts(scene)).toEqual(['€50', 'Rent', '€30', 'Food', '€20']);
});

test('a pie merges the slices that do not fit into Other', () => {
  const scene = createChart('pie', [...'ABCDEFG'], [70, 60, 50, 40, 3, 2, 1]);

  expect(getBodyTexts(scene).slice(-4)).toEqual(['D', '40', 'Other', '6']);
});

test("the user's own Other category joins the merged slice", () => {
  const scene = createChart('pie', ['Other', ...'BCDEF'], [70, 60, 50, 40, 3, 2]);

  expect(getBodyTexts(scene).slice(-4)).toEqual(['E', '3', 'Other', '72']);
});

test('slices differ in tinted mode', () => {
  const slices = getNodes(createChart('pie', [...'ABC'], [3, 2, 1]), 'path').slice(0, 3);

  expect(new Set(slices.map((slice) => slice.tintedOpacity)).size).toBe(3);
});

test('bar heights are proportional to their values', () => {
  const [first, second] = getNodes(createChart('bar', ['A', 'B'], [10, 30]), 'rect');

  expect(second.frame.height / first.frame.height).toBeCloseTo(3);
});

test('a negative bar extends down from the zero line', () => {
  const [zeroLine, , negativeBar] = getNodes(createChart('bar', ['A', 'B'], [10, -5]), 'rect');

  expect(negativeBar.frame.y).toBeCloseTo(zeroLine.frame.y);
});

test('bars are horizontal when their names do not fit below them', () => {
  const scene = createChart('bar', ['Public transport', 'Eating out'], [10, 30], {
    size: WIDGET_SIZES.small,
  });

  const [first, second] = getNodes(scene, 'rect');
  expect(second.frame.width / first.frame.width).toBeCloseTo(3);
});

test('a date series with too many bars keeps the latest', () => {
  const days = Array.from({ length: 100 }, (_, index) => addDays('2027-01-09', index - 99));
  const values = days.map((_, index) => (index === 99 ? 50 : 10));

  const [latest, previous] = getNodes(createChart('bar', days, values), 'rect').reverse();

  expect(latest.frame.height / previous.frame.height).toBeCloseTo(5);
});

test('monthly bars are labelled with their months', () => {
  const rules = {
    aggregation: { function: 'sum', dateBucket: 'month', invertSign: false },
  } as const;

  const scene = createChart('bar', ['2026-12-03', '2026-12-20', '2027-01-05'], [1, 2, 4], {
    rules,
  });

  expect(getBodyTexts(scene)).toEqual(['3', '4', 'Dec', 'Jan']);
});

test('a line chart shows its last point and its range', () => {
  const scene = createChart('line', ['2027-01-06', '2027-01-07', '2027-01-08'], [10, 30, 20]);

  expect(getBodyTexts(scene)).toEqual(['8 JAN', '20', 'High 30', 'Low 10']);
});

test('a chart says when it skipped a cell', () => {
  expect(getTexts(createChart('doughnut', [...'ABC'], [1, ERROR_CELL, 2]))).toContain(
    '1 not counted',
  );
});

test('a chart of text says that it has no numbers', () => {
  expect(getBodyTexts(createChart('bar', ['A'], ['many']))).toEqual(['No numbers to show']);
});

test.each([
  ['bar', '+295 more'],
  ['line', '+100 more'],
] as const)('a %s chart counts the points beyond the row limit', (chartType, expected) => {
  const scene = createChart(chartType, createNames('Shop', 300), createSequence(300));

  expect(getTexts(scene)).toContain(expected);
});
