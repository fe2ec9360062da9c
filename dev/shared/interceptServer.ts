import { FirebaseError } from 'firebase/app';

import type { Server } from '@/services/platform/server';

/** `name` is an endpoint's name, `media.GET`, `media.PUT`, `documents` or `auth`. */
export type Interceptor = <T>(name: string, sendRequest: () => Promise<T>) => Promise<T>;

export function createNetworkError(name: string): Error {
  return new FirebaseError('unavailable', `Request ${name} failed: the simulated network is down`);
}

/** Passes every request of `server` through `intercept`, which can drop, delay or repeat it. */
export function interceptServer(server: Server, intercept: Interceptor): Server {
  const { api, auth, documents } = server;
  return {
    ...server,
    auth: { ...auth, signInAnonymously: () => intercept('auth', auth.signInAnonymously) },
    api: { call: (endpoint, input) => intercept(endpoint.name, () => api.call(endpoint, input)) },
    fetchMedia: (url, init) => intercept(`media.${init.method ?? 'GET'}`, () => server.fetchMedia(url, init)),
    documents: {
      listDocuments: (path) => intercept('documents', () => documents.listDocuments(path)),
      setDocument: (path, data) => intercept('documents', () => documents.setDocument(path, data)),
      deleteDocument: (path) => intercept('documents', () => documents.deleteDocument(path)),
    },
  };
}
