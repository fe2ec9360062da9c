import { SAMPLE_LINKS } from '../../dev/shared/sampleLinks';
import { expect, test } from '../support/browserTest';

const NO_MEDIA_MESSAGE = 'No media found at this link';

/** Copies the link in the dev drawer and saves what Paste link is prefilled with. */
async function saveSampleLink(app, { label, path }) {
  await app.openDevDrawer();
  await app.getButton(label, app.page.getByRole('group', { name: 'Sample links' })).click();
  await expect(app.page.getByText(/^Copied http/)).toContainText(path);
  await app.closeDevDrawer();
  await app.getButton('Paste link').click();
  await expect(app.dialog.getByRole('textbox', { name: 'Link' })).toHaveValue(new RegExp(`${path}$`));
  await app.getButton('Save', app.dialog).click();
}

test('acceptance 2: a link on the clipboard becomes a pending tile, then a playable meme with auto tags', async ({
  app,
  page,
}) => {
  await app.signIn();

  await saveSampleLink(app, SAMPLE_LINKS.video);

  await expect(app.pendingTiles).toContainText('Fetching link…');
  await expect(app.memeTiles).toHaveCount(1, { timeout: 60_000 });
  await expect(app.pendingTiles).toHaveCount(0);
  await app.getButton('Friday at five').click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
  const autoTags = page.getByRole('group', { name: /^(Topic|Mood|Situation)$/ }).getByRole('button');
  await expect.poll(() => autoTags.count()).toBeGreaterThanOrEqual(3);
});

test('acceptance 3: a link to a page with no media fails and creates no meme', async ({ app, page }) => {
  await app.signIn();

  await saveSampleLink(app, SAMPLE_LINKS.noMedia);

  await expect(app.pendingTiles).toContainText(NO_MEDIA_MESSAGE);
  await app.getButton('Remove').click();
  await expect(page.getByText('No memes yet')).toBeVisible();
});

test('a blocked link says so in a second line and offers Retry', async ({ app }) => {
  await app.signIn();

  await saveSampleLink(app, SAMPLE_LINKS.blocked);

  await expect(app.pendingTiles).toContainText(NO_MEDIA_MESSAGE);
  await expect(app.pendingTiles).toContainText('The site blocked us');
  await expect(app.getButton('Retry')).toBeVisible();
});
