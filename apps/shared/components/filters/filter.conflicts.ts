import type { Filters } from '@placard/domain';
import { AREAS } from '@placard/domain/gazetteer';

/** Clears a neighborhood that lies outside the chosen borough, since nothing could match both. */
export function resolveFilterConflicts(filters: Filters): Filters {
  const { borough, neighborhood } = filters;
  if (!borough || !neighborhood) return filters;
  const isInBorough = AREAS.some(area => area.name === neighborhood && area.borough === borough);
  return isInBorough ? filters : { ...filters, neighborhood: undefined };
}
