import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  chromium,
  expect,
  type BrowserContext,
  type Locator,
  type Page,
  type Worker,
} from '@playwright/test';
import { build } from 'wxt';
import type { Browser, WxtBrowser } from 'wxt/browser';

import { getFunctionsUrl } from '../../dev/shared/addresses';
import { getChromiumOptions } from './chromium';
import { ports, stateDirectory } from './testSettings';

/** A global of the extension's service worker. Chromium's event objects have an untyped `dispatch`. */
declare const chrome: WxtBrowser & {
  contextMenus: { onClicked: { dispatch(click: object, tab?: Browser.tabs.Tab): void } };
};

/**
 * Builds the extension for the test backend and returns its directory. Playwright cannot open a native
 * context menu, so a host permission for `pageOrigin` replaces the `activeTab` grant of a real click.
 */
export async function buildExtension(pageOrigin: string): Promise<string> {
  process.env.WXT_FUNCTIONS_URL = getFunctionsUrl(ports);
  const outputDirectory = join(stateDirectory, 'extension');
  await build({ root: join(import.meta.dirname, '../../extension'), outDir: outputDirectory });

  const extensionDirectory = join(outputDirectory, 'chrome-mv3');
  const manifestPath = join(extensionDirectory, 'manifest.json');
  const manifest = JSON.parse(await readFile(manifestPath, 'utf8')) as { host_permissions: string[] };
  manifest.host_permissions.push(`${pageOrigin}/*`);
  await writeFile(manifestPath, JSON.stringify(manifest));
  return extensionDirectory;
}

/** A desktop Chromium with the built extension, its popup in one tab and a web page in another. */
export class ExtensionDriver {
  readonly toast: Locator;
  readonly codeField: Locator;

  private constructor(
    readonly context: BrowserContext,
    private readonly worker: Worker,
    readonly popup: Page,
    readonly page: Page,
  ) {
    this.toast = page.locator('quipstash-toast').getByRole('alert');
    this.codeField = popup.getByRole('textbox', { name: 'Pairing code' });
  }

  static async launchBrowser(extensionDirectory: string, profileDirectory: string): Promise<ExtensionDriver> {
    const { executablePath, args } = getChromiumOptions();
    const context = await chromium.launchPersistentContext(profileDirectory, {
      executablePath,
      args: [
        ...args,
        `--disable-extensions-except=${extensionDirectory}`,
        `--load-extension=${extensionDirectory}`,
      ],
      viewport: { width: 900, height: 600 },
    });
    const worker = context.serviceWorkers()[0] ?? (await context.waitForEvent('serviceworker'));
    const popup = await context.newPage();
    await popup.goto(new URL('popup.html', worker.url()).href);
    return new ExtensionDriver(context, worker, popup, await context.newPage());
  }

  async submitCode(code: string): Promise<void> {
    await this.codeField.fill(code);
    await this.popup.getByRole('button', { name: 'Pair this browser' }).click();
  }

  async pairWithCode(code: string): Promise<void> {
    await this.submitCode(code);
    await expect(this.popup.getByRole('heading', { name: 'Recent saves' })).toBeVisible();
  }

  /** Sends the event that Chromium sends when the user picks "Save to Quipstash" on the media at `srcUrl`. */
  async saveMedia(srcUrl: string): Promise<void> {
    await this.page.bringToFront();
    await this.worker.evaluate(
      async (click) => {
        const [tab] = await chrome.tabs.query({ active: true });
        // Rejects unless the extension has created the menu item.
        await chrome.contextMenus.update(click.menuItemId, {});
        chrome.contextMenus.onClicked.dispatch(click, tab);
      },
      { menuItemId: 'save', frameId: 0, srcUrl, pageUrl: this.page.url() },
    );
  }
}
