import { ExtensionStorage } from '@bacons/apple-targets';

import { createIosHomeScreen } from '@/services/device/ios-home-screen';
import { isRedrawRequested, readExtensionSettings } from '@/services/storage/extension-files';
import { createFakePlatformServices } from '@/test/fakes/platform-services';

test("passes the app's endpoints to the extension", async () => {
  const services = createFakePlatformServices();

  await createIosHomeScreen(services).redrawWidgets();

  const settings = await readExtensionSettings(services.fileStorage);
  expect(settings?.endpoints).toEqual(services.endpoints);
});

test('reloads the timelines as a redraw from the cache', async () => {
  const services = createFakePlatformServices();
  const reloadWidget = jest.spyOn(ExtensionStorage, 'reloadWidget');

  await createIosHomeScreen(services).redrawWidgets();

  expect(reloadWidget).toHaveBeenCalledTimes(1);
  expect(await isRedrawRequested(services)).toBe(true);
});
