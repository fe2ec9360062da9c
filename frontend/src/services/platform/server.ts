import type { ApiClient } from '@quipstash/core/api/endpoint';

export interface AuthClient {
  /** Reads the stored session; works offline. */
  restoreUserId(): Promise<string | null>;
  /** Resolves to the user id. */
  signInWithToken(customToken: string): Promise<string>;
  /** Resolves to the user id. */
  signInAnonymously(): Promise<string>;
  signOut(): Promise<void>;
}

export interface Server {
  auth: AuthClient;
  api: ApiClient;
  /** Requests a signed media URL. */
  fetchMedia(url: string, init: RequestInit): Promise<Response>;
  /** Calls `listener` whenever the account may have changed. Returns the unsubscribe function. */
  watchAccount(userId: string, listener: () => void): () => void;
  /** The signed-in user's own Firestore documents, under the security rules. */
  documents: {
    listDocuments(collectionPath: string): Promise<unknown[]>;
    setDocument(path: string, data: object): Promise<void>;
    deleteDocument(path: string): Promise<void>;
  };
}
