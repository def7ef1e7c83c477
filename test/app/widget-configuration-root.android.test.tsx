import { getDrawnText, setPlacement } from '@/test/fakes/android-launcher';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { WidgetConfigurationRoot } from '@/app/widget-configuration-root';
import type { WidgetServices } from '@/services/widget-services';
import { createFakeAppServices } from '@/test/fakes/app-services';
import { createWidgetFixture } from '@/test/support/widget-fixture';

const CHOICE_LABEL = 'Home to-do, from Home';

function renderConfiguration(widgetServices?: WidgetServices) {
  const placement = setPlacement();
  const setResult = jest.fn();
  const services = createFakeAppServices(widgetServices);
  render(
    <WidgetConfigurationRoot services={services} widgetInfo={placement} setResult={setResult} />,
  );
  return { placement, setResult };
}

function findPreviewText() {
  return screen.findByText('Buy milk', { includeHiddenElements: true });
}

test("previews each widget with the user's own rows", async () => {
  renderConfiguration((await createWidgetFixture()).services);

  expect(await findPreviewText()).toBeOnTheScreen();
});

test('draws the chosen widget and finishes', async () => {
  const { placement, setResult } = renderConfiguration((await createWidgetFixture()).services);
  await findPreviewText();

  fireEvent.press(screen.getByRole('button', { name: CHOICE_LABEL }));

  await waitFor(() => expect(setResult).toHaveBeenCalledWith('ok'));
  expect(getDrawnText(placement)).toContain('Buy milk');
});

test('shows the chosen widget as busy while it is placed', async () => {
  const { services } = await createWidgetFixture();
  renderConfiguration(services);
  await findPreviewText();
  jest.spyOn(services.fileStorage, 'writeFile').mockReturnValue(new Promise(() => undefined));

  fireEvent.press(screen.getByRole('button', { name: CHOICE_LABEL }));

  expect(await screen.findByRole('button', { name: CHOICE_LABEL, busy: true })).toBeOnTheScreen();
});

test('stays open with a message when the choice cannot be stored', async () => {
  const { services } = await createWidgetFixture();
  const { setResult } = renderConfiguration(services);
  await findPreviewText();
  jest.spyOn(services.fileStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  fireEvent.press(screen.getByRole('button', { name: CHOICE_LABEL }));

  expect(await screen.findByText(/space|storage/i)).toBeOnTheScreen();
  expect(setResult).not.toHaveBeenCalled();
});

test('offers to open the app when there are no widgets', async () => {
  renderConfiguration();

  expect(await screen.findByRole('button', { name: 'Open Pinrow' })).toBeOnTheScreen();
});

test('cancels the placement', async () => {
  const { setResult } = renderConfiguration();
  await screen.findByText('No widgets yet');

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(setResult).toHaveBeenCalledWith('cancel');
});
