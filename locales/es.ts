import auth from '@/locales/es/auth.json';
import common from '@/locales/es/common.json';
import editor from '@/locales/es/editor.json';
import errors from '@/locales/es/errors.json';
import homeScreen from '@/locales/es/home-screen.json';
import newProject from '@/locales/es/new-project.json';
import premium from '@/locales/es/premium.json';
import projects from '@/locales/es/projects.json';
import settings from '@/locales/es/settings.json';
import sharing from '@/locales/es/sharing.json';
import sources from '@/locales/es/sources.json';
import templates from '@/locales/es/templates.json';
import widget from '@/locales/es/widget.json';
import widgetDetail from '@/locales/es/widget-detail.json';

export const es = {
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
