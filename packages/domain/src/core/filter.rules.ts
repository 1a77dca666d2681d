import { AREAS } from '../gazetteer/area.constants';
import { getAreaNames } from '../gazetteer/neighborhood.rules';
import { type Borough, BOROUGHS, type Grade, GRADES, type Status } from './city.constants';
import { CUISINES } from './cuisine.constants';

/** The fields of a restaurant that filters read. */
interface FilterFields {
  borough: Borough | null;
  neighborhood: string | null;
  currentGrade: Grade;
  cuisine: string | null;
  status: Status;
  noPests: boolean;
  cleanRecord: boolean;
}

interface FilterDefinition<Value extends string> {
  values: readonly Value[];
  /** The city can add values, so any text is accepted. */
  isOpenSet?: boolean;
  /** Returns the values of this filter that `restaurant` matches. */
  getMatches: (restaurant: FilterFields) => Value[];
}

const defineFilter = <Value extends string>(definition: FilterDefinition<Value>) => definition;

/**
 * Every list filter. The API's parameters, the catalog's index columns and the app's route
 * parameters are all derived from this table.
 */
export const FILTERS = {
  borough: defineFilter({
    values: BOROUGHS,
    getMatches: ({ borough }) => (borough ? [borough] : []),
  }),
  grade: defineFilter({
    values: GRADES,
    getMatches: ({ currentGrade, status }) => (status === 'closed' ? [] : [currentGrade]),
  }),
  cuisine: defineFilter({
    values: CUISINES,
    isOpenSet: true,
    getMatches: ({ cuisine }) => (cuisine ? [cuisine] : []),
  }),
  neighborhood: defineFilter({
    values: AREAS.map(({ name }) => name),
    getMatches: ({ neighborhood }) => (neighborhood ? getAreaNames(neighborhood) : []),
  }),
  record: defineFilter<'clean' | 'noPests'>({
    values: ['clean', 'noPests'],
    getMatches({ status, noPests, cleanRecord }) {
      if (status === 'closed' || !noPests) return [];
      return cleanRecord ? ['clean', 'noPests'] : ['noPests'];
    },
  }),
};

export type FilterName = keyof typeof FILTERS;
export type FilterValue<Name extends FilterName> = (typeof FILTERS)[Name]['values'][number];
export type Filters = { [Name in FilterName]?: FilterValue<Name> };

export const FILTER_NAMES = Object.keys(FILTERS) as FilterName[];

/** Reads filters from untrusted parameters. A missing or unknown value becomes undefined. */
export function parseFilters(parameters: Partial<Record<FilterName, unknown>> = {}): Filters {
  return Object.fromEntries(
    FILTER_NAMES.map(name => {
      const { values, isOpenSet }: FilterDefinition<string> = FILTERS[name];
      const value = parameters[name];
      const isValid =
        typeof value === 'string' && (isOpenSet ? value !== '' : values.includes(value));
      return [name, isValid ? value : undefined];
    }),
  );
}

/** Has every filter name, so merging it into route parameters clears them. */
export const NO_FILTERS = parseFilters();

export function hasFilters(filters: Filters): boolean {
  return FILTER_NAMES.some(name => filters[name] !== undefined);
}
