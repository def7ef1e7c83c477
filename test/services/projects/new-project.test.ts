import { buildNewProject, suggestProjectName } from '@/services/projects/new-project';
import { FAKE_FILE, FAKE_SHEET } from '@/test/fakes/source-provider';

const INPUT = { name: 'Home', provider: 'gsheets', file: FAKE_FILE, sheet: FAKE_SHEET } as const;

test.each([
  { sheetName: 'Tasks', sheetCount: 2, expected: 'Tasks' },
  { sheetName: 'Tasks', sheetCount: 1, expected: 'Household' },
  { sheetName: 'Sheet1', sheetCount: 2, expected: 'Household' },
  { sheetName: 'Feuille 2', sheetCount: 2, expected: 'Household' },
  { sheetName: ' ', sheetCount: 2, expected: 'Household' },
])(
  'suggests $expected for sheet "$sheetName" of $sheetCount',
  ({ sheetName, sheetCount, expected }) => {
    const sheet = { ...FAKE_SHEET, name: sheetName };

    expect(suggestProjectName(FAKE_FILE, sheet, sheetCount)).toBe(expected);
  },
);

test.each([
  ['gsheets', 30],
  ['excel', 30],
  ['notion', 30],
  ['airtable', 360],
] as const)('a new %s project reloads every %i minutes', (provider, reloadMinutes) => {
  expect(buildNewProject({ ...INPUT, provider })).toMatchObject({ reloadMinutes });
});

test.each([
  ['excel', { sheetName: 'Tasks', tableName: null }],
  ['airtable', { sheetName: null, tableName: 'Tasks' }],
] as const)('a new %s project stores %j', (provider, expected) => {
  expect(buildNewProject({ ...INPUT, provider })).toMatchObject(expected);
});

test("truncates names to the API's limits in code points", () => {
  const name = '📊'.repeat(300);
  const file = { ...FAKE_FILE, name };
  const sheet = { ...FAKE_SHEET, name };

  expect(buildNewProject({ ...INPUT, name, file, sheet })).toMatchObject({
    name: '📊'.repeat(80),
    sourceName: '📊'.repeat(255),
    sheetName: '📊'.repeat(255),
  });
});
