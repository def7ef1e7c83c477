import { RULE_COLORS } from '@/engine/templates/rule-colors';
import {
  type FormatDefinition,
  SUM,
  type TemplateDefinition,
  type TemplateLabels,
} from '@/engine/templates/template-definition';

export function defineStockPortfolio(labels: TemplateLabels): TemplateDefinition {
  const { columns, widgets, views, examples } = labels.stockPortfolio;
  const { holding, shares, buyPrice, price, value, gain } = columns;
  const gainFormats: FormatDefinition[] = [
    { column: gain, op: 'gt', value: '0', textColor: RULE_COLORS.greenOnDark },
    { column: gain, op: 'lt', value: '0', textColor: RULE_COLORS.redOnDark },
  ];

  return {
    columns: [
      { name: holding, type: 'text' },
      { name: shares, type: 'number', decimalCount: 2 },
      { name: buyPrice, type: 'currency' },
      { name: price, type: 'currency' },
      { name: value, type: 'currency', formula: [{ column: shares }, '*', { column: price }] },
      {
        name: gain,
        type: 'currency',
        formula: [{ column: shares }, '*', '(', { column: price }, '-', { column: buyPrice }, ')'],
      },
    ],
    rows: [
      [examples.world, 120, 98.5, 112.4],
      [examples.energy, 210, 31.2, 27.85],
      [examples.technology, 30, 142, 166.1],
    ],
    widgets: [
      {
        name: widgets.portfolio,
        size: 'medium',
        preset: 'black',
        views: [
          {
            name: views.holdings,
            layout: 'table',
            mappings: [
              { slot: 'column1', column: holding },
              { slot: 'column2', column: value },
              { slot: 'column3', column: gain },
            ],
            sorts: [{ column: value, dir: 'desc' }],
            formats: gainFormats,
          },
          {
            name: views.mix,
            layout: 'chart',
            chartType: 'doughnut',
            mappings: [
              { slot: 'x', column: holding },
              { slot: 'y', column: value },
            ],
            aggregation: SUM,
          },
          {
            name: views.gains,
            layout: 'chart',
            chartType: 'bar',
            mappings: [
              { slot: 'x', column: holding },
              { slot: 'y', column: gain },
            ],
            formats: gainFormats,
          },
        ],
      },
      {
        name: widgets.total,
        size: 'small',
        preset: 'black',
        views: [
          {
            name: views.total,
            layout: 'card',
            cardArrangement: '2x1',
            mappings: [
              { slot: 'cell1', column: gain },
              { slot: 'cell2', column: value },
            ],
            formats: gainFormats,
            aggregation: SUM,
          },
        ],
      },
    ],
  };
}
