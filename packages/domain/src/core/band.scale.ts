import { LETTERS } from './city.constants';
import { BAND_FLOORS, scoreBand } from './grade.rules';

export const BAND_RANGES = {
  A: `${BAND_FLOORS.A}–${BAND_FLOORS.B - 1}`,
  B: `${BAND_FLOORS.B}–${BAND_FLOORS.C - 1}`,
  C: `${BAND_FLOORS.C}+`,
};

const MIN_AXIS_SCORE = 60;

/**
 * Maps `score` to 0..1 on an axis where the three bands have equal length. The C band is
 * unbounded, so it extends to `maxScore`, the highest score drawn on the axis.
 */
export function getBandPosition(score: number, maxScore = score): number {
  const band = scoreBand(score);
  const bandEnds = {
    A: BAND_FLOORS.B,
    B: BAND_FLOORS.C,
    C: Math.max(maxScore, MIN_AXIS_SCORE) * 1.1,
  };
  const fraction = (score + 0.5 - BAND_FLOORS[band]) / (bandEnds[band] - BAND_FLOORS[band]);
  return (LETTERS.indexOf(band) + fraction) / LETTERS.length;
}
