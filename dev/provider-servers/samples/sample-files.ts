import { addDays, lightFormat, subHours, subYears } from 'date-fns';

import { isSpreadsheetProvider } from '@/constants/providers';
import { createSheetFromRows, type SheetInput } from '@/dev/provider-servers/sheet-cells';
import { type ProviderStore, type StoredFormat } from '@/dev/provider-servers/store';
import type { Provider } from '@/engine/configuration';

const EXPENSE_ROW_COUNT = 3000;
const EXPENSES_PER_DAY = 4;
const SELECT: StoredFormat = { type: 'select' };
const RATING: StoredFormat = { type: 'rating' };
const MONEY: StoredFormat = {
  type: 'currency',
  decimalCount: 2,
  currency: { code: 'GBP', symbol: '£' },
};
const EXPENSE_KINDS = [
  { item: 'Supermarket', category: 'Food', typicalAmount: 34 },
  { item: 'Train ticket', category: 'Travel', typicalAmount: 18 },
  { item: 'Coffee', category: 'Food', typicalAmount: 4 },
  { item: 'Cinema', category: 'Fun', typicalAmount: 14 },
  { item: 'Hardware shop', category: 'Home', typicalAmount: 26 },
  { item: 'Pharmacy', category: 'Health', typicalAmount: 9 },
  { item: 'Bus fare', category: 'Travel', typicalAmount: 3 },
];

function getDay(dayOffset: number, yearsAgo = 0): string {
  return lightFormat(subYears(addDays(new Date(), dayOffset), yearsAgo), 'yyyy-MM-dd');
}

function createHouseholdSheets(provider: Provider): SheetInput[] {
  return [
    {
      name: 'Tasks',
      formats: { Status: SELECT, Amount: MONEY },
      rows: [
        ['Task', 'Due', 'Done', 'Status', 'Amount'],
        ['Pay the water bill', getDay(-1), false, 'Late', 42.5],
        ['Book the dentist', getDay(0), false, 'To do', 65],
        ['Water the plants', getDay(0), true, 'Finished', 0],
        ['Return library books', getDay(1), false, 'To do', 2.4],
        ['Fix the bike light', getDay(3), false, 'In progress', 18],
        ['Renew home insurance', getDay(6), false, 'In progress', 214],
        ['Plan the summer trip', getDay(12), false, 'To do', 480],
        ['Service the boiler', getDay(-5), true, 'Finished', 90],
      ],
    },
    {
      name: 'Groceries',
      formats: { Aisle: SELECT },
      rows: [
        ['Item', 'Aisle', 'Quantity', 'Bought'],
        ['Milk', 'Dairy', 2, false],
        ['Eggs', 'Dairy', 12, false],
        ['Rice', 'Cupboard', 1, false],
        ['Olive oil', 'Cupboard', 1, true],
        ['Coffee', 'Cupboard', 1, false],
        ['Apples', 'Fresh', 6, false],
        ['Spinach', 'Fresh', 1, true],
        ['Lemons', 'Fresh', 3, false],
      ],
    },
    // A database table always has a column.
    { name: 'Empty', rows: isSpreadsheetProvider(provider) ? [] : [['Name']] },
  ];
}

function createExpenseSheet(): SheetInput {
  const rows = Array.from({ length: EXPENSE_ROW_COUNT }, (_, index) => {
    const { item, category, typicalAmount } = EXPENSE_KINDS[index % EXPENSE_KINDS.length];
    const percentage = 60 + ((index * 37) % 80);
    const day = getDay(-Math.floor(index / EXPENSES_PER_DAY));
    return [item, day, category, (typicalAmount * percentage) / 100];
  });
  return {
    name: 'Expenses',
    formats: { Category: SELECT, Amount: MONEY },
    rows: [['Item', 'Date', 'Category', 'Amount'], ...rows.reverse()],
  };
}

function createTravelSheets(origin: string): SheetInput[] {
  const places = [
    ['Dolomites', 'Italy', 5, getDay(20), 860],
    ['Lofoten', 'Norway', 5, getDay(64), 1240],
    ['Sahara', 'Morocco', 4, getDay(110), 720],
    ['Kyoto', 'Japan', 5, getDay(150), 2100],
    ['Tuscany', 'Italy', 3, getDay(200), 640],
    ['Azores', 'Portugal', 4, getDay(260), 930],
  ];
  return [
    {
      name: 'Places',
      formats: { Rating: RATING, Budget: MONEY, Photo: { type: 'image' }, Guide: { type: 'url' } },
      rows: [
        ['Place', 'Country', 'Rating', 'Date', 'Budget', 'Photo', 'Guide'],
        ...places.map((cells) => {
          const slug = String(cells[0]).toLowerCase();
          return [...cells, `${origin}/images/${slug}.png`, `https://example.com/guides/${slug}`];
        }),
      ],
    },
    {
      name: 'Savings',
      formats: { Saved: MONEY, Target: MONEY },
      rows: [
        ['Goal', 'Saved', 'Target'],
        ['Kyoto in spring', 1430, 2100],
        ['New tent', 120, 380],
      ],
    },
  ];
}

function createVocabularySheet(): SheetInput {
  return {
    name: 'Words',
    formats: { Topic: SELECT, Confidence: RATING },
    rows: [
      ['Word', 'Meaning', 'Topic', 'Confidence', 'Learnt'],
      ['la madrugada', 'the early morning', 'Time', 2, false],
      ['el atardecer', 'the sunset', 'Time', 4, true],
      ['la sobremesa', 'the chat after a meal', 'Food', 3, false],
      ['merendar', 'to have an afternoon snack', 'Food', 1, false],
      ['el andén', 'the platform', 'Travel', 5, true],
      ['el equipaje', 'the luggage', 'Travel', 3, false],
    ],
  };
}

function createPeopleSheet(): SheetInput {
  return {
    name: 'People',
    formats: { Email: { type: 'email' }, Phone: { type: 'phone' }, Group: SELECT },
    rows: [
      ['Name', 'Birthday', 'Phone', 'Email', 'Group'],
      ['Best friend', getDay(0, 34), '+44 7700 900101', 'friend@example.com', 'Friends'],
      ['Brother', getDay(2, 41), '+44 7700 900102', 'brother@example.com', 'Family'],
      ['Colleague', getDay(9, 29), '+44 7700 900103', 'colleague@example.com', 'Work'],
      ['Grandma', getDay(23, 82), '+44 7700 900104', 'grandma@example.com', 'Family'],
      ['Neighbour', getDay(71, 37), '+44 7700 900105', 'neighbour@example.com', 'Friends'],
    ],
  };
}

/** Gives an account files that suit every layout, dated from today. */
export function addSampleFiles(
  store: ProviderStore,
  { provider, email, origin }: { provider: Provider; email: string; origin: string },
): void {
  const sheetsByFileName = {
    Household: createHouseholdSheets(provider),
    'Expense log': [createExpenseSheet()],
    'Travel plans': createTravelSheets(origin),
    'Spanish vocabulary': [createVocabularySheet()],
    'Friends and family': [createPeopleSheet()],
  };
  Object.entries(sheetsByFileName).forEach(([name, inputs], index) => {
    const sheets = inputs.map((input) => createSheetFromRows(provider, input));
    const file = store.addFile({ provider, ownerEmail: email, name, sheets });
    file.modifiedAt = subHours(new Date(), 1 + index * 30).toISOString();
  });
}
