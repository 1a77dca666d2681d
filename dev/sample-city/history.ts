import { scoreBand } from '@placard/domain';
import { ACTIONS, type InventedVisit, TYPES } from '../support/city.rows';
import type { Dice } from '../support/dice';
import { VIOLATIONS } from './violations.data';

/** Days are counted from the sample city's first. */
type SimulatedVisit = Omit<InventedVisit, 'date'> & { day: number };

interface Span {
  opened: number;
  today: number;
  /** A day on which it is closed whatever the dice say. */
  doomed: number;
  /** A day on which it scores in the C range, a month after an A. */
  poorScoreDay: number;
}

/** Follows each scheduled closure, so that every day also has a re-closure. */
const SCHEDULED_RECLOSURE = {
  type: TYPES.reopening,
  action: ACTIONS.reclosed,
  score: 24,
  codes: ['04L', '02G', '08A', '10F'],
};

/**
 * Plays the department's grading cycle for one restaurant. The dice never see `today`, so a later
 * day gives the same past, apart from what hearings have since rewritten.
 */
export function simulateHistory(
  dice: Dice,
  { opened, today, doomed, poorScoreDay }: Span,
): SimulatedVisit[] {
  const visits: SimulatedVisit[] = [];
  const sloppiness = 0.1 + dice.fraction() * 0.6;
  const failingScore = () =>
    dice.chance(0.72) ? dice.between(14, 27) : 28 + Math.floor(dice.fraction() ** 3 * 70);
  const rollScore = (risk: number) =>
    dice.chance(risk) ? failingScore() : dice.pick([0, 2, 5, 7, 9, 10, 11, 12, 12, 13, 13]);

  function visit(day: number, type: string, score: number, rest: Partial<SimulatedVisit> = {}) {
    const codes = Array.from(
      { length: Math.min(Math.ceil(score / 5.5), 14) },
      () => dice.weighted(VIOLATIONS).code,
    );
    visits.push({ day, type, score, codes, ...rest });
    if (dice.chance(0.08))
      visits.push({ day, type: TYPES.paperwork, codes: [dice.pick(['20-04', '20-06'])] });
  }

  /** Gives the day that it reopens. */
  function close(day: number, type: string) {
    visit(day, type, dice.between(40, 120), { action: ACTIONS.closed });
    if (day === doomed) visits.push({ ...SCHEDULED_RECLOSURE, day: day + 2 });
    if (day !== doomed && dice.chance(0.14)) return Infinity;
    let next = day + 4;
    for (; day !== doomed && dice.chance(0.25); next += dice.between(2, 9)) {
      visit(next, TYPES.reopening, dice.between(15, 45), { action: ACTIONS.reclosed });
    }
    // A closing re-inspection's letter is put on the reopening, beside a low score.
    const grade = type === TYPES.again ? 'C' : dice.chance(0.8) ? 'P' : undefined;
    visit(next, TYPES.reopening, dice.between(0, 7), { action: ACTIONS.reopened, grade });
    return next;
  }

  function reinspect(day: number) {
    const score = rollScore(sloppiness * 0.85);
    if (score >= 28 && dice.chance(0.04)) return close(day, TYPES.again);
    if (score <= 13) {
      visit(day, TYPES.again, score, { grade: 'A' });
      return day;
    }
    const at = visits.length;
    visit(day, TYPES.again, score, { grade: 'Z' });
    if (score >= 28 && dice.chance(0.3)) {
      visit(day + dice.between(20, 60), TYPES.compliance, rollScore(sloppiness));
    }
    const [hearing, dismissed] = [day + dice.between(45, 130), dice.chance(0.25) ? 1 : 0];
    if (hearing <= today) {
      const revised = score - dismissed * 7;
      Object.assign(visits[at]!, {
        score: revised,
        grade: scoreBand(revised),
        codes: visits[at]!.codes?.slice(dismissed),
      });
    }
    return day;
  }

  /** Gives the day of the next cycle. */
  function cycle(day: number, isFirst: boolean) {
    const score = rollScore(isFirst ? sloppiness + 0.2 : sloppiness);
    if (score >= 28 && dice.chance(0.05)) return close(day, TYPES.initial) + dice.between(90, 330);
    if (score <= 13) {
      visit(day, TYPES.initial, score, { grade: 'A' });
      if (dice.chance(0.025)) visit(day + dice.between(30, 200), TYPES.taskForce, 0);
      return day + dice.between(350, 640);
    }
    visit(day, TYPES.initial, score, { grade: isFirst && dice.chance(0.998) ? 'N' : undefined });
    return reinspect(day + dice.between(20, isFirst ? 1100 : 300)) + dice.between(150, 450);
  }

  if (doomed >= opened) close(doomed, TYPES.initial);
  if (poorScoreDay - 30 >= opened) {
    visits.push(
      { day: poorScoreDay - 30, type: TYPES.again, score: 9, grade: 'A', codes: ['06D', '10F'] },
      { day: poorScoreDay, type: TYPES.initial, score: 36, codes: ['04K', '02B', '02G', '08A'] },
    );
  }
  if (dice.chance(0.02)) visit(opened + 1, TYPES.taskForce, 0);
  const first = opened + dice.between(10, 150);
  for (let day = first; day <= today;) day = cycle(day, day === first);
  return visits.filter(past => past.day <= today);
}
