import { getFirestore, type DocumentData, type DocumentReference } from 'firebase-admin/firestore';

import { getBackendContext } from './backend';

type DocumentsByPath = Record<string, DocumentData>;

async function readTree(reference: DocumentReference): Promise<DocumentsByPath> {
  const data = (await reference.get()).data();
  const documentsByPath = data ? { [reference.path]: data } : {};
  for (const collection of await reference.listCollections()) {
    for (const child of await collection.listDocuments())
      Object.assign(documentsByPath, await readTree(child));
  }
  return documentsByPath;
}

/** The document at `path` and its descendants as JSON, with bytes as `{ "base64": … }`. */
export async function exportDocuments(path: string): Promise<string> {
  getBackendContext();
  const encodeBytes = (_key: string, value: { type?: string; data?: number[] } | null) =>
    value?.type === 'Buffer' ? { base64: Buffer.from(value.data ?? []).toString('base64') } : value;
  return JSON.stringify(await readTree(getFirestore().doc(path)), encodeBytes, 1);
}

export async function importDocuments(json: string): Promise<void> {
  getBackendContext();
  const decodeBytes = (_key: string, value: { base64?: string } | null) =>
    value?.base64 === undefined ? value : Buffer.from(value.base64, 'base64');
  for (const [path, data] of Object.entries(JSON.parse(json, decodeBytes) as DocumentsByPath))
    await getFirestore().doc(path).set(data);
}
