import { expect, test } from '@/e2e/support/fixtures';
import {
  createTemplateProject,
  getWidgetPath,
  readSourceRow,
} from '@/e2e/support/template-project';

test('a search finds a row beyond the first 200, by a column that the view does not show', async ({
  device,
  page,
}) => {
  await device.connectSource();
  const tasks = Array.from({ length: 300 }, (_, index) => [`Task ${index + 1}`, 'Office']);
  const project = await device.createProject({
    rows: [['Task', 'Place'], ...tasks, ['Meet Sam', 'Café Central']],
  });
  await page.goto(getWidgetPath(project));

  await page.getByRole('searchbox', { name: 'Search rows' }).fill('cafe');

  await expect(page.getByTestId('row')).toHaveText(['Meet Sam']);
});

test('a link selects its view', async ({ device, page }) => {
  await device.buyPremium();
  const project = await createTemplateProject(device, 'toDoList');
  const doneView = project.widgets[0].views[2];

  await page.goto(`${getWidgetPath(project)}?viewId=${doneView.id}`);

  await expect(page.getByTestId('row')).toHaveText([/Post the parcel/]);
});

test('a tap on a negative bar shows its value', async ({ device, page }) => {
  await device.buyPremium();
  await page.goto(getWidgetPath(await createTemplateProject(device, 'stockPortfolio')));
  await page.getByRole('tab', { name: 'Gains' }).click();

  await page.getByTestId('chart-plot').click();

  await expect(page.getByLabel('Clean energy fund, -£703.50', { exact: true })).toBeVisible();
});

test('a toggle made offline reaches the source after reconnecting', async ({
  context,
  device,
  page,
}) => {
  const project = await createTemplateProject(device, 'toDoList');
  await page.goto(getWidgetPath(project));
  const checkbox = page.getByRole('checkbox', { name: 'Book the dentist' });
  await expect(checkbox).toBeVisible();
  await context.setOffline(true);
  await checkbox.click();
  await expect(checkbox).toBeChecked();
  await expect(page.getByText('1 change is saved on this phone')).toBeVisible();
  expect(await readSourceRow(project, 'Book the dentist')).toContain(false);

  await context.setOffline(false);

  await expect.poll(() => readSourceRow(project, 'Book the dentist')).toContain(true);
});

test('a row whose confirmation was lost is found at the source and not added twice', async ({
  device,
  page,
}) => {
  const project = await createTemplateProject(device, 'toDoList');
  await page.goto(getWidgetPath(project));
  await page.getByRole('button', { name: 'Add a row' }).click();
  await page.getByRole('textbox', { name: 'Task' }).fill('=1+1');
  await page.route(/:batchUpdate/, async (route) => {
    await route.fetch();
    await route.abort();
  });

  await page.getByRole('button', { name: 'Add row' }).click();
  await expect(page.getByText('The row arrived', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('checkbox', { name: '=1+1' })).toHaveCount(1);
});
