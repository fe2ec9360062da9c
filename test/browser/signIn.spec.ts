import { renderCardFiles } from '../support/appDriver';
import { createAddress, readSignInCode } from '../support/backend';
import { expect, test } from '../support/browserTest';

test('a wrong code shows an inline error, and Retry accepts the right one', async ({ app, page }) => {
  const address = createAddress();
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(` ${address.toUpperCase()} `);
  await app.getButton('Send me a code').click();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  const code = await readSignInCode(address);

  await codeField.fill(code === '111111' ? '222222' : '111111');
  await app.getButton('Sign in').click();
  await expect(page.getByRole('alert')).toHaveText("That code isn't right. Check it and try again.");
  await expect(app.getButton('Retry')).toBeVisible();

  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await codeField.press('Enter');
  await expect(page.getByText('No memes yet')).toBeVisible();
});

test('an unreachable service shows an inline error, and Retry works once it is back', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.setDevSwitch('Network', 'Offline');
  await page.getByRole('textbox', { name: 'Email' }).fill(createAddress());

  await app.getButton('Send me a code').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach Quipstash");

  await app.setDevSwitch('Network', 'Wi-Fi');
  await app.getButton('Retry').click();
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
});

test('the session and the library survive a restart without a connection', async ({ app, page }) => {
  await app.signIn();
  await app.addCards(['Still here after a restart']);
  await app.setDevSwitch('Network', 'Offline');
  await page.route(/identitytoolkit|securetoken|google\.firestore/, (route) => route.abort());

  await page.reload();

  await expect(app.memeTiles.locator('img')).toHaveJSProperty('complete', true);
});

test('Sign out warns that a library without an email would be lost', async ({ app }) => {
  await app.signInAsDevice();
  await app.openTab('Settings');

  await app.getButton('Sign out').click();

  await expect(app.dialog).toContainText('This library has no email');
});

test('Sign out warns of unsent saves', async ({ app }) => {
  await app.signIn();
  await app.setDevSwitch('Network', 'Offline');
  await app.addFiles(await renderCardFiles(['Never uploaded']));
  await expect(app.pendingTiles).toHaveCount(1);
  await app.openTab('Settings');

  await app.getButton('Sign out').click();

  await expect(app.dialog).toContainText("1 save or edit hasn't reached your library");
});

test('the next user sees nothing of the user who signed out', async ({ app, page }) => {
  await app.signIn();
  await app.addCards(['For my eyes only']);
  await app.openTab('Settings');
  await app.getButton('Sign out').click();
  await app.getButton('Sign out', app.dialog).click();

  await app.submitAddressAndCode(createAddress());

  await expect(page.getByText('No memes yet')).toBeVisible();
});
