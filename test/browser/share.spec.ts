import { renderCardFiles } from '../support/appDriver';
import { expect, test } from '../support/browserTest';

async function shareFromDrawer(app, { text = '', captions = [], collectionName = '' }) {
  await app.openDevDrawer();
  const card = app.page.getByRole('group', { name: 'Share card' });
  await card.getByRole('textbox').fill(text);
  if (captions.length > 0)
    await app.chooseFiles(app.getButton('Attach files'), await renderCardFiles(captions));
  if (collectionName) await card.getByRole('checkbox', { name: collectionName }).click();
  await app.getButton('Save to the inbox').click();
  await expect(card.getByText('Saved')).toBeVisible();
  await app.closeDevDrawer();
}

async function shareWhileSignedOut(app) {
  await app.page.goto('/');
  await shareFromDrawer(app, { captions: ['Shared before signing in'] });
  await app.signIn();
  await expect(app.page.getByText('1 item shared while you were signed out')).toBeVisible();
}

test('shared files appear in the collection that was picked on the card', async ({ app }) => {
  await app.signIn();
  await app.openTab('Collections');
  await app.getButton('New collection').first().click();
  await app.submitSheet('Reactions');

  await shareFromDrawer(app, { captions: ['Monday again', 'Send help'], collectionName: 'Reactions' });

  await expect(app.getButton(/Reactions.*2 memes/)).toBeVisible();
});

test('a link shared offline waits as one pending tile, also after a restart', async ({ app, page }) => {
  await app.signIn();
  await expect(page.getByText('No memes yet')).toBeVisible();
  await app.setDevSwitch('Network', 'Offline');

  await shareFromDrawer(app, { text: 'Look at this https://memes.example/posts/1' });
  await page.reload();

  await expect(app.pendingTiles).toHaveText([/Waiting for connection.*memes\.example\/posts\/1/]);
});

test('a share made while signed out is saved after the user agrees', async ({ app, page }) => {
  await shareWhileSignedOut(app);
  await expect(page.getByText('No memes yet')).toBeVisible();

  await app.getButton('Review').click();
  await expect(app.dialog).toContainText('card-0.png');
  await app.getButton('Add to my library').click();

  await expect(app.memeTiles).toHaveCount(1);
  await expect(app.getButton('Review')).toBeHidden();
});

test('a share made while signed out can be discarded', async ({ app, page }) => {
  await shareWhileSignedOut(app);

  await app.getButton('Review').click();
  await app.getButton('Discard').click();

  await expect(app.dialog).toBeHidden();
  await expect(app.getButton('Review')).toBeHidden();
  await expect(page.getByText('No memes yet')).toBeVisible();
});
