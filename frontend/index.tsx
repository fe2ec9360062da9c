import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';

import { QuipstashApp } from '@/QuipstashApp';
import { createSession } from '@/services/session/session';

import { registerBackgroundRefresh } from './adapters/backgroundRefresh';
import { initializeDeviceAuth } from './adapters/deviceAuth';
import { createDevicePlatform } from './adapters/devicePlatform';
import { readFirebaseConfig } from './adapters/firebaseConfig';
import { createFirebaseServer } from './adapters/firebaseServer';

const app = initializeApp(readFirebaseConfig());
const server = createFirebaseServer(app, initializeDeviceAuth(app));
const platform = createDevicePlatform(server);
const session = createSession(platform);

registerBackgroundRefresh(session);
registerRootComponent(() => <QuipstashApp platform={platform} session={session} />);
