import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import Config from 'react-native-config';

const ENTRY_PATH = join(__dirname, '../../../../dev/support/test.process.ts');

let child;
let childExit;

async function receiveReply() {
  const [{ result, error }] = await Promise.race([
    once(child, 'message'),
    childExit.then(([code]) => [{ error: `The server process exited with code ${code}` }]),
  ]);
  if (error) throw new Error(error);
  return result;
}

function bindCommand(name) {
  return (...args) => {
    child.send({ name, args });
    return receiveReply();
  };
}

/** The real server on PostgreSQL. Await each command: dev/support/test.process.ts defines them. */
export const server = {
  apiUrl: '',
  publicUrl: '',
  /** The fixture city at the start of the test. */
  city: null,
  async resetEnvironment(...args) {
    Object.assign(server, await bindCommand('resetEnvironment')(...args));
    Config.API_URL = server.apiUrl;
  },
  addPortalFault: bindCommand('addPortalFault'),
  callApi: bindCommand('callApi'),
  importDowngrades: bindCommand('importDowngrades'),
  importRestaurants: bindCommand('importRestaurants'),
  issueAppleCredential: bindCommand('issueAppleCredential'),
  listAppleGrants: bindCommand('listAppleGrants'),
  queryDatabase: bindCommand('queryDatabase'),
  saveFavorites: bindCommand('saveFavorites'),
  setApiFault: bindCommand('setApiFault'),
  shiftClock: bindCommand('shiftClock'),
};

beforeAll(async () => {
  child = fork(ENTRY_PATH, { execArgv: ['--import', 'tsx'] });
  childExit = once(child, 'exit');
  await receiveReply();
});

beforeEach(() => server.resetEnvironment());

afterAll(async () => {
  if (child.connected) child.disconnect();
  await childExit;
});
