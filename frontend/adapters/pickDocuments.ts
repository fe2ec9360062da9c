import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/services/platform/mediaPicker';

/** Offers every file, because a file's type is decided from its bytes and not from its name. */
export async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true, base64: false });
  return (assets ?? []).map(({ uri, name, size }) => ({
    uri,
    name,
    sizeBytes: size ?? null,
    durationMs: null,
  }));
}
