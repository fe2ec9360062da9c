import { range } from 'es-toolkit';
import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';

/** Some keychains refuse values above 2 KB, and a Firebase session is larger. */
const CHUNK_LENGTH = 1800;
// The background task reads the session while the phone is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Writes alternate between two slots and update the manifest last, so an interrupted write keeps the old value. */
const manifestSchema = z.object({ slot: z.enum(['a', 'b']), chunkCount: z.int() });
type Manifest = z.infer<typeof manifestSchema>;

/** SecureStore allows only letters, digits, ".", "-" and "_" in keys. */
function encodeKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

function getChunkKeys(key: string, manifest: Manifest | null): string[] {
  return manifest
    ? range(manifest.chunkCount).map((index) => `${encodeKey(key)}.${manifest.slot}${index}`)
    : [];
}

async function readManifest(key: string): Promise<Manifest | null> {
  const json = await SecureStore.getItemAsync(encodeKey(key), OPTIONS);
  return json === null ? null : manifestSchema.parse(JSON.parse(json));
}

async function deleteChunks(key: string, manifest: Manifest | null): Promise<void> {
  await Promise.all(
    getChunkKeys(key, manifest).map((chunkKey) => SecureStore.deleteItemAsync(chunkKey, OPTIONS)),
  );
}

/** The storage behind Firebase Auth's React Native persistence. */
export const secureSessionStorage = {
  async getItem(key: string): Promise<string | null> {
    const manifest = await readManifest(key);
    if (!manifest) return null;
    const chunks = await Promise.all(
      getChunkKeys(key, manifest).map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
    );
    return chunks.join('');
  },

  async setItem(key: string, value: string): Promise<void> {
    const previous = await readManifest(key);
    const manifest: Manifest = {
      slot: previous?.slot === 'a' ? 'b' : 'a',
      chunkCount: Math.ceil(value.length / CHUNK_LENGTH),
    };
    for (const [index, chunkKey] of getChunkKeys(key, manifest).entries()) {
      await SecureStore.setItemAsync(
        chunkKey,
        value.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
        OPTIONS,
      );
    }
    await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(manifest), OPTIONS);
    await deleteChunks(key, previous);
  },

  async removeItem(key: string): Promise<void> {
    const manifest = await readManifest(key);
    await SecureStore.deleteItemAsync(encodeKey(key), OPTIONS);
    await deleteChunks(key, manifest);
  },
};
