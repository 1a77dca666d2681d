import { openingAt } from '@placard/domain/places';
import { describe, expect, test } from 'vitest';
import { buildListing } from '../../domain/test/support/builders';
import { describeOpening } from '../src';
import { t } from './support/translators';

describe('opening status', () => {
  const buildDailyHours = (...ranges) => ({
    week: Array(7).fill(ranges.map(([start, end]) => ({ start: start * 60, end: end * 60 }))),
    special: [],
  });
  const HOURS = {
    regular: buildDailyHours([11, 22]),
    overnight: buildDailyHours([17, 26]),
    split: buildDailyHours([11.5, 15], [17, 22.5]),
    continuous: buildDailyHours([0, 24]),
    holiday: { ...buildDailyHours([11, 22]), special: [{ date: '2026-12-25', shifts: [] }] },
  };

  test.each([
    ['regular', '2026-07-20T21:59-04:00', 'Open now · closes 10 PM'],
    ['regular', '2026-07-20T22:00-04:00', 'Closed'],
    ['regular', '2026-03-08T11:00-04:00', 'Open now · closes 10 PM'],
    ['regular', '2026-11-01T10:59-05:00', 'Closed'],
    ['overnight', '2026-07-20T01:30-04:00', 'Open now · closes 2 AM'],
    ['split', '2026-07-20T16:00-04:00', 'Closed'],
    ['split', '2026-07-20T18:00-04:00', 'Open now · closes 10:30 PM'],
    ['continuous', '2026-07-20T23:59-04:00', 'Open now · 24 hours'],
    ['holiday', '2026-12-25T12:00-05:00', 'Closed'],
  ])('%s hours at %s read "%s"', (name, instant, expected) => {
    expect(describeOpening(t, openingAt(HOURS[name], buildListing(), new Date(instant)))).toBe(
      expected,
    );
  });
});
