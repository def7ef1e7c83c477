import { createFilter, createMapping } from '@/test/factories/configuration';
import { createAggregation, runView } from '@/test/factories/pipeline';
import { type CellInput, createSheetTable } from '@/test/factories/table';

const RULES = {
  filters: [createFilter('Date', 'thisMonth'), createFilter('Category', 'neq', 'Income')],
  aggregation: createAggregation(),
};

function createLog(lastRow: CellInput[]) {
  return createSheetTable([['Date', 'Category', 'Amount'], ['2027-01-03', 'Food', 20], lastRow]);
}

function getCardTotal(lastRow: CellInput[]) {
  const mappings = [createMapping('cell1', 'Amount')];
  return runView(createLog(lastRow), { ...RULES, layout: 'card', mappings }).totals?.cell1;
}

test("a month's total reports an amount whose date is not readable", () => {
  expect(getCardTotal(['4 Jan', 'Rent', 30])).toEqual({ value: 20, skippedCellCount: 1 });
});

test("a month's chart reports an amount whose date is not readable", () => {
  const mappings = [createMapping('x', 'Category'), createMapping('y', 'Amount')];

  const { chart } = runView(createLog(['4 Jan', 'Rent', 30]), {
    ...RULES,
    layout: 'chart',
    mappings,
  });

  expect(chart?.total).toEqual({ value: 20, skippedCellCount: 1 });
});

test.each([
  ['a blank date', [null, 'Rent', 30]],
  ['a footnote', ['* estimated']],
  ['a Total row', ['Total', null, 20]],
  ['a row that another filter rejects', ['4 Jan', 'Income', 30]],
])('does not report %s', (_, row) => {
  expect(getCardTotal(row)?.skippedCellCount).toBe(0);
});
