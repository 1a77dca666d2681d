import type { CalendarDate } from '@placard/domain';
import Papa from 'papaparse';
import { VIOLATIONS } from '../sample-city/violations.data';

// Invented restaurants, and how the city's portal would publish them.

export const ACTIONS = {
  cited: 'Violations were cited in the following area(s).',
  clean: 'No violations were recorded at the time of this inspection.',
  closed:
    'Establishment Closed by DOHMH. Violations were cited in the following area(s) and those requiring immediate action were addressed.',
  reclosed: 'Establishment re-closed by DOHMH.',
  reopened: 'Establishment re-opened by DOHMH.',
};

export const TYPES = {
  initial: 'Cycle Inspection / Initial Inspection',
  again: 'Cycle Inspection / Re-inspection',
  reopening: 'Cycle Inspection / Reopening Inspection',
  compliance: 'Cycle Inspection / Compliance Inspection',
  paperwork: 'Administrative Miscellaneous / Initial Inspection',
  taskForce: 'Inter-Agency Task Force / Initial Inspection',
};

export interface InventedVisit {
  date: CalendarDate;
  type?: string;
  action?: string;
  score?: number | string;
  /** The city's own code: A, B, C, Z, P or N. */
  grade?: string;
  codes?: string[];
}

export interface InventedRestaurant {
  camis: string;
  dba: string;
  boro: string;
  building: string;
  street: string;
  zipcode: string;
  phone: string;
  cuisine_description: string;
  latitude: string;
  longitude: string;
  nta: string;
  visits: InventedVisit[];
}

export const PORTAL_COLUMNS = `camis dba boro building street zipcode phone cuisine_description
  inspection_date action violation_code violation_description critical_flag score grade grade_date
  record_date inspection_type latitude longitude nta`.split(/\s+/);

/** The cells of one row, in the order of those columns. */
export type PortalRow = string[];

const stamp = (date: CalendarDate) => `${date}T00:00:00.000`;

const BY_CODE = new Map(VIOLATIONS.map(violation => [violation.code, violation]));

const NEVER_INSPECTED: InventedVisit = { date: '1900-01-01', type: '', action: '' };

/** One row for each violation, with the restaurant and the inspection repeated. */
export function toRows(restaurants: InventedRestaurant[], recordDate: CalendarDate): PortalRow[] {
  const recorded = stamp(recordDate);
  return restaurants.flatMap(place =>
    (place.visits.length > 0 ? place.visits : [NEVER_INSPECTED]).flatMap(visit => {
      const { codes = [], grade = '', score = '', type = TYPES.initial } = visit;
      const action = visit.action ?? (codes.length > 0 ? ACTIONS.cited : ACTIONS.clean);
      const date = stamp(visit.date);
      return (codes.length > 0 ? codes : ['']).map(code => {
        const { description = '', flag = 'Not Applicable' } = BY_CODE.get(code) ?? {};
        // prettier-ignore
        return [
          place.camis, place.dba, place.boro, place.building, place.street, place.zipcode, place.phone,
          place.cuisine_description, date, action, code, description, flag, String(score), grade,
          grade && grade !== 'N' ? date : '', recorded, type, place.latitude, place.longitude, place.nta,
        ];
      });
    }),
  );
}

export const toCsv = (rows: PortalRow[]) =>
  `${Papa.unparse([PORTAL_COLUMNS, ...rows], { newline: '\n' })}\n`;
