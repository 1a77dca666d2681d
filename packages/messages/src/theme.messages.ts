import type { Pest, Theme } from '@placard/domain';

export const THEME_LABELS: Record<Theme, string> = {
  sewage: 'Sewage',
  rats: 'Rats',
  mice: 'Mice',
  roaches: 'Roaches',
  flies: 'Flies',
  temperature: 'Food temperature',
  contamination: 'Contaminated food',
  handWashing: 'Hand washing',
  hygiene: 'Staff hygiene',
  foodSource: 'Food source or condition',
  foodProtection: 'Food left unprotected',
  utensils: 'Utensils or work surfaces',
  dishwashing: 'Dishwashing or single-use items',
  animals: 'Live animals',
  chemicals: 'Chemicals or pesticides',
  pestConditions: 'Conditions that attract pests',
  obstruction: 'Obstructing an inspector',
  plumbing: 'Plumbing or drains',
  toilets: 'Toilets',
  thermometers: 'Thermometers',
  maintenance: 'Upkeep of equipment and rooms',
  ventilation: 'Ventilation or lighting',
  supervisor: 'No certified supervisor',
  safetyPlans: 'Food safety plans',
  pestRecords: 'Pest control records',
  labels: 'Labels or ingredients',
  smoking: 'Smoking rules',
  permits: 'Permits and paperwork',
  recycling: 'Recycling or plastics',
  signs: 'Required signs',
  other: 'Other violation',
};

/** "rats", "rats and mice", "rats, mice and roaches" */
export function formatPests(pests: Pest[]): string {
  return pests.join(', ').replace(/, (\w+)$/, ' and $1');
}
