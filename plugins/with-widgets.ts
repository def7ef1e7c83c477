import { type ConfigPlugin, withPlugins } from 'expo/config-plugins';

import { withAndroidWidgets } from './with-android-widgets';
import { withIosWidget } from './with-ios-widget';

const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidWidgets, withIosWidget]);

// Expo loads a plugin through its default export.
export default withWidgets;
