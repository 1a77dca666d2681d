import {
  type Borough,
  BOROUGHS,
  compareText,
  CUISINES,
  type FilterValue,
  type Grade,
  LETTERS,
  memoize,
} from '@placard/domain';
import { AREAS } from '@placard/domain/gazetteer';
import { listFoodWords } from '@placard/domain/search';
import { foldWords } from '@placard/domain/text';
import { formatBorough, formatCuisine, formatStanding, type Translate } from '@placard/messages';
import type { Option } from './option.types';

/** Avoids `localeCompare`, which is slow on Hermes. Chinese labels have no words, and keep their order. */
function sortByLabel(options: Option<string>[]): Option<string>[] {
  return options
    .map(option => ({ option, key: foldWords(option.label).join(' ') }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ option }) => option);
}

export const listBoroughOptions = (t: Translate): Option<Borough>[] => [
  { label: t('filters.allBoroughs') },
  ...BOROUGHS.map(borough => ({ label: formatBorough(t, borough), value: borough })),
];

export const listGradeOptions = (t: Translate): Option<Grade>[] => [
  { label: t('filters.anyGrade') },
  ...LETTERS.map(letter => ({ label: letter, value: letter })),
  { label: t('feed.pending'), value: 'Pending' },
  { label: formatStanding(t, 'NotYetGraded'), value: 'NotYetGraded' },
];

export const listRecordOptions = (t: Translate): Option<FilterValue<'record'>>[] => [
  { label: t('filters.anyRecord') },
  { label: t('record.clean'), value: 'clean', description: t('filters.cleanDescription') },
  { label: t('filters.noPests'), value: 'noPests', description: t('filters.noPestsDescription') },
];

export function listCuisineOptions(t: Translate): Option<string>[] {
  const options = CUISINES.map(cuisine => ({
    label: formatCuisine(t, cuisine) ?? cuisine,
    value: cuisine,
    aliases: [cuisine, ...listFoodWords(cuisine)],
  }));
  return [{ label: t('filters.anyCuisine') }, ...sortByLabel(options)];
}

/** Without `borough`, lists the whole city. */
export function listNeighborhoodOptions(
  t: Translate,
  borough: Borough | undefined,
): Option<string>[] {
  const areas = borough ? AREAS.filter(area => area.borough === borough) : AREAS;
  const getBoroughLabel = memoize((name: Borough) => formatBorough(t, name));
  const options = areas.map(area => ({
    label: area.name,
    value: area.name,
    description: borough ? undefined : getBoroughLabel(area.borough),
    aliases: area.aliases,
  }));
  return [{ label: t('filters.anyNeighborhood') }, ...sortByLabel(options)];
}
