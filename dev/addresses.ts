export const PROJECT_ID = 'demo-aplomb';
export const LOOPBACK = '127.0.0.1';

/** The emulators' ports repeat those in firebase.dev.json. */
export const PORTS = {
  app: 8081,
  releaseApp: 8082,
  standIns: 8090,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
};

/** Where the local services are, as seen from a device that reaches this computer as `host`. */
export function addressesAt(host: string) {
  const functions = `http://${host}:${PORTS.functions}/${PROJECT_ID}/europe-west1`;
  const standIns = `http://${host}:${PORTS.standIns}`;
  return {
    app: `http://${host}:${PORTS.app}`,
    api: `${functions}/api`,
    console: `${functions}/editors/`,
    accountPage: `${functions}/account/`,
    standIns,
    signIn: {
      // The Auth emulator takes any key.
      firebase: { projectId: PROJECT_ID, apiKey: 'local' },
      authEmulatorUrl: `http://${host}:${PORTS.auth}`,
      google: {
        clientId: 'aplomb-dev',
        authorizationEndpoint: `${standIns}/openid/authorize`,
        tokenEndpoint: `${standIns}/openid/token`,
      },
    },
  };
}

export const LOCAL = addressesAt(LOOPBACK);
