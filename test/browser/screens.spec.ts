import { addDemoContent } from '../../dev/node/demo/seedDemoLibrary';
import { HeadlessDevice } from '../../dev/node/headlessDevice';
import { renderCardFiles } from '../support/appDriver';
import { createAddress, setUsedTagCount } from '../support/backend';
import { expect, test } from '../support/browserTest';
import { MakerDriver } from '../support/makerDriver';
import { auditScreen } from '../support/screenAudit';
import { loadBuiltInTemplates } from '../support/templates';
import { ports } from '../support/testSettings';

const FILLED_ADDRESS = `a.rather.long.name.${createAddress()}`;
const LONG_NAME = 'Screenshots from the family group chat!!';

let consoleProblems;

test.beforeAll(async () => {
  test.setTimeout(600_000);
  await loadBuiltInTemplates();
  const device = new HeadlessDevice(ports);
  await device.signIn(FILLED_ADDRESS);
  await addDemoContent(device);
  await device.dispose();
});

test.beforeEach(({ page }) => {
  test.slow();
  consoleProblems = [];
  page.on('console', (message) => {
    // Chromium's software renderer warns whenever a screenshot reads a WebGL canvas.
    const isRendererNotice = message.text().includes('GL Driver Message');
    if (['error', 'warning'].includes(message.type()) && !isRendererNotice)
      consoleProblems.push(message.text());
  });
});

test.afterEach(() => expect(consoleProblems).toEqual([]));

test('the sign-in screens are accessible', async ({ app, page }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email or phone number' }).waitFor();
  await auditScreen(page, 'sign-in');

  await page.getByRole('textbox').fill(FILLED_ADDRESS);
  await app.getButton('Send me a code').click();
  await app.getButton('Sign in').click();
  await auditScreen(page, 'sign-in-code');
});

test('the empty screens are accessible', async ({ app, page }) => {
  await app.signInAsDevice();
  await auditScreen(page, 'library-empty');
  await app.openTab('Collections');
  await auditScreen(page, 'collections-empty');
  await app.openTab('Settings');
  await app.getButton('Add an email').click();
  await auditScreen(page, 'add-email');
});

test('the saving screens are accessible', async ({ app, page }) => {
  await setUsedTagCount(await app.signIn(), 50);
  await app.setDevSwitch('Gallery permission', 'Denied');
  await app.getButton('Gallery').click();
  await auditScreen(page, 'gallery-denied');
  await app.getButton('Close').click();

  await app.getButton('Add memes').click();
  await auditScreen(page, 'add-sheet');
  await app.getButton('Paste link', app.dialog).click();
  await app.submitSheet('not a link');
  await auditScreen(page, 'paste-link');
  await app.getButton('Close').click();

  const brokenFile = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') };
  await app.addFiles([brokenFile, ...(await renderCardFiles(['Saved twice', 'Saved twice']))]);
  await auditScreen(page, 'over-quota');
  await app.getButton('Save 3 memes').click();
  await app.getButton('Compare').click();
  await expect(app.memeTiles).toHaveCount(2);
  await auditScreen(page, 'duplicate');
  await app.getButton('Close').click();

  await app.setDevSwitch('Network', 'Offline');
  await app.addFiles(await renderCardFiles(['Saved on a plane']));
  await auditScreen(page, 'library-pending');
});

test('the library screens are accessible', async ({ app, page }) => {
  await app.signIn(FILLED_ADDRESS);
  await auditScreen(page, 'library');
  await app.getButton('Filter by type').click();
  await app.searchLibrary('xylophonist');
  await auditScreen(page, 'no-results');

  await app.searchLibrary('smug');
  await app.memeTiles.first().click();
  await auditScreen(page, 'meme');
  await app.getButton('Edit title').click();
  await app.submitSheet(LONG_NAME);
  await app.getButton('Add tag').click();
  await app.submitSheet(LONG_NAME);
  await app.getButton('New collection').click();
  await app.submitSheet(LONG_NAME);
  await auditScreen(page, 'meme-long-names');

  await app.getButton('Back').click();
  await app.openTab('Collections');
  await auditScreen(page, 'collections');
  await app.getButton(/^Work, /).click();
  await app.memeTiles.first().click({ delay: 900 });
  await auditScreen(page, 'collection-selecting');
});

test('the maker screens are accessible', async ({ app, page }) => {
  const maker = new MakerDriver(app);
  await app.signIn(FILLED_ADDRESS);
  await app.openTab('Maker');
  await auditScreen(page, 'maker');

  await page.getByRole('searchbox').fill('facepalm');
  await maker.openTemplate('Facepalm');
  await maker.typeCaption(1, 'THIS MEETING');
  await maker.typeCaption(2, 'WAS AN EMAIL');
  await auditScreen(page, 'editor');
  await app.getButton('Back').click();
  await page.getByRole('searchbox').fill('');
  await auditScreen(page, 'maker-drafts');
});

test('the settings screens are accessible', async ({ app, page }) => {
  await app.signIn(FILLED_ADDRESS);
  await app.openTab('Settings');
  await auditScreen(page, 'settings');

  await app.getButton('Upgrade').click();
  await auditScreen(page, 'upgrade');
  await app.getButton('Back').click();
  await app.getButton(/^Keyboard/).click();
  await auditScreen(page, 'keyboard-setup');
  await app.getButton('Back').click();
  await app.getButton(/^Browser extension/).click();
  await app.getButton('Get a code').click();
  await auditScreen(page, 'browser-extension');
  await app.getButton('Back').click();
  await app.getButton('Delete account').click();
  await auditScreen(page, 'delete-account');
});
