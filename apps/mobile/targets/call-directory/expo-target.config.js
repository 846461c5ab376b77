const APP_GROUPS_KEY = 'com.apple.security.application-groups';

module.exports = (config) => ({
  type: 'call-directory',
  name: 'CallDirectory',
  displayName: config.name,
  bundleIdentifier: '.call-directory',
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
