import { getDistanceMeters, type Position, positionOf } from '../core';
import type { Listing } from '../schemas';
import { getStreetKey, houseNumber, listHouseNumbers, streetNames } from '../text';
import { compareNames } from './name.rules';

/** A business as a ratings provider lists it. */
export interface Candidate {
  name: string;
  /** "205 E Houston St" */
  address: string;
  zip: string | null;
  /** Ten digits. */
  phone: string | null;
  position: Position | null;
}

/** Two geocoders can put one address this far apart; one address in two boroughs is farther. */
const SAME_ADDRESS_METERS = 400;
/** With the same house number, close enough to be one door under another street name. */
const SAME_DOOR_METERS = 30;

/** A different phone is no evidence against a match: the city often has the owner's own. */
const hasSamePhone = ({ phone }: Listing, candidate: Candidate) =>
  phone !== null && phone === candidate.phone;

/** 764 is 764A and an end of 764-766, but 764A is not 764B. */
function hasHouseNumber(restaurant: Listing, building: string): boolean {
  const [ownNumber, otherNumber] = [houseNumber(restaurant.building), houseNumber(building)];
  if (/[a-z]$/.test(ownNumber) && /[a-z]$/.test(otherNumber)) return ownNumber === otherNumber;
  const ownNumbers = listHouseNumbers(restaurant);
  return listHouseNumbers({ ...restaurant, building }).some(number => ownNumbers.includes(number));
}

/** Whether one street only omits first or last words of the other, as "E 7th" or "Houston" do. */
function isPartialStreet(streets: [string, string], borough: Listing['borough']): boolean {
  const [first = '', second = ''] = streets.map(street => ` ${streetNames(street, borough)[0]} `);
  return first.includes(second) || second.includes(first);
}

function isAtAddress(restaurant: Listing, candidate: Candidate): boolean {
  const { street, borough, zip } = restaurant;
  const [, building = '', otherStreet = ''] = /^(\S+)\s+([^,]+)/.exec(candidate.address) ?? [];
  if (!street || !hasHouseNumber(restaurant, building)) return false;

  const [own, other] = [positionOf(restaurant), candidate.position];
  const meters = own && other && getDistanceMeters(own, other);
  const isSameStreet =
    getStreetKey(street, borough) === getStreetKey(otherStreet, borough) ||
    (hasSamePhone(restaurant, candidate) && isPartialStreet([street, otherStreet], borough));
  if (!isSameStreet) return meters !== null && meters <= SAME_DOOR_METERS;
  return meters === null ? !!zip && zip === candidate.zip : meters <= SAME_ADDRESS_METERS;
}

/** Whether `neighbor` is a second permit of an inspected restaurant, and so does not compete. */
function isUninspectedTwin(restaurant: Listing, neighbor: Listing): boolean {
  return (
    restaurant.lastInspectionDate !== null &&
    neighbor.lastInspectionDate === null &&
    compareNames(restaurant.name ?? '', neighbor.name ?? '') === 'equal'
  );
}

/**
 * Whether a provider's business is surely this restaurant. One that could also be one of
 * `neighbors`, the other permits in the building, is rejected. The phone only supports a similar
 * name at the same house number, because food halls, owners and chains share phones.
 */
export function isSamePlace(
  restaurant: Listing,
  candidate: Candidate,
  neighbors: readonly Listing[],
): boolean {
  if (!isAtAddress(restaurant, candidate)) return false;
  const getRelation = ({ name }: Listing) => compareNames(name ?? '', candidate.name);
  const relation = getRelation(restaurant);
  if (relation === 'unrelated') return false;
  if (relation === 'related' && !hasSamePhone(restaurant, candidate)) return false;

  const neighborRelations = neighbors
    .filter(neighbor => !isUninspectedTwin(restaurant, neighbor))
    .map(getRelation);
  return relation === 'equal'
    ? !neighborRelations.includes('equal')
    : neighborRelations.every(neighborRelation => neighborRelation === 'unrelated');
}
