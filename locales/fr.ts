import auth from '@/locales/fr/auth.json';
import common from '@/locales/fr/common.json';
import editor from '@/locales/fr/editor.json';
import errors from '@/locales/fr/errors.json';
import homeScreen from '@/locales/fr/home-screen.json';
import newProject from '@/locales/fr/new-project.json';
import premium from '@/locales/fr/premium.json';
import projects from '@/locales/fr/projects.json';
import settings from '@/locales/fr/settings.json';
import sharing from '@/locales/fr/sharing.json';
import sources from '@/locales/fr/sources.json';
import templates from '@/locales/fr/templates.json';
import widget from '@/locales/fr/widget.json';
import widgetDetail from '@/locales/fr/widget-detail.json';

export const fr = {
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
