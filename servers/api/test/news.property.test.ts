import { ACTIONS, TYPES } from '@placard/dev/support/city.rows';
import { addDays, cityDate } from '@placard/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { REMOVAL_GRACE_DAYS } from '../src/services/members/alert.service';
import { importNextDay, takeMessages, watchCity } from './support/alert.helpers';
import { test } from './support/fixtures';

const visitFields = fc.record({
  action: fc.constantFrom(ACTIONS.cited, ...Object.values(ACTIONS)),
  score: fc.constantFrom(5, 20, 45),
  grade: fc.constantFrom('', 'A', 'B', 'C', 'Z', 'N'),
  codes: fc.subarray(['02B', '04K', '10F']),
});

const change = fc.record({
  key: fc.constantFrom('gradeA', 'pending', 'closed', 'reopened'),
  kind: fc.constantFrom('inspect', 'inspect', 'revise', 'retype', 'remove', 'restore'),
  type: fc.constantFrom(...Object.values(TYPES)),
  visitFields,
});

const day = fc.record({
  changes: fc.uniqueArray(change, { selector: ({ key }) => key, minLength: 2, maxLength: 4 }),
  fault: fc.constantFrom(null, null, null, 'refusedImport', 'deferredMail'),
});

function applyChange(restaurant, { kind, type, visitFields }, date) {
  const { visits } = restaurant;
  const removedVisits = (restaurant.removedVisits ??= []);
  if (kind === 'inspect') visits.push({ date, type, ...visitFields });
  if (kind === 'revise') Object.assign(visits.at(-1) ?? {}, visitFields);
  if (kind === 'retype') Object.assign(visits.at(-1) ?? {}, { type });
  if (kind === 'remove') removedVisits.push(...visits.splice(-1));
  if (kind === 'restore') visits.push(...removedVisits.splice(0));
}

const isClosing = ({ action }) => /closed/i.test(action ?? '');

/** For each kind, whether the published `visits` support a row. None uses the product's rules. */
const ROW_CHECKS = {
  graded({ toGrade }, visits) {
    const graded = visits
      .filter(({ grade }) => /[ABCZ]/.test(grade ?? ''))
      .toSorted((a, b) => a.date.localeCompare(b.date));
    return graded.at(-1)?.grade === toGrade.replace('Pending', 'Z');
  },
  closed({ closure, stillClosed }, visits) {
    const isOpenNow = visits.some(visit => visit.date > closure.startDate && !isClosing(visit));
    const hasClosing = visits.some(visit => visit.date === closure.startDate && isClosing(visit));
    return hasClosing && isOpenNow === (closure.endDate !== null) && !(stillClosed && isOpenNow);
  },
  reopened({ closure }, visits) {
    const reopening = visits.find(({ date }) => date === closure.endDate);
    const hasClosing = visits.some(visit => visit.date === closure.startDate && isClosing(visit));
    return !isClosing(reopening) && (hasClosing || reopening.action === ACTIONS.reopened);
  },
  poorScore: ({ date, finding }, visits) =>
    visits.some(
      visit =>
        visit.date === date &&
        visit.score === finding.score &&
        visit.score >= 28 &&
        !isClosing(visit),
    ),
};

async function listFalseRows({ city }, callApi) {
  const falseRows = [];
  for (const [kind, isSupported] of Object.entries(ROW_CHECKS)) {
    const { data } = await callApi(`GET /grade-events?kind=${kind}&days=366&limit=100`);
    const findVisits = id => Object.values(city).find(({ camis }) => camis === id).visits;
    falseRows.push(...data.filter(event => !isSupported(event, findVisits(event.restaurantId))));
  }
  return falseRows;
}

/** Returns `[id, text]` for each restaurant in `message`. */
function listSections(message) {
  return message.text.split('\n\n').flatMap(text => {
    const id = /\/r\/(\d+)/.exec(text)?.[1];
    return id ? [[id, text]] : [];
  });
}

function parseStanding(text) {
  const grade = /^(?:.*Last on record: )?Grade (A|B|C|Pending) \(/m.exec(text)?.[1] ?? 'none';
  return { grade, isClosed: text.includes('Last on record:') };
}

// The runs share one database, so together they form one long sequence of days.
test(
  'feed rows stay true of the history, and the last mail agrees with the present',
  { timeout: 120_000 },
  async ({ testEnv, callApi, token }) => {
    await watchCity(testEnv, callApi, token);
    const lastSectionsById = new Map();
    async function readMail() {
      for (const [id, text] of (await takeMessages(testEnv)).flatMap(listSections)) {
        expect(text).not.toBe(lastSectionsById.get(id));
        lastSectionsById.set(id, text);
      }
    }

    async function runDay({ changes, fault }) {
      const date = addDays(cityDate(testEnv.clock()), 1);
      for (const cityChange of changes) applyChange(testEnv.city[cityChange.key], cityChange, date);
      if (fault === 'refusedImport') {
        testEnv.portal.faults.push('short');
        return expect(importNextDay(testEnv)).rejects.toThrow('changed nothing');
      }
      testEnv.inbox.fault = fault === 'deferredMail' ? 'defer' : null;
      await importNextDay(testEnv);
      expect(await listFalseRows(testEnv, callApi)).toEqual([]);
      if (!fault) await readMail();
    }

    await fc.assert(
      fc.asyncProperty(fc.array(day, { minLength: 3, maxLength: 6 }), async days => {
        for (const nextDay of days) await runDay(nextDay);
        await runDay({ changes: [], fault: null });
        await importNextDay(testEnv, REMOVAL_GRACE_DAYS);
        await readMail();
        for (const [id, text] of lastSectionsById) {
          const { currentGrade, status } = (await callApi(`GET /restaurants/${id}`)).data;
          expect(parseStanding(text)).toEqual({
            grade: currentGrade.replace(/NotYetGraded|None/, 'none'),
            isClosed: status === 'closed',
          });
        }
      }),
      { seed: 20270108, numRuns: 8, endOnFailure: true },
    );
    expect(lastSectionsById.size).toBe(4);
  },
);
