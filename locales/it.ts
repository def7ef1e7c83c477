import auth from '@/locales/it/auth.json';
import common from '@/locales/it/common.json';
import editor from '@/locales/it/editor.json';
import errors from '@/locales/it/errors.json';
import homeScreen from '@/locales/it/home-screen.json';
import newProject from '@/locales/it/new-project.json';
import premium from '@/locales/it/premium.json';
import projects from '@/locales/it/projects.json';
import settings from '@/locales/it/settings.json';
import sharing from '@/locales/it/sharing.json';
import sources from '@/locales/it/sources.json';
import templates from '@/locales/it/templates.json';
import widget from '@/locales/it/widget.json';
import widgetDetail from '@/locales/it/widget-detail.json';

export const it = {
  auth,
  common,
  editor,
  errors,
  'home-screen': homeScreen,
  'new-project': newProject,
  premium,
  projects,
  settings,
  sharing,
  sources,
  templates,
  widget,
  'widget-detail': widgetDetail,
};
