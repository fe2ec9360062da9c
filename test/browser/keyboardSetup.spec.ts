import { expect, test } from '../support/browserTest';

function getStatusRow(page, label) {
  return page.getByRole('status').filter({ has: page.getByText(label, { exact: true }) });
}

async function openSetup(app) {
  await app.openTab('Settings');
  await app.getButton(/^Keyboard, /).click();
}

test.beforeEach(({ app }) => app.signIn());

test('the status turns on after the keyboard is enabled in Settings', async ({ app, page }) => {
  await app.getButton('Set up the keyboard').click();
  await expect(getStatusRow(page, 'Keyboard')).toHaveText(/Off$/);
  await expect(app.getButton('Choose keyboard')).toBeDisabled();

  await app.getButton('Open Settings').click();

  await expect(getStatusRow(page, 'Keyboard')).toHaveText(/On$/);
  await expect(app.getButton('Choose keyboard')).toBeEnabled();
});

test('the Settings row follows the keyboard’s status', async ({ app }) => {
  await app.openTab('Settings');

  for (const status of ['On', 'Unknown', 'Off']) {
    await app.setDevSwitch('Keyboard status', status);
    await expect(app.getButton(`Keyboard, ${status}`)).toBeVisible();
  }
});

test('an iPhone shows Full Access as unknown until the keyboard reports it', async ({ app, page }) => {
  await app.setDevSwitch('Keyboard setup steps', 'iPhone');
  await app.setDevSwitch('Keyboard status', 'On');
  await openSetup(app);
  await expect(getStatusRow(page, 'Full Access')).toHaveText(/Unknown$/);

  await app.openDevDrawer();
  await app.getButton('Report Full Access').click();
  await app.closeDevDrawer();

  await expect(getStatusRow(page, 'Full Access')).toHaveText(/On$/);
});

test('the library status counts the memes that the keyboard holds', async ({ app, page }) => {
  await app.addCards(['Monday again', 'Send help']);

  await openSetup(app);

  await expect(getStatusRow(page, 'Library')).toHaveText(/2 memes, ready to send offline.*Synced$/);
});

test('an unknown status blocks no step', async ({ app, page }) => {
  await app.setDevSwitch('Keyboard status', 'Unknown');

  await openSetup(app);

  await expect(app.getButton('Choose keyboard')).toBeEnabled();
  await expect(page.getByRole('textbox', { name: 'Try it here' })).toBeEditable();
});
