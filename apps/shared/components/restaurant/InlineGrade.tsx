import { type Grade, isLetter } from '@placard/domain';
import { formatGrade } from '@placard/messages';
import { useTranslate } from '../../contexts';
import { AppText } from '../base/AppText';
import { GradeBadge } from './GradeBadge';

/** A grade within a line: a small badge for a letter, else its name. */
export function InlineGrade({ grade }: { grade: Grade }) {
  const t = useTranslate();
  if (isLetter(grade)) return <GradeBadge standing={grade} size="small" />;
  return <AppText variant="captionStrong">{formatGrade(t, grade)}</AppText>;
}
