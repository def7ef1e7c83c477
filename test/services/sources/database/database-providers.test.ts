import {
  createTemplateRequest,
  getLocation,
  setUpProviderServer,
} from '@/test/support/provider-server-sheets';

const { openSheet } = setUpProviderServer();

describe.each(['notion', 'airtable'] as const)('%s', (provider) => {
  test('drops an empty record', async () => {
    const { fetchCells } = await openSheet(provider, [
      ['Task', 'Done'],
      ['Mop', true],
      [null, false],
    ]);

    expect(await fetchCells()).toEqual([{ Task: 'Mop', Done: true }]);
  });

  test('keeps a record whose only text is an unchecked word', async () => {
    const { fetchCells } = await openSheet(provider, [['Answer'], ['Yes'], ['No']]);

    expect(await fetchCells()).toEqual([{ Answer: true }, { Answer: false }]);
  });

  test('keeps a named record whose kept cells are empty', async () => {
    const { fetchRows } = await openSheet(provider, [
      ['Task', 'Done'],
      ['Mop', false],
    ]);

    const { rows } = await fetchRows({ keepColumns: ['Done'] });

    expect(rows.map((row) => row.cells)).toEqual([{ Done: false }]);
  });

  describe('with a Currency field', () => {
    const rows = [
      ['Item', 'Cost', 'Currency'],
      ['Lamp', 20, 'EUR'],
      ['Rug', 30, 'USD'],
    ];

    test.each([{}, { keepColumns: ['cost'] }])('marks mixed amounts under %j', async (options) => {
      const { fetchRows } = await openSheet(provider, rows);

      const { columns } = await fetchRows(options);

      expect(columns).toContainEqual({ name: 'Cost', type: 'number', hasMixedCurrencies: true });
    });

    test('returns only the columns in keepColumns', async () => {
      const { fetchRows } = await openSheet(provider, rows);

      const table = await fetchRows({ keepColumns: ['Cost'] });

      expect(table.rows.map((row) => row.cells)).toEqual([{ Cost: 20 }, { Cost: 30 }]);
    });
  });

  test.each([
    { type: 'text', values: ['Yes', 'No'], isChecked: true, expectedValue: 'Yes' },
    { type: 'text', values: ['x', 'x'], isChecked: false, expectedValue: null },
    { type: 'number', values: [1, 1], isChecked: false, expectedValue: 0 },
    { type: 'number', values: [null, null], isChecked: true, expectedValue: 1 },
    { type: 'select', values: ['no', 'yes'], isChecked: false, expectedValue: 'no' },
  ] as const)(
    'writes $isChecked as $expectedValue to a $type column of $values',
    async ({ type, values, isChecked, expectedValue }) => {
      const rows = [
        ['Task', 'Done'],
        ['Mop', values[0]],
        ['Dust', values[1]],
      ];
      const { prepareWrite, readRows } = await openSheet(provider, rows, {
        formats: { Done: { type } },
      });
      const writeCell = await prepareWrite(1, 'Done');

      await writeCell(isChecked);

      expect((await readRows())[1]).toEqual(['Dust', expectedValue]);
    },
  );

  test.each(['text', 'select'] as const)(
    'refuses a toggle that would overwrite a %s of other data',
    async (type) => {
      const rows = [
        ['Task', 'Status'],
        ['Mop', 'In progress'],
      ];
      const { prepareWrite } = await openSheet(provider, rows, { formats: { Status: { type } } });
      const writeCell = await prepareWrite(0, 'Status');

      await expect(writeCell(true)).rejects.toMatchObject({ code: 'valueRejected' });
    },
  );

  test.each([
    { column: 'Cost', value: 'a lot' },
    { column: 'Due', value: '2027-02-30' },
  ])('refuses "$value" in the column $column', async (cell) => {
    const { source, location } = await openSheet(provider, [
      ['Task', 'Cost', 'Due'],
      ['Mop', 5, '2027-01-09'],
    ]);

    await expect(source.appendRow(location, [cell])).rejects.toMatchObject({
      code: 'valueRejected',
    });
  });

  // Each adapter's POST requests, in turn: they create the table, its formulas and its rows.
  test.each([0, 1, 2, 3, 4])(
    'completes a template whose POST request %i lost its response',
    async (skipCount) => {
      const { source, location, injectFault } = await openSheet(provider, [['Name']]);
      const request = createTemplateRequest('stockPortfolio', location.sourceRef);
      await injectFault({ method: 'POST', skipCount, effect: { kind: 'lostResponse' } });
      await Promise.allSettled([source.createTemplateTable(request)]);

      const created = await source.createTemplateTable(request);

      const { rows } = await source.fetchRows(getLocation(created));
      expect(rows.map((row) => row.displayText?.Gain)).toEqual([
        '£1,668.00',
        '-£703.50',
        '£723.00',
      ]);
    },
  );
});
