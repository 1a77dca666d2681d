import { type Change, type GradeEvent } from '@placard/domain';
import { formatDate } from '@placard/messages';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  ChangeLabel,
  getChangeAccessibilityLabel,
  RestaurantRow,
  type RestaurantRowProps,
} from '../../components';
import { SPACING } from '../../constants';

interface GradeEventRowProps extends Pick<RestaurantRowProps, 'onOpen' | 'isSelected'> {
  event: GradeEvent;
}

function describeDates({ kind, date, stillClosed, restaurant }: GradeEvent): string {
  if (kind !== 'closed') return formatDate(date);
  const { closedDate, reopenedDate } = restaurant;
  if (stillClosed) return `after a visit on ${formatDate(date)}`;
  const firstDay = formatDate(closedDate ?? date);
  return reopenedDate ? `${firstDay} · Reopened ${formatDate(reopenedDate)}` : firstDay;
}

export const GradeEventRow = memo(function GradeEventRow({ event, ...props }: GradeEventRowProps) {
  const { kind, restaurant, stillClosed } = event;
  const isInStatusLine =
    event.kind === 'closed' &&
    !stillClosed &&
    restaurant.status === 'closed' &&
    restaurant.closedDate === event.date;
  if (isInStatusLine || kind === 'poorScore')
    return <RestaurantRow restaurant={restaurant} {...props} />;

  const change: Change =
    kind === 'graded'
      ? { kind, from: event.fromGrade ?? 'None', to: event.toGrade ?? 'None' }
      : { kind };
  const dates = describeDates(event);
  const accessibilityDetail = `${stillClosed ? 'Still closed' : getChangeAccessibilityLabel(change)}, ${dates}`;
  return (
    <RestaurantRow restaurant={restaurant} accessibilityDetail={accessibilityDetail} {...props}>
      <View style={styles.line}>
        {stillClosed ? (
          <AppText variant="captionStrong" color="danger">
            Still closed
          </AppText>
        ) : (
          <ChangeLabel change={change} />
        )}
        <AppText variant="caption" color="secondary" style={styles.dates}>
          {dates}
        </AppText>
      </View>
    </RestaurantRow>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  dates: { flexShrink: 1 },
});
