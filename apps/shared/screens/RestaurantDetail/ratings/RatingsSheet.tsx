import type { PlaceInfo } from '@placard/domain';
import { describeWeek } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, AppText, type ButtonProps } from '../../../components';
import { SPACING } from '../../../constants';
import { useToday } from '../../../contexts';
import { useOpenUrl } from '../../../hooks';

interface RatingsSheetProps {
  place: PlaceInfo;
  isVisible: boolean;
  onClose: () => void;
}

export function RatingsSheet({ place, ...sheetProps }: RatingsSheetProps) {
  const openUrl = useOpenUrl();
  const today = useToday();
  const { hours } = place;
  const { name, url } = place.source;
  const actions: ButtonProps[] = url
    ? [{ label: `Open in ${name}`, variant: 'outlined', onPress: () => openUrl(url) }]
    : [];

  return (
    <ActionSheet
      title={hours ? 'Opening hours' : 'Ratings'}
      message={`From ${name}, not the health department.`}
      actions={actions}
      closeLabel="Close"
      {...sheetProps}
    >
      {hours && (
        <View>
          {describeWeek(hours, today).map(({ day, times, isToday }) => {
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
        </View>
      )}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs },
  times: { flex: 1, textAlign: 'right' },
});
