import { addDays, getLocalDay } from '@/engine/table/calendar-days';
import { normalizeGrid } from '@/engine/table/normalize-grid';
import type { CellValue, Table } from '@/engine/table/table';

export const GALLERY_NOW = new Date(2027, 0, 9, 9, 41);
export const GALLERY_LOCALE = 'en-GB';
export const IMAGE_URLS = [1, 2, 3, 4].map((number) => `https://example.com/photo-${number}.jpg`);

const MISSING_IMAGE_URL = 'https://example.com/missing.jpg';

function getDay(offset: number): string {
  return addDays(getLocalDay(GALLERY_NOW), offset);
}

function readSheet(rows: readonly (readonly CellValue[])[]): Table {
  const grid = rows.map((row) => row.map((value) => ({ value })));
  return normalizeGrid(grid, { locale: GALLERY_LOCALE, headerRowIndex: 0 });
}

export const TASKS = readSheet([
  ['Task', 'Due', 'Done', 'Room'],
  ['Pay the electricity bill', getDay(-1), false, 'Study'],
  ['Book the dentist', getDay(0), false, 'Study'],
  ['Return library books', getDay(0), true, 'Study'],
  ['Water the herbs', getDay(0), false, 'Garden'],
  ['Rake the leaves', getDay(1), false, 'Garden'],
  ['Descale the kettle', getDay(2), false, 'Kitchen'],
  ['Clean the oven', getDay(4), false, 'Kitchen'],
  ['Empty the fridge', getDay(9), false, 'Kitchen'],
  ['Change the towels', getDay(12), false, 'Bathroom'],
  ['Wash the mat', getDay(15), false, 'Bathroom'],
  ['Oil the gate', getDay(20), false, 'Garden'],
  ['Sort the post', getDay(21), false, 'Study'],
]);

export const EXPENSES = readSheet([
  ['Category', 'Amount', 'Tip'],
  ['Rent', '€950', '€0'],
  ['Groceries', '€412', '€0'],
  ['Eating out', '€238', '€24'],
  ['Transport', '€146', 'n/a'],
  ['Gifts', '€58', '€0'],
  ['Books', '€38', '€0'],
]);

const PORTFOLIO_VALUES = [
  21040, 21600, 21310, 22150, 21890, 22700, 22480, 22390, 23400, 23180, 24050, 24318,
];

export const PORTFOLIO = readSheet([
  ['Date', 'Value'],
  ...PORTFOLIO_VALUES.map((value, index) => [getDay(index * 7 - 78), `$${value}`]),
]);

export const HOLDINGS = readSheet([
  ['Symbol', 'Gain'],
  ['ACME', '$420'],
  ['BOLT', '-$180'],
  ['CRUX', '$260'],
  ['DUNE', '-$75'],
  ['ECHO', '$130'],
]);

export const RUNS = readSheet([
  ['Date', 'Distance'],
  ...[5, 8, 3, 10, 6, 14, 4].map((distance, index) => [getDay(index - 5), distance]),
]);

export const SHOP = readSheet([
  ['Measure', 'Value'],
  ['Orders', '48'],
  ['Revenue', '$3,912'],
  ['Refunds', '2'],
  ['Visitors', '1,204'],
  ['Conversion', '4.0%'],
  ['To ship', '17'],
]);

const GROCERIES_BY_AISLE = {
  Dairy: ['Oat milk', 'Eggs', 'Feta', 'Butter', 'Yoghurt'],
  Fresh: ['Lemons', 'Basil', 'Tomatoes', 'Spinach', 'Ginger', 'Red onions', 'Pears'],
  Cupboard: ['Coffee beans', 'Olive oil', 'Rice', 'Dark chocolate', 'Lentils', 'Honey'],
  Bakery: ['Sourdough', 'Bagels'],
};

export const GROCERIES = readSheet([
  ['Item', 'Aisle'],
  ...Object.entries(GROCERIES_BY_AISLE).flatMap(([aisle, items]) =>
    items.map((item) => [item, aisle]),
  ),
]);

export const WORDS = readSheet([
  ['Word', 'Meaning', 'Confidence', 'Learned', 'Type', 'Example', 'Picture', 'Added'],
  [
    'madrugar',
    'To get up early',
    3,
    true,
    'Verb',
    'Mañana tengo que madrugar para ver salir el sol.',
    IMAGE_URLS[0],
    getDay(-3),
  ],
  [
    'la sobremesa',
    'Talk after a meal',
    4,
    false,
    'Noun',
    'Una sobremesa larga.',
    IMAGE_URLS[1],
    getDay(-9),
  ],
]);

export const BOOKS = readSheet([
  ['Cover', 'Book', 'Author', 'Pages', 'Rating', 'Read'],
  [IMAGE_URLS[0], 'Middlemarch', 'George Eliot', '880', 5, true],
  [IMAGE_URLS[1], 'Frankenstein', 'Mary Shelley', '280', 4, true],
  [IMAGE_URLS[2], 'Moby-Dick', 'Herman Melville', '635', 3, true],
  [IMAGE_URLS[3], 'Persuasion', 'Jane Austen', '249', 5, true],
  [IMAGE_URLS[0], 'The Count of Monte Cristo', 'Alexandre Dumas', '1,276', 4, false],
  [MISSING_IMAGE_URL, 'Dracula', 'Bram Stoker', '418', 0, false],
  [IMAGE_URLS[2], 'The Odyssey', 'Homer', '541', 0, false],
  [IMAGE_URLS[1], 'Jane Eyre', 'Charlotte Brontë', '507', 0, false],
  [IMAGE_URLS[3], 'Bleak House', 'Charles Dickens', '928', 0, false],
]);

export const LAUNCH = readSheet([
  ['Task', 'Status', 'Due'],
  ['Write the pricing page', 'To do', getDay(5)],
  ['Set up redirects', 'To do', getDay(7)],
  ['Press kit', 'To do', getDay(9)],
  ['Cookie notice', 'To do', getDay(11)],
  ['Checkout', 'Doing', getDay(-1)],
  ['Product photos', 'Doing', getDay(3)],
  ['Pick a domain', 'Done', getDay(-12)],
  ['Logo', 'Done', getDay(-8)],
  ['Home page draft', 'Done', getDay(-7)],
]);

export const SAVINGS = readSheet([
  ['Goal', 'Saved', 'Target'],
  ['Two weeks in Portugal', '€1,800', '€2,500'],
]);

export const EVENTS = readSheet([
  ['Event', 'Date'],
  ['Back to school', getDay(-4)],
  ['Swimming lesson', `${getDay(0)}T16:30:00`],
  ['Long walk', getDay(1)],
  ['Car service', getDay(3)],
  ['Dinner with neighbours', getDay(7)],
  ['Book club', getDay(12)],
  ['Parents’ evening', getDay(12)],
  ['Concert', getDay(20)],
]);

export const BIRTHDAYS = readSheet([
  ['Name', 'Birthday'],
  ['Grandma', '1948-01-12'],
  ['Dad', '1961-03-30'],
]);

export const PLACES = readSheet([
  ['Photo', 'Place', 'Country'],
  [IMAGE_URLS[0], 'Dolomites', 'Italy'],
  [IMAGE_URLS[1], 'Lofoten', 'Norway'],
  [IMAGE_URLS[2], 'Snowdonia', 'Wales'],
  [IMAGE_URLS[3], 'Atlas', 'Morocco'],
  [MISSING_IMAGE_URL, 'Tatras', 'Slovakia'],
  [IMAGE_URLS[1], 'Picos', 'Spain'],
]);

export const LINKS = readSheet([
  ['Name', 'Link'],
  ['Guest network', 'WIFI:T:WPA;S:Guest;P:example-passphrase;;'],
  ['Whole menu', 'menu '.repeat(700)],
]);
