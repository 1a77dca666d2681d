import { hash } from 'node:crypto';
import { findUser } from '@placard/api/db/repositories/user.repository';
import { saveFavorite } from '@placard/api/services/members/favorite.service';
import type { Environment } from '@placard/api/settings/settings.loader';
import type { JWTPayload } from 'jose';
import { invent } from '../fixtures/restaurants';
import { type ApiFault, startApiStandIn } from '../stand-ins/api';
import type { PortalFault } from '../stand-ins/portal';
import { addDowngrade, createApiCaller } from './api.client';
import { startTestEnvironment, type TestEnvironment } from './test.environment';

// Runs test environments in a child process, because Jest's sandbox has React Native's module
// resolution and fake timers. The parent sends one IPC message per command and awaits its reply.

// The IPC channel also closes when the parent is killed, so the database is dropped then too.
const shutdownRequest = new Promise(resolve => {
  for (const event of ['disconnect', 'SIGINT', 'SIGTERM']) process.on(event, resolve);
});

let testEnv: TestEnvironment = await startTestEnvironment();
let isModified = false;
const pendingStops: Promise<void>[] = [];

/** Keeps one address for all environments, because the app reads API_URL once. */
const proxy = await startApiStandIn(() => testEnv.server.address);
const callApi = createApiCaller(proxy.url);

/** Replaces the environment and its database, unless it has only answered GET requests. */
async function resetEnvironment(overrides?: Environment) {
  if (overrides || isModified || proxy.requests.some(line => !line.startsWith('GET '))) {
    // Not awaited, because DROP DATABASE can wait seconds for a checkpoint.
    pendingStops.push(testEnv.stop());
    testEnv = await startTestEnvironment(overrides);
  }
  isModified = overrides !== undefined;
  proxy.fault = null;
  proxy.requests.length = 0;
  return { apiUrl: proxy.url, publicUrl: testEnv.env.PUBLIC_URL, city: testEnv.city };
}

const MODIFYING_COMMANDS = {
  queryDatabase: async (sql: string) => (await testEnv.db.query<object>(sql)).rows,
  shiftClock: (shiftMs: number) => void (testEnv.time.shiftMs = shiftMs),
  addPortalFault: (fault: PortalFault) => void testEnv.portal.faults.push(fault),

  /** Imports a restaurant with grade A for each of `ids`. */
  async importRestaurants(ids: string[], name: string) {
    const { city } = testEnv;
    for (const id of ids) Object.assign(city, { [id]: invent(id, name, [...city.gradeA.visits]) });
    await testEnv.runImport();
  },

  /** Imports a re-inspection with grade B for each of `ids`. */
  async importDowngrades(ids: string[]) {
    for (const restaurant of Object.values(testEnv.city)) {
      if (ids.includes(restaurant.camis)) addDowngrade(testEnv, restaurant);
    }
    await testEnv.runImport();
  },

  async saveFavorites(email: string, ids: string[]) {
    const user = await findUser(testEnv.db, 'email', email);
    if (!user) throw new Error(`No user has email ${email}`);
    for (const id of ids) await saveFavorite(testEnv.server.context, user, id);
  },
};

const COMMANDS = {
  ...MODIFYING_COMMANDS,
  resetEnvironment,
  callApi,
  setApiFault: (fault: ApiFault | null) => void (proxy.fault = fault),
  listAppleGrants: () => testEnv.apple.granted,
  issueAppleCredential: async (rawNonce: string, claims: JWTPayload) => ({
    identityToken: await testEnv.apple.sign({ ...claims, nonce: hash('sha256', rawNonce) }),
    authorizationCode: testEnv.apple.issueCode(),
  }),
};

interface CommandMessage {
  name: keyof typeof COMMANDS;
  args: unknown[];
}

async function runCommand({ name, args }: CommandMessage) {
  isModified ||= name in MODIFYING_COMMANDS;
  try {
    return { result: await (COMMANDS[name] as (...args: unknown[]) => unknown)(...args) };
  } catch (error) {
    return { error: String(error) };
  }
}

function sendReply(reply: object) {
  // The callback receives the error of a closed channel, which would otherwise skip the shutdown.
  process.send?.(reply, undefined, {}, () => undefined);
}

let lastCommand = Promise.resolve();
process.on('message', (message: CommandMessage) => {
  lastCommand = lastCommand.then(() => runCommand(message)).then(sendReply);
});
sendReply({ result: 'ready' });

if (process.connected) await shutdownRequest;
await lastCommand;
await proxy.close();
await Promise.all([...pendingStops, testEnv.stop()]);
process.exit();
