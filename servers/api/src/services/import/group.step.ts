import { hash } from 'node:crypto';
import { CRITICAL_FLAGS, gradeWeight, isClosing, isReopening } from '@placard/domain';
import type { InspectionRecord } from '../../db/repositories/inspection.repository';
import type { Identity } from '../../db/repositories/restaurant.repository';
import type { ProgressLog } from '../../support/log';
import { NEVER } from './cell.parsers';
import { createVariant, findVariant, type IdentityVariant, mergeVariants } from './identity.merger';
import type { CityRow } from './parse.step';

/** Far above anything real; it bounds the time that a hostile file can take. */
const MAX_PER_PARENT = 1000;

interface RestaurantGroup {
  variants: IdentityVariant[];
  inspections: InspectionRecord[];
}

export interface PublishedRestaurant {
  identity: Identity;
  inspections: InspectionRecord[];
}

/** Where rows disagree, picking by value makes their order irrelevant, and a blank always loses. */
const greater = <T extends string | number>(a: T | null, b: T | null) =>
  a === b || b === null || (a !== null && a > b) ? a : b;

function actionWeight(action: string | null) {
  if (isReopening({ action })) return 3;
  if (isClosing({ action })) return 2;
  return /cited/i.test(action ?? '') ? 1 : 0;
}

function mergeInspection(inspection: InspectionRecord, row: CityRow) {
  inspection.type = greater(inspection.type, row.type);
  inspection.score = greater(inspection.score, row.score);
  inspection.gradeDate = greater(inspection.gradeDate, row.gradeDate);
  if (gradeWeight(row.grade) > gradeWeight(inspection.grade)) inspection.grade = row.grade;
  if (row.action !== inspection.action) {
    const lead = actionWeight(row.action) - actionWeight(inspection.action);
    if (lead >= 0) inspection.action = lead ? row.action : greater(inspection.action, row.action);
  }
  if (!row.code) return;

  const critical = row.critical ?? 'Not Applicable';
  const citation = inspection.citations.find(([code]) => code === row.code);
  if (!citation) {
    inspection.citations = append(
      inspection.citations,
      [row.code, row.descriptionId, critical],
      row,
    );
    return;
  }
  citation[1] = greater(citation[1], row.descriptionId);
  if (CRITICAL_FLAGS.indexOf(critical) < CRITICAL_FLAGS.indexOf(citation[2]))
    citation[2] = critical;
}

/** Copying keeps these many short lists at their true size, where push would reserve room for 17. */
function append<T>(list: T[], item: T, row: CityRow): T[] {
  if (list.length < MAX_PER_PARENT) return list.concat([item]);
  throw new Error(
    `Restaurant ${row.id} is over the limit of ${MAX_PER_PARENT} identities, inspections, or violations in one.`,
  );
}

/** Gathers rows, in any order, into restaurants, inspections and violations. */
export class CityGroups {
  private readonly groupsById = new Map<string, RestaurantGroup>();
  readonly descriptions = new Map<number, string>();
  private readonly typeKeys = new Map<string | null, string>();

  /** Gives a description an id that depends on its text alone. */
  readonly getDescriptionId = (description: string): number => {
    const id = parseInt(hash('sha1', description).slice(0, 12), 16);
    this.descriptions.set(id, description);
    return id;
  };

  add(row: CityRow): void {
    const group = this.mergeRestaurant(row);
    if (row.date === NEVER) return;

    const typeKey = this.typeKey(row.type);
    let inspection = group.inspections.find(
      ({ date, type }) => date === row.date && this.typeKey(type) === typeKey,
    );
    if (!inspection) {
      const { date, type, action, score, grade, gradeDate } = row;
      const id = [row.id, date.replaceAll('-', ''), typeKey].join('-');
      inspection = {
        id,
        restaurantId: row.id,
        date,
        type,
        action,
        score,
        grade,
        gradeDate,
        revision: null,
        citations: [],
      };
      group.inspections = append(group.inspections, inspection, row);
    }
    mergeInspection(inspection, row);
  }

  listRestaurants(log: ProgressLog): PublishedRestaurant[] {
    return Array.from(this.groupsById.values(), ({ variants, inspections }) => {
      const { identity, hasConflict } = mergeVariants(variants);
      if (hasConflict)
        log.warn(
          `Restaurant ${identity.id} has several names or addresses. Its newest row is used.`,
        );
      return { identity, inspections };
    });
  }

  private mergeRestaurant(row: CityRow): RestaurantGroup {
    let group = this.groupsById.get(row.id);
    if (!group) {
      group = { variants: [], inspections: [] };
      this.groupsById.set(row.id, group);
    }
    const variant = findVariant(group.variants, row);
    if (!variant) group.variants = append(group.variants, createVariant(row), row);
    else if (row.date > variant.newestDate) variant.newestDate = row.date;
    return group;
  }

  /** The city's documents spell one type with different case and spacing. */
  private typeKey(type: string | null): string {
    let key = this.typeKeys.get(type);
    if (!key) {
      key = hash('sha1', (type ?? '').toLowerCase().replace(/[^a-z\d]/g, '')).slice(0, 8);
      this.typeKeys.set(type, key);
    }
    return key;
  }
}
