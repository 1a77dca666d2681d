import { BOROUGHS, type CriticalFlag, type Grade } from '@placard/domain';

// Each parser takes a cell that is trimmed and not blank. Null means that the city has no value;
// undefined, that the cell cannot be read.

/** A spreadsheet that has seen a blank in a column of numbers writes 10462 as "10462.0". */
const stripZeroFraction = (text: string) => text.replace(/[.,]0+$/, '');

export const parseText = (text: string) => text;

export const parseId = (text: string) => /^\d{1,20}$/.exec(stripZeroFraction(text))?.[0];

export const parseZip = (text: string) => /^\d{5}\b/.exec(text)?.[0];

export const parseNta = (text: string) => /^[A-Z]{2}\d{2,4}$/.exec(text.toUpperCase())?.[0] ?? null;

export function parsePhone(text: string) {
  return /^1?(\d{10})$/.exec(stripZeroFraction(text).replace(/[\s().+-]/g, ''))?.[1];
}

export function parseBorough(text: string) {
  if (/^(0|missing)$/i.test(stripZeroFraction(text))) return null;
  return BOROUGHS.find(borough => borough.toLowerCase() === text.toLowerCase());
}

export function parseCoordinate(text: string) {
  const degrees = Number(text.replace(',', '.').replace('−', '-'));
  if (Number.isNaN(degrees) || Math.abs(degrees) > 180) return undefined;
  return degrees === 0 ? null : degrees;
}

export function parseScore(text: string) {
  if (!/^-?\d{1,4}$/.test(stripZeroFraction(text))) return undefined;
  return text.startsWith('-') ? null : Number(stripZeroFraction(text));
}

export const parseCode = (text: string) => text.toUpperCase();

function lookUp<T>(table: Record<string, T>) {
  const values = new Map(Object.entries(table));
  return (text: string) => values.get(text.toLowerCase());
}

export const parseGrade = lookUp<Grade>({
  a: 'A',
  b: 'B',
  c: 'C',
  z: 'Pending',
  p: 'Pending',
  n: 'NotYetGraded',
  'not yet graded': 'NotYetGraded',
});

export const parseCriticalFlag = lookUp<CriticalFlag>({
  critical: 'Critical',
  y: 'Critical',
  'not critical': 'Not Critical',
  n: 'Not Critical',
  'not applicable': 'Not Applicable',
});

/** The city's date for a restaurant that has had no inspection. */
export const NEVER = '1900-01-01';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const DATE_FORMS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?:$|[T ])/i,
  /^(?<month>\d\d?)[-/](?<day>\d\d?)[-/](?<year>\d{4}|\d\d)(?:$| )/,
  /^(?<month>[a-z]{3,9})\.? (?<day>\d\d?),? (?<year>\d{4})(?:$| )/i,
  /^(?<day>\d\d?)[- ](?<month>[a-z]{3,9})[- ](?<year>\d{4}|\d\d)(?:$| )/i,
  /^(?<year>\d{4}) (?<month>[a-z]{3}) (?<day>\d\d?)(?:$| )/i,
];

/** Returns undefined if `text` says nothing about the order of day and month. */
export function getDateOrder(text: string): 'dayFirst' | 'monthFirst' | 'ambiguous' | undefined {
  const match = /^(\d\d?)([-/.])(\d\d?)\2\d\d/.exec(text);
  if (!match) return undefined;
  const [first, second] = [Number(match[1]), Number(match[3])];
  // The locales that write "05.12.2026" all put the day first.
  if (match[2] === '.' || (first > 12 && first <= 31 && second <= 12)) return 'dayFirst';
  if (first > 12 || first === second) return undefined;
  return second > 12 ? 'monthFirst' : 'ambiguous';
}

export function parseDate(text: string) {
  const parts = DATE_FORMS.map(form => form.exec(text)?.groups).find(Boolean);
  if (!parts) return undefined;
  const { year = '', month = '', day = '' } = parts;
  // A spreadsheet shortens the city's 1900 to "00".
  const fullYear = year.length === 4 ? year : year === '00' ? '1900' : `20${year}`;
  const monthNumber = Number(month) || MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  const date = `${fullYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return date >= NEVER && new Date(date).getUTCDate() === Number(day) ? date : undefined;
}
