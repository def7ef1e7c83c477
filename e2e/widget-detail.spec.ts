import { expect, test } from '@/e2e/support/fixtures';
import {
  createTemplateProject,
  getWidgetPath,
  readSourceRow,
} from '@/e2e/support/template-project';
import {
  createFormat,
  createMapping,
  createView,
  createWidget,
} from '@/test/factories/configuration';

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

test('a tap on a line chart selects the point nearest in time', async ({ device, page }) => {
  await device.connectSource();
  const mappings = [createMapping('x', 'Day'), createMapping('y', 'Weight')];
  const project = await device.createProject({
    rows: [
      ['Day', 'Weight'],
      ['2020-03-01', 71],
      ['2020-03-02', 72],
      ['2020-03-03', 73],
      ['2020-03-14', 74],
      ['2020-03-31', 75],
    ],
    widgets: [
      createWidget({ views: [createView({ layout: 'chart', chartType: 'line', mappings })] }),
    ],
  });
  await page.goto(getWidgetPath(project));

  await page.getByTestId('chart-plot').click();

  await expect(page.getByLabel('14 Mar 2020, 74', { exact: true })).toBeVisible();
});

test('the large gauge takes the colour of a matching rule', async ({ device, page }) => {
  await device.connectSource();
  const view = createView({
    layout: 'gauge',
    mappings: [createMapping('value', 'Spent')],
    gaugeMax: 100,
    formats: [createFormat('Spent', 'gt', '50', '#C2342A')],
  });
  const project = await device.createProject({
    rows: [['Spent'], [80]],
    widgets: [createWidget({ views: [view] })],
  });

  await page.goto(getWidgetPath(project));

  const arc = page.getByRole('progressbar').locator('path').last();
  await expect(arc).toHaveAttribute('stroke', '#C2342A');
});

test('the arrow buttons scroll a long bar chart to the selected bar', async ({ device, page }) => {
  await device.connectSource();
  const mappings = [createMapping('x', 'Task'), createMapping('y', 'Hours')];
  const project = await device.createProject({
    rows: [
      ['Task', 'Hours'],
      ...Array.from({ length: 12 }, (_, index) => [`Chore ${index + 1}`, 2]),
    ],
    widgets: [
      createWidget({ views: [createView({ layout: 'chart', chartType: 'bar', mappings })] }),
    ],
  });
  await page.goto(getWidgetPath(project));

  await page.getByRole('button', { name: 'Previous value' }).click();

  await expect(page.getByTestId('chart-plot').getByText('Chore 12')).toBeInViewport();
});

test('the tab of a linked view scrolls into the window', async ({ device, page }) => {
  await device.buyPremium();
  await device.connectSource();
  const views = Array.from({ length: 6 }, (_, index) =>
    createView({ name: `Department ${index + 1}` }),
  );
  const project = await device.createProject({ widgets: [createWidget({ views })] });

  await page.goto(`${getWidgetPath(project)}?viewId=${views[5].id}`);

  await expect(page.getByRole('tab', { name: 'Department 6' })).toBeInViewport();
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
