import { FILLER_WORDS } from './fold.text';

/** A name without its store number and company form, as a provider would list it. */
export function tradingName(name: string): string {
  return name
    .replace(/(\S)\s*(\bstore\s*)?#\s*\d{2,}\w*/gi, '$1')
    .replace(/,?\s+(inc|llc|corp|ltd)\b\.?/gi, '')
    .trim();
}

/** Joins the words of a name without its filler, so that spacing and "The" make no difference. */
export function getNameKey(words: string[]): string {
  return words.filter(word => !FILLER_WORDS.has(word)).join('');
}

/** Returns the key of `words`, and also all of them joined if that differs. */
export function listNameKeys(words: string[]): string[] {
  const [key, joined] = [getNameKey(words), words.join('')];
  return (key === joined ? [key] : [key, joined]).filter(Boolean);
}
