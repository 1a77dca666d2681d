import { FILLER_WORDS, foldWords } from './fold.text';

/** A name without its store number and company form, as a provider would list it. */
export function tradingName(name: string): string {
  return name
    .replace(/(\S)\s*(\bstore\s*)?#\s*\d{2,}\w*/gi, '$1')
    .replace(/,?\s+(inc|llc|corp|ltd)\b\.?/gi, '')
    .trim();
}

/** Equal for the branches of a chain. Empty if `name` has no distinctive word. */
export function getChainKey(name: string): string {
  return foldWords(tradingName(name).replace(/\(.*\)/, ''))
    .filter(word => !FILLER_WORDS.has(word))
    .join('');
}
