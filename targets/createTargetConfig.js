/**
 * Returns the config of an Apple target, with the app's name, colours and App Group.
 *
 * @param {import('@bacons/apple-targets/app.plugin').Config} targetConfig
 * @returns {import('@bacons/apple-targets/app.plugin').ConfigFunction}
 */
module.exports = function createTargetConfig(targetConfig) {
  const appGroupsKey = 'com.apple.security.application-groups';
  return (appConfig) => ({
    displayName: appConfig.name,
    colors: { $accent: appConfig.primaryColor, $widgetBackground: appConfig.backgroundColor },
    entitlements: { [appGroupsKey]: appConfig.ios.entitlements[appGroupsKey] },
    ...targetConfig,
  });
};
