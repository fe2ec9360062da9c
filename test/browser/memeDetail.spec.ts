import sharp from 'sharp';

import { expect, test } from '../support/browserTest';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.addCards(['This meeting could have been an email']);
  await app.memeTiles.click();
});

test('the recognized text is shown', async ({ page }) => {
  await expect(page.getByRole('group', { name: 'Text in this meme' })).toContainText(
    'This meeting could have been an email',
  );
});

test('tapping an auto tag searches for it', async ({ app, page }) => {
  const chip = app.getButton(/^Search for /).first();
  const label = await chip.innerText();

  await chip.click();

  await expect(page.getByRole('searchbox')).toHaveValue(label);
  await expect(app.memeTiles).toHaveCount(1);
});

test('a wrong auto tag can be removed', async ({ app }) => {
  const label = await app
    .getButton(/^Search for /)
    .first()
    .innerText();

  await app.getButton('Remove a wrong tag').click();
  await app.getButton(`Remove ${label}`).click();
  await app.getButton('Done').click();

  await expect(app.getButton(`Search for ${label}`)).toBeHidden();
});

test('a title is stored as text', async ({ app, page }) => {
  await app.getButton('Edit title').click();

  await app.submitSheet(`<b>Bobby'); DROP TABLE memes;--`);

  await expect(page.getByRole('heading', { name: `<b>Bobby'); DROP TABLE memes;--` })).toBeVisible();
});

test('Share hands the full-size file to the system', async ({ app, page }) => {
  const [download] = await Promise.all([page.waitForEvent('download'), app.getButton('Share').click()]);

  expect(await sharp(await download.path()).metadata()).toMatchObject({ format: 'png', width: 720 });
});
