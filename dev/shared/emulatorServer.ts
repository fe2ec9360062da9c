import { initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import * as firestoreLite from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { Server } from '@/services/platform/server';

import { createFirebaseServer } from '../../frontend/adapters/firebaseServer';
import { getOrigin, HOST, PROJECT_ID, type Ports } from './addresses';

/** The production Firebase adapter, connected to the emulators. */
export function createEmulatorServer(
  ports: Ports,
  createAuth: (app: FirebaseApp) => Auth,
  appName?: string,
): { server: Server; app: FirebaseApp } {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = createAuth(app);
  connectAuthEmulator(auth, getOrigin(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(app), HOST, ports.firestore);
  firestoreLite.connectFirestoreEmulator(firestoreLite.getFirestore(app), HOST, ports.firestore);
  connectFunctionsEmulator(getFunctions(app), HOST, ports.functions);
  return { server: createFirebaseServer(app, auth), app };
}
