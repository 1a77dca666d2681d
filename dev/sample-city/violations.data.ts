// The department's codes at about their real frequency, with descriptions in our own words.
const TABLE: [code: string, weight: number, description: string][] = [
  ['02B', 156, 'Hot food was held below 140 °F.'],
  ['02G', 187, 'Cold food was held above 41 °F outside of active preparation.'],
  ['02H', 27, 'Cooked food was not cooled quickly enough by an approved method.'],
  ['03A', 12, 'Food came from an unapproved or unknown source.'],
  ['04A', 80, 'No supervisor on duty held a Food Protection Certificate.'],
  ['04C', 11, 'A worker touched ready-to-eat food with bare hands.'],
  ['04H', 61, 'Food was contaminated or cross-contaminated and had not been thrown out.'],
  ['04J', 22, 'No suitable thermometer was at hand to check food.'],
  ['04K', 28, 'Rats, or signs of rats, were found on the premises.'],
  ['04L', 145, 'Mice, or signs of mice, were found on the premises.'],
  ['04M', 51, 'Live roaches were found on the premises.'],
  [
    '04N',
    109,
    'Flies of the kinds that breed in food, refuse or drains were found on the premises.',
  ],
  ['05A', 3, 'The sewage disposal system was not working properly.'],
  ['05D', 56, 'There was no working hand sink with soap near the kitchen or the toilets.'],
  ['06A', 51, 'A worker had soiled clothing or uncovered hair.'],
  [
    '06C',
    186,
    'Food or equipment was left open to contamination in storage, preparation or service.',
  ],
  ['06D', 186, 'A surface that touches food was not washed, rinsed and sanitized after use.'],
  ['06E', 51, 'Clean utensils were stored or used improperly.'],
  ['06F', 53, 'Wiping cloths were soiled or not kept in sanitizer.'],
  ['08A', 253, 'The premises had gaps, clutter or other conditions that shelter or attract pests.'],
  ['08C', 51, 'A pesticide was unlabeled or was used by someone without a license.'],
  ['09B', 29, 'Food was thawed improperly.'],
  ['09C', 43, 'A surface that touches food was worn or hard to clean.'],
  [
    '10B',
    188,
    'Plumbing lacked a back-flow device, or equipment or a floor did not drain properly.',
  ],
  [
    '10F',
    411,
    'A surface or fixture that does not touch food was dirty, of an unsuitable material, or placed so that it cannot be cleaned on all sides.',
  ],
  ['10G', 73, 'Dishes and utensils were not cleaned and sanitized properly.'],
  ['20-04', 0, 'The choking first aid poster was not on display.'],
  ['20-06', 0, 'The current grade card was not on display.'],
];

export const VIOLATIONS = TABLE.map(([code, weight, description]) => ({
  code,
  weight,
  description,
  flag: code < '08' ? 'Critical' : 'Not Critical',
}));
