import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const DESKTOP = { width: 1280, height: 800 };
/** Long enough for a sheet's fade and for the grid's layout after a resize. */
const LAYOUT_DELAY_MS = 400;
const HIDE_DEV_TAB_CSS = '[aria-label="Open dev drawer"] { display: none !important }';
/** A browser has no font scale setting, so text nodes are zoomed. The tab bar caps its own scale on a phone. */
const LARGE_TEXT_CSS = 'div[dir="auto"]:not([aria-hidden], [role="tab"] *), h1 { zoom: 1.4 }';

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.screenshot({ path: test.info().outputPath(`${fileName}.png`), style: HIDE_DEV_TAB_CSS });
}

async function resizeViewport(page: Page, viewport: typeof PHONE): Promise<void> {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Checks the current screen with axe in both color schemes, and saves screenshots at three sizes and with large text. */
export async function auditScreen(page: Page, name: string): Promise<void> {
  await page.setViewportSize(SMALL_PHONE);
  const largeTextStyle = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await saveScreenshot(page, `${name}.large-text`);
  await largeTextStyle.evaluate((element: Element) => element.remove());

  for (const viewport of [SMALL_PHONE, DESKTOP, PHONE]) {
    await resizeViewport(page, viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      if (viewport === PHONE)
        expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
      await saveScreenshot(page, `${name}.${viewport.width}-${colorScheme}`);
    }
  }
}
