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
