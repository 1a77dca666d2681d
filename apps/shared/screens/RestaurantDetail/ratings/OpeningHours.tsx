import { cityDate, type Hours, type Listing } from '@placard/domain';
import { describeOpening, describeWeek, openingAt } from '@placard/domain/places';
import { StyleSheet, View } from 'react-native';
import { AppText, Collapsible } from '../../../components';
import { SPACING } from '../../../constants';
import { useServices } from '../../../contexts';
import { useNow } from '../../../hooks';

export function OpeningHours({ hours, restaurant }: { hours: Hours; restaurant: Listing }) {
  const now = useNow(useServices().device.clock);
  const status = describeOpening(openingAt(hours, restaurant, now));
  // The label distinguishes this "Closed" from a closure by the health department.
  const header = (
    <>
      <AppText variant="caption" color="secondary">
        Opening hours
      </AppText>
      <AppText variant="bodyStrong">{status}</AppText>
    </>
  );
  return (
    <Collapsible header={header}>
      {describeWeek(hours, cityDate(now)).map(({ day, times, isToday }) => {
        const variant = isToday ? 'bodyStrong' : 'body';
        return (
          <View key={day} accessible style={styles.day}>
            <AppText variant={variant}>{day}</AppText>
            <AppText variant={variant} style={styles.times}>
              {times.replace(/, /g, '\n')}
            </AppText>
          </View>
        );
      })}
    </Collapsible>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 2 },
  times: { flex: 1, textAlign: 'right' },
});
