import { defineConfig } from 'wxt';
import { z } from 'zod';

const LOOPBACK_HOSTNAME = /^(127\.0\.0\.1|localhost)$/;

// The token travels in every request, so plain HTTP is allowed only to this computer.
const functionsUrlSchema = z.union([
  z.url({ protocol: /^https$/ }),
  z.url({ protocol: /^http$/, hostname: LOOPBACK_HOSTNAME }),
]);

function getApiHostPermissions(): string[] {
  const functionsUrl = process.env.WXT_FUNCTIONS_URL;
  if (!functionsUrl) {
    console.warn('WXT_FUNCTIONS_URL is not set, so this build cannot pair or save.');
    return [];
  }
  if (!functionsUrlSchema.safeParse(functionsUrl).success)
    throw new Error(`WXT_FUNCTIONS_URL must be an https or loopback URL, but it is ${functionsUrl}`);
  return [`${new URL(functionsUrl).origin}/*`];
}

export default defineConfig({
  srcDir: 'src',
  imports: false,
  manifestVersion: 3,
  manifest: ({ browser }) => ({
    name: 'Quipstash',
    description: 'Right-click a picture or video to save it to your Quipstash library.',
    permissions: ['activeTab', 'contextMenus', 'scripting', 'storage'],
    host_permissions: getApiHostPermissions(),
    optional_host_permissions: ['*://*/*'],
    ...(browser === 'firefox' && {
      browser_specific_settings: {
        gecko: {
          id: process.env.FIREFOX_EXTENSION_ID ?? 'extension@quipstash.app',
          strict_min_version: '140.0',
          data_collection_permissions: { required: ['browsingActivity', 'websiteContent'] },
        },
      },
    }),
  }),
});
