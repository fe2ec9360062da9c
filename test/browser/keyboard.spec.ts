import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '../support/browserTest';
import { KeyboardDriver } from '../support/keyboardDriver';

const SMUG_CAPTION = 'Told you so. I was right all along';
const CAT_CAPTION = 'My cat knocked the plant over';

async function openKeyboard(app, captions) {
  const keyboard = new KeyboardDriver(app);
  await app.signIn();
  await app.addCards(captions);
  await keyboard.openWithMemes(captions.length);
  return keyboard;
}

async function reopenWithSwitch(app, title, label) {
  await app.closeDevDrawer();
  await app.setDevSwitch(title, label);
  await app.openPracticeChat();
}

async function reopenWithoutDownloads(app) {
  await app.closeDevDrawer();
  await app.openDevDrawer();
  await app.getButton('Remove the keyboard’s downloads').click();
  await app.getButton('Practice chat').click();
}

test('acceptance 6: typing a tag and tapping the result inserts the meme', async ({ app }) => {
  const keyboard = await openKeyboard(app, [SMUG_CAPTION, CAT_CAPTION]);

  await keyboard.searchMemes('smug');
  await keyboard.memes.first().click();

  await expect(keyboard.sentMemes).toHaveAccessibleName(/told you so/i);
  await expect(keyboard.sentMemes.locator('img')).toBeVisible();
});

test('acceptance 6: a chat that takes no images gets the meme through the clipboard', async ({ app }) => {
  const keyboard = await openKeyboard(app, [SMUG_CAPTION]);
  await keyboard.selectChip('Text only');

  await keyboard.searchMemes('smug');
  await keyboard.memes.click();

  await expect(keyboard.banner).toContainText('Copied — paste to send');
  await expect(keyboard.sentMemes).toHaveCount(0);
  await app.getButton('Paste').click();
  await expect(keyboard.sentMemes).toHaveAccessibleName(/told you so/i);
});

test('acceptance 7: offline, the keyboard finds a meme in its local index', async ({ app }) => {
  const keyboard = await openKeyboard(app, [SMUG_CAPTION, CAT_CAPTION]);
  await reopenWithSwitch(app, 'Network', 'Offline');

  await keyboard.searchMemes('plant');

  await expect(keyboard.memes).toHaveAccessibleName(/my cat/i);
  await expect(keyboard.memes.locator('img')).toBeVisible();
});

test('acceptance 12: a deleted meme leaves the Library, its collection and the keyboard', async ({
  app,
  page,
}) => {
  const keyboard = await openKeyboard(app, [SMUG_CAPTION, CAT_CAPTION]);
  await app.closeDevDrawer();
  await app.getButton(/my cat/i).click();
  await app.getButton('New collection').click();
  await app.submitSheet('Pets');
  await expect(app.dialog).toBeHidden();
  await app.openPracticeChat();
  await keyboard.selectChip('Pets');
  await expect(keyboard.memes).toHaveAccessibleName(/my cat/i);
  await app.closeDevDrawer();

  await app.getButton('Delete meme').click();
  await app.getButton('Delete', app.dialog).click();

  await expect(app.memeTiles).toHaveCount(1);
  await expect(app.memeTiles).toHaveAccessibleName(/told you so/i);
  await app.openTab('Collections');
  await expect(page.getByText('0 memes')).toBeVisible();
  await keyboard.openWithMemes(1);
  await keyboard.searchMemes('plant');
  await expect(keyboard.root).toContainText('No memes match');
});

test('a meme that is not on the phone is fetched on its first send and then works offline', async ({
  app,
}) => {
  const keyboard = await openKeyboard(app, [CAT_CAPTION]);
  await reopenWithoutDownloads(app);
  await keyboard.memes.click();
  await expect(keyboard.sentMemes).toHaveCount(1);
  await reopenWithSwitch(app, 'Network', 'Offline');

  await keyboard.selectChip('Recent');
  await keyboard.memes.click();

  await expect(keyboard.sentMemes.locator('img')).toBeVisible();
});

test('offline, a meme that is not on the phone says "Not downloaded"', async ({ app }) => {
  const keyboard = await openKeyboard(app, [CAT_CAPTION]);
  await reopenWithSwitch(app, 'Network', 'Offline');
  await reopenWithoutDownloads(app);

  await keyboard.memes.click();

  await expect(keyboard.banner).toContainText('Not downloaded');
  await expect(keyboard.sentMemes).toHaveCount(0);
});

test('a long press previews a meme without sending it', async ({ app }) => {
  const keyboard = await openKeyboard(app, [CAT_CAPTION]);

  await keyboard.memes.click({ delay: 800 });

  await expect(keyboard.root.getByRole('img', { name: /^Preview: my cat/i })).toBeVisible();
  await expect(keyboard.sentMemes).toHaveCount(0);
});

test('without Full Access the keyboard shows a setup prompt and still types', async ({ app, page }) => {
  const keyboard = new KeyboardDriver(app);
  await page.goto('/');
  await app.setDevSwitch('Practice chat phone', 'iPhone, no Full Access');
  await app.openPracticeChat();
  await expect(keyboard.root).toContainText('Allow Full Access');

  await keyboard.pressKeys('Type in the chat', 'Shift', ...'Hi ', 'Numbers', ...'5!');

  await expect(keyboard.messageField).toHaveValue('Hi 5!');
});

test('a damaged pack shows the setup prompt and the globe key', async ({ app, page }) => {
  const keyboard = new KeyboardDriver(app);
  await page.goto('/');
  await app.setDevSwitch('Keyboard pack', 'Damaged');

  await app.openPracticeChat();

  await expect(keyboard.root).toContainText('Open Quipstash to sync your library again.');
  await expect(keyboard.getButton('Switch keyboard')).toBeVisible();
});

test('the keyboard has no accessibility violations while searching', async ({ app, page }) => {
  const keyboard = await openKeyboard(app, [CAT_CAPTION]);
  await keyboard.searchMemes('cat');

  const { violations } = await new AxeBuilder({ page })
    .include('[aria-label="Quipstash keyboard"]')
    .analyze();

  expect(violations).toEqual([]);
});
