import type { SearchResult } from '@placard/domain';
import { formatOutsideHeading, type SearchPlace } from '@placard/messages';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components';
import { SPACING } from '../../constants';
import { useTheme } from '../../contexts';

interface ResultDividerProps {
  result: SearchResult;
  previous: SearchResult | undefined;
  place: SearchPlace | null;
}

function getTitle({ result, previous, place }: ResultDividerProps): string | null {
  // Where the first result is similar, the results' heading says so.
  if (result.similar) return previous && !previous.similar ? 'Similar restaurants' : null;
  const startsOutside = result.outsidePlace && !previous?.outsidePlace;
  return startsOutside && place ? formatOutsideHeading(place) : null;
}

/** Renders a title above the first result outside the place, and above the first similar one. */
export function ResultDivider(props: ResultDividerProps) {
  const { colors } = useTheme();
  const title = getTitle(props);
  if (!title) return null;
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="captionStrong"
      style={[styles.divider, { backgroundColor: colors.surface }]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  divider: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
