import {
  compareText,
  type Inspection,
  type Restaurant,
  type RestaurantDetail,
} from '@placard/domain';
import { type InspectionRecord, unpackHistory } from '../../db/repositories/inspection.repository';
import { notFound } from '../../support/errors';
import type { Entry, Snapshot } from './snapshot.loader';

export function requireEntry({ entries }: Snapshot, id: string): Entry {
  const entry = entries.get(id);
  if (!entry) throw notFound('restaurant');
  return entry;
}

/** Inspection ids and place ids begin with their restaurant's. */
export const ownerOf = ({ entries }: Snapshot, id: string) => entries.get(id.split('-')[0] ?? '');

function toInspection({ descriptions }: Snapshot, record: InspectionRecord): Inspection {
  const { id, restaurantId, date, type, action, score, grade, gradeDate, revision } = record;
  const violations = record.citations.map(([code, descriptionId, critical]) => ({
    id: `${id}-${code}`,
    inspectionId: id,
    code,
    description: descriptions.get(descriptionId ?? -1) ?? null,
    critical,
  }));
  const hasCritical = violations.some(({ critical }) => critical === 'Critical');
  return {
    id,
    restaurantId,
    date,
    type,
    action,
    score,
    grade,
    gradeDate,
    hasCritical,
    revision,
    violations,
  };
}

export function getRestaurant(snapshot: Snapshot, id: string): RestaurantDetail {
  const { restaurant, history, building } = requireEntry(snapshot, id);
  return {
    neighborCount: building.length - Number(restaurant.listed),
    inspections: unpackHistory(id, history.toString()).map(record =>
      toInspection(snapshot, record),
    ),
    ...restaurant,
  };
}

export function getInspection(snapshot: Snapshot, id: string): Inspection {
  const entry = ownerOf(snapshot, id);
  const record =
    entry &&
    unpackHistory(entry.restaurant.id, entry.history.toString()).find(held => held.id === id);
  if (!record) throw notFound('inspection');
  return toInspection(snapshot, record);
}

export function listNeighbors(snapshot: Snapshot, id: string): Restaurant[] {
  return requireEntry(snapshot, id)
    .building.filter(other => other.id !== id)
    .sort((a, b) => compareText(a.name?.toUpperCase() ?? '~', b.name?.toUpperCase() ?? '~'));
}
