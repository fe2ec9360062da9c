import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { systemClock } from '@quipstash/core/clock';
import type { Meme } from '@quipstash/core/models/meme';
import { delay } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { createNanoEvents } from 'nanoevents';

import { getJsonRows } from '@/services/database/database';
import { listImportJobs } from '@/services/database/entityRows';
import { countMemesWithStatus, MEME_JSON_COLUMN } from '@/services/database/memeReads';
import { listSaves } from '@/services/database/saveRows';
import { getOutboxPath } from '@/services/outbox/outboxFiles';
import { listPendingSaves } from '@/services/outbox/pendingSaves';
import { queueFileSave, type SaveRequest } from '@/services/outbox/saves';
import type { PickedFile } from '@/services/platform/mediaPicker';
import type { NetworkState } from '@/services/platform/networkMonitor';
import type { HeadlessPlatform } from '@/services/platform/platform';
import type { Library } from '@/services/session/library';
import { createSession, type Session } from '@/services/session/session';

import type { Ports } from '../shared/addresses';
import { callDevTools } from '../shared/devTools';
import { createEmulatorServer } from '../shared/emulatorServer';
import { fakeKeyboardBridge } from '../shared/fakeKeyboardBridge';
import { createNetworkError, interceptServer, type Interceptor } from '../shared/interceptServer';
import { createNodeFileStore } from './nodeFileStore';
import { createNodeSqlDriver } from './nodeSqlDriver';

const POLL_INTERVAL_MS = 100;

// Every task of a library listens to its close signal, which exceeds Node's default of 10 listeners.
setMaxListeners(30);

export async function toPickedFile(path: string): Promise<PickedFile> {
  return { uri: path, name: basename(path), sizeBytes: (await stat(path)).size, durationMs: null };
}

/** The app's own services without screens, in Node. The demo seed, API tests, eval and benchmarks drive it. */
export class HeadlessDevice {
  readonly directory = mkdtempSync(join(tmpdir(), 'quipstash-device-'));
  readonly platform: HeadlessPlatform;
  readonly loggedErrors: unknown[] = [];
  session: Session;
  /** Replace to drop, delay, repeat or count requests. */
  intercept: Interceptor = (_name, sendRequest) => sendRequest();

  private readonly firebaseApp;
  private readonly networkEvents = createNanoEvents<{ change(): void }>();
  private networkState: NetworkState = { isOnline: true, isUnmetered: true };

  constructor(private readonly ports: Ports) {
    const { server, app } = createEmulatorServer(ports, getAuth, randomUUID());
    this.firebaseApp = app;
    this.platform = {
      server: interceptServer(server, (name, sendRequest) =>
        this.networkState.isOnline
          ? this.intercept(name, sendRequest)
          : Promise.reject(createNetworkError(name)),
      ),
      clock: systemClock,
      sql: createNodeSqlDriver(join(this.directory, 'library.db')),
      files: createNodeFileStore(this.directory),
      network: {
        getState: () => this.networkState,
        subscribe: (listener) => this.networkEvents.on('change', listener),
      },
      keyboardBridge: fakeKeyboardBridge,
      createUuid: randomUUID,
      logError: (error) => this.loggedErrors.push(error),
    };
    this.session = createSession(this.platform);
  }

  get library(): Library {
    const state = this.session.getState();
    if (state.status === 'failed') throw state.error;
    if (state.status !== 'signedIn')
      throw new Error(`Expected session status signedIn, but it is ${state.status}`);
    return state.library;
  }

  /** Signs in without a code and waits for the first sync. */
  async signIn(address: string): Promise<void> {
    await this.platform.server.auth.signInWithToken(
      await callDevTools(this.ports, 'createLoginToken', address),
    );
    await this.session.restoreSession();
    await this.library.sync.runNow();
  }

  async getIdToken(): Promise<string | undefined> {
    return getAuth(this.firebaseApp).currentUser?.getIdToken();
  }

  setNetworkState(change: Partial<NetworkState>): void {
    this.networkState = { ...this.networkState, ...change };
    this.networkEvents.emit('change');
  }

  /** Queues `bytes` in the outbox and returns the id of the save, which is also its meme's. */
  async saveBytes(bytes: Uint8Array, request: Partial<SaveRequest> = {}): Promise<string> {
    const id = randomUUID();
    const localPath = getOutboxPath(id);
    await this.platform.files.writeFile(localPath, bytes);
    await queueFileSave(this.library, {
      request: { id, origin: 'file', createdAt: Date.now(), ...request },
      localPath,
    });
    return id;
  }

  /** Newest first. */
  listMemes(): Promise<Meme[]> {
    return getJsonRows(
      this.library.database,
      `SELECT ${MEME_JSON_COLUMN} FROM memes WHERE NOT is_deleted ORDER BY document_number DESC`,
    );
  }

  listPendingSaves() {
    return listPendingSaves(this.library.database, this.library.uploader);
  }

  /** Waits until edits are pushed, every save has finished or failed, and no meme is being tagged. */
  async waitUntilSettled(timeoutMs = 120_000): Promise<void> {
    const deadline = Date.now() + timeoutMs;
    await this.library.sync.runNow();
    while (!(await this.isSettled())) {
      if (Date.now() > deadline)
        throw new Error(`The device did not settle within ${timeoutMs} ms`, {
          cause: this.loggedErrors.at(-1),
        });
      await delay(POLL_INTERVAL_MS);
    }
  }

  /** Simulates a killed app: running tasks stop, and only stored data survives. */
  async quit(): Promise<void> {
    if (this.session.getState().status !== 'signedIn') return;
    this.library.stopTasks();
    await this.library.database.close();
    this.session = createSession(this.platform);
  }

  async restart(): Promise<void> {
    await this.quit();
    await this.session.restoreSession();
  }

  async dispose(): Promise<void> {
    await this.quit();
    await deleteApp(this.firebaseApp);
    await rm(this.directory, { recursive: true, force: true, maxRetries: 5 });
  }

  private async isSettled(): Promise<boolean> {
    const { database } = this.library;
    const [saves, jobs] = await Promise.all([listSaves(database), listImportJobs(database)]);
    const failedJobIds = new Set(jobs.filter((job) => job.status === 'failed').map((job) => job.id));
    const areSavesFinished = saves.every(
      (save) => save.status === 'refused' || failedJobIds.has(save.request.id),
    );
    const areJobsFinished = jobs.every((job) => job.status === 'failed' || job.status === 'uploading');
    return areSavesFinished && areJobsFinished && (await countMemesWithStatus(database, 'tagging')) === 0;
  }
}
