import type { CriticalFlag } from '../core';
import type { EventFields, StandingRecord, TrackRecord } from '../records';
import type { Inspection, Restaurant } from '../schemas';

export type Citation = [code: string, descriptionId: number | null, critical: CriticalFlag];

/** The fields of an inspection that have few distinct combinations. */
interface InspectionKind extends Pick<Inspection, 'type' | 'action' | 'grade'> {
  /** The last segment of the inspection's id. */
  typeKey: string;
  /** Days from the inspection's date to its grade date. */
  gradeDateOffset: number | null;
}

export interface InspectionEntry extends Pick<Inspection, 'date' | 'score' | 'revision'> {
  kind: InspectionKind;
  citations: Citation[];
}

/** What the catalog stores for one restaurant. Its other fields are derived from these. */
export interface CatalogEntry extends Omit<
  Restaurant,
  keyof StandingRecord | keyof TrackRecord | 'placeId' | 'neighborhood'
> {
  /** The city's 2010 Neighborhood Tabulation Area code, such as `QN70`. */
  nta: string | null;
  /** Newest first. */
  inspections: InspectionEntry[];
  /** At most one of each kind. `poorScore` is derived, not stored. */
  events: EventFields[];
}
