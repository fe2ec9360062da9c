const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'share',
  name: 'ShareCard',
  displayName: config.name,
  bundleIdentifier: '.share',
  deploymentTarget: '16.4',
  frameworks: ['QuickLookThumbnailing', 'SwiftUI'],
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
