import type { FirebaseConfig } from '../src/api/firebaseConfig';

const BASE_PORTS = {
  web: 5173,
  metro: 8081,
  firestore: 8080,
  auth: 9099,
  functions: 5001,
  smtp: 2525,
  inbox: 8025,
  firestoreWebSocket: 9150,
  hub: 4400,
  logging: 4550,
  eventarc: 9310,
  tasks: 9520,
};

/** The addresses of one set of local servers. */
export interface LocalEnvironment {
  portOffset: number;
  host: string;
  ports: typeof BASE_PORTS;
  firebaseConfig: FirebaseConfig;
  inboxUrl: string;
  webUrl: string;
}

/** Sets with different values of `portOffset` share no port, project or data. */
export function createLocalEnvironment(portOffset: number, host = '127.0.0.1'): LocalEnvironment {
  const ports = Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]),
  ) as typeof BASE_PORTS;
  return {
    portOffset,
    host,
    ports,
    // The `demo-` prefix keeps the Firebase tools from reaching a real project.
    firebaseConfig: { projectId: `demo-sandook-${portOffset}`, apiKey: 'demo', appId: 'demo' },
    inboxUrl: `http://${host}:${ports.inbox}`,
    webUrl: `http://${host}:${ports.web}`,
  };
}
