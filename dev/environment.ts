export const PROJECT_ID = 'demo-eixo';

export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-key', appId: 'demo-app' };

export const LOOPBACK_HOST = '127.0.0.1';

export const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4501,
  eventarc: 9297,
  tasks: 9498,
  smtp: 1025,
  inbox: 1086,
  phone: 8081,
  preview: 8082,
};

export type Ports = typeof DEFAULT_PORTS;

export function shiftPorts(offset: number): Ports {
  return Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset]),
  ) as Ports;
}

/** `EIXO_PORT_OFFSET` lets several backends run at once. A bundle infers it from the port that served it. */
export const PORT_OFFSET = Number(process.env.EIXO_PORT_OFFSET ?? 0);

export const PORTS = shiftPorts(PORT_OFFSET);

/** For every process that the dev scripts start. */
export const DEV_VARIABLES = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};
