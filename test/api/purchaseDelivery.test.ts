import { verifyPurchaseEndpoint } from '@quipstash/core/api/billing';
import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';

import { purchasePro } from '@/services/billing/purchaseFlow';
import { createPurchaseTask } from '@/services/billing/purchaseTask';

import { findUser } from '../../backend/src/models/users';
import { callDevTools } from '../../dev/shared/devTools';
import { createNetworkError } from '../../dev/shared/interceptServer';
import { createDevice } from '../support/api';
import { getBackendContext } from '../support/backend';
import { ports } from '../support/testSettings';

getBackendContext();

/** A store with one paid transaction of `buyer`. `plansAtFinish` holds the buyer's plan at each call to finish it. */
async function createPaidStore(buyer) {
  const { id, billingAccountId } = await findUser(buyer.library.userId);
  const plansAtFinish = [];
  const transaction = {
    id: 'transaction-1',
    purchaseToken: await callDevTools(ports, 'createFakePurchase', billingAccountId, 'renewing'),
    finishTransaction: async () => plansAtFinish.push((await findUser(id)).plan),
  };
  const billing = {
    platform: 'ios',
    purchase: async () => ({ status: 'active', transactions: [transaction] }),
    listTransactions: async () => [transaction],
    subscribe: () => noop,
  };
  return { billing, transaction, plansAtFinish };
}

const runPurchase = (device, billing) => purchasePro({ ...device.platform, billing }, device.library.sync);

test('a transaction is finished only after the server has granted Pro', async () => {
  const device = await createDevice();
  const { billing, plansAtFinish } = await createPaidStore(device);

  expect(await runPurchase(device, billing)).toBe('active');
  expect(plansAtFinish).toEqual(['pro']);
});

test('a transaction stays unfinished when the server is unreachable after payment', async () => {
  const device = await createDevice();
  const { billing, plansAtFinish } = await createPaidStore(device);
  device.intercept = (name, sendRequest) =>
    name === verifyPurchaseEndpoint.name ? Promise.reject(createNetworkError(name)) : sendRequest();

  expect(await runPurchase(device, billing)).toBe('unconfirmed');
  expect(plansAtFinish).toEqual([]);
});

test('a failure to finish does not hide a successful purchase', async () => {
  const device = await createDevice();
  const { billing, transaction } = await createPaidStore(device);
  transaction.finishTransaction = () => Promise.reject(new Error('Simulated store failure'));

  expect(await runPurchase(device, billing)).toBe('active');
});

test('a purchase that completed offline is delivered on reconnection', async () => {
  const device = await createDevice();
  const { billing, plansAtFinish } = await createPaidStore(device);
  device.setNetworkState({ isOnline: false });
  await expect(createPurchaseTask(device.library, billing).runNow()).rejects.toThrow('network is down');

  device.setNetworkState({ isOnline: true });

  await expect.poll(() => plansAtFinish).toEqual(['pro']);
});

test("another account's transaction stays unfinished for its buyer", async () => {
  const [buyer, otherUser] = await Promise.all([createDevice(), createDevice()]);
  const { billing, plansAtFinish } = await createPaidStore(buyer);

  await createPurchaseTask(otherUser.library, billing).runNow();

  expect(plansAtFinish).toEqual([]);
});

test('a delivered transaction is not sent again at each foreground', async () => {
  const device = await createDevice();
  const { billing, plansAtFinish } = await createPaidStore(device);
  const task = createPurchaseTask(device.library, billing);

  await task.runNow();
  await task.runNow();

  expect(plansAtFinish).toHaveLength(1);
});
