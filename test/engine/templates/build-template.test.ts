import { getSlots } from '@/engine/slots';
import { TEMPLATE_KEYS } from '@/engine/templates/build-template';
import labels from '@/locales/en/templates.json';
import { FREE_LIMITS } from '@/test/factories/configuration';
import { createTemplate } from '@/test/factories/template';

describe.each(TEMPLATE_KEYS)('%s', (key) => {
  const { widgets } = createTemplate(key);
  const views = widgets.flatMap((widget) => widget.views);

  test('has two widgets of one view on the free plan', () => {
    const template = createTemplate(key, { limits: FREE_LIMITS });

    expect(template.widgets.map((widget) => widget.views.length)).toEqual([1, 1]);
  });

  test('gains views with premium', () => {
    expect(views.length).toBeGreaterThan(widgets.length);
  });

  test("maps only its layouts' slots, with render types that they can draw", () => {
    const invalidMappings = views.flatMap((view) =>
      view.mappings.filter(
        ({ slot, render }) =>
          !getSlots(view).some(
            ({ name, renderTypes }) => name === slot && renderTypes.includes(render),
          ),
      ),
    );

    expect(invalidMappings).toEqual([]);
  });
});

test('a translated column name reaches the table and the views', () => {
  const columns = { ...labels.toDoList.columns, task: 'Tarea' };

  const { table, widgets } = createTemplate('toDoList', {
    labels: { ...labels, toDoList: { ...labels.toDoList, columns } },
  });

  expect(table.rows[0].Tarea).toBe('Pay the electricity bill');
  expect(widgets[0].views[0].mappings[0].column).toBe('Tarea');
});
