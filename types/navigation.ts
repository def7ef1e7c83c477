import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ProjectConfiguration } from '@/engine/configuration';
import type { components } from '@/types/api';

export type TabParamList = {
  Projects: undefined;
  Sources: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewProject: { start?: 'myData' } | undefined;
  ProjectDetail: { projectId: string };
  /** Without `widgetId` it edits a new widget. With `newProject`, Save also creates the project. */
  WidgetEditor: {
    projectId: string;
    widgetId?: string;
    viewId?: string;
    newProject?: ProjectConfiguration;
  };
  WidgetDetail: {
    projectId: string;
    widgetId: string;
    viewId?: string;
    speakRowId?: string;
    speakSlot?: string;
  };
  AddRow: { projectId: string };
  Join: { code?: string } | undefined;
  Paywall: { feature?: components['schemas']['PremiumFeature'] } | undefined;
};
