import * as parsers from './cell.parsers';
import { type Column, COLUMN_TITLES, type Header } from './header.step';

/** Spoils one row, where any other error ends the import. */
export class UnreadableRow extends Error {}

/** How databases and data frames write a blank. */
const BLANK = /^(|NULL|null|NaN|nan|NA|N\/A|#N\/A|\\N)$/;

const tidy = (cell: string) =>
  cell
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** A cell is a view into a large piece of the file, and would keep all of that in memory. */
const detach = (cell: string) => Buffer.from(cell).toString();

/** Nearly every cell repeats an earlier one, so each distinct text is parsed and stored once. */
function columnReader<T>(header: Header, column: Column, parse: (text: string) => T | undefined) {
  const position = header.positions[column];
  const known = new Map<string, T | null>();
  let lastCell = '';
  let lastValue: T | null = null;

  function parseNew(cell: string) {
    const text = tidy(cell);
    const value = BLANK.test(text) ? null : parse(text);
    if (value === undefined) {
      const problem = `${COLUMN_TITLES[column]} is "${text.slice(0, 40)}"`;
      if (parse !== parsers.parseDate || !parsers.isDayFirst(text))
        throw new UnreadableRow(problem);
      throw new Error(
        `The file has day-first dates (${problem}). Save them as YYYY-MM-DD or MM/DD/YYYY.`,
      );
    }
    known.set(cell, value);
    return value;
  }

  return (cells: string[]): T | null => {
    const cell = (position >= 0 && cells[position]) || '';
    if (cell === lastCell) return lastValue;
    const value = known.get(cell);
    lastValue = value === undefined ? parseNew(detach(cell)) : value;
    lastCell = cell;
    return lastValue;
  };
}

/** Makes the functions that turn the cells of one document's rows into values. */
export function createRowParser(header: Header, describe: (description: string) => number) {
  const read = <T>(column: Column, parse: (text: string) => T | undefined) =>
    columnReader(header, column, parse);
  const id = read('id', text => parsers.parseId(text) ?? null);
  const name = read('name', parsers.parseText);
  const building = read('building', parsers.parseText);
  const street = read('street', parsers.parseText);
  const borough = read('borough', parsers.parseBorough);
  const zip = read('zip', parsers.parseZip);
  const phone = read('phone', parsers.parsePhone);
  const cuisine = read('cuisine', parsers.parseText);
  const lat = read('lat', parsers.parseCoordinate);
  const lng = read('lng', parsers.parseCoordinate);
  const nta = read('nta', parsers.parseNta);
  const date = read('date', parsers.parseDate);
  const type = read('type', parsers.parseText);
  const action = read('action', parsers.parseText);
  const score = read('score', parsers.parseScore);
  const grade = read('grade', parsers.parseGrade);
  const gradeDate = read('gradeDate', parsers.parseDate);
  const recordDate = read('recordDate', parsers.parseDate);
  const code = read('code', parsers.parseCode);
  const descriptionId = read('description', describe);
  const critical = read('critical', parsers.parseCriticalFlag);

  function refuse(problem: string): never {
    throw new UnreadableRow(problem);
  }

  function parse(cells: string[]) {
    const hasExtra = cells.length > header.width && cells.slice(header.width).join('').trim();
    if (cells.length < header.width || hasExtra) {
      refuse(`it has ${cells.length} cells, and the header has ${header.width}`);
    }
    return {
      id: id(cells) ?? refuse('CAMIS is not a number'),
      name: name(cells),
      building: building(cells),
      street: street(cells),
      borough: borough(cells),
      zip: zip(cells),
      phone: phone(cells),
      cuisine: cuisine(cells),
      lat: lat(cells),
      lng: lng(cells),
      nta: nta(cells),
      date: date(cells) ?? refuse('INSPECTION DATE is blank'),
      type: type(cells),
      action: action(cells),
      score: score(cells),
      grade: grade(cells),
      gradeDate: gradeDate(cells),
      recordDate: recordDate(cells),
      code: code(cells),
      descriptionId: descriptionId(cells),
      critical: critical(cells),
    };
  }

  return { parse, idOf: id };
}

export type CityRow = ReturnType<ReturnType<typeof createRowParser>['parse']>;
