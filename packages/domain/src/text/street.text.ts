import type { Listing } from '../schemas';
import { foldWords } from './fold.text';
import { getFirstHouseNumber } from './house-number.text';
import { digitsOf } from './numbers.text';

const groups = (table: string) => table.split(/,\s+/).map(group => group.split(' '));

const STREET_KINDS = groups(`street st str, avenue ave av, road rd, place pl, drive dr, lane ln,
  terrace ter, court ct`);

/** Each group is a full word of an address and then its short forms. */
export const ADDRESS_WORDS = [
  ...STREET_KINDS,
  ...groups(`boulevard blvd, parkway pkwy pky, turnpike tpke tpk, highway hwy, square sq,
    expressway expy expwy, plaza plz, circle cir, center ctr, broadway bway, fort ft, mount mt,
    point pt, heights hts, international intl, east e, west w, north n, south s`),
];

const FULL_WORDS = new Map(
  ADDRESS_WORDS.flatMap(group => group.map(word => [word, group[0]] as const)),
);

/** "West" and "Street" do not say which street; the N of Avenue N does. */
export const isStreetFiller = (word: string) =>
  word.length > 1 && word !== 'broadway' && FULL_WORDS.has(word);

export const standardWord = (word: string) => digitsOf(word) ?? FULL_WORDS.get(word) ?? word;

/** Manhattan avenues that go by two names. The first name of each row is its standard one. */
const AVENUE_NAMES: [pattern: RegExp, ...names: string[]][] = [
  [/^6 avenue$|^avenue (of )?(the? )?amer/, '6 avenue', 'avenue of the americas'],
  [/^lenox avenue$|^malcolm x\b/, 'lenox avenue', 'malcolm x boulevard'],
  [/^fashion avenue$/, '7 avenue', 'fashion avenue'],
  [/^(adam clayton|a ?c) powell\b/, '7 avenue', 'adam clayton powell jr boulevard'],
  [/^frederick douglass boulevard$/, '8 avenue', 'frederick douglass boulevard'],
];

/** Every name of a street in standard words, its standard name first: "W 57th St" is "west 57 street". */
export function streetNames(street: string, borough: Listing['borough']): string[] {
  const name = foldWords(street)
    .map(standardWord)
    .join(' ')
    .replace(/^street /, 'saint ')
    .replace(/^avenue ([nsew])(orth|outh|ast|est)$/, 'avenue $1');
  const avenue = borough === 'Manhattan' && AVENUE_NAMES.find(([pattern]) => pattern.test(name));
  if (!avenue) return [name];
  const [, ...names] = avenue;
  return names.includes(name) ? names : [...names, name];
}

/** Equal for all spellings of a street, such as MAC DOUGAL ST and MACDOUGAL STREET. */
export function getStreetKey(street: string, borough: Listing['borough']): string {
  return streetNames(street, borough)[0]!.replace(/ /g, '').replace(/^mac/, 'mc');
}

/** Equal for two restaurants in one building; null when the address is too vague to tell. */
export function addressKey(
  address: Pick<Listing, 'building' | 'street' | 'borough'>,
): string | null {
  const { street, borough } = address;
  const number = getFirstHouseNumber(address);
  return number && street ? `${number}|${getStreetKey(street, borough)}|${borough}` : null;
}
