import { getQueryData, getSyncedCollection } from '../../backend/src/models/references';
import { renderCardFiles } from '../support/appDriver';
import { grantPro, setUsedTagCount } from '../support/backend';
import { expect, test } from '../support/browserTest';

const listTagStatuses = async (userId) =>
  (await getQueryData(getSyncedCollection(userId, 'memes'))).map((meme) => meme.tagStatus);

async function signInWithUsedCount(app, used) {
  const userId = await app.signIn();
  await setUsedTagCount(userId, used);
  await app.openTab('Settings');
  await expect(app.page.getByText(`Auto-tags left: ${50 - used} of 50, refills on the 1st`)).toBeVisible();
  await app.openTab('Library');
  return userId;
}

test('acceptance 8: with 50 of 50 used, an import is skipped and the Upgrade banner shows', async ({
  app,
  page,
}) => {
  const userId = await signInWithUsedCount(app, 50);

  await app.addCards(['One more than fifty']);

  expect(await listTagStatuses(userId)).toEqual(['skipped_quota']);
  await expect(page.getByText('Out of auto-tags until the 1st')).toBeVisible();
  await expect(app.getButton('Upgrade')).toBeVisible();
});

test('acceptance 9: on the 1st, "Tag skipped" tags the memes and the counter shows the use', async ({
  app,
  page,
}) => {
  const userId = await signInWithUsedCount(app, 50);
  await app.addFiles(await renderCardFiles(['Monday again', 'My cat ignores me']));
  await app.getButton('Save 2 memes').click();
  await expect(app.memeTiles).toHaveCount(2);
  await app.setDevSwitch('Clock', '1st of next month');

  await app.getButton('Tag skipped').click();

  await expect.poll(() => listTagStatuses(userId)).toEqual(['tagged', 'tagged']);
  await app.openTab('Settings');
  await expect(page.getByText('Auto-tags left: 48 of 50, refills on the 1st')).toBeVisible();
});

test('acceptance 10: a Pro user with 200 tags used still gets an import tagged', async ({ app }) => {
  const userId = await app.signIn();
  await grantPro(userId);
  await setUsedTagCount(userId, 200);

  await app.addCards(['Number two hundred and one']);

  expect(await listTagStatuses(userId)).toEqual(['tagged']);
});

test('a batch larger than the remaining quota says so first', async ({ app }) => {
  await signInWithUsedCount(app, 48);

  await app.addFiles(
    await renderCardFiles(['Monday again', 'My cat ignores me', 'Pizza is always the answer']),
  );

  await expect(app.dialog).toContainText('only the newest 2 of these 3 will be tagged');
});
