import { range } from 'es-toolkit';

import { renderCardFiles } from '../support/appDriver';
import { expect, test } from '../support/browserTest';
import { writeLargeVideo } from '../support/largeVideo';

const CAPTIONS = ['Monday again', 'My cat ignores me', 'Pizza is always the answer'];

test.beforeEach(({ app }) => app.signIn());

test('acceptance 4: denied gallery access offers Settings, and 3 items then become 3 memes', async ({
  app,
}) => {
  await app.setDevSwitch('Gallery permission', 'Denied');

  await app.getButton('Gallery').click();
  await expect(app.dialog).toContainText('allow photo access in Settings');
  await app.getButton('Open Settings').click();
  await app.chooseFiles(app.getButton('Try again'), await renderCardFiles(CAPTIONS));

  await expect(app.memeTiles).toHaveCount(3);
});

test('limited gallery access shows only the selected items and saves the tapped one', async ({ app }) => {
  await app.setDevSwitch('Gallery permission', 'Limited');
  await app.getButton('Gallery').click();

  await app.chooseFiles(app.getButton('Select more photos'), await renderCardFiles(CAPTIONS.slice(0, 2)));
  await expect(app.dialog.getByRole('checkbox')).toHaveCount(2);
  await app.dialog.getByRole('checkbox', { name: 'Photo 2' }).click();
  await app.getButton('Save 1 meme').click();

  await expect(app.memeTiles).toHaveAccessibleName(/my cat/i);
});

test('an offline save shows "Waiting for connection", survives a restart and then uploads', async ({
  app,
  page,
}) => {
  await app.setDevSwitch('Network', 'Offline');
  await app.addFiles(await renderCardFiles(['Saved on a plane']));
  await expect(app.pendingTiles).toContainText('Waiting for connection');

  await page.reload();
  await app.setDevSwitch('Network', 'Wi-Fi');

  await expect(app.memeTiles).toHaveCount(1);
  await expect(app.pendingTiles).toHaveCount(0);
});

test('a batch can be cancelled', async ({ app, page }) => {
  await app.setDevSwitch('Network', 'Offline');
  await app.addFiles(await renderCardFiles(range(5).map((index) => `Card ${index}`)));
  await expect(page.getByText('Saving 5 memes, 5 to go')).toBeVisible();

  await app.getButton('Cancel').click();

  await expect(page.getByText('No memes yet')).toBeVisible();
});

test('a refused file shows its name with Retry and Remove', async ({ app }) => {
  await app.addFiles([{ name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') }]);
  await expect(app.getButton('Retry', app.pendingTiles)).toBeVisible();
  await expect(app.pendingTiles).toContainText('notes.jpg');

  await app.getButton('Remove').click();

  await expect(app.pendingTiles).toHaveCount(0);
});

test('a full disk is reported before a save starts', async ({ app, page }) => {
  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 1000, usage: 1000 });
  });

  await app.addFiles(await renderCardFiles(['No room for me']));

  await expect(app.dialog.getByRole('alert')).toContainText('Not enough free space on this phone');
});

test('a 100 MB video plays and seeks', async ({ app, page }, testInfo) => {
  test.slow();
  await app.addFiles([await writeLargeVideo(testInfo.outputPath())]);
  await app.memeTiles.click({ timeout: 400_000 });
  const video = page.locator('video');
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);

  const seekedTime = await video.evaluate(async (element) => {
    element.pause();
    element.currentTime = 9;
    await new Promise((resolve) => element.addEventListener('seeked', resolve));
    return element.currentTime;
  });

  expect(seekedTime).toBe(9);
});
