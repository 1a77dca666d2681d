import type { Borough, Position } from '../core/city.constants';

interface NamedPlace {
  /** Fit to show. Unique among areas, and among landmarks; one of each may share a name. */
  name: string;
  /** Other ways that people write it. Case, punctuation, spaces and street abbreviations are ignored. */
  aliases: string[];
  borough: Borough;
}

/** A neighborhood, or a larger area that holds several. */
export interface Area extends NamedPlace {
  /** The values of `Restaurant.neighborhood` that lie in it. */
  neighborhoods: string[];
  /** At least one point, near where its restaurants are. */
  centers: Position[];
}

export interface Landmark extends NamedPlace {
  position: Position;
  /**
   * For a food hall, stadium, station, campus or airport: the addresses of the permits inside it.
   * A null `building` stands for every building on that street.
   */
  addresses: { building: string | null; street: string }[];
  /** ZIP codes that lie wholly inside it, such as an airport's. */
  zips: string[];
}
