import { type Device, providers } from '@/e2e/support/device';
import { expect, test } from '@/e2e/support/fixtures';
import type { Project } from '@/engine/configuration';
import { createMapping, createView, createWidget } from '@/test/factories/configuration';

test.use({ timezoneId: 'UTC' });

/** Places the widget from Project Detail and closes the app, so that only the widget runs. */
async function addToHomeScreen({ page, openHomeScreen }: Device, project: Project) {
  await page.goto(`/projects/${project.id}`);
  // Closing the app during its first refresh would leave the project's lease held.
  await expect(page.getByText(/rows · updated/)).toBeVisible();
  await page.getByRole('button', { name: /^Add to home/ }).click();
  const widget = (await openHomeScreen()).getByTestId('placed-widget');
  await expect(widget).toContainText('Buy milk');
  await page.close();
  return widget;
}

function editFirstTask({ sourceRef, sheetId }: Project, cell: string) {
  return providers.setCell({ sourceRef, sheetId, rowIndex: 1, columnIndex: 0, cell });
}

test.beforeEach(({ device }) => device.connectSource());

test("the second tab shows the second view's layout @acceptance-6", async ({ device }) => {
  await device.buyPremium();
  const mappings = [createMapping('front', 'Task'), createMapping('back', 'Task')];
  const views = [createView(), createView({ name: 'Cards', layout: 'flipCard', mappings })];
  const project = await device.createProject({ widgets: [createWidget({ views })] });
  const widget = await addToHomeScreen(device, project);

  await widget.getByRole('button', { name: 'Cards', exact: true }).click();

  await expect(widget).toContainText('Tap to flip');
  await expect(widget).not.toContainText('Book the dentist');
});

test('a forced refresh shows the edited cell and a new time @acceptance-7', async ({
  device,
  page,
}) => {
  await page.clock.install({ time: '2027-01-09T09:00:00Z' });
  const project = await device.createProject();
  const widget = await addToHomeScreen(device, project);
  await editFirstTask(project, 'Buy oat milk');
  await widget.page().clock.setFixedTime('2027-01-09T09:10:00Z');

  await widget.getByRole('button', { name: 'Refresh', exact: true }).click();

  await expect(widget).toContainText('Buy oat milk');
  await expect(widget).toContainText('Updated 09:10');
});

test('the widget reloads by itself after its 30-minute interval @acceptance-7', async ({
  device,
  page,
}) => {
  await page.clock.install({ time: '2027-01-09T09:00:00Z' });
  const project = await device.createProject({ reloadMinutes: 30 });
  const widget = await addToHomeScreen(device, project);
  await editFirstTask(project, 'Buy oat milk');

  await widget.page().clock.fastForward('30:00');

  await expect(widget).toContainText('Buy oat milk');
  await expect(widget).toContainText(/Updated 09:3\d/);
});

test('a revoked token keeps the rows and asks for a sign-in @acceptance-8', async ({ device }) => {
  const widget = await addToHomeScreen(device, await device.createProject());
  await providers.revokeTokens({ provider: 'gsheets', email: device.email });

  await widget.getByRole('button', { name: 'Refresh', exact: true }).click();

  await expect(widget).toContainText('Sign in to source');
  await expect(widget).toContainText('Buy milk');
});

test("a tap on the widget's body opens the project", async ({ device }) => {
  const widget = await addToHomeScreen(device, await device.createProject({ name: 'Errands' }));

  await widget.getByRole('button', { name: /Buy milk/ }).click();

  await expect(widget.page().getByRole('heading', { name: 'Errands' })).toBeVisible();
});
