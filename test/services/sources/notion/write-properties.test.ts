import { createPageProperties } from '@/services/sources/notion/write-properties';

test.each([
  ['Home, Work', [{ name: 'Home' }, { name: 'Work' }]],
  [null, []],
])('converts the multi-select value %p for the API', (value, expectedOptions) => {
  const field = { name: 'Tags', schema: { id: 'tags', name: 'Tags', type: 'multi_select' } };

  expect(createPageProperties([{ field, value }])).toEqual({
    tags: { multi_select: expectedOptions },
  });
});
