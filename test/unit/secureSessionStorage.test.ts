import { beforeEach, expect, test, vi } from 'vitest';

import { secureSessionStorage } from '../../frontend/adapters/secureSessionStorage';

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';

const keychain = vi.hoisted(() => ({ items: new Map(), remainingWriteCount: Infinity }));

// Enforces the documented limits of expo-secure-store.
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => keychain.items.get(key) ?? null,
  deleteItemAsync: async (key) => keychain.items.delete(key),
  async setItemAsync(key, value) {
    if (!/^[\w.-]+$/.test(key) || value.length > 2048) throw new Error(`Invalid key or value for key ${key}`);
    if (keychain.remainingWriteCount-- === 0) throw new Error('Simulated kill');
    keychain.items.set(key, value);
  },
}));

beforeEach(() => {
  keychain.items.clear();
  keychain.remainingWriteCount = Infinity;
});

test('a session larger than one keychain item is read back whole', async () => {
  const session = '0123456789'.repeat(500);

  await secureSessionStorage.setItem(FIREBASE_KEY, session);

  expect(await secureSessionStorage.getItem(FIREBASE_KEY)).toBe(session);
});

test('an interrupted write keeps the previous session', async () => {
  await secureSessionStorage.setItem(FIREBASE_KEY, 'a'.repeat(5000));
  keychain.remainingWriteCount = 2;

  await expect(secureSessionStorage.setItem(FIREBASE_KEY, 'b'.repeat(5000))).rejects.toThrow(
    'Simulated kill',
  );

  expect(await secureSessionStorage.getItem(FIREBASE_KEY)).toBe('a'.repeat(5000));
});

test('removing a session leaves no keychain item', async () => {
  await secureSessionStorage.setItem(FIREBASE_KEY, 'a'.repeat(5000));
  await secureSessionStorage.setItem(FIREBASE_KEY, 'b');

  await secureSessionStorage.removeItem(FIREBASE_KEY);

  expect(keychain.items.size).toBe(0);
});
