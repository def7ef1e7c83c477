import { endSession } from '@/services/account/session-lifecycle';
import { deleteProject } from '@/services/api/projects';
import { createFilter, createView } from '@/test/factories/configuration';
import {
  createWidgetFixture,
  type ProjectOptions,
  type WidgetFixture,
} from '@/test/support/widget-fixture';

/** One platform's placed widget, as the system and the user operate it. */
interface WidgetDriver {
  /** The system's periodic update. */
  update(): Promise<void>;
  tap(accessibilityLabel: RegExp): Promise<void>;
  getText(): string;
  getLinks(): string[];
  getColors(colorScheme: 'light' | 'dark'): { background: string; text: string };
}

/** Declares the tests that a widget must pass on both platforms. */
export function testHomeScreenBehaviour(
  placeWidget: (fixture: WidgetFixture) => Promise<WidgetDriver>,
) {
  async function arrangeWidget(options?: ProjectOptions) {
    const fixture = await createWidgetFixture(options);
    const renameFirstTask = (cell: string) =>
      fixture.controlSource('setCell', { ...fixture.sheet, rowIndex: 1, columnIndex: 0, cell });
    return { ...fixture, renameFirstTask, driver: await placeWidget(fixture) };
  }

  test('opens the project from its body', async () => {
    const { driver, widget } = await arrangeWidget();

    expect(driver.getLinks()[0]).toBe(`pinrow://projects/${widget.projectId}`);
  });

  test("shows the second view's layout after a tap on its tab @acceptance-6", async () => {
    const { driver } = await arrangeWidget();

    await driver.tap(/^Cards/);

    expect(driver.getText()).toContain('Tap to flip');
  });

  test('sends no request for a tab tap, even when the project is due', async () => {
    const { driver, network, advanceMinutes } = await arrangeWidget();
    advanceMinutes(45);

    await driver.tap(/^Cards/);

    expect(network.requestUrls).toEqual([]);
  });

  test('shows an edited cell and a new time after the reload interval @acceptance-7', async () => {
    const { driver, renameFirstTask, advanceMinutes } = await arrangeWidget();
    await renameFirstTask('Buy oat milk');
    advanceMinutes(30);

    await driver.update();

    expect(driver.getText()).toContain('Buy oat milk');
    expect(driver.getText()).toContain('Updated 10:11');
  });

  test('shows an edited cell after a tap on the footer @acceptance-7', async () => {
    const { driver, renameFirstTask, advanceMinutes } = await arrangeWidget();
    await renameFirstTask('Buy oat milk');
    advanceMinutes(2);

    await driver.tap(/Refresh/);

    expect(driver.getText()).toContain('Buy oat milk');
  });

  test('sends no request before the reload interval has passed', async () => {
    const { driver, network, advanceMinutes } = await arrangeWidget({ reloadMinutes: 360 });
    advanceMinutes(30);

    await driver.update();

    expect(network.requestUrls).toEqual([]);
  });

  test('keeps its data and links to Sources when the token is revoked @acceptance-8', async () => {
    const { driver, controlSource, sourceAccount, advanceMinutes } = await arrangeWidget();
    await controlSource('revokeTokens', sourceAccount);
    advanceMinutes(30);

    await driver.update();

    expect(driver.getText()).toContain('Buy milk');
    expect(driver.getText()).toContain('Sign in to source');
    expect(driver.getLinks()).toContain('pinrow://sources');
  });

  test('renews an expired token without the app', async () => {
    const { driver, controlSource, sourceAccount, advanceMinutes } = await arrangeWidget();
    await controlSource('expireTokens', sourceAccount);
    advanceMinutes(30);

    await driver.update();

    expect(driver.getText()).toContain('Updated 10:11');
  });

  test('shows "Project removed" after the project is deleted @acceptance-12', async () => {
    const { driver, services, widget, advanceMinutes } = await arrangeWidget();
    await deleteProject(services, widget.projectId);
    advanceMinutes(30);

    await driver.update();

    expect(driver.getText()).toContain('Project removed');
    expect(driver.getText()).not.toContain('Buy milk');
  });

  test('shows no rows after sign-out', async () => {
    const { driver, services } = await arrangeWidget();
    await endSession(services);

    await driver.update();

    expect(driver.getText()).toContain('Signed out');
    expect(driver.getText()).not.toContain('Buy milk');
  });

  test("writes only the toggled row's cell to the source", async () => {
    const { driver, controlSource, sheet } = await arrangeWidget();

    await driver.tap(/^Tick Water plants/);

    const rows = await controlSource('readCells', sheet);
    expect(rows.map((cells) => cells[2])).toEqual(['Done', false, true]);
  });

  test("shows the new day's rows after midnight without a network", async () => {
    const views = [createView({ filters: [createFilter('Due', 'today')] })];
    const { driver, clock, disconnectNetwork } = await arrangeWidget({ views });
    clock.setNow(new Date(2027, 0, 9, 22, 0));
    await driver.update();
    disconnectNetwork();
    clock.setNow(new Date(2027, 0, 10, 0, 5));

    await driver.update();

    expect(driver.getText()).toContain('Water plants');
    expect(driver.getText()).not.toContain('Buy milk');
    expect(driver.getText()).toMatch(/yesterday 22:00/i);
  });

  test('keeps its rows and active view after a restart without a network', async () => {
    const { driver, disconnectNetwork, advanceMinutes } = await arrangeWidget();
    await driver.tap(/^Cards/);
    disconnectNetwork();
    advanceMinutes(60);

    await driver.update();

    expect(driver.getText()).toContain('Buy milk');
    expect(driver.getText()).not.toContain('Water plants');
  });

  test('keeps its data and asks for no sign-in while secure storage is locked', async () => {
    const { driver, services, advanceMinutes } = await arrangeWidget();
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('Locked'));
    advanceMinutes(30);

    await driver.update();

    expect(driver.getText()).toContain('Buy milk');
    expect(driver.getText()).not.toContain('Sign in to source');
  });

  test('keeps its data when the disk is full', async () => {
    const { driver, services, advanceMinutes } = await arrangeWidget();
    jest.spyOn(services.fileStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    advanceMinutes(30);

    await driver.update();

    expect(driver.getText()).toContain('Buy milk');
  });

  test('renders the light and dark variants in one update', async () => {
    const { driver } = await arrangeWidget();

    expect(driver.getColors('light')).toEqual({ background: '#FFFFFF', text: '#14191C' });
    expect(driver.getColors('dark')).toEqual({ background: '#1B1F22', text: '#F2F4F5' });
  });
}
