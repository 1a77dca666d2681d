import { DAY_MS } from '@placard/domain';
import { expect, test } from 'vitest';
import { chooseSource, needsDateLabel } from '../services/catalog/catalog.state';

const NOW = new Date('2026-07-20T16:00:00Z');

function buildState({ copyAgeDays = 0.5, serverVersion, checkAgeDays = 0, lastSource = 'device' }) {
  const getTime = ageDays => NOW.getTime() - ageDays * DAY_MS;
  return {
    catalog: {
      header: { version: 'v1', lastRefreshedAt: new Date(getTime(copyAgeDays)).toISOString() },
    },
    server: serverVersion
      ? { catalogVersion: serverVersion, checkedAt: getTime(checkAgeDays) }
      : null,
    lastSource,
  };
}

test.each([
  ['an unconfirmed copy', buildState({}), true, 'device'],
  ['a current copy', buildState({ serverVersion: 'v1' }), true, 'device'],
  ['an outdated copy', buildState({ serverVersion: 'v2' }), true, 'api'],
  ['an outdated copy and no server', buildState({ serverVersion: 'v2' }), false, 'device'],
  ['no copy and no server', { catalog: null, server: null }, false, 'api'],
])('the source with %s', (_, state, canServerAnswer, expected) => {
  expect(chooseSource(state, canServerAnswer)).toBe(expected);
});

test.each([
  ['unconfirmed and under a day old', {}, false],
  ['unconfirmed and over a day old', { copyAgeDays: 1.1 }, true],
  ['confirmed and over a day old', { copyAgeDays: 2, serverVersion: 'v1' }, false],
  ['last confirmed two days ago', { copyAgeDays: 2, serverVersion: 'v1', checkAgeDays: 2 }, true],
  ['outdated and answering', { serverVersion: 'v2', lastSource: 'outdatedDevice' }, true],
  [
    'outdated while the API answers',
    { copyAgeDays: 2, serverVersion: 'v2', lastSource: 'api' },
    false,
  ],
])('the date label of a copy that is %s', (_, options, expected) => {
  expect(needsDateLabel(buildState(options), false, NOW)).toBe(expected);
});
