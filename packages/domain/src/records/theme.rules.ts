import type { Inspection } from '../schemas';
import { isFullInspection } from './visit.rules';

/**
 * Plain words for the department's codes, in the order that a diner cares. Two digits stand for
 * every code of that family that no other row names. Model-labelled from the city's descriptions.
 */
const THEMES: [label: string, codes: string][] = [
  ['Rats', '04K'],
  ['Mice', '04L'],
  ['Roaches', '04M'],
  ['Flies', '04N'],
  ['Sewage', '04F 05A'],
  ['Food temperature', '02 05F 09B'],
  ['Contaminated food', '04H 04I'],
  ['Hand washing', '04D 05D'],
  ['Staff hygiene', '04B 04C 06A 06B'],
  ['Food source or condition', '03 04P 09A'],
  ['Food left unprotected', '06C'],
  ['Unclean utensils or work surfaces', '06D 06E 06F'],
  ['Dishwashing or single-use items', '10G 10H 10I 10K'],
  ['Live animals', '04O'],
  ['Chemicals or pesticides', '04E 08C'],
  ['Conditions that attract pests', '08A 08B'],
  ['Plumbing or drains', '10B'],
  ['Toilets', '05E 10A 22B'],
  ['Thermometers', '04J 05I 10E'],
  ['Upkeep of equipment and rooms', '05C 09C 09D 10F 22A 28-01 28-07'],
  ['Ventilation or lighting', '05B 10C 10D 22C 28-03'],
  ['No certified supervisor', '04A'],
  ['Obstructing an inspector', '07A'],
  ['Food safety plans', '05H 06G 06H 06I 22E 28-04'],
  ['Pest control records', '28-06'],
  ['Labels or ingredients', '03I 16 22F 28-05'],
  ['Smoking rules', '15'],
  ['Permits and paperwork', '18'],
  ['Recycling or plastics', '19 22G'],
  ['Required signs', '09E 10J 10M 18I 20'],
];

const LABELS = new Map(
  THEMES.flatMap(([label, codes]) => codes.split(' ').map(code => [code, label] as const)),
);

export function themeOf(code: string): string | null {
  return LABELS.get(code) ?? LABELS.get(code.slice(0, 2)) ?? null;
}

const RECENT_VISITS = 4;

export interface Finding {
  label: string;
  /** On how many of the visits it was cited. */
  count: number;
  inLatest: boolean;
}

/**
 * What was cited on the last few visits. A day is one visit, and a quick check that cited nothing
 * is not counted, since it would make a repeated fault look rarer than it is.
 */
export function summarizeFindings(history: readonly Inspection[]) {
  const days = new Map<string, Set<string>>();
  for (const inspection of history) {
    if (!isFullInspection(inspection) && inspection.violations.length === 0) continue;
    if (days.size === RECENT_VISITS && !days.has(inspection.date)) break;
    const labels = days.get(inspection.date) ?? new Set();
    for (const { code } of inspection.violations) labels.add(themeOf(code) ?? `Code ${code}`);
    days.set(inspection.date, labels);
  }

  const visits = Array.from(days.values());
  const labels = new Set([...THEMES.map(([label]) => label), ...visits.flatMap(day => [...day])]);
  const findings = Array.from(labels, label => ({
    label,
    count: visits.filter(day => day.has(label)).length,
    inLatest: visits[0]?.has(label) ?? false,
  })).filter(({ count }) => count > 0);
  return { visitCount: visits.length, findings: findings satisfies Finding[] };
}
