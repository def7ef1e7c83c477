import { replaceCell } from '@/engine/table/cell-values';
import {
  createFilter,
  createFormat,
  createMapping,
  createSort,
} from '@/test/factories/configuration';
import { createSequence, runView } from '@/test/factories/pipeline';
import { createTable, getColumnValues } from '@/test/factories/table';

const RED = '#FF0000';
const BLUE = '#0000FF';

test('filters, then sorts, then groups, then formats', () => {
  const table = createTable({ Room: ['Hall', 'Hall', 'Attic', 'Attic'], Cost: [99, 2, 1, 3] });

  const { rows } = runView(table, {
    filters: [createFilter('Cost', 'lt', '10')],
    sorts: [createSort('Cost', 'desc')],
    group: { column: 'Room' },
    formats: [createFormat('Cost', 'eq', '1', RED)],
  });

  expect(rows.map((row) => [row.cells.Cost, row.textColor])).toEqual([
    [3, undefined],
    [1, RED],
    [2, undefined],
  ]);
});

describe('slots', () => {
  test('resolves a mapping in any letter case', () => {
    expect(runView(createTable({ TASK: ['Mop'] })).slots.title?.column?.name).toBe('TASK');
  });

  test('resolves a missing column to null and keeps the rows', () => {
    const result = runView(createTable({ Chore: ['Mop'] }));

    expect(result).toMatchObject({ slots: { title: { column: null } }, filteredRowCount: 1 });
  });

  test('omits a slot that the layout lacks', () => {
    const mappings = [createMapping('front', 'Task')];

    expect(runView(createTable({ Task: ['Mop'] }), { mappings }).slots).toEqual({});
  });
});

describe('format rules', () => {
  test('applies the first rule that matches', () => {
    const formats = [createFormat('A', 'gt', '10', RED), createFormat('A', 'gt', '1', BLUE)];

    const { rows } = runView(createTable({ A: [20, 5, 1] }), { formats });

    expect(rows.map((row) => row.textColor)).toEqual([RED, BLUE, undefined]);
  });

  test('skips a rule on a missing column', () => {
    const formats = [createFormat('B', 'empty', null, RED), createFormat('A', 'gt', '1', BLUE)];

    expect(runView(createTable({ A: [5] }), { formats }).rows[0].textColor).toBe(BLUE);
  });
});

describe('row cap', () => {
  const deck = createTable({ Card: createSequence(500) });

  test('passes the first 200 sorted rows to a layout', () => {
    const { rows } = runView(deck, { sorts: [createSort('Card', 'desc')] });

    expect(getColumnValues(rows, 'Card')).toEqual(createSequence(500).reverse().slice(0, 200));
  });

  test('counts the rows beyond the cap', () => {
    expect(runView(deck).filteredRowCount).toBe(500);
  });

  test('returns every row for an infinite rowLimit', () => {
    expect(runView(deck, {}, { rowLimit: Infinity }).rows).toHaveLength(500);
  });

  test.each([
    [199, 200],
    [200, 201],
    [500, 1],
    [-1, 500],
  ])('shows at pageIndex %d card %d', (pageIndex, expected) => {
    const result = runView(deck, { layout: 'flipCard' }, { pageIndex });

    expect(result.rows[result.pageIndex - result.rowOffset].cells.Card).toBe(expected);
  });

  test('ignores pageIndex in a List', () => {
    expect(runView(deck, { layout: 'list' }, { pageIndex: 250 }).rowOffset).toBe(0);
  });

  test('resets pageIndex for a table without rows', () => {
    expect(runView(createTable({ Card: [] }), { layout: 'form' }, { pageIndex: 3 }).pageIndex).toBe(
      0,
    );
  });
});

describe('rowsBeforeToggle', () => {
  test('keeps a toggled row at its index, with its new value', () => {
    const table = createTable({ Done: [true, false] });
    const rowsBeforeToggle = new Map([['row-1', replaceCell(table.rows[0], 'Done', false)]]);
    const view = { filters: [createFilter('Done', 'unchecked')], sorts: [createSort('Done')] };

    const { rows } = runView(table, view, { rowsBeforeToggle });

    expect(getColumnValues(rows, 'Done')).toEqual([true, false]);
  });

  test('keeps a completed interval task, with its next due date', () => {
    const table = createTable({ Last: ['2027-01-09'], Every: [3] });
    const rowsBeforeToggle = new Map([['row-1', replaceCell(table.rows[0], 'Last', '2027-01-05')]]);
    const recurrence = { kind: 'interval', dateColumn: 'Last', intervalColumn: 'Every' } as const;
    const filters = [createFilter('Last', 'onOrBeforeToday')];

    const { rows } = runView(table, { recurrence, filters }, { rowsBeforeToggle });

    expect(getColumnValues(rows, 'Last')).toEqual(['2027-01-12']);
  });
});
