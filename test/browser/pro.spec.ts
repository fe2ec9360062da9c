import { verifyPurchaseEndpoint } from '@quipstash/core/api/billing';

import { callDevTools } from '../../dev/shared/devTools';
import { createAddress } from '../support/backend';
import { expect, test } from '../support/browserTest';
import { ports } from '../support/testSettings';

const PURCHASE_STORAGE_KEY = 'dev.purchaseToken';

const getProHeading = (page) => page.getByRole('heading', { name: 'You have Pro' });

async function openUpgrade(app) {
  await app.openTab('Settings');
  await app.getButton('Upgrade').click();
}

async function subscribeWithOutcome(app, outcomeLabel) {
  await app.setDevSwitch('Purchase outcome', outcomeLabel);
  await openUpgrade(app);
  await app.getButton('Subscribe').click();
}

/** Ends on the Settings tab. */
async function buyPro(app) {
  await subscribeWithOutcome(app, 'Success');
  await app.getButton('Done').click();
}

test('the Upgrade screen shows the benefit, the price and the renewal terms', async ({ app, page }) => {
  await app.signIn();

  await openUpgrade(app);

  await expect(page.getByText('Unlimited auto-tagging')).toBeVisible();
  await expect(page.getByText('Renews automatically at $2.99 every month until you cancel')).toBeVisible();
  await expect(app.getScreen().getByRole('link')).toHaveText(['Terms of Use', 'Privacy Policy']);
});

test('a purchase shows success and changes the plan in Settings', async ({ app, page }) => {
  await app.signIn();

  await subscribeWithOutcome(app, 'Success');

  await expect(getProHeading(page)).toBeVisible();
  await app.getButton('Done').click();
  await expect(page.getByRole('group', { name: 'Plan' })).toContainText('Unlimited auto-tags');
});

test('a cancelled purchase returns to the Upgrade screen with no change', async ({ app, page }) => {
  await app.signIn();

  await subscribeWithOutcome(app, 'Cancelled');

  await expect(app.getButton('Subscribe')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  await app.getButton('Back').click();
  await expect(page.getByRole('group', { name: 'Plan' })).toContainText('Free');
});

test('a store error shows on the Upgrade screen', async ({ app, page }) => {
  await app.signIn();

  await subscribeWithOutcome(app, 'Error');

  await expect(page.getByRole('alert')).toHaveText('The test store declined the payment.');
});

test('without a price, Subscribe is disabled until a retry gets one', async ({ app }) => {
  await app.signIn();
  await app.setDevSwitch('Purchase outcome', 'Not on sale');
  await openUpgrade(app);
  await expect(app.getButton('Subscribe')).toBeDisabled();

  await app.setDevSwitch('Purchase outcome', 'Success');
  await app.getButton('Try again').click();

  await expect(app.getButton('Subscribe')).toBeEnabled();
});

test('a pending payment turns into Pro when it is approved', async ({ app, page }) => {
  await app.signIn();
  await subscribeWithOutcome(app, 'Pending');
  await expect(page.getByText('waiting for approval')).toBeVisible();

  await app.openDevDrawer();
  await app.getButton('Approve payment').click();
  await app.closeDevDrawer();

  await expect(getProHeading(page)).toBeVisible();
});

test('a payment approved while the app is closed is delivered at the next start', async ({ app, page }) => {
  await app.signIn();
  await subscribeWithOutcome(app, 'Pending');
  await expect(page.getByText('waiting for approval')).toBeVisible();
  const purchaseToken = await page.evaluate((key) => JSON.parse(localStorage[key]), PURCHASE_STORAGE_KEY);
  await page.goto('about:blank');

  await callDevTools(ports, 'setFakePurchaseState', purchaseToken, 'renewing');
  await page.goto('/settings');

  await expect(page.getByRole('group', { name: 'Plan' })).toContainText('Unlimited auto-tags');
});

test('a purchase survives a connection loss right after payment', async ({ app, page }) => {
  await app.signIn();
  await page.route('**/api', (route) =>
    route.request().postData()?.includes(verifyPurchaseEndpoint.name) ? route.abort() : route.fallback(),
  );
  await subscribeWithOutcome(app, 'Success');
  await expect(page.getByText('Your purchase is safe')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });

  await expect(getProHeading(page)).toBeVisible();
});

test('Restore says so when there is no subscription', async ({ app, page }) => {
  await app.signIn();
  await openUpgrade(app);

  await app.getButton('Restore purchase').click();

  await expect(page.getByText('No active subscription was found')).toBeVisible();
});

test('Restore finds a subscription that was bought outside the app', async ({ app, page }) => {
  await app.signIn();
  await app.openDevDrawer();
  await app.getButton('Subscribe outside the app').click();
  await expect(page.getByText('Restore purchase will find it')).toBeVisible();
  await app.closeDevDrawer();
  await openUpgrade(app);

  await app.getButton('Restore purchase').click();

  await expect(getProHeading(page)).toBeVisible();
});

test("Restore refuses another account's subscription", async ({ app, page }) => {
  await app.signIn();
  await buyPro(app);
  await app.getButton('Sign out').click();
  await app.getButton(/^Sign out/, app.dialog).click();
  await app.submitAddressAndCode(createAddress());
  await openUpgrade(app);

  await app.getButton('Restore purchase').click();

  await expect(page.getByRole('alert')).toContainText('belongs to another Quipstash account');
});

test('Pro follows a device account into the account of the email that it adds', async ({ app, page }) => {
  const address = createAddress();
  await callDevTools(ports, 'createLoginToken', address);
  await app.signInAsDevice();
  await subscribeWithOutcome(app, 'Success');

  await app.getButton('Add an email').click();
  await app.submitAddressAndCode(address);

  await app.openTab('Settings');
  await expect(page.getByRole('group', { name: 'Account' })).toContainText(address);
  await expect(page.getByRole('group', { name: 'Plan' })).toContainText('Unlimited auto-tags');
});
