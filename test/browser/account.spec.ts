import { findUser } from '../../backend/src/models/users';
import { createAddress } from '../support/backend';
import { expect, test } from '../support/browserTest';

test('a device account adds an email and keeps its library', async ({ app, page }) => {
  const address = createAddress();
  await app.signInAsDevice();
  await app.addCards(['Saved without an email']);
  await app.openTab('Settings');

  await app.getButton('Add an email').click();
  await app.submitAddressAndCode(address);

  await expect(page.getByRole('group', { name: 'Account' })).toContainText(address);
  await app.openTab('Library');
  await expect(app.memeTiles).toHaveCount(1);
});

test('adding an email that has an account moves the library into it', async ({ app, page }) => {
  const address = createAddress();
  await app.signIn(address);
  await app.addCards(['Saved with my email']);
  await app.openTab('Settings');
  await app.getButton('Sign out').click();
  await app.getButton('Sign out', app.dialog).click();
  await app.getButton('Continue with this device').click();
  await app.addCards(['Another one from this device only']);
  await app.openTab('Settings');

  await app.getButton('Add an email').click();
  await app.submitAddressAndCode(address);

  await expect(page.getByRole('textbox', { name: 'Code' })).toBeHidden();
  await app.openTab('Library');
  await expect(app.memeTiles).toHaveCount(2);
});

test('Delete account mentions the store subscription, then purges and signs out', async ({ app }) => {
  const userId = await app.signIn();
  await app.openTab('Settings');

  await app.getButton('Delete account').click();
  await expect(app.dialog).toContainText('cancel the subscription in the App Store or Google Play');
  await app.getButton('Delete everything').click();

  await expect(app.getButton('Send me a code')).toBeVisible();
  await expect.poll(() => findUser(userId)).toBeUndefined();
});
