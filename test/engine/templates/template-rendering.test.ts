import { randomUUID } from 'node:crypto';

import { PROVIDERS } from '@/constants/providers';
import type { Widget } from '@/engine/configuration';
import { runPipeline } from '@/engine/pipeline/run-pipeline';
import { buildScene } from '@/engine/scene/build-scene';
import { WIDGET_SIZES } from '@/engine/scene/scene';
import { INITIAL_WIDGET_STATE } from '@/engine/scene/widget-state';
import type { Table } from '@/engine/table/table';
import { TEMPLATE_KEYS } from '@/engine/templates/build-template';
import { getTemplatePreviewTable } from '@/engine/templates/template-preview-table';
import labels from '@/locales/en/widget.json';
import { createTemplate, TEMPLATE_NOW } from '@/test/factories/template';
import { getLocation, setUpProviderServer } from '@/test/support/provider-server-sheets';

const CONTEXT = { now: TEMPLATE_NOW, locale: 'en-GB' };

const { openSheet } = setUpProviderServer();

function summarizeViews(widgets: Widget[], table: Table) {
  const scenes = widgets.flatMap((widget) =>
    widget.views.map((view) =>
      buildScene({
        ...CONTEXT,
        labels,
        projectId: 'project',
        widget,
        size: WIDGET_SIZES[widget.size],
        colorScheme: 'light',
        state: { ...INITIAL_WIDGET_STATE, activeViewId: view.id },
        result: runPipeline(table, view, CONTEXT),
        fetchedAt: null,
        warning: null,
        images: new Map(),
      }),
    ),
  );
  return scenes.map((scene) => scene.accessibilitySummary);
}

describe.each(TEMPLATE_KEYS)('%s', (key) => {
  const { table, widgets } = createTemplate(key);
  const previewSummaries = summarizeViews(widgets, getTemplatePreviewTable(table, CONTEXT.locale));

  test('every view previews with data', () => {
    expect(previewSummaries.join()).not.toMatch(/Missing column|Choose a column|to show/);
  });

  test.each(PROVIDERS)('every view shows the same from its table on %s', async (provider) => {
    const { source, location } = await openSheet(provider, [['Name']]);
    const parentRef = provider === 'airtable' ? location.sourceRef : null;

    const created = await source.createTemplateTable({
      table,
      parentRef,
      idempotencyKey: randomUUID(),
    });

    expect(summarizeViews(widgets, await source.fetchRows(getLocation(created)))).toEqual(
      previewSummaries,
    );
  });
});
