import type {
  TemplateDefinition,
  TemplateLabels,
  ViewDefinition,
} from '@/engine/templates/template-definition';

export function defineVocabularyList(labels: TemplateLabels): TemplateDefinition {
  const { columns, widgets, views, examples, speechLanguage } = labels.vocabularyList;
  const { word, meaning, confidence, learned } = columns;
  const allWords: ViewDefinition = {
    name: views.all,
    layout: 'form',
    mappings: [
      { slot: 'field1', column: word, render: 'speech', speechLanguage },
      { slot: 'field2', column: meaning },
      { slot: 'field3', column: confidence, render: 'rating' },
      { slot: 'field4', column: learned, render: 'checkbox' },
    ],
  };

  return {
    columns: [
      { name: word, type: 'text' },
      { name: meaning, type: 'text' },
      { name: confidence, type: 'rating' },
      { name: learned, type: 'checkbox' },
    ],
    rows: [
      [examples.tableTalk.word, examples.tableTalk.meaning, 3, false],
      [examples.neighbourhood.word, examples.neighbourhood.meaning, 5, true],
      [examples.cosy.word, examples.cosy.meaning, 2, false],
      [examples.bill.word, examples.bill.meaning, 5, true],
      [examples.platform.word, examples.platform.meaning, 1, false],
      [examples.suitcase.word, examples.suitcase.meaning, 4, true],
    ],
    widgets: [
      {
        name: widgets.word,
        size: 'medium',
        views: [
          allWords,
          {
            ...allWords,
            name: views.toLearn,
            filters: [{ column: learned, op: 'unchecked' }],
            sorts: [{ column: confidence, dir: 'asc' }],
          },
        ],
      },
      {
        name: widgets.list,
        size: 'large',
        views: [
          {
            name: views.all,
            layout: 'table',
            mappings: [
              { slot: 'column1', column: word, render: 'speech', speechLanguage },
              { slot: 'column2', column: meaning },
              { slot: 'column3', column: learned, render: 'checkbox' },
            ],
            sorts: [{ column: confidence, dir: 'asc' }],
          },
          {
            name: views.learned,
            layout: 'flow',
            mappings: [{ slot: 'title', column: word }],
            filters: [{ column: learned, op: 'checked' }],
          },
        ],
      },
    ],
  };
}
