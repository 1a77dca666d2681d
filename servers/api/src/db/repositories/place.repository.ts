import type { PlaceInfo } from '@placard/domain';
import { firstRow, isoInstant, type Queryable } from '../database';

/** The provider allows 24 hours. Expired rows are swept every ten minutes, so none reaches that. */
export const CONTENT_LIFETIME = `interval '23 hours 45 minutes'`;

type PlaceContent = Pick<
  PlaceInfo,
  'rating' | 'reviewCount' | 'priceLevel' | 'hours' | 'website'
> & {
  /** The provider's own page for it. */
  url: string | null;
  /** Absent from rows that version 1.0.0 wrote. */
  temporarilyClosed?: boolean;
};

export interface CachedPlace {
  content: PlaceContent;
  fetchedAt: string;
}

export function findContent(db: Queryable, placeId: string, now: Date) {
  return firstRow<CachedPlace>(
    db,
    `SELECT content, ${isoInstant('fetched_at')} AS "fetchedAt" FROM place_infos
     WHERE place_id = $1 AND fetched_at > $2::timestamptz - ${CONTENT_LIFETIME}`,
    [placeId, now],
  );
}

export async function saveContent(
  db: Queryable,
  placeId: string,
  { content, fetchedAt }: CachedPlace,
) {
  await db.query(
    `INSERT INTO place_infos VALUES ($1, $2, $3)
     ON CONFLICT (place_id) DO UPDATE SET content = $2, fetched_at = $3`,
    [placeId, content, fetchedAt],
  );
}

/** A match, or a miss of the last week. */
export function findMatch(db: Queryable, placeId: string, now: Date) {
  return firstRow<{ businessId: string | null }>(
    db,
    `SELECT business_id AS "businessId" FROM place_matches
     WHERE place_id = $1 AND (business_id IS NOT NULL OR checked_at > $2::timestamptz - interval '7 days')`,
    [placeId, now],
  );
}

export async function saveMatch(
  db: Queryable,
  placeId: string,
  businessId: string | null,
  now: Date,
) {
  await db.query(
    `INSERT INTO place_matches VALUES ($1, $2, $3)
     ON CONFLICT (place_id) DO UPDATE SET business_id = $2, checked_at = $3`,
    [placeId, businessId, now],
  );
}
