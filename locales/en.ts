import auth from '@/locales/en/auth.json';
import common from '@/locales/en/common.json';
import editor from '@/locales/en/editor.json';
import errors from '@/locales/en/errors.json';
import homeScreen from '@/locales/en/home-screen.json';
import newProject from '@/locales/en/new-project.json';
import premium from '@/locales/en/premium.json';
import projects from '@/locales/en/projects.json';
import settings from '@/locales/en/settings.json';
import sharing from '@/locales/en/sharing.json';
import sources from '@/locales/en/sources.json';
import templates from '@/locales/en/templates.json';
import widget from '@/locales/en/widget.json';
import widgetDetail from '@/locales/en/widget-detail.json';

export const en = {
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
