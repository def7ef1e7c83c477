import { listRowFields } from '@/engine/rows/row-fields';
import { createView } from '@/test/factories/configuration';
import { SCENE_ENVIRONMENT } from '@/test/factories/scene';
import { createTable } from '@/test/factories/table';

test.each([
  ['2027-01-09', '9 Jan 2027'],
  ['January 4th', '4 Jan'],
])('shows the date %p as %p', (cellText, expectedText) => {
  const { rows, columns } = createTable({ Due: [cellText] });

  const [field] = listRowFields(rows[0], columns, createView(), {
    ...SCENE_ENVIRONMENT,
    locale: 'en-GB',
  });

  expect(field.text).toBe(expectedText);
});
