import { appendToGroup } from '@placard/domain';
import { getDateOrder } from './cell.parsers';
import { FORCE_HINT, MAX_TOLERATED_COUNT } from './check.step';
import { type Column, COLUMN_TITLES } from './header.step';

const MAX_UNREADABLE_SHARE = 0.01;

/** Collects what is wrong with a source. `getLine` returns the number of the line being read. */
export function createProblemLog(getLine: () => number) {
  const rowProblems: string[] = [];
  const cellProblemsByColumn = new Map<Column, string[]>();
  /** A restaurant's cell repeats on each of its rows, and is logged for the first. */
  const cellWarnings = new Map<string, string>();
  let ambiguousDate: string | undefined;
  let hasMonthFirstDate = false;

  const formatProblem = (problem: string) => `Line ${getLine()}: ${problem}.`;

  return {
    addUnreadableRow: (problem: string) => rowProblems.push(formatProblem(problem)),

    addUnreadableCell(column: Column, problem: string) {
      appendToGroup(cellProblemsByColumn, column, formatProblem(problem));
      if (!cellWarnings.has(problem)) cellWarnings.set(problem, formatProblem(problem));
    },

    addDateText(text: string) {
      const order = getDateOrder(text);
      if (order === 'dayFirst') {
        throw new Error(
          `The file has day-first dates ("${text.slice(0, 40)}" on line ${getLine()}). Save them as YYYY-MM-DD or MM/DD/YYYY.`,
        );
      }
      if (order === 'ambiguous') ambiguousDate ??= text;
      hasMonthFirstDate ||= order === 'monthFirst';
    },

    checkDateOrder() {
      if (!ambiguousDate || hasMonthFirstDate) return;
      throw new Error(
        `Every date could be day-first, such as "${ambiguousDate}". Save them as YYYY-MM-DD. They would be read month-first. ${FORCE_HINT}`,
      );
    },

    /** Throws if the problems exceed their share of `rowCount`. */
    checkUnreadableShare(rowCount: number) {
      const maxCount = rowCount * MAX_UNREADABLE_SHARE;
      if (rowProblems.length > maxCount) {
        throw new Error(
          `${rowProblems.length} rows are unreadable, which is over 1%. ${rowProblems[0]}`,
        );
      }
      for (const [column, problems] of cellProblemsByColumn) {
        if (problems.length <= Math.max(maxCount, MAX_TOLERATED_COUNT)) continue;
        throw new Error(
          `${COLUMN_TITLES[column]} is unreadable in ${problems.length} rows, which is over 1%. ${problems[0]}`,
        );
      }
    },

    listWarnings: () => [
      ...rowProblems.map(problem => `${problem} The row is skipped, and removes nothing.`),
      ...Array.from(
        cellWarnings.values(),
        problem => `${problem} It is read as blank on every line.`,
      ),
    ],
  };
}

export type ProblemLog = ReturnType<typeof createProblemLog>;
