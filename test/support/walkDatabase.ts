import { getFirestore, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

import { getBackendContext } from './backend';

async function findPathsUnder(parent: Firestore | DocumentReference, needles: string[]): Promise<string[]> {
  const paths: string[] = [];
  for (const collection of await parent.listCollections()) {
    // Chunks hold only bytes, so their paths identify their owner.
    const { docs } = await (collection.id === 'chunks' ? collection.select() : collection).get();
    const matches = docs.filter((snapshot) =>
      needles.some((needle) => (snapshot.ref.path + JSON.stringify(snapshot.data())).includes(needle)),
    );
    paths.push(...matches.map((snapshot) => snapshot.ref.path));
    // Unlike a query, listDocuments includes deleted documents that still have subcollections.
    const references = collection.id === 'chunks' ? [] : await collection.listDocuments();
    paths.push(
      ...(await Promise.all(references.map((reference) => findPathsUnder(reference, needles)))).flat(),
    );
  }
  return paths;
}

/** Walks the whole database and returns the documents whose path or data contains one of `needles`. */
export function findDocumentPaths(needles: string[]): Promise<string[]> {
  getBackendContext();
  return findPathsUnder(getFirestore(), needles);
}
