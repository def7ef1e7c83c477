import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import { Root } from '@/app/root';
import { WidgetConfigurationRoot } from '@/app/widget-configuration-root';
import type { AppServices } from '@/services/app-services';
import { registerBackgroundRefresh } from '@/services/device/background-refresh';
import { handleWidgetTask } from '@/widgets/android/handle-widget-task';

/** Registers everything that the system can start on a phone. */
export function registerApp(services: AppServices): void {
  const { reportError } = services.crashReporter;
  registerRootComponent(() => <Root services={services} />);
  registerBackgroundRefresh(services);

  if (Platform.OS === 'android') {
    registerWidgetTaskHandler((task) => handleWidgetTask(services, task).catch(reportError));
    registerWidgetConfigurationScreen((props) => (
      <WidgetConfigurationRoot {...props} services={services} />
    ));
  } else {
    // This also hands the extension the endpoints of this build.
    services.homeScreen.redrawWidgets().catch(reportError);
  }
}
