import { getStateFromPath } from '@react-navigation/native';

import { LINKING } from '@/app/linking';
import {
  getEditorLink,
  getInviteLink,
  getProjectLink,
  getSpeechLink,
  getViewLink,
  LINK_PREFIX,
  SOURCES_LINK,
} from '@/engine/links';

const WIDGET = { projectId: 'project-1', widgetId: 'widget-1' };

function getRoutes(link: string) {
  return getStateFromPath(link.replace(LINK_PREFIX, ''), LINKING.config)?.routes;
}

test.each([
  [getProjectLink('project-1'), 'ProjectDetail', { projectId: 'project-1' }],
  [getInviteLink('a-B_1'), 'Join', { code: 'a-B_1' }],
  [getViewLink(WIDGET, 'view-1'), 'WidgetDetail', { ...WIDGET, viewId: 'view-1' }],
  [getEditorLink(WIDGET, 'view-1'), 'WidgetEditor', { ...WIDGET, viewId: 'view-1' }],
  [
    getSpeechLink(WIDGET, { viewId: 'view-1', rowId: 'a&b#2', slot: 'front' }),
    'WidgetDetail',
    { speakRowId: 'a&b#2', speakSlot: 'front' },
  ],
])('%s opens %s above the tabs', (link, name, params) => {
  expect(getRoutes(link)).toMatchObject([{ name: 'Tabs' }, { name, params }]);
});

test('the sources link opens the Sources tab', () => {
  expect(getRoutes(SOURCES_LINK)).toMatchObject([
    { name: 'Tabs', state: { routes: [{ name: 'Sources' }] } },
  ]);
});

test('ignores an OAuth redirect', () => {
  expect(getRoutes('pinrow://oauth?code=1&state=2')).toBeUndefined();
});

test('drops a newProject parameter from an editor link', () => {
  const routes = getRoutes(`${getEditorLink(WIDGET, 'view-1')}&newProject=1`);

  expect(routes?.[1].params).toEqual({ ...WIDGET, viewId: 'view-1' });
});
