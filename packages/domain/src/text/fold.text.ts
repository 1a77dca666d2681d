const UNDECOMPOSED: Record<string, string> = {
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

const removeAccents = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øßæœłđı]/g, letter => UNDECOMPOSED[letter] ?? letter);

/** Plain lower-case words: "Xi’an Café & Bar" gives xian, cafe, and, bar. Other scripts give none. */
export function foldWords(text: string): string[] {
  const joined = text.replace(/['’‘`´ʼ™®]/g, '');
  const plain = /[^ -~]/.test(joined) ? removeAccents(joined) : joined.toLowerCase();
  return plain.replace(/[&+]/g, ' and ').match(/[a-z\d]+/g) ?? [];
}

/** Words that people add to a name or leave out of it without meaning another place. */
export const FILLER_WORDS: ReadonlySet<string> = new Set(
  'the and of at on in near nyc ny restaurant restaurants inc llc corp corporation ltd'.split(' '),
);
