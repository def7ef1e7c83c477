import type { TFunction } from 'i18next';

import {
  DEFAULT_STYLE,
  DEFAULT_VIEW,
  type Mapping,
  type RenderType,
  type Style,
  type View,
  type Widget,
  type WidgetSize,
} from '@/engine/configuration';
import { COLOR_PRESETS } from '@/engine/scene/colors';
import type { CellValue, Column, Table } from '@/engine/table/table';
import { createCurrency, getCurrencyAffixes } from '@/engine/templates/currency';
import { getOffsetDay } from '@/engine/templates/example-dates';
import { RULE_COLORS } from '@/engine/templates/rule-colors';

interface SampleContext {
  readonly t: TFunction;
  readonly now: Date;
  readonly locale: string;
}

interface Sample {
  readonly widget: Widget;
  readonly table: Table;
}

const TITLE_COLUMN: Column = { name: 'title', type: 'text' };

function createAmountColumn(locale: string): Column {
  const affixes = getCurrencyAffixes(createCurrency('EUR', '€', locale));
  const numberFormat = { ...affixes, decimalCount: 0, isPercent: false };
  return { name: 'amount', type: 'number', numberFormat };
}

function createTable(columns: Column[], rows: CellValue[][]): Table {
  return {
    columns,
    rows: rows.map((values, rowIndex) => ({
      id: String(rowIndex),
      cells: Object.fromEntries(columns.map(({ name }, index) => [name, values[index]])),
    })),
  };
}

function createMapping(slot: string, column: string, render: RenderType = 'text'): Mapping {
  return { id: slot, slot, column, render, speechLanguage: null };
}

function createWidget(
  name: string,
  size: WidgetSize,
  view: Partial<View>,
  viewNames = [name],
): Widget {
  const views = viewNames.map((viewName) => ({
    ...DEFAULT_VIEW,
    ...view,
    id: viewName,
    name: viewName,
  }));
  return { id: name, name, size, views };
}

function createStyle(preset: keyof typeof COLOR_PRESETS): Style {
  return { ...DEFAULT_STYLE, bgColor: COLOR_PRESETS[preset].background };
}

function createToDoSample({ t, now }: SampleContext): Sample {
  return {
    widget: createWidget(
      t('samples.toDo.title'),
      'medium',
      {
        mappings: [
          createMapping('title', 'title'),
          createMapping('value', 'due'),
          createMapping('checkbox', 'done', 'checkbox'),
        ],
        formats: [
          {
            id: 'overdue',
            column: 'due',
            op: 'beforeToday',
            value: null,
            textColor: RULE_COLORS.red,
          },
        ],
      },
      [t('samples.toDo.today'), t('samples.toDo.week'), t('samples.toDo.done')],
    ),
    table: createTable(
      [TITLE_COLUMN, { name: 'due', type: 'date' }, { name: 'done', type: 'boolean' }],
      [
        [t('samples.toDo.bill'), getOffsetDay(now, -1), false],
        [t('samples.toDo.dentist'), getOffsetDay(now, 0), false],
        [t('samples.toDo.books'), getOffsetDay(now, 0), true],
      ],
    ),
  };
}

function createSavingsSample({ t, locale }: SampleContext): Sample {
  return {
    widget: createWidget(t('samples.savings.title'), 'small', {
      layout: 'gauge',
      gaugeMax: 2500,
      mappings: [createMapping('value', 'amount')],
      style: createStyle('teal'),
    }),
    table: createTable([createAmountColumn(locale)], [[1800]]),
  };
}

function createFlashCardSample({ t }: SampleContext): Sample {
  const wordColumn = t('samples.flashCard.wordColumn');
  return {
    widget: createWidget(t('samples.flashCard.title'), 'small', {
      layout: 'flipCard',
      mappings: [createMapping('front', wordColumn), createMapping('back', wordColumn)],
      style: { ...createStyle('yellow'), fontFamily: 'lora', align: 'center' },
    }),
    table: createTable([{ name: wordColumn, type: 'text' }], [[t('samples.flashCard.word')]]),
  };
}

function createSpendingSample({ t, locale }: SampleContext): Sample {
  return {
    widget: createWidget(t('samples.spending.title'), 'medium', {
      layout: 'chart',
      chartType: 'doughnut',
      mappings: [createMapping('x', 'title'), createMapping('y', 'amount')],
    }),
    table: createTable(
      [TITLE_COLUMN, createAmountColumn(locale)],
      [
        [t('samples.spending.rent'), 950],
        [t('samples.spending.groceries'), 412],
        [t('samples.spending.eatingOut'), 238],
        [t('samples.spending.transport'), 146],
        [t('samples.spending.leisure'), 96],
      ],
    ),
  };
}

function createBirthdaySample({ t, now }: SampleContext): Sample {
  const nameColumn = t('samples.birthday.nameColumn');
  const dateColumn = t('samples.birthday.dateColumn');
  return {
    widget: createWidget(t('samples.birthday.title'), 'small', {
      layout: 'card',
      cardArrangement: '2x1',
      mappings: [createMapping('cell1', nameColumn), createMapping('cell2', dateColumn)],
      style: createStyle('pink'),
    }),
    table: createTable(
      [
        { name: nameColumn, type: 'text' },
        { name: dateColumn, type: 'date' },
      ],
      [[t('samples.birthday.person'), getOffsetDay(now, 3)]],
    ),
  };
}

export const SAMPLE_FACTORIES = {
  toDo: createToDoSample,
  savings: createSavingsSample,
  flashCard: createFlashCardSample,
  spending: createSpendingSample,
  birthday: createBirthdaySample,
};

export type SampleName = keyof typeof SAMPLE_FACTORIES;
