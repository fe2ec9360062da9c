import type { ApiClient } from '@quipstash/core/api/endpoint';
import { REFUSAL_CODES, RefusalError } from '@quipstash/core/errors';
import { withTimeout } from 'es-toolkit';
import { signInAnonymously, signInWithCustomToken, type Auth } from 'firebase/auth';
import {
  collection,
  deleteDoc,
  doc,
  getDocsFromServer,
  onSnapshot,
  setDoc,
  type Firestore,
} from 'firebase/firestore';
import { httpsCallable, type Functions } from 'firebase/functions';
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

export function createFirebaseServer({
  auth,
  firestore,
  functions,
}: {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}): Server {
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
    api: createApiClient(functions),
    fetchMedia: (url, init) => fetch(url, init),
    // A listener error means that the rules no longer allow the read; the next API call reports why.
    watchAccount: (userId, listener) => onSnapshot(doc(firestore, 'users', userId), listener, listener),
    documents: {
      listDocuments: async (path) =>
        (await getDocsFromServer(collection(firestore, path))).docs.map((snapshot) => snapshot.data()),
      // Firestore leaves a write pending for as long as it is offline.
      setDocument: (path, data) => withTimeout(() => setDoc(doc(firestore, path), data), REQUEST_TIMEOUT_MS),
      deleteDocument: (path) => withTimeout(() => deleteDoc(doc(firestore, path)), REQUEST_TIMEOUT_MS),
    },
  };
}
