const MINOR_WORDS = new Set(
  'a an and at by de del di du e el en et for in la n of on or the to with y'.split(' '),
);

// Initials that have a vowel, and so cannot be told from a word by their shape.
const INITIALS = new Set(
  'ny nyc nyu usa cuny suny lic les ues uws lga amc ihop tgi otg ubs vip ii iii iv vii viii'.split(
    ' ',
  ),
);

// Words without a vowel that are not initials.
const CONTRACTIONS = new Set(
  'st mr mrs ms dr jr sr mt ft rd pl sq ct ln blvd bldg flr fl ltd mc ng'.split(' '),
);

export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

function setStem(stem: string): string {
  const lacksVowel = stem.length <= 4 && /^[b-df-hj-np-tv-xz]+$/.test(stem);
  if (INITIALS.has(stem) || (lacksVowel && !CONTRACTIONS.has(stem))) return stem.toUpperCase();
  if (/^\d+(st|nd|rd|th|s)$/.test(stem)) return stem;
  if (/\d/.test(stem)) {
    return stem.replace(/\D+/g, run => (run.length < 3 ? run.toUpperCase() : setStem(run)));
  }
  return /^mc.{3}/.test(stem) ? `Mc${capitalize(stem.slice(2))}` : capitalize(stem);
}

function setWord(word: string): string {
  const [stem = '', ...endings] = word.split(/(?=['’])/);
  // O'Neill and L'Artusi start a name after the apostrophe; Joe's and Xi'an do not.
  const setEnding = (ending: string, index: number) =>
    index === 0 && stem.length === 1 && ending.length > 3
      ? ending.charAt(0) + capitalize(ending.slice(1))
      : ending;
  return setStem(stem) + endings.map(setEnding).join('');
}

const WORD = /[a-z\dß-öø-ž]+(?:['’][a-zß-öø-ž]+)*/g;

/** Sets the city's capitals for reading. Text that already has lower case is the owner's spelling. */
export function setForReading(text: string): string {
  if (/[a-z]/.test(text.replace(/['’]s\b|\d(st|nd|rd|th)\b/g, ''))) return text;
  const lower = text.toLowerCase();
  return lower.replace(WORD, (word, start: number) => {
    const before = lower.slice(0, start);
    const after = lower.slice(start + word.length);
    const betweenWords = /[a-z\d'’]{2} $/.test(before) && /^ [a-z\d]{2}/.test(after);
    const namesAvenue = word.length === 1 && /\bave(nue)? $/.test(before);
    return betweenWords && !namesAvenue && MINOR_WORDS.has(word) ? word : setWord(word);
  });
}
