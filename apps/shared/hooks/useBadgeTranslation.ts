import type { Standing } from '@placard/domain';
import { formatStanding } from '@placard/messages';
import { useLanguage, useTranslate } from '../contexts';

/** Excludes `Closed` and `Unlisted`, which rows and Detail state in a line of their own. */
const TRANSLATED_STANDINGS: Standing[] = ['Pending', 'NotYetGraded', 'None'];

/** The meaning of the English words on the badge of `standing`, or null if none is needed. */
export function useBadgeTranslation(standing: Standing): string | null {
  const t = useTranslate();
  const language = useLanguage();
  if (language === 'en' || !TRANSLATED_STANDINGS.includes(standing)) return null;
  return formatStanding(t, standing);
}
