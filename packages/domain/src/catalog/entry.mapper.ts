import { fromDayNumber, memoize, toDayNumber } from '../core';
import { findNeighborhood } from '../gazetteer';
import { deriveStanding, deriveTrackRecord, type Visit } from '../records';
import type { CatalogHeader, Inspection, Restaurant } from '../schemas';
import type { CatalogEntry, Citation, InspectionEntry } from './entry.types';

export function toInspectionEntry(
  inspection: Visit & Pick<Inspection, 'revision'> & { citations: Citation[] },
): InspectionEntry {
  const { id, date, type, action, score, grade, gradeDate, revision, citations } = inspection;
  const typeKey = id.slice(id.lastIndexOf('-') + 1);
  const gradeDateOffset = gradeDate === null ? null : toDayNumber(gradeDate) - toDayNumber(date);
  return {
    date,
    revision,
    kind: { typeKey, type, action, grade, gradeDateOffset },
    score,
    citations,
  };
}

const formatCompactDate = memoize((date: string) => date.replace(/-/g, ''));

export function getInspectionId(restaurantId: string, { date, kind }: InspectionEntry): string {
  return `${restaurantId}-${formatCompactDate(date)}-${kind.typeKey}`;
}

export function toInspections(
  { id: restaurantId, inspections }: Pick<CatalogEntry, 'id' | 'inspections'>,
  descriptions: ReadonlyMap<number | null, string>,
): Inspection[] {
  return inspections.map(inspection => {
    const { date, kind, score, revision, citations } = inspection;
    const { type, action, grade, gradeDateOffset } = kind;
    const id = getInspectionId(restaurantId, inspection);
    const violations = citations.map(citation => ({
      id: `${id}-${citation[0]}`,
      inspectionId: id,
      code: citation[0],
      description: descriptions.get(citation[1]) ?? null,
      critical: citation[2],
    }));
    return {
      id,
      restaurantId,
      date,
      type,
      action,
      score,
      grade,
      gradeDate:
        gradeDateOffset === null ? null : fromDayNumber(toDayNumber(date) + gradeDateOffset),
      hasCritical: violations.some(({ critical }) => critical === 'Critical'),
      revision,
      violations,
    };
  });
}

export function toRestaurant(
  { inspections, events, nta, ...fields }: CatalogEntry,
  history: Inspection[],
  { hasRatings, recordDate }: CatalogHeader,
): Restaurant {
  const standing = deriveStanding(history);
  const trackRecord = deriveTrackRecord(history, standing, recordDate);
  const { id, lat, lng, borough } = fields;
  const neighborhood = findNeighborhood({ lat, lng, borough, nta });
  return { placeId: hasRatings ? id : null, neighborhood, ...fields, ...standing, ...trackRecord };
}
