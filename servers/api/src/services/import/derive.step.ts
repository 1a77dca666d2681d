import { hash } from 'node:crypto';
import { compareText, isAwarded, newestFirst } from '@placard/domain';
import type { Citation } from '@placard/domain/catalog';
import type { InspectionRecord } from '../../db/repositories/inspection.repository';
import type { PublishedRestaurant } from './group.step';

const compareCitations = (a: Citation, b: Citation) =>
  Number(b[2] === 'Critical') - Number(a[2] === 'Critical') || compareText(a[0], b[0]);

/** Sorts a restaurant's history, and computes the digest that detects any change to it. */
export function deriveRestaurant({ identity, inspections }: PublishedRestaurant) {
  const history = inspections.sort(newestFirst);
  for (const inspection of history) {
    inspection.gradeDate = isAwarded(inspection.grade)
      ? (inspection.gradeDate ?? inspection.date)
      : null;
    inspection.citations.sort(compareCitations);
  }
  return {
    identity,
    history,
    fingerprint: hash('sha1', JSON.stringify([identity, history]), 'base64'),
  };
}

export type DerivedRestaurant = ReturnType<typeof deriveRestaurant>;

/** Adds what `storedHistory` has and `restaurant` lacks, since an unreadable row may have held it. */
export function restoreMissingRows(
  { identity, history }: DerivedRestaurant,
  storedHistory: InspectionRecord[],
) {
  const inspectionsById = new Map(storedHistory.map(stored => [stored.id, stored]));
  for (const published of history) {
    const stored = inspectionsById.get(published.id) ?? published;
    const codes = published.citations.map(([code]) => code);
    inspectionsById.set(published.id, {
      ...published,
      action: published.action ?? stored.action,
      score: published.score ?? stored.score,
      grade: published.grade ?? stored.grade,
      citations: [
        ...published.citations,
        ...stored.citations.filter(([code]) => !codes.includes(code)),
      ],
    });
  }
  return deriveRestaurant({ identity, inspections: [...inspectionsById.values()] });
}
