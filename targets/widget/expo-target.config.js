/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'PinrowWidgetExtension',
  displayName: 'Pinrow',
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  frameworks: ['JavaScriptCore', 'ImageIO', 'Security'],
  // The plugin copies the app's App Group only into an existing entitlements object.
  entitlements: {},
};
