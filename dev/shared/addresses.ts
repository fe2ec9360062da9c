export const PROJECT_ID = 'demo-quipstash';
export const HOST = '127.0.0.1';
export const DEMO_ADDRESS = 'demo@example.com';

/** Every port derives from the app's, so the app finds the emulators from its own address. */
export function getPorts(appPort: number) {
  return {
    app: appPort,
    auth: appPort + 1,
    firestore: appPort + 2,
    functions: appPort + 3,
    sampleSite: appPort + 4,
    tasks: appPort + 5,
    eventarc: appPort + 6,
    firestoreWebsocket: appPort + 7,
    hub: appPort + 8,
    logging: appPort + 9,
  };
}
export type Ports = ReturnType<typeof getPorts>;

export function getOrigin(port: number): string {
  return `http://${HOST}:${port}`;
}

export function getFunctionsUrl(ports: Ports): string {
  return `${getOrigin(ports.functions)}/${PROJECT_ID}/us-central1`;
}
