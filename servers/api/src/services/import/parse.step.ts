import * as parsers from './cell.parsers';
import { type Column, COLUMN_TITLES, type Header } from './header.step';
import type { ProblemLog } from './problem.log';

/** Skips one row. Any other error ends the import. */
export class UnreadableRowError extends Error {}

/** How databases and data frames write a blank. */
const BLANK = /^(|NULL|null|NaN|nan|NA|N\/A|#N\/A|\\N)$/;

const normalizeCell = (cell: string) =>
  cell
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** A cell is a slice of a large chunk of the file, and would keep that chunk in memory. */
const copyString = (cell: string) => Buffer.from(cell).toString();

/** A null in one of these would misstate the inspection, so an unreadable cell skips the row. */
const ROW_CRITICAL_COLUMNS: Column[] = ['date', 'score'];

function rejectRow(problem: string): never {
  throw new UnreadableRowError(problem);
}

/** Creates the functions that turn the cells of one document's rows into values. */
export function createRowParser(
  header: Header,
  getDescriptionId: (description: string) => number,
  problems: ProblemLog,
) {
  /** Nearly every cell repeats an earlier one, so each distinct text is parsed and stored once. */
  function createColumnReader<T>(column: Column, parse: (text: string) => T | undefined) {
    const index = header.positions[column];
    const valuesByCell = new Map<string, T | null>();
    let lastCell = '';
    let lastValue: T | null = null;

    function parseCell(cell: string) {
      const text = normalizeCell(cell);
      const value = BLANK.test(text) ? null : parse(text);
      if (value !== undefined) {
        valuesByCell.set(cell, value);
        return value;
      }
      const problem = `${COLUMN_TITLES[column]} is "${text.slice(0, 40)}"`;
      if (ROW_CRITICAL_COLUMNS.includes(column)) rejectRow(problem);
      problems.addUnreadableCell(column, problem);
    }

    return (cells: string[]): T | null => {
      const cell = (index >= 0 && cells[index]) || '';
      if (cell === lastCell) return lastValue;
      let value = valuesByCell.get(cell);
      if (value === undefined) value = parseCell(copyString(cell));
      if (value === undefined) return null;
      lastCell = cell;
      return (lastValue = value);
    };
  }

  function parseDate(text: string) {
    problems.addDateText(text);
    return parsers.parseDate(text);
  }

  const readId = createColumnReader('id', text => parsers.parseId(text) ?? null);
  const readName = createColumnReader('name', parsers.parseText);
  const readBuilding = createColumnReader('building', parsers.parseText);
  const readStreet = createColumnReader('street', parsers.parseText);
  const readBorough = createColumnReader('borough', parsers.parseBorough);
  const readZip = createColumnReader('zip', parsers.parseZip);
  const readPhone = createColumnReader('phone', parsers.parsePhone);
  const readCuisine = createColumnReader('cuisine', parsers.parseText);
  const readLat = createColumnReader('lat', parsers.parseCoordinate);
  const readLng = createColumnReader('lng', parsers.parseCoordinate);
  const readNta = createColumnReader('nta', parsers.parseNta);
  const readDate = createColumnReader('date', parseDate);
  const readType = createColumnReader('type', parsers.parseText);
  const readAction = createColumnReader('action', parsers.parseText);
  const readScore = createColumnReader('score', parsers.parseScore);
  const readGrade = createColumnReader('grade', parsers.parseGrade);
  const readGradeDate = createColumnReader('gradeDate', parseDate);
  const readRecordDate = createColumnReader('recordDate', parseDate);
  const readCode = createColumnReader('code', parsers.parseCode);
  const readDescriptionId = createColumnReader('description', getDescriptionId);
  const readCriticalFlag = createColumnReader('critical', parsers.parseCriticalFlag);

  function parseRow(cells: string[]) {
    const hasExtra = cells.length > header.width && cells.slice(header.width).join('').trim();
    if (cells.length < header.width || hasExtra) {
      rejectRow(`it has ${cells.length} cells, and the header has ${header.width}`);
    }
    return {
      id: readId(cells) ?? rejectRow('CAMIS is not a number'),
      name: readName(cells),
      building: readBuilding(cells),
      street: readStreet(cells),
      borough: readBorough(cells),
      zip: readZip(cells),
      phone: readPhone(cells),
      cuisine: readCuisine(cells),
      lat: readLat(cells),
      lng: readLng(cells),
      nta: readNta(cells),
      date: readDate(cells) ?? rejectRow('INSPECTION DATE is blank'),
      type: readType(cells),
      action: readAction(cells),
      score: readScore(cells),
      grade: readGrade(cells),
      gradeDate: readGradeDate(cells),
      recordDate: readRecordDate(cells),
      code: readCode(cells),
      descriptionId: readDescriptionId(cells),
      critical: readCriticalFlag(cells),
    };
  }

  /** Returns the id of an unreadable row, or else its cells, of which one may be the id or the name. */
  function listRowKeys(cells: string[]): string[] {
    const id = readId(cells);
    return id ? [id] : cells.map(cell => normalizeCell(copyString(cell))).filter(Boolean);
  }

  return { parseRow, listRowKeys };
}

export type CityRow = ReturnType<ReturnType<typeof createRowParser>['parseRow']>;
