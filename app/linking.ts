import type { LinkingOptions } from '@react-navigation/native';

import { LINK_PREFIX } from '@/engine/links';
import type { RootStackParamList } from '@/types/navigation';

/** Routes the links of engine/links.ts. Any other path, such as an OAuth redirect, is ignored. */
export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    // After a cold start from a link, Back leads to Projects.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Projects: 'projects', Sources: 'sources', Settings: 'settings' } },
      ProjectDetail: 'projects/:projectId',
      WidgetDetail: 'projects/:projectId/widgets/:widgetId',
      WidgetEditor: {
        path: 'projects/:projectId/widgets/:widgetId/edit',
        // Only the New Project screen may supply `newProject`, never a link's query string.
        parse: { newProject: () => undefined },
      },
      Join: 'join/:code?',
    },
  },
};
