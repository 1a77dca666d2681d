/** What each departure from the record costs a match. The cheapest match is listed first. */
export const COST = {
  // How a word was typed.
  synonym: 1,
  missingSpace: 1,
  plural: 4,
  unfinishedLast: 4,
  unfinishedElsewhere: 14,
  typo: 16,
  farTypo: 26,

  // Where it was found.
  outsideName: 2,
  otherField: 3,
  outOfOrder: 5,
  otherStreet: 12,
  streetStart: 1,

  // What was typed and not found.
  skippedFiller: 2,
  missingWord: 40,

  // What the name has that was not typed.
  partialName: 7,
  furtherNameWord: 1,
  nameFiller: 1,
  nameStart: 3,
  noName: 16,
  /** In place of that, when a house number and its street were typed. */
  addressOnly: 4,
} as const;
