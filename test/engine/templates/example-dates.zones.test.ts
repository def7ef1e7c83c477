import { runPipeline } from '@/engine/pipeline/run-pipeline';
import type { TemplateKey } from '@/engine/templates/build-template';
import { getTemplatePreviewTable } from '@/engine/templates/template-preview-table';
import { createTemplate } from '@/test/factories/template';

function runFirstView(key: TemplateKey, localTime: string) {
  const now = new Date(localTime);
  const { table, widgets } = createTemplate(key, { now });
  return runPipeline(getTemplatePreviewTable(table, 'en-GB'), widgets[0].views[0], {
    now,
    locale: 'en-GB',
  });
}

describe.each(['2027-01-01T00:05', '2027-03-31T23:55', '2028-02-29T12:00'])(
  'at %s',
  (localTime) => {
    test("this month's expenses total 400", () => {
      expect(runFirstView('expenseTracker', localTime).chart?.total.value).toBeCloseTo(400);
    });

    test.each(['toDoList', 'regularTasks'] as const)(
      '%s has one overdue task and two due today',
      (key) => {
        const { rows } = runFirstView(key, localTime);

        expect(rows.map(({ textColor }) => textColor)).toEqual(['#C2342A', undefined, undefined]);
      },
    );
  },
);

test.each([
  ['2027-02-27T23:55', '2027-03-02'],
  ['2027-12-30T00:05', '2028-01-02'],
  ['2028-02-26T12:00', '2028-02-29'],
])('at %s the next birthday is on %s', (localTime, expectedDay) => {
  expect(runFirstView('birthdayReminders', localTime).rows[0].cells.Birthday).toBe(expectedDay);
});
