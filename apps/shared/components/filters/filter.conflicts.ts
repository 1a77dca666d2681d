import type { Borough, Filters } from '@placard/domain';
import { AREAS } from '@placard/domain/gazetteer';

export function isInBorough(neighborhood: string, borough: Borough): boolean {
  return AREAS.some(area => area.name === neighborhood && area.borough === borough);
}

/** Clears a neighborhood that lies outside the chosen borough, since nothing could match both. */
export function resolveFilterConflicts(filters: Filters): Filters {
  const { borough, neighborhood } = filters;
  if (!borough || !neighborhood) return filters;
  return isInBorough(neighborhood, borough) ? filters : { ...filters, neighborhood: undefined };
}
