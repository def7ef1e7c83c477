import { ExtensionStorage } from '@bacons/apple-targets';
import { PixelRatio } from 'react-native';

import type { HomeScreen } from '@/services/app-services';
import { writeExtensionSettings, writeRedrawRequest } from '@/services/storage/extension-files';
import type { PlatformServices } from '@/services/widget-services';

export function createIosHomeScreen(services: PlatformServices): HomeScreen {
  const { fileStorage, endpoints } = services;
  return {
    redrawWidgets: async () => {
      await writeExtensionSettings(fileStorage, {
        endpoints,
        fontScale: PixelRatio.getFontScale(),
      });
      await writeRedrawRequest(services);
      ExtensionStorage.reloadWidget();
    },
    // Only the user can place a widget on iOS.
    requestPlacement: async () => false,
  };
}
