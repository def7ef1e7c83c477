import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ProjectConfiguration, Provider } from '@/engine/configuration';
import type { TemplateKey } from '@/engine/templates/build-template';
import type { SourceFile } from '@/services/sources/source-provider';
import type { components } from '@/types/api';

export type TabParamList = {
  Projects: undefined;
  Sources: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: { email?: string } | undefined;
  SignUp: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
  ResetCode: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewProject: { start?: 'myData' } | undefined;
  ProjectDetail: { projectId: string };
  /** Without `widgetId` it edits a new widget. With `newProject`, Save also creates the project. */
  WidgetEditor: {
    projectId: string;
    widgetId?: string;
    viewId?: string;
    newProject?: ProjectConfiguration;
    opensSheetPicker?: boolean;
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

/** The stack inside the NewProject screen. Each step's params are the choices made before it. */
export type NewProjectParamList = {
  StartStep: undefined;
  ProviderStep: { templateKey: TemplateKey } | undefined;
  FileStep: { provider: Provider };
  SheetStep: { provider: Provider; file: SourceFile };
  BaseStep: { templateKey: TemplateKey };
  TemplateStep: { templateKey: TemplateKey; provider: Provider; base?: SourceFile };
  FetchStep: { newProject: ProjectConfiguration };
};

export type NewProjectStepProps<Name extends keyof NewProjectParamList> = NativeStackScreenProps<
  NewProjectParamList,
  Name
>;
