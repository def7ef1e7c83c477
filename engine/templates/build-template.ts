import {
  DEFAULT_VIEW,
  type Layout,
  type PlanLimits,
  type Style,
  type View,
  type Widget,
} from '@/engine/configuration';
import { COLOR_PRESETS } from '@/engine/scene/colors';
import { defineBirthdayReminders } from '@/engine/templates/definitions/birthday-reminders';
import { defineContactList } from '@/engine/templates/definitions/contact-list';
import { defineExpenseTracker } from '@/engine/templates/definitions/expense-tracker';
import { defineFlashCard } from '@/engine/templates/definitions/flash-card';
import { defineProjectTracker } from '@/engine/templates/definitions/project-tracker';
import { defineRegularTasks } from '@/engine/templates/definitions/regular-tasks';
import { defineStockPortfolio } from '@/engine/templates/definitions/stock-portfolio';
import { defineToDoList } from '@/engine/templates/definitions/to-do-list';
import { defineVocabularyList } from '@/engine/templates/definitions/vocabulary-list';
import type {
  TemplateDefinition,
  TemplateLabels,
  ViewDefinition,
  WidgetDefinition,
} from '@/engine/templates/template-definition';
import type { TemplateTable } from '@/engine/templates/template-table';
import { getDefaultStyle } from '@/engine/views/layout-style';

/** In the gallery's order. */
export const TEMPLATE_KEYS = [
  'toDoList',
  'expenseTracker',
  'projectTracker',
  'flashCard',
  'stockPortfolio',
  'birthdayReminders',
  'vocabularyList',
  'regularTasks',
  'contactList',
] as const;

export type TemplateKey = (typeof TEMPLATE_KEYS)[number];

export interface TemplateOptions {
  readonly labels: TemplateLabels;
  /** The example rows are dated from this day. */
  readonly now: Date;
  readonly currency: TemplateTable['currency'];
  readonly limits: Pick<PlanLimits, 'maxWidgetCount' | 'maxViewCount'>;
  readonly createId: () => string;
}

export interface Template {
  readonly name: string;
  readonly table: TemplateTable;
  readonly widgets: Widget[];
}

const DEFINITIONS: Record<TemplateKey, (labels: TemplateLabels, now: Date) => TemplateDefinition> =
  {
    toDoList: defineToDoList,
    expenseTracker: defineExpenseTracker,
    projectTracker: defineProjectTracker,
    flashCard: defineFlashCard,
    stockPortfolio: defineStockPortfolio,
    birthdayReminders: defineBirthdayReminders,
    vocabularyList: defineVocabularyList,
    regularTasks: defineRegularTasks,
    contactList: defineContactList,
  };

function buildStyle(layout: Layout, { preset, fontFamily }: WidgetDefinition): Style {
  const style = getDefaultStyle(layout);
  // A preset's background implies its text and accent colours.
  const bgColor = preset ? COLOR_PRESETS[preset].background : null;
  return { ...style, bgColor, fontFamily: fontFamily ?? style.fontFamily };
}

function buildView(view: ViewDefinition, widget: WidgetDefinition, createId: () => string): View {
  const { mappings, filters = [], sorts = [], formats = [], ...settings } = view;
  return {
    ...DEFAULT_VIEW,
    ...settings,
    id: createId(),
    style: buildStyle(view.layout, widget),
    mappings: mappings.map((mapping) => ({
      id: createId(),
      render: 'text',
      speechLanguage: null,
      ...mapping,
    })),
    filters: filters.map((filter) => ({ id: createId(), value: null, ...filter })),
    sorts: sorts.map((sort) => ({ id: createId(), ...sort })),
    formats: formats.map((format) => ({ id: createId(), value: null, ...format })),
  };
}

/** Builds a template's table, and as many of its widgets and views as `limits` allows. */
export function buildTemplate(key: TemplateKey, options: TemplateOptions): Template {
  const { labels, now, currency, limits, createId } = options;
  const { name, sheetName } = labels[key];
  const { columns, rows, widgets } = DEFINITIONS[key](labels, now);
  return {
    name,
    table: {
      title: name,
      sheetName,
      currency,
      columns,
      rows: rows.map((cells) =>
        Object.fromEntries(cells.map((cell, index) => [columns[index].name, cell])),
      ),
    },
    widgets: widgets.slice(0, limits.maxWidgetCount ?? widgets.length).map((widget) => ({
      id: createId(),
      name: widget.name,
      size: widget.size,
      views: widget.views
        .slice(0, limits.maxViewCount)
        .map((view) => buildView(view, widget, createId)),
    })),
  };
}
