import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';

import { type Device, providers } from '@/e2e/support/device';
import { expect, test } from '@/e2e/support/fixtures';
import {
  createTemplateProject,
  getWidgetPath,
  readSourceRow,
} from '@/e2e/support/template-project';
import type { Project } from '@/engine/configuration';
import { getLocalDay } from '@/engine/table/calendar-days';

const GREEN = 'rgb(111, 214, 160)';
const RED = 'rgb(255, 138, 126)';

/** Places a widget, shows the home screen and fetches the widget's rows. */
async function showPlacedWidget(device: Device, project: Project, widgetIndex = 0) {
  await device.placeWidget(project, widgetIndex);
  await device.page.goto('/home-screen');
  const widget = device.page.getByTestId('placed-widget');
  await widget.getByRole('button', { name: 'Refresh', exact: true }).click();
  await expect(widget.getByRole('button', { name: /Updated/ })).toBeVisible();
  return widget;
}

/** Replaces the browser's speech synthesiser, and returns the list that it appends to. */
async function recordSpeech(page: Page) {
  const utterances: { text: string; language: string }[] = [];
  await page.exposeFunction('recordUtterance', (text: string, language: string) =>
    utterances.push({ text, language }),
  );
  await page.addInitScript(
    'speechSynthesis.speak = ({ text, lang }) => recordUtterance(text, lang)',
  );
  return utterances;
}

test.describe('To Do List', () => {
  test("one person's toggle reaches the other's widget", async ({ device, secondDevice }) => {
    await device.buyPremium();
    const project = await createTemplateProject(device, 'toDoList');
    await secondDevice.connectSource();
    await providers.setAccess({
      sourceRef: project.sourceRef,
      email: secondDevice.email,
      access: 'write',
    });
    await secondDevice.joinProject(device, project, 'viewer');
    const ownerWidget = await showPlacedWidget(device, project);
    const memberWidget = await showPlacedWidget(secondDevice, project);
    await expect(ownerWidget).toContainText('Book the dentist');

    await memberWidget.getByRole('button', { name: 'Tick Book the dentist', exact: true }).click();
    await expect.poll(() => readSourceRow(project, 'Book the dentist')).toContain(true);
    await ownerWidget.getByRole('button', { name: 'Refresh', exact: true }).click();

    await expect(ownerWidget).not.toContainText('Book the dentist');
    await expect(ownerWidget).toContainText('Return library books');
  });
});

test.describe('Expense Tracker', () => {
  test("a new expense changes this month's doughnut and total", async ({ device, page }) => {
    const project = await createTemplateProject(device, 'expenseTracker');
    await page.goto(getWidgetPath(project));
    const chart = page.getByTestId('chart-card');
    await expect(chart).toContainText('£400.00');

    await page.getByRole('button', { name: 'Add a row' }).click();
    await page.getByRole('textbox', { name: 'Item' }).fill('Concert');
    await page.getByRole('textbox', { name: 'Amount' }).fill('99,50');
    await page.getByRole('button', { name: 'Leisure', exact: true }).click();
    await page.getByRole('button', { name: 'Add row' }).click();

    await expect(chart.getByRole('button', { name: 'Leisure, £123.50, 25%' })).toBeVisible();
    await expect(chart).toContainText('£499.50');
    await expect(page.getByTestId('row-list').getByTestId('widget-scene')).toContainText('£123.50');
  });
});

test.describe('Stock Portfolio', () => {
  test('gains are green and losses are red', async ({ device }) => {
    const project = await createTemplateProject(device, 'stockPortfolio');

    const widget = await showPlacedWidget(device, project);

    await expect(widget.getByText('£1,668.00')).toHaveCSS('color', GREEN);
    await expect(widget.getByText('-£703.50')).toHaveCSS('color', RED);
  });

  test('the total reports a missing price', async ({ device }) => {
    const project = await createTemplateProject(device, 'stockPortfolio');
    const { sourceRef, sheetId } = project;
    await providers.setCell({ sourceRef, sheetId, rowIndex: 2, columnIndex: 3, cell: null });

    const widget = await showPlacedWidget(device, project, 1);

    await expect(widget).toContainText('£18,471.00');
    await expect(widget).toContainText('1 not counted');
  });
});

test.describe('Birthday Reminders', () => {
  test('the next birthdays show in order, with a countdown', async ({ device }) => {
    const project = await createTemplateProject(device, 'birthdayReminders', 'excel');

    const widget = await showPlacedWidget(device, project);

    await expect(widget).toContainText(
      /Grandma.*In 3 days.*Best friend.*In 6 days.*Dad.*In 19 days/,
    );
  });
});

test.describe('Flash Card', () => {
  test('a tap flips the card, and the next card starts on its front', async ({ device }) => {
    const widget = await showPlacedWidget(device, await createTemplateProject(device, 'flashCard'));

    await widget.getByRole('button', { name: 'Tap to flip', exact: true }).click();
    await expect(widget).toContainText('to get up early');
    await widget.getByRole('button', { name: 'Next', exact: true }).click();

    await expect(widget).toContainText('la merienda');
  });

  test('the play icon opens the app and speaks in Spanish', async ({ device, page }) => {
    const utterances = await recordSpeech(page);
    const widget = await showPlacedWidget(device, await createTemplateProject(device, 'flashCard'));

    await widget.getByRole('button', { name: 'Read aloud: madrugar' }).click();

    await page.waitForURL(/widgets/);
    await expect(page.getByTestId('flip-card')).toBeVisible();
    await expect.poll(() => utterances).toEqual([{ text: 'madrugar', language: 'es-ES' }]);
  });
});

test.describe('Regular Tasks', () => {
  test('a completed task comes back after its interval of 3 days', async ({ device, page }) => {
    const project = await createTemplateProject(device, 'regularTasks');
    const widget = await showPlacedWidget(device, project);
    const openTask = widget.getByRole('button', { name: 'Tick Water the herbs', exact: true });
    await openTask.click();
    await expect
      .poll(() => readSourceRow(project, 'Water the herbs'))
      .toContain(getLocalDay(new Date()));

    await page.clock.setSystemTime(addDays(new Date(), 2));
    await page.goto(getWidgetPath(project));
    const checkbox = page.getByRole('checkbox', { name: 'Water the herbs' });
    await expect(page.getByRole('checkbox', { name: 'Clean the oven' })).toBeVisible();
    await expect(checkbox).toBeHidden();
    await page.clock.setSystemTime(addDays(new Date(), 3));
    await page.reload();

    await expect(checkbox).not.toBeChecked();
  });
});
