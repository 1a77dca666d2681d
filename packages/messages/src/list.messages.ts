import type { Translate } from './translator';

type OptionalText = string | null | undefined | false;

const dropEmpty = (items: OptionalText[]) => items.filter((item): item is string => Boolean(item));

function joinItems(t: Translate, separator: 'middle' | 'sentences', items: OptionalText[]): string {
  const [first = '', ...rest] = dropEmpty(items);
  return rest.reduce((head, item) => t(`format.list.${separator}`, { head, item }), first);
}

/** "rats, mice, roaches" */
export const joinWithCommas = (t: Translate, items: OptionalText[]) =>
  joinItems(t, 'middle', items);

export const joinSentences = (t: Translate, items: OptionalText[]) =>
  joinItems(t, 'sentences', items);

/** Joins facts that each stand alone: "21 points · mice". */
export const joinFacts = (facts: OptionalText[]) => dropEmpty(facts).join(' · ');

/** "rats, mice and roaches" */
export function formatList(t: Translate, items: string[]): string {
  const head = joinWithCommas(t, items.slice(0, -1));
  const item = items[items.length - 1] ?? '';
  return head ? t('format.list.end', { head, item }) : item;
}
