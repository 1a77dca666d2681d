import { type Grade, isLetter } from '@placard/domain';
import { gradeName } from '@placard/messages';
import { AppText } from '../base/AppText';
import { GradeBadge } from './GradeBadge';

/** A grade within a line: a small badge for a letter, else its name. */
export function InlineGrade({ grade }: { grade: Grade }) {
  if (isLetter(grade)) return <GradeBadge standing={grade} size="small" />;
  return <AppText variant="captionStrong">{gradeName(grade)}</AppText>;
}
