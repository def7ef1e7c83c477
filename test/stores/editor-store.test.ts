import { randomUUID } from 'node:crypto';

import type { View } from '@/engine/configuration';
import type { Table } from '@/engine/table/table';
import type { Snapshot } from '@/services/storage/snapshots';
import { createEditorStore, selectActiveView } from '@/stores/editor-store';
import { createMapping, createView, createWidget } from '@/test/factories/configuration';
import { createTable } from '@/test/factories/table';

const MAPPINGS = [createMapping('title', 'Task'), createMapping('subtitle', 'Notes')];

function createSnapshot(table: Table, sheetId = '0'): Snapshot {
  const location = { sourceRef: 'household', sheetId, headerRowIndex: null };
  return { location, table, origin: 'source', fetchedAt: 0, keptColumns: null, toggleColumns: [] };
}

function openDraft(...views: Partial<View>[]) {
  const widget = createWidget({ views: views.map(createView) });
  const snapshot = createSnapshot(createTable({ Task: ['Mop'], Notes: ['Hall'], Cost: [5] }));
  const { getState } = createEditorStore(
    { widget, baseWidget: widget, snapshot, sheet: null, now: new Date() },
    randomUUID,
  );
  return {
    ...getState().actions,
    getState,
    getView: () => selectActiveView(getState()),
    getViewNames: () => getState().widget.views.map(({ name }) => name),
  };
}

test('selects a view that is added', () => {
  const draft = openDraft({ name: 'A' });

  draft.addView('B');

  expect(draft.getView().name).toBe('B');
});

test('styles only the active view', () => {
  const draft = openDraft({}, {});

  draft.updateStyle({ fontSize: 20 });

  expect(draft.getState().widget.views.map(({ style }) => style.fontSize)).toEqual([20, 13]);
});

test('keeps moving the same view', () => {
  const draft = openDraft({ name: 'A' }, { name: 'B' }, { name: 'C' });

  draft.moveView(1);
  draft.moveView(1);

  expect(draft.getViewNames()).toEqual(['B', 'C', 'A']);
});

test('deletes views until one remains', () => {
  const draft = openDraft({ name: 'A' }, { name: 'B' });

  draft.deleteView();
  draft.deleteView();

  expect(draft.getViewNames()).toEqual(['B']);
});

test('restores the view after other layouts were only tried', () => {
  const draft = openDraft({ mappings: MAPPINGS, group: { column: 'Notes' } });
  const originalView = draft.getView();
  draft.selectLayout({ layout: 'chart' });
  draft.selectLayout({ layout: 'gauge' });

  draft.selectLayout({ layout: 'list' });

  expect(draft.getView()).toEqual(originalView);
});

test('keeps an edit that was made between two layout changes', () => {
  const draft = openDraft({});
  draft.selectLayout({ layout: 'chart' });
  draft.updateStyle({ fontSize: 20 });

  draft.selectLayout({ layout: 'list' });

  expect(draft.getView().style.fontSize).toBe(20);
});

test.each([
  ['drops a mapping that another sheet lacks', '1', [MAPPINGS[0]]],
  ['keeps a mapping that a reload of the same sheet lacks', '0', MAPPINGS],
])('%s', (_name, sheetId, expectedMappings) => {
  const draft = openDraft({ mappings: MAPPINGS });

  draft.applySnapshot(createSnapshot(createTable({ Task: ['Mow'] }), sheetId), null);

  expect(draft.getView().mappings).toEqual(expectedMappings);
});

test('keeps the mappings that the final sheet has, after a wrong sheet was tried', () => {
  const draft = openDraft({ mappings: MAPPINGS });
  draft.applySnapshot(createSnapshot(createTable({ Month: ['May'] }), '1'), null);

  draft.applySnapshot(createSnapshot(createTable({ Task: ['Mow'], Notes: ['Front'] }), '2'), null);

  expect(draft.getView().mappings).toEqual(MAPPINGS);
});

test('keeps a mapping to a missing column on a return to the first sheet', () => {
  const mappings = [...MAPPINGS, createMapping('value', 'Renamed')];
  const draft = openDraft({ mappings });
  const firstSnapshot = draft.getState().snapshot;
  draft.applySnapshot(createSnapshot(createTable({ Month: ['May'] }), '1'), null);

  draft.applySnapshot(firstSnapshot, null);

  expect(draft.getView().mappings).toEqual(mappings);
});

test('takes a newer saved widget while it has no edits', () => {
  const draft = openDraft({});
  const savedWidget = createWidget({ name: 'Theirs' });

  draft.rebaseWidget(savedWidget);

  expect(draft.getState()).toMatchObject({ widget: savedWidget, baseWidget: savedWidget });
});

test('keeps its edits and their base version when a newer saved widget arrives', () => {
  const draft = openDraft({});
  draft.updateWidget({ name: 'Mine' });

  draft.rebaseWidget(createWidget({ name: 'Theirs' }));

  expect(draft.getState()).toMatchObject({
    widget: { name: 'Mine' },
    baseWidget: { name: 'Home to-do' },
  });
});
