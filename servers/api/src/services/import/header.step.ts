import Papa from 'papaparse';

const REQUIRED = {
  id: 'CAMIS',
  name: 'DBA',
  borough: 'BORO',
  building: 'BUILDING',
  street: 'STREET',
  date: 'INSPECTION DATE',
  action: 'ACTION',
  code: 'VIOLATION CODE',
  description: 'VIOLATION DESCRIPTION',
  critical: 'CRITICAL FLAG',
  score: 'SCORE',
  grade: 'GRADE',
  type: 'INSPECTION TYPE',
};

export const COLUMN_TITLES = {
  ...REQUIRED,
  zip: 'ZIPCODE',
  phone: 'PHONE',
  cuisine: 'CUISINE DESCRIPTION',
  gradeDate: 'GRADE DATE',
  recordDate: 'RECORD DATE',
  lat: 'LATITUDE',
  lng: 'LONGITUDE',
  nta: 'NTA',
};

export type Column = keyof typeof COLUMN_TITLES;

export interface Header {
  delimiter: string;
  newline: '\n' | '\r';
  /** How many cells a row has. */
  width: number;
  /** Where each column is; -1 for an optional one that is absent. */
  positions: Record<Column, number>;
  /** Its line number, and the text that follows it. */
  line: number;
  rest: string;
}

const plain = (title: string) => title.replace(/[^a-z\d]/gi, '').toUpperCase();

/** Finds the header in the start of a file, under any title or empty rows. */
export function findHeader(start: string): Header {
  if (!start.trim()) throw new Error('The file is empty.');
  if (/^\s*</.test(start)) throw new Error('The file is an HTML page, not CSV.');

  const newline = start.includes('\n') ? '\n' : '\r';
  const lines = start.split(newline);
  let fewestMissing = Object.values(REQUIRED);
  for (const [index, line] of lines.entries()) {
    const { data, meta } = Papa.parse<string[]>(line.trimEnd());
    const titles = data[0]?.map(plain) ?? [];
    const missing = Object.values(REQUIRED).filter(title => !titles.includes(plain(title)));
    if (missing.length < fewestMissing.length) fewestMissing = missing;
    if (missing.length > 0) continue;

    const positions = Object.entries(COLUMN_TITLES).map(([column, title]) => {
      const position = titles.indexOf(plain(title));
      if (position !== titles.lastIndexOf(plain(title))) {
        throw new Error(`The file has two ${title} columns.`);
      }
      return [column, position];
    });
    return {
      delimiter: meta.delimiter,
      newline,
      width: titles.findLastIndex(Boolean) + 1,
      positions: Object.fromEntries(positions) as Header['positions'],
      line: index + 1,
      rest: lines.slice(index + 1).join(newline),
    };
  }
  throw new Error(`The file lacks required columns: ${fewestMissing.join(', ')}.`);
}
