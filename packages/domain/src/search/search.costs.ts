/** What each departure from the record costs. The cheapest reading and match come first. */
export const COST = {
  // How a word was typed.
  synonym: 1,
  spacing: 1,
  chainAlias: 2,
  plural: 3,
  translation: 3,
  cuisine: 3,
  /** The word is a dish that only some restaurants of the cuisine serve. */
  dishCuisine: 8,
  /** The last word of several, which is probably still being typed. */
  unfinishedLast: 4,
  unfinishedOnly: 8,
  unfinishedElsewhere: 14,
  typo: 16,
  farTypo: 26,
  skippedNameWord: 2,
  outOfOrder: 6,

  // What was typed and not found.
  missingOptionalWord: 2,
  firstMissingWord: 26,
  furtherMissingWord: 6,

  // What the name has that was not typed.
  partialName: 7,
  furtherNameWord: 1,
  nameFiller: 1,
  nameStart: 3,
  /** No word is in the name, so the match rests on the cuisine. */
  noName: 11,
  /** A food word is in the name of a restaurant of another cuisine. */
  otherCuisine: 8,

  // Taking some of the words as where.
  locality: 2,
  place: 2,
  /** Many names start with a borough, as in "Brooklyn Bagel". */
  leadingBorough: 12,
  inexactPlace: 9,
  /** "Near" leaves little doubt that a place follows. */
  nearPlace: -12,
  nothingInPlace: 3,
  /** The most that a food in a place costs, however little of any name it is. */
  foodInPlace: 6,
  corner: 1,
  street: 3,
  address: 1,
  /** "Lexington" for "Lexington Avenue", or "23rd Street" for "West 23rd Street". */
  omittedStreetWord: 2,

  // How a restaurant differs from a typed address or phone number.
  otherName: 14,
  otherLocality: 5,
  otherHouse: 6,
  otherAddress: 18,
} as const;

/** A match whose word cost is this high may be another restaurant than the one meant. */
export const SIMILAR_WORD_COST = COST.typo;
