import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';

import { findColor } from '../support/captionFixtures';
import { expect, RED, test } from '../support/makerTest';

const TOP_CAPTION = { x: 0.5, y: 0.14 };

/** Counts React's commits, in the DOM and in Skia, through the hook that React DevTools uses. */
function installCommitCounter() {
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => (window.commitCount += 1),
  };
}

const getCommitCount = (page) => page.evaluate(() => window.commitCount);
const findPreviewCaption = async (maker) => findColor(await maker.preview.screenshot(), RED, 30);
const findExportedCaption = async (maker) => findColor(await maker.shareFile(), RED);

async function waitUntilIdle(page) {
  await expect(async () => {
    const commitCount = await getCommitCount(page);
    await page.waitForTimeout(4000);
    expect(await getCommitCount(page)).toBe(commitCount);
  }).toPass();
}

test.beforeEach(async ({ app, maker, page }) => {
  const buffer = await sharp({ create: { width: 800, height: 600, channels: 3, background: '#224422' } })
    .png()
    .toBuffer();
  await page.addInitScript(installCommitCounter);
  await app.signIn();
  await maker.openFile({ name: 'plain.png', mimeType: 'image/png', buffer });
  await maker.typeCaption(1, 'Hello', { fill: 'Red' });
});

test('a dragged caption is exported where the preview shows it', async ({ maker, page }) => {
  await maker.startDrag(TOP_CAPTION, { x: 0.25, y: 0.35 });
  await page.mouse.up();

  const exported = await findExportedCaption(maker);

  expect(exported).toMatchObject({ centerX: expect.closeTo(0.25, 1.5), centerY: expect.closeTo(0.35, 1.5) });
  const previewed = await findPreviewCaption(maker);
  for (const edge of ['left', 'top', 'right', 'bottom'])
    expect(Math.abs(previewed[edge] - exported[edge])).toBeLessThan(0.01);
});

test('a caption dropped near the middle snaps to it', async ({ maker, page }) => {
  const { centerX } = await findExportedCaption(maker);

  await maker.startDrag(TOP_CAPTION, { x: 0.515, y: 0.35 });
  await page.mouse.up();

  expect(await findExportedCaption(maker)).toMatchObject({ centerX, centerY: expect.closeTo(0.35, 1.5) });
});

test('a drag moves the caption without a React render until release', async ({ app, maker, page }) => {
  await app.setDevSwitch('Network', 'Offline');
  await waitUntilIdle(page);
  const commitCountBefore = await getCommitCount(page);

  await maker.startDrag(TOP_CAPTION, { x: 0.3, y: 0.6 });

  await expect.poll(async () => (await findPreviewCaption(maker)).centerY).toBeCloseTo(0.6, 1);
  expect(await getCommitCount(page)).toBe(commitCountBefore);
  await page.mouse.up();
  await expect.poll(() => getCommitCount(page)).toBeGreaterThan(commitCountBefore);
});

test('a pinch enlarges the selected caption in one undo step', async ({ app, maker, page }) => {
  const devTools = await page.context().newCDPSession(page);
  const { x, y } = await maker.getPreviewPoint(0.5, 0.5);
  const dispatchTouch = (type, offsets) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
    });

  await dispatchTouch('touchStart', [-50, 50]);
  for (let offset = 55; offset <= 120; offset += 5) await dispatchTouch('touchMove', [-offset, offset]);
  await dispatchTouch('touchEnd', []);

  await expect(page.getByText(/^Size [6-9]\d$/)).toBeVisible();
  await app.getButton('Undo').click();
  await expect(page.getByText('Size 40')).toBeVisible();
});

test('the slider resizes the caption', async ({ maker, page }) => {
  const original = await findExportedCaption(maker);

  await page.getByRole('slider', { name: 'Size' }).click();

  expect((await findExportedCaption(maker)).pixelCount).toBeGreaterThan(2 * original.pixelCount);
});

test('a button moves the caption as a drag would', async ({ app, maker }) => {
  await app.getButton('Centre vertically').click();

  expect((await findExportedCaption(maker)).centerY).toBeCloseTo(0.5, 1.5);
});

test('tapping an empty box selects it for typing', async ({ maker, page }) => {
  const { x, y } = await maker.getPreviewPoint(0.5, 0.86);

  await page.mouse.click(x, y);

  await expect(page.getByRole('textbox', { name: 'Text 2' })).toBeFocused();
});

test('text that cannot fit is flagged and not saved', async ({ app, maker, page }) => {
  await maker.field.fill('line\n'.repeat(30));

  await app.getButton('Save to library').click();

  await expect(page.getByRole('alert')).toHaveText('Too long for this picture. Shorten it.');
  await expect(page.getByRole('status')).toContainText('Text 1 is too long');
});

test('the preview and the field fit above the keyboard of a small phone', async ({ app, maker, page }) => {
  await page.setViewportSize({ width: 360, height: 336 });

  await expect(app.getButton('Done')).toBeInViewport({ ratio: 1 });
  await expect(maker.field).toBeInViewport({ ratio: 1 });
  await expect(maker.preview).toBeInViewport({ ratio: 1 });
  expect((await maker.preview.boundingBox()).height).toBeGreaterThan(140);
});

test('the editor has no accessibility violation', async ({ page }) => {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();

  expect(violations.map(({ id, nodes }) => [id, nodes.map((node) => node.html)])).toEqual([]);
});
