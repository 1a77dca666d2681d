const SMALL = `one first, two second, three third, four fourth, five fifth, six sixth,
  seven seventh, eight eighth, nine ninth, ten tenth, eleven eleventh, twelve twelfth,
  thirteen thirteenth, fourteen fourteenth, fifteen fifteenth, sixteen sixteenth,
  seventeen seventeenth, eighteen eighteenth, nineteen nineteenth`
  .split(/,\s+/)
  .map(pair => pair.split(' '));

const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** 42 gives "fortytwo" and "fortysecond"; spaces between words are never compared. */
function spell(value: number): string[] {
  if (value < 20) return SMALL[value - 1] ?? [];
  const tens = TENS[Math.floor(value / 10) - 2];
  if (!tens) return [];
  return value % 10
    ? spell(value % 10).map(unit => tens + unit)
    : [tens, tens.replace(/y$/, 'ieth')];
}

const VALUES = new Map<string, string>();
for (let value = 1; value < 100; value++) {
  for (const word of spell(value)) VALUES.set(word, String(value));
}

export function ordinal(digits: string): string {
  const isTeen = /1\d$/.test(digits);
  return digits + ((!isTeen && ['th', 'st', 'nd', 'rd'][Number(digits) % 10]) || 'th');
}

/** "2", "2nd", "two" and "second" all give "2". */
export function digitsOf(word: string): string | undefined {
  return VALUES.get(word) ?? /^(\d+)(?:st|nd|rd|th)?$/.exec(word)?.[1];
}

export function numberSpellings(digits: string): string[] {
  return digits.length > 3 ? [digits] : [digits, ordinal(digits), ...spell(Number(digits))];
}
