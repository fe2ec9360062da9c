import { expect, test } from '../support/browserTest';

const LONG_PRESS = { delay: 900 };

async function selectBothMemes(app) {
  await app.signIn();
  await app.addCards(['Monday again', 'My cat ignores me']);
  await app.memeTiles.first().click(LONG_PRESS);
  await app.memeTiles.last().click();
  await expect(app.page.getByRole('heading', { name: '2 selected' })).toBeVisible();
}

async function collectBothMemes(app, name) {
  await selectBothMemes(app);
  await app.getButton('Add to collection').click();
  await app.getButton('New collection').click();
  await app.submitSheet(name);
  await app.openTab('Collections');
}

test('selected memes go into a new collection, which opens to its grid', async ({ app, page }) => {
  await collectBothMemes(app, 'Weekdays');

  await app.getButton('Weekdays, 2 memes').click();

  await expect(page.getByRole('heading', { name: 'Weekdays' })).toBeVisible();
  await expect(app.memeTiles).toHaveCount(2);
});

test('a collection can be renamed', async ({ app, page }) => {
  await collectBothMemes(app, 'Weekdays');
  await app.getButton('Weekdays, 2 memes').click();

  await app.getButton('Rename collection').click();
  await app.submitSheet('Mondays');

  await expect(page.getByRole('heading', { name: 'Mondays' })).toBeVisible();
});

test('deleting a collection keeps its memes', async ({ app, page }) => {
  await collectBothMemes(app, 'Weekdays');
  await app.getButton('Weekdays, 2 memes').click();

  await app.getButton('Delete collection').click();
  await app.getButton('Delete', app.dialog).click();

  await expect(page.getByText('No collections yet')).toBeVisible();
  await app.openTab('Library');
  await expect(app.memeTiles).toHaveCount(2);
});

test('a name that differs only in case and outer spaces is refused', async ({ app }) => {
  await app.signIn();
  await app.openTab('Collections');
  await app.getButton('New collection').click();
  await app.submitSheet('Work');

  await app.getButton('New collection').click();
  await app.submitSheet('  WORK ');

  await expect(app.dialog.getByRole('alert')).toHaveText('You already have a collection called “Work”');
});

test('selected memes are tagged together', async ({ app }) => {
  await selectBothMemes(app);

  await app.getButton('Add tag').click();
  await app.submitSheet('Котики');
  await app.searchLibrary('котик');

  await expect(app.page.getByRole('status')).toHaveText('Tagged 2 memes');
  await app.memeTiles.last().click();
  await expect(app.page.getByRole('group', { name: 'Your tags' })).toContainText('котики');
});

test('selected memes are deleted together after a confirmation', async ({ app, page }) => {
  await selectBothMemes(app);

  await app.getButton('Delete').click();
  await expect(app.dialog).toContainText('Delete 2 memes?');
  await app.getButton('Delete', app.dialog).click();

  await expect(page.getByText('No memes yet')).toBeVisible();
});
