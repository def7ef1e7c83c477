import type {
  TemplateDefinition,
  TemplateLabels,
  ViewDefinition,
} from '@/engine/templates/template-definition';

export function defineContactList(labels: TemplateLabels): TemplateDefinition {
  const { columns, options, widgets, views, examples } = labels.contactList;
  const { name, phone, email, group } = columns;
  const phoneNumbers: ViewDefinition = {
    name: views.list,
    layout: 'list',
    mappings: [
      { slot: 'title', column: name },
      { slot: 'value', column: phone },
    ],
    sorts: [{ column: name, dir: 'asc' }],
  };

  return {
    columns: [
      { name, type: 'text' },
      { name: phone, type: 'phone' },
      { name: email, type: 'email' },
      { name: group, type: 'select', options: Object.values(options) },
    ],
    // These numbers and this domain are reserved for fiction and documentation.
    rows: [
      [examples.grandma, '+44 20 7946 0142', 'grandma@example.com', options.family],
      [examples.babysitter, '+44 7700 900318', 'babysitter@example.com', options.family],
      [examples.dentist, '+44 20 7946 0275', 'dentist@example.com', options.health],
      [examples.doctor, '+44 20 7946 0630', 'doctor@example.com', options.health],
      [examples.plumber, '+44 7700 900864', 'plumber@example.com', options.home],
      [examples.neighbour, '+44 7700 900527', 'neighbour@example.com', options.home],
    ],
    widgets: [
      {
        name: widgets.contacts,
        size: 'medium',
        preset: 'blue',
        views: [
          phoneNumbers,
          {
            ...phoneNumbers,
            name: views.details,
            layout: 'form',
            mappings: [
              { slot: 'field1', column: name },
              { slot: 'field2', column: phone },
              { slot: 'field3', column: email },
              { slot: 'field4', column: group },
            ],
          },
        ],
      },
      {
        name: widgets.directory,
        size: 'large',
        preset: 'blue',
        views: [
          { ...phoneNumbers, name: views.phone, group: { column: group } },
          {
            ...phoneNumbers,
            name: views.email,
            group: { column: group },
            mappings: [
              { slot: 'title', column: name },
              { slot: 'value', column: email },
            ],
          },
        ],
      },
    ],
  };
}
