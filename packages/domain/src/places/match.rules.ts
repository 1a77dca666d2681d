import { metersApart, type Position, positionOf } from '../core';
import type { Listing } from '../schemas';
import {
  FILLER_WORDS,
  foldWords,
  getStreetKey,
  houseNumber,
  standardWord,
  tradingName,
} from '../text';

/** A business as a ratings provider lists it. */
export interface Candidate {
  name: string;
  /** "205 E Houston St" */
  address: string;
  zip: string | null;
  position: Position | null;
}

/** Two geocoders can put one address this far apart; one address in two boroughs is farther. */
const SAME_ADDRESS_METERS = 400;
/** With the same house number, close enough to be one door under another street name. */
const SAME_DOOR_METERS = 30;

const KINDS_OF_PLACE = new Set(
  `bakery bar bistro cafe coffee cuisine deli diner eatery grill kitchen lounge pizza pub
  ristorante shop steakhouse taqueria tavern trattoria`.split(/\s+/),
);
const SHORT_FORMS = new Map([
  ['delicatessen', 'deli'],
  ['pizzeria', 'pizza'],
  ['grille', 'grill'],
  ['caffe', 'cafe'],
]);

const nameWords = (name: string) =>
  foldWords(tradingName(name))
    .filter(word => !FILLER_WORDS.has(word))
    .map(word => SHORT_FORMS.get(word) ?? standardWord(word));

/** 2 for the same name, 1 when one only adds a kind of place ("Peter Luger Steakhouse"), else 0. */
function nameLikeness(a: string, b: string): number {
  const [short = [], long = []] = [nameWords(a), nameWords(b)].sort((x, y) => x.length - y.length);
  const stem = short.join('');
  if (stem && stem === long.join('')) return 2;
  const addsKind = KINDS_OF_PLACE.has(long.at(-1) ?? '') && stem === long.slice(0, -1).join('');
  return addsKind && stem.length > 4 && !short.some(word => KINDS_OF_PLACE.has(word)) ? 1 : 0;
}

function isAtAddress(place: Listing, candidate: Candidate): boolean {
  const [, building = '', street = ''] = /^(\S+)\s+([^,]+)/.exec(candidate.address) ?? [];
  const number = houseNumber(place.building);
  if (!number || !place.street || number !== houseNumber(building)) return false;

  const [here, there] = [positionOf(place), candidate.position];
  const meters = here && there && metersApart(here.lat - there.lat, here.lng - there.lng);
  const [ours, theirs] = [place.street, street].map(name => getStreetKey(name, place.borough));
  if (ours !== theirs) return meters !== null && meters <= SAME_DOOR_METERS;
  return meters === null
    ? !!place.zip && place.zip === candidate.zip
    : meters <= SAME_ADDRESS_METERS;
}

/**
 * Whether a provider's business is surely this restaurant. One that fits a neighbour in the same
 * building just as well is nobody's: no ratings are better than another stall's.
 */
export function isSamePlace(
  place: Listing,
  candidate: Candidate,
  neighbors: readonly Listing[],
): boolean {
  const likeness = ({ name }: Listing) => nameLikeness(name ?? '', candidate.name);
  const own = likeness(place);
  return (
    own > 0 && isAtAddress(place, candidate) && neighbors.every(other => likeness(other) < own)
  );
}
