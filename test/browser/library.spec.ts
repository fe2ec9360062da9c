import { expect, test } from '../support/browserTest';

const SMUG_CAPTION = 'Told you so. I was right all along';
const OTHER_CAPTIONS = ['This meeting could have been an email', 'My cat knocked the plant over'];

test('acceptance 1: an empty Library offers Paste link, Gallery and keyboard setup', async ({
  app,
  page,
}) => {
  await app.signIn();

  await expect(page.getByText('No memes yet')).toBeVisible();
  await expect(app.getButton('Paste link')).toBeVisible();
  await expect(app.getButton('Gallery')).toBeVisible();
  await expect(app.getButton('Set up the keyboard')).toBeVisible();
});

test('acceptance 5: searching "smug" finds the meme that the tagger gave that mood', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.addCards([...OTHER_CAPTIONS, SMUG_CAPTION]);

  await app.searchLibrary('smug');

  await expect(app.getButton(/my cat/i)).toBeHidden();
  await app.getButton(/told you so/i).click();
  await expect(page.getByRole('group', { name: 'Mood' })).toContainText('smug');
});

test('"Clear filters" leaves the no-results state', async ({ app, page }) => {
  await app.signIn();
  await app.addCards(OTHER_CAPTIONS);
  await app.getButton('Filter by type').click();
  await page.getByRole('checkbox', { name: 'Videos' }).click();
  await expect(page.getByText('No memes found')).toBeVisible();

  await app.getButton('Clear filters').click();

  await expect(app.memeTiles).toHaveCount(2);
});

test('a failed semantic search leaves the local results in place', async ({ app, page }) => {
  await app.signIn();
  await app.addCards(OTHER_CAPTIONS);
  await page.route('**/us-central1/search', (route) => route.abort());

  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/search')),
    app.searchLibrary('knokced'),
  ]);

  await expect(app.memeTiles).toHaveAccessibleName(/my cat/i);
});

test('a screen that crashes offers a way on', async ({ app, page }) => {
  await app.signIn();
  await app.openTab('Collections');
  await app.getButton('New collection').click();
  // A collection's card formats its count while it renders.
  const restoreFormatting = await page.evaluateHandle(() => {
    const { toLocaleString } = Number.prototype;
    Object.assign(Number.prototype, { toLocaleString: null });
    return () => Object.assign(Number.prototype, { toLocaleString });
  });

  await app.submitSheet('Crashing');
  await expect(page.getByText('Your memes and unsent saves are safe.')).toBeVisible();
  await restoreFormatting.evaluate((restore) => void restore());
  await app.getButton('Try again').click();

  await app.openTab('Collections');
  await expect(app.getButton('Crashing, 0 memes')).toBeVisible();
});

test('a layout event that arrives after the grid has shrunk is harmless', async ({ app, page }) => {
  await app.signIn();
  await app.addCards(OTHER_CAPTIONS);
  // React Native Web delivers a layout event from a timer that its ResizeObserver callback starts.
  const heldTimers = await page.evaluateHandle(() => {
    const callbacks = [];
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, ...rest) =>
      String(callback).includes('relativeRect') ? callbacks.push(callback) : startTimer(callback, ...rest);
    return callbacks;
  });
  await app.memeTiles.last().evaluate((tile) => (tile.style.aspectRatio = '1'));
  await expect.poll(() => heldTimers.evaluate((callbacks) => callbacks.length)).toBeGreaterThan(0);
  await app.searchLibrary('knocked');
  await expect(app.memeTiles).toHaveCount(1);

  const delivery = heldTimers.evaluate((callbacks) => callbacks.forEach((callback) => callback()));

  await expect(delivery).resolves.toBeUndefined();
});
