import { setTimeout as sleep } from 'node:timers/promises';
import { cityDate } from '@placard/domain';
import { ACTIONS, type InventedRestaurant, TYPES } from './city.rows';
import type { TestEnvironment } from './test.environment';

// Helpers that the server tests and the browser tests share.

export const TEST_PASSWORD = 'correct-horse';

const POLL_INTERVAL_MS = 25;
const WAIT_TIMEOUT_MS = 20_000;

interface CallOptions {
  body?: unknown;
  token?: string;
  headers?: Record<string, string>;
}

/** Returns a function that sends a request written as "METHOD /path". */
export function createApiCaller(origin: string) {
  return async function callApi(route: string, { body, token, headers }: CallOptions = {}) {
    const separatorIndex = route.indexOf(' ');
    const response = await fetch(origin + route.slice(separatorIndex + 1), {
      method: route.slice(0, separatorIndex),
      body: JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    const envelope = isJson ? (JSON.parse(text) as Record<string, unknown>) : {};
    return { ...envelope, status: response.status, headers: response.headers, text };
  };
}

/** Polls `getValue` until it returns a truthy value. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timeout after ${WAIT_TIMEOUT_MS} ms waiting for ${getValue.toString()}`);
}

/** Waits for a message that links to `path`, and removes it from the inbox. */
export async function takeMailedLink({ inbox }: TestEnvironment, path: string) {
  const pattern = new RegExp(`http\\S+${path}\\?token=(\\S+)`);
  const message = await waitUntil(() =>
    inbox.messages.find(({ text }) => pattern.test(text ?? '')),
  );
  inbox.messages.splice(inbox.messages.indexOf(message), 1);
  const [url = '', token = ''] = pattern.exec(message.text ?? '') ?? [];
  return { url, token, message };
}

/** Adds a re-inspection dated today with grade B. It takes effect at the next `testEnv.runImport()`. */
export function addDowngrade(testEnv: TestEnvironment, restaurant: InventedRestaurant) {
  const date = cityDate(testEnv.clock());
  restaurant.visits.push({ date, type: TYPES.again, score: 20, grade: 'B', codes: ['04L'] });
}

/** Adds a closure dated today. It takes effect at the next `testEnv.runImport()`. */
export function addClosure(testEnv: TestEnvironment, restaurant: InventedRestaurant) {
  const date = cityDate(testEnv.clock());
  restaurant.visits.push({ date, score: 70, action: ACTIONS.closed, codes: ['04K'] });
}
