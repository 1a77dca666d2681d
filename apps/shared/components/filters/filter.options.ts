import { type Borough, BOROUGHS, CUISINES, type FilterValue, type Grade } from '@placard/domain';
import { AREAS } from '@placard/domain/gazetteer';
import { formatCuisine } from '@placard/messages';
import type { Option } from './option.types';

/** Avoids `localeCompare`, which is slow on Hermes. */
function compareLabels(first: Option<string>, second: Option<string>): number {
  return first.label.toLowerCase() < second.label.toLowerCase() ? -1 : 1;
}

export const BOROUGH_OPTIONS: Option<Borough>[] = [
  { label: 'All' },
  ...BOROUGHS.map(borough => ({ label: borough, value: borough })),
];

export const GRADE_OPTIONS: Option<Grade>[] = [
  { label: 'Any grade' },
  { label: 'A', value: 'A' },
  { label: 'B', value: 'B' },
  { label: 'C', value: 'C' },
  { label: 'Pending', value: 'Pending' },
  { label: 'Not Yet Graded', value: 'NotYetGraded' },
];

export const RECORD_OPTIONS: Option<FilterValue<'record'>>[] = [
  { label: 'Any record' },
  {
    label: 'Clean record',
    value: 'clean',
    description: 'A-range scores, no pests and no closure in recent inspections',
  },
  {
    label: 'No pests',
    value: 'noPests',
    description: 'No rats, mice or roaches in recent inspections',
  },
];

const CUISINE_ALIASES: Record<string, string[]> = {
  American: ['diner'],
  Barbecue: ['BBQ'],
  Caribbean: ['Jamaican', 'Haitian', 'West Indian'],
  Chicken: ['wings', 'fried chicken'],
  Chinese: ['dim sum', 'dumplings', 'Sichuan'],
  'Coffee/Tea': ['cafe', 'boba', 'bubble tea'],
  Donuts: ['doughnuts'],
  'Frozen Desserts': ['ice cream', 'gelato'],
  Hawaiian: ['poke'],
  Italian: ['pasta'],
  Japanese: ['sushi', 'ramen'],
  'Latin American': ['Dominican', 'Colombian', 'Puerto Rican'],
  Mexican: ['tacos', 'burritos'],
  'Middle Eastern': ['falafel', 'shawarma'],
  'Southeast Asian': ['Vietnamese', 'pho', 'Malaysian'],
};

export const CUISINE_OPTIONS: Option<string>[] = [
  { label: 'Any cuisine' },
  ...CUISINES.map(cuisine => ({
    label: formatCuisine(cuisine) ?? cuisine,
    value: cuisine,
    aliases: [cuisine, ...(CUISINE_ALIASES[cuisine] ?? [])],
  })).sort(compareLabels),
];

/** Without `borough`, lists the whole city. */
export function listNeighborhoodOptions(borough: Borough | undefined): Option<string>[] {
  const areas = borough ? AREAS.filter(area => area.borough === borough) : AREAS;
  const options = areas.map(area => ({
    label: area.name,
    value: area.name,
    description: borough ? undefined : area.borough,
    aliases: area.aliases,
  }));
  return [{ label: 'Any neighborhood' }, ...options.sort(compareLabels)];
}
