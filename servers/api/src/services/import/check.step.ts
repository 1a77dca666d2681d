import type { GoodRun, Tally } from '../../db/repositories/import-run.repository';

const FORCE_HINT = 'If that is right, import it with --force.';

/**
 * Refuses data that is older or much smaller than ours. Rows are counted once their repeats are
 * gone, as inspections and violations. A download whose count matched is known to be whole.
 */
export function checkPlausible(tally: Tally, last: GoodRun, isConfirmedWhole: boolean): void {
  if (last.recordDate && (tally.recordDate ?? '') < last.recordDate) {
    throw new Error(
      `The data is dated ${tally.recordDate}, older than ours of ${last.recordDate}. ${FORCE_HINT}`,
    );
  }
  const percent = isConfirmedWhole ? 10 : 2;
  for (const kind of ['restaurants', 'inspections', 'violations'] as const) {
    if (tally[kind] * 100 < last[kind] * (100 - percent)) {
      throw new Error(
        `The data has ${tally[kind]} ${kind}, over ${percent}% fewer than the last import's ${last[kind]}. ${FORCE_HINT}`,
      );
    }
  }
}
