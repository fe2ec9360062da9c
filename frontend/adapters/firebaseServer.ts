import type { ApiClient } from '@quipstash/core/api/endpoint';
import { REFUSAL_CODES, RefusalError } from '@quipstash/core/errors';
import { withTimeout } from 'es-toolkit';
import type { FirebaseApp } from 'firebase/app';
import { signInAnonymously, signInWithCustomToken, type Auth } from 'firebase/auth';
import { doc, getFirestore, onSnapshot } from 'firebase/firestore';
import * as firestoreLite from 'firebase/firestore/lite';
import { getFunctions, httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';

import type { Server } from '@/services/platform/server';

const REQUEST_TIMEOUT_MS = 60_000;

const refusalSchema = z.object({
  details: z.object({ code: z.enum(REFUSAL_CODES), message: z.string(), detail: z.string().nullable() }),
});

function createApiClient(functions: Functions): ApiClient {
  return {
    async call(endpoint, input) {
      const callFunction = httpsCallable(functions, endpoint.callable, { timeout: REQUEST_TIMEOUT_MS });
      try {
        const { data } = await callFunction({ endpoint: endpoint.name, input });
        return endpoint.output.parse(data);
      } catch (error) {
        const refusal = refusalSchema.safeParse(error).data?.details;
        throw refusal ? new RefusalError(refusal.code, refusal.message, refusal.detail) : error;
      }
    },
  };
}

/** The lite SDK sends plain requests. The full SDK would keep failed writes and resend them by itself. */
function createDocumentClient(firestore: firestoreLite.Firestore): Server['documents'] {
  const getReference = (path: string) => firestoreLite.doc(firestore, path);
  return {
    async listDocuments(path) {
      const { docs } = await withTimeout(
        () => firestoreLite.getDocs(firestoreLite.collection(firestore, path)),
        REQUEST_TIMEOUT_MS,
      );
      return docs.map((snapshot) => snapshot.data());
    },
    setDocument: (path, data) =>
      withTimeout(() => firestoreLite.setDoc(getReference(path), data), REQUEST_TIMEOUT_MS),
    deleteDocument: (path) =>
      withTimeout(() => firestoreLite.deleteDoc(getReference(path)), REQUEST_TIMEOUT_MS),
  };
}

export function createFirebaseServer(app: FirebaseApp, auth: Auth): Server {
  return {
    auth: {
      async restoreUserId() {
        await auth.authStateReady();
        return auth.currentUser?.uid ?? null;
      },
      signInWithToken: async (customToken) => (await signInWithCustomToken(auth, customToken)).user.uid,
      signInAnonymously: async () => (await signInAnonymously(auth)).user.uid,
      signOut: () => auth.signOut(),
    },
    api: createApiClient(getFunctions(app)),
    fetchMedia: (url, init) => fetch(url, init),
    // A listener error means that the rules no longer allow the read; the next API call reports why.
    watchAccount: (userId, listener) =>
      onSnapshot(doc(getFirestore(app), 'users', userId), listener, listener),
    documents: createDocumentClient(firestoreLite.getFirestore(app)),
  };
}
