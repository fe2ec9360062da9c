import sharp from 'sharp';

import { renderCardFiles } from '../support/appDriver';
import { expect, test } from '../support/browserTest';

const QUESTION = 'Already saved — keep both?';
const CAPTIONS = ['Monday again already', 'Who ate my sandwich'];

/** Saves the cards, then smaller JPEG copies of them, and opens the question. */
async function openDuplicateQuestion(app, captions) {
  await app.signIn();
  await app.addCards(captions);
  const files = await renderCardFiles(captions);
  await app.addFiles(
    await Promise.all(
      files.map(async (file) => ({
        ...file,
        buffer: await sharp(file.buffer).resize(500).jpeg().toBuffer(),
      })),
    ),
  );
  await expect(app.page.getByText('duplicate?')).toHaveCount(captions.length);
  await app.getButton('Compare').click();
}

test('a copy is shown beside its original, and "Keep both" keeps both', async ({ app, page }) => {
  await openDuplicateQuestion(app, CAPTIONS.slice(0, 1));
  await expect(app.dialog.getByRole('img', { name: /^In your library/ })).toBeVisible();
  await expect(app.dialog.getByRole('img', { name: /^New copy/ })).toBeVisible();

  await app.getButton('Keep both').click();

  await expect(page.getByText(QUESTION)).toHaveCount(0);
  await expect(app.memeTiles).toHaveCount(2);
});

test('one answer discards every copy of a batch and keeps the originals', async ({ app, page }) => {
  await openDuplicateQuestion(app, CAPTIONS);

  await page.getByRole('checkbox', { name: 'Same answer for all 2' }).click();
  await app.getButton('Discard the new copy').click();

  await expect(page.getByText(QUESTION)).toHaveCount(0);
  await expect(app.memeTiles).toHaveCount(2);
});
