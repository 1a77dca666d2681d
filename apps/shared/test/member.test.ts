import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import { beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from '../services/api/api.error';
import { createRevocationQueue } from '../services/member/revocation.service';
import { createServices } from '../services/services.factory';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('@react-native-async-storage/async-storage/jest'),
);

function createTokenStore(storedToken = null) {
  return {
    readToken: async () => storedToken,
    writeToken: async token => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

async function startServices(token = null) {
  const device = {
    clock: () => new Date(),
    locale: { getLanguageTags: () => ['en-US'], loadMessages: async () => ({}) },
    tokenStore: createTokenStore(token),
    revocationStore: createTokenStore(),
  };
  const services = createServices(device, 'https://api.placard.example');
  await services.restoreState();
  return services;
}

const buildSession = id => ({ token: `token-${id}`, user: { id } });
const listQueries = ({ recentSearches }) =>
  recentSearches.store.getState().searches.map(search => search.query);

beforeEach(() => clearAllMockStorages());

test('a visitor who signs in keeps their searches', async () => {
  const services = await startServices();
  services.recentSearches.addSearch('pizza');
  await services.member.signIn(buildSession('first'));
  expect(listQueries(services)).toEqual(['pizza']);
});

test.each([
  ['the same member keeps', 'first', ['pizza']],
  ['another member does not get', 'second', []],
])('after an expiry and a restart, %s the searches', async (_name, userId, expected) => {
  const { member, recentSearches } = await startServices();
  await member.signIn(buildSession('first'));
  recentSearches.addSearch('pizza');
  await member.handleUnauthorized('token-first');

  const services = await startServices();
  await services.member.signIn(buildSession(userId));
  expect(listQueries(services)).toEqual(expected);
});

test('storage of layout 1 restores the session, searches, appearance and draft', async () => {
  const draft = { id: 'key', message: 'An unsent message.', replyEmail: '', restaurantId: '1' };
  const serializeState = state => JSON.stringify({ state, version: 1 });
  await createAsyncStorage('placard').setMany({
    'recent-searches': serializeState({ searches: [{ query: 'pizza', at: '2027-01-08' }] }),
    appearance: serializeState({ appearance: 'dark' }),
    'feedback-draft': serializeState(draft),
  });
  const services = await startServices('stored-token');
  expect(services.session.getToken()).toBe('stored-token');
  expect(listQueries(services)).toEqual(['pizza']);
  expect(services.appearanceStore.getState()).toEqual({ appearance: 'dark' });
  expect(services.feedback.draftStore.getState()).toEqual(draft);
});

test.each([
  ['NETWORK_ERROR', 'second first'],
  ['INTERNAL', 'second first'],
  ['UNAUTHORIZED', null],
])('after a logout fails with %s, the queued tokens are %s', async (code, expected) => {
  const tokenStore = createTokenStore('first');
  const queue = createRevocationQueue(tokenStore, () => Promise.reject(new ApiError(code)));
  await queue.enqueueToken('second');
  await queue.revokeTokens();
  expect(await tokenStore.readToken()).toBe(expected);
});
