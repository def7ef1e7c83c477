import fc from 'fast-check';

import type { Layout } from '@/engine/configuration';
import { getSlots } from '@/engine/slots';
import { addDays } from '@/engine/table/calendar-days';
import { createFormat, createWidget } from '@/test/factories/configuration';
import { createSceneInput, IMAGE_URL, RULE_COLOR } from '@/test/factories/scene';
import { ERROR_CELL } from '@/test/factories/table';

const LONG_COLUMN_NAME = 'Notes from the last quarterly review 📝';
const COLUMN_NAMES = ['Name', LONG_COLUMN_NAME, 'Amount', 'Date', 'Done', 'Photo'];
/** Without a bias, few runs would give a layout the column type that it can draw. */
const USUAL_COLUMNS: Record<string, string> = {
  y: 'Amount',
  value: 'Amount',
  max: 'Amount',
  date: 'Date',
  image: 'Photo',
};

const name = fc.constantFrom(
  'All',
  'This week',
  'Everything that is due before the summer',
  '今週の予定',
  'هذا الأسبوع',
  '🎂 Birthdays',
);

const text = fc.oneof(
  name,
  fc.lorem({ maxCount: 30 }),
  fc.string({ unit: 'grapheme', maxLength: 20 }),
  fc.constantFrom(
    '',
    'W'.repeat(300),
    '毎週の買い物リスト'.repeat(12),
    'שלום עולם '.repeat(15),
    `x${'👨‍👩‍👧'.repeat(200)}`,
    'Two\nlines',
    'Broken \ud83d',
  ),
);

const row = fc.record({
  name: text,
  notes: text,
  amount: fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: -50, max: 500 }) },
    { weight: 1, arbitrary: fc.double({ min: -1e15, max: 1e15, noNaN: true }) },
    { weight: 1, arbitrary: fc.constantFrom(0, null, ERROR_CELL) },
  ),
  date: fc.option(fc.integer({ min: -40, max: 60 }).map((offset) => addDays('2027-01-09', offset))),
  isDone: fc.boolean(),
  photo: fc.constantFrom(IMAGE_URL, 'https://example.com/missing.jpg', null),
});

// Repeating a few generated rows keeps runs with 200 rows fast.
const cells = fc
  .tuple(fc.array(row, { minLength: 1, maxLength: 12 }), fc.oneof(fc.nat(8), fc.nat(200)))
  .map(([distinctRows, rowCount]) => {
    const rows = Array.from(
      { length: rowCount },
      (_, index) => distinctRows[index % distinctRows.length],
    );
    return {
      Name: rows.map((item) => item.name),
      [LONG_COLUMN_NAME]: rows.map((item) => item.notes),
      Amount: rows.map((item) => item.amount),
      Date: rows.map((item) => item.date),
      Done: rows.map((item) => item.isDone),
      Photo: rows.map((item) => item.photo),
    };
  });

function createSlotsArbitrary(layout: Layout) {
  const slots = getSlots({ layout, cardArrangement: '3x2' });
  const entries = slots.map((slot) => {
    const anyColumn = fc.constantFrom(...COLUMN_NAMES, 'Missing');
    const column =
      slot.name in USUAL_COLUMNS
        ? fc.oneof(fc.constant(USUAL_COLUMNS[slot.name]), anyColumn)
        : anyColumn;
    return [slot.name, fc.tuple(column, fc.constantFrom(...slot.renderTypes))] as const;
  });
  const requiredKeys = slots.filter((slot) => slot.isRequired).map((slot) => slot.name);
  return fc
    .record(Object.fromEntries(entries), { requiredKeys })
    .map((record) =>
      Object.fromEntries(
        Object.entries(record).flatMap(([slot, entry]) => (entry ? [[slot, entry] as const] : [])),
      ),
    );
}

/** Generates every size, style, rule and state that the layout supports, with awkward cell text. */
export function createSceneInputArbitrary(layout: Layout) {
  return fc
    .record({
      cells,
      slots: createSlotsArbitrary(layout),
      widgetName: name,
      viewNames: fc.array(name, { minLength: 1, maxLength: 6 }),
      size: fc.record({
        width: fc.integer({ min: 110, max: 400 }),
        height: fc.integer({ min: 110, max: 450 }),
      }),
      colorScheme: fc.constantFrom('light', 'dark'),
      locale: fc.constantFrom('en-GB', 'en-US', 'fr-FR'),
      fontScale: fc.constantFrom(1, 0.85, 1.5),
      warning: fc.constantFrom(null, null, 'signInNeeded', 'askOwner'),
      fetchedAt: fc.constantFrom(
        '2027-01-09T09:00:00',
        '2027-01-08T22:00:00',
        '2026-11-30T12:00:00',
      ),
      state: fc.record({
        activeViewId: fc.constantFrom(null, 'view-2', 'view-6'),
        pageIndex: fc.nat(300),
        isFlipped: fc.boolean(),
      }),
      style: fc.record({
        fontFamily: fc.constantFrom('inter', 'nunito', 'lora', 'jetBrainsMono'),
        fontSize: fc.integer({ min: 8, max: 32 }),
        lineLimit: fc.integer({ min: 1, max: 10 }),
        align: fc.constantFrom('left', 'center', 'right'),
        bgColor: fc.constantFrom(null, '#FFEB99', '#777777'),
        bgImageUri: fc.constantFrom(null, IMAGE_URL),
      }),
      rules: fc.record({
        cardArrangement: fc.constantFrom('1x1', '1x2', '2x1', '2x2', '3x1', '3x2'),
        chartType: fc.constantFrom('line', 'bar', 'pie', 'doughnut'),
        gaugeMax: fc.constant(100),
        group: fc.option(fc.record({ column: fc.constantFrom(...COLUMN_NAMES) }), { freq: 2 }),
        formats: fc.constant([createFormat('Amount', 'lt', '0', RULE_COLOR)]),
        aggregation: fc.option(
          fc.record({
            function: fc.constantFrom('sum', 'count', 'average', 'min', 'max'),
            dateBucket: fc.constantFrom(null, 'day', 'week', 'month'),
            invertSign: fc.boolean(),
          }),
          { freq: 2 },
        ),
      }),
    })
    .map(({ widgetName, ...options }) => {
      const input = createSceneInput({ layout, ...options });
      return { ...input, widget: createWidget({ ...input.widget, name: widgetName }) };
    });
}
