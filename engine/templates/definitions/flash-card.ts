import type {
  TemplateDefinition,
  TemplateLabels,
  ViewDefinition,
} from '@/engine/templates/template-definition';

export function defineFlashCard(labels: TemplateLabels): TemplateDefinition {
  const { columns, widgets, views, examples, speechLanguage } = labels.flashCard;
  const { front, back, learned } = columns;
  const spokenFront = { column: front, render: 'speech', speechLanguage } as const;
  const cardsToLearn: ViewDefinition = {
    name: views.learn,
    layout: 'flipCard',
    mappings: [
      { slot: 'front', ...spokenFront },
      { slot: 'back', column: back },
    ],
    filters: [{ column: learned, op: 'unchecked' }],
  };
  const allCards: ViewDefinition = {
    name: views.all,
    layout: 'list',
    mappings: [
      { slot: 'title', ...spokenFront },
      { slot: 'checkbox', column: learned, render: 'checkbox' },
      { slot: 'value', column: back },
    ],
  };

  return {
    columns: [
      { name: front, type: 'text' },
      { name: back, type: 'text' },
      { name: learned, type: 'checkbox' },
    ],
    rows: Object.values(examples).map((card) => [card.front, card.back, card === examples.stroll]),
    widgets: [
      {
        name: widgets.card,
        size: 'medium',
        preset: 'yellow',
        fontFamily: 'lora',
        views: [
          cardsToLearn,
          {
            ...cardsToLearn,
            name: views.reverse,
            mappings: [
              { slot: 'front', column: back },
              { slot: 'back', ...spokenFront },
            ],
          },
        ],
      },
      {
        name: widgets.deck,
        size: 'large',
        preset: 'yellow',
        views: [
          allCards,
          { ...allCards, name: views.learned, filters: [{ column: learned, op: 'checked' }] },
        ],
      },
    ],
  };
}
