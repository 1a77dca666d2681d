import type { Violation } from '../schemas';

/** `serious` themes can make a diner ill directly. `upkeep` also covers paperwork. */
type ThemeTier = 'serious' | 'general' | 'upkeep';

/**
 * The department's codes by theme, most important first. Two digits stand for every code of that
 * family that no other theme names. Model-labelled from the city's descriptions.
 */
const THEMES = {
  sewage: { tier: 'serious', codes: '04F 05A' },
  rats: { tier: 'serious', codes: '04K' },
  mice: { tier: 'serious', codes: '04L' },
  roaches: { tier: 'serious', codes: '04M' },
  flies: { tier: 'serious', codes: '04N' },
  temperature: { tier: 'serious', codes: '02 05F 09B' },
  contamination: { tier: 'serious', codes: '04H 04I' },
  handWashing: { tier: 'serious', codes: '04D 05D' },
  hygiene: { tier: 'general', codes: '04B 04C 06A 06B' },
  foodSource: { tier: 'general', codes: '03 04P 09A' },
  foodProtection: { tier: 'general', codes: '06C' },
  utensils: { tier: 'general', codes: '06D 06E 06F' },
  dishwashing: { tier: 'general', codes: '10G 10H 10I 10K' },
  animals: { tier: 'general', codes: '04O' },
  chemicals: { tier: 'general', codes: '04E 08C' },
  pestConditions: { tier: 'general', codes: '08A 08B' },
  obstruction: { tier: 'general', codes: '07A' },
  plumbing: { tier: 'upkeep', codes: '10B' },
  toilets: { tier: 'upkeep', codes: '05E 10A 22B' },
  thermometers: { tier: 'upkeep', codes: '04J 05I 10E' },
  maintenance: { tier: 'upkeep', codes: '05C 09C 09D 10F 22A 28-01 28-07' },
  ventilation: { tier: 'upkeep', codes: '05B 10C 10D 22C 28-03' },
  supervisor: { tier: 'upkeep', codes: '04A' },
  safetyPlans: { tier: 'upkeep', codes: '05H 06G 06H 06I 22E 28-04' },
  pestRecords: { tier: 'upkeep', codes: '28-06' },
  labels: { tier: 'upkeep', codes: '03I 16 22F 28-05' },
  smoking: { tier: 'upkeep', codes: '15' },
  permits: { tier: 'upkeep', codes: '18' },
  recycling: { tier: 'upkeep', codes: '19 22G' },
  signs: { tier: 'upkeep', codes: '09E 10J 10M 18I 20' },
  other: { tier: 'general', codes: '' },
} satisfies Record<string, { tier: ThemeTier; codes: string }>;

export type Theme = keyof typeof THEMES;

export const THEME_IDS = Object.keys(THEMES) as Theme[];

const THEMES_BY_CODE = new Map(
  THEME_IDS.flatMap(theme => THEMES[theme].codes.split(' ').map(code => [code, theme] as const)),
);

/** Codes that once had another meaning, which `pattern` recognizes in the description. */
const FORMER_MEANINGS = new Map([
  ['04K', { pattern: /thermometer/i, currentCode: '04J' }],
  ['04L', { pattern: /\brats\b/i, currentCode: '04K' }],
  ['04M', { pattern: /\bmice\b/i, currentCode: '04L' }],
  ['04N', { pattern: /roaches/i, currentCode: '04M' }],
  ['04O', { pattern: /flying insects/i, currentCode: '04N' }],
  ['05H', { pattern: /wash, rinse and sanitize/i, currentCode: '10G' }],
  ['09B', { pattern: /\bmilk\b/i, currentCode: '03' }],
  ['10G', { pattern: /non-food contact/i, currentCode: '10F' }],
  ['10H', { pattern: /ware washing/i, currentCode: '10G' }],
]);

type CodedViolation = Pick<Violation, 'code' | 'description'>;

/** Returns the code that the violation's description has today. */
export function getCurrentCode({ code, description }: CodedViolation): string {
  const formerMeaning = FORMER_MEANINGS.get(code);
  return description && formerMeaning?.pattern.test(description) ? formerMeaning.currentCode : code;
}

export function getTheme(violation: CodedViolation): Theme {
  const code = getCurrentCode(violation);
  return THEMES_BY_CODE.get(code) ?? THEMES_BY_CODE.get(code.slice(0, 2)) ?? 'other';
}

export const getThemeTier = (theme: Theme): ThemeTier => THEMES[theme].tier;

/** Returns the distinct themes cited in `inspections`, most important first. */
export function listCitedThemes(inspections: readonly { violations: CodedViolation[] }[]): Theme[] {
  const citedThemes = inspections.flatMap(({ violations }) => violations.map(getTheme));
  return THEME_IDS.filter(theme => citedThemes.includes(theme));
}
