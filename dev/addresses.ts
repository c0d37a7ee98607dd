export const projectId = 'demo-hilanda';

/** Where the parts of one local deployment listen. Everything is on loopback. */
export interface Addresses {
  /** `host:port`. */
  auth: string;
  firestore: string;
  functions: string;
  /** The HTTP function, behind a proxy that serves it from the root as a deployment does. */
  publicUrl: string;
  portalUrl: string;
  standInsUrl: string;
  smtpPort: number;
}

export const functionUrl = (functionsHost: string, name: string) =>
  `http://${functionsHost}/${projectId}/us-central1/${name}`;

export const usualPorts = {portal: 5173, public: 5002, standIns: 5003};

type Emulators = Record<'auth' | 'firestore' | 'functions', {host: string; port: number}>;

export function hostsOf({emulators}: {emulators: Emulators}) {
  const hostOf = (name: keyof Emulators) => `${emulators[name].host}:${emulators[name].port}`;
  return {auth: hostOf('auth'), firestore: hostOf('firestore'), functions: hostOf('functions')};
}
