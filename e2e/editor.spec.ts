import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { CellInput } from '@/dev/provider-servers/sheet-cells';
import { type Device, providers } from '@/e2e/support/device';
import { expect, test } from '@/e2e/support/fixtures';
import type { Project } from '@/engine/configuration';
import { addDays } from '@/engine/table/calendar-days';
import { createMapping, createView, createWidget } from '@/test/factories/configuration';

const RED = 'rgb(194, 52, 42)';

function getPreview(page: Page) {
  return page.getByTestId('editor-preview').getByTestId('widget-scene');
}

async function openEditor(page: Page, project: Project, tab: string) {
  await page.goto(`/projects/${project.id}/widgets/${project.widgets[0].id}/edit`);
  await page.getByRole('tab', { name: tab }).click();
}

/** Starts a rule on `column` and returns its form. */
async function addRule(page: Page, kind: 'Filter' | 'Sort' | 'Colour rule', column: string) {
  await page.getByRole('button', { name: `Add ${kind}` }).click();
  await page
    .getByRole('dialog', { name: 'Choose a column' })
    .getByRole('radio', { name: column })
    .click();
  return page.getByRole('dialog', { name: kind });
}

async function fetchProject({ api }: Device, { id }: Project) {
  return (await api.get<Project>(`/projects/${id}`)).data;
}

function getBrowserDay(page: Page) {
  return page.evaluate(() => new Date().toLocaleDateString('en-CA'));
}

test.beforeEach(({ device }) => device.connectSource());

test('a today filter leaves only the row that is due today @acceptance-3', async ({
  device,
  page,
}) => {
  const today = await getBrowserDay(page);
  const project = await device.createProject({
    rows: [
      ['Task', 'Due'],
      ['Chore A', addDays(today, -1)],
      ['Chore B', today],
      ['Chore C', addDays(today, 1)],
    ],
  });
  await openEditor(page, project, 'Data');

  const form = await addRule(page, 'Filter', 'Due');
  await form.getByRole('button', { name: 'Condition' }).click();
  await page
    .getByRole('dialog', { name: 'Condition' })
    .getByText('is today', { exact: true })
    .click();
  await form.getByRole('button', { name: 'Done' }).click();

  await expect(getPreview(page).getByText(/^Chore/)).toHaveText(['Chore B']);
});

test('a descending sort puts the highest amount first @acceptance-4', async ({ device, page }) => {
  const view = createView({ mappings: [createMapping('title', 'Amount')] });
  const project = await device.createProject({
    rows: [['Amount'], [5], [20], [1]],
    widgets: [createWidget({ views: [view] })],
  });
  await openEditor(page, project, 'Data');

  const form = await addRule(page, 'Sort', 'Amount');
  await form.getByRole('radio', { name: 'Descending' }).click();
  await form.getByRole('button', { name: 'Done' }).click();

  await expect(getPreview(page).getByText(/^\d+$/)).toHaveText(['20', '5', '1']);
});

test('a colour rule turns only the matching rows red @acceptance-5', async ({ device, page }) => {
  const project = await device.createProject({
    rows: [
      ['Task', 'Status'],
      ['Pay rent', 'Late'],
      ['Buy milk', 'Open'],
      ['Call Sam', 'Late'],
    ],
  });
  await openEditor(page, project, 'Data');

  const form = await addRule(page, 'Colour rule', 'Status');
  await form.getByRole('textbox', { name: 'Value' }).fill('Late');
  await form.getByRole('radio', { name: 'Red' }).click();
  await form.getByRole('button', { name: 'Done' }).click();

  await expect(getPreview(page).getByText('Pay rent')).toHaveCSS('color', RED);
  await expect(getPreview(page).getByText('Call Sam')).toHaveCSS('color', RED);
  await expect(getPreview(page).getByText('Buy milk')).not.toHaveCSS('color', RED);
});

test("a new widget on a 3,000-row expense log opens as this month's doughnut", async ({
  device,
  page,
}) => {
  const today = await getBrowserDay(page);
  const createExpenses = (rowCount: number, row: CellInput[]) => Array(rowCount).fill(row);
  const project = await device.createProject({
    widgets: [],
    rows: [
      ['Date', 'Category', 'Amount'],
      ...createExpenses(2_740, [addDays(today, -45), 'Gifts', 7]),
      ...createExpenses(200, [today, 'Food', 5]),
      ...createExpenses(59, [today, 'Travel', 10]),
      [today, 'Rent', 900],
    ],
  });
  await page.goto(`/projects/${project.id}`);

  await page.getByRole('button', { name: 'New widget' }).click();

  await expect(page.getByRole('radio', { name: 'Doughnut' })).toBeChecked();
  await expect(getPreview(page)).toContainText(/2,490.*Food.*1,000.*Rent.*900.*Travel.*590/);
});

test('the five render types keep their whole labels on a narrow phone', async ({
  device,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const view = createView({ layout: 'table', mappings: [createMapping('column1', 'Task')] });
  const project = await device.createProject({ widgets: [createWidget({ views: [view] })] });
  await openEditor(page, project, 'Data');

  await page.getByRole('button', { name: 'Column 1' }).click();

  const label = page.getByRole('radiogroup', { name: 'Show as' }).getByText('Checkbox');
  expect(await label.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});

test('a change of sheet keeps the mappings whose columns the new sheet has', async ({
  device,
  page,
}) => {
  const { sourceRef, sheetId } = await providers.createFile({
    provider: 'gsheets',
    email: device.email,
    name: 'Household',
    sheets: [
      {
        name: 'Tasks',
        rows: [
          ['Task', 'Notes'],
          ['Buy milk', 'Oat'],
        ],
      },
      {
        name: 'Garden',
        rows: [
          ['Area', 'Task'],
          ['Front', 'Mow the lawn'],
        ],
      },
    ],
  });
  const mappings = [createMapping('title', 'Task'), createMapping('subtitle', 'Notes')];
  const widgets = [createWidget({ views: [createView({ mappings })] })];
  const project = await device.createProject({ sourceRef, sheetId, widgets });
  await openEditor(page, project, 'Data');

  await page.getByRole('button', { name: 'Sheet Tasks' }).click();
  await page.getByRole('radio', { name: 'Garden' }).click();
  await expect(getPreview(page).getByText('Mow the lawn')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => fetchProject(device, project))
    .toMatchObject({ sheetName: 'Garden', widgets: [{ views: [{ mappings: [mappings[0]] }] }] });
});

test('a background photo shows in the preview and reaches the server as a JPEG', async ({
  device,
  page,
}) => {
  await device.buyPremium();
  const project = await device.createProject();
  const photo = new PNG({ width: 1600, height: 1200 });
  photo.data.fill(200);
  await openEditor(page, project, 'Style');

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: PNG.sync.write(photo) });
  await expect(getPreview(page).locator('img')).toBeVisible();
  const upload = page.waitForResponse(
    (response) => response.url().includes('/images/') && response.request().method() === 'PUT',
  );
  await page.getByRole('button', { name: 'Save' }).click();

  const storedImage = await device.api.get((await upload).url());
  expect(storedImage.headers['content-type']).toBe('image/jpeg');
});
