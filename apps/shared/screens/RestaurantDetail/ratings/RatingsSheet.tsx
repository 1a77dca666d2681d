import type { PlaceInfo } from '@placard/domain';
import { describeWeek } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, AppText, type ButtonProps } from '../../../components';
import { SPACING } from '../../../constants';
import { useToday, useTranslate } from '../../../contexts';
import { useOpenUrl } from '../../../hooks';

interface RatingsSheetProps {
  place: PlaceInfo;
  isVisible: boolean;
  onClose: () => void;
}

export function RatingsSheet({ place, ...sheetProps }: RatingsSheetProps) {
  const t = useTranslate();
  const openUrl = useOpenUrl();
  const today = useToday();
  const { hours } = place;
  const { name, url } = place.source;
  const actions: ButtonProps[] = url
    ? [
        {
          label: t('detail.ratings.openSource', { source: name }),
          variant: 'outlined',
          onPress: () => openUrl(url),
        },
      ]
    : [];

  return (
    <ActionSheet
      title={hours ? t('detail.ratings.hoursTitle') : t('detail.ratings.title')}
      message={t('detail.ratings.sourceNote', { source: name })}
      actions={actions}
      closeLabel={t('detail.ratings.close')}
      {...sheetProps}
    >
      {hours && (
        <View>
          {describeWeek(t, hours, today).map(({ day, times, isToday }) => {
            const variant = isToday ? 'bodyStrong' : 'body';
            return (
              <View key={day} accessible style={styles.day}>
                <AppText variant={variant}>{day}</AppText>
                <AppText variant={variant} style={styles.times}>
                  {times.join('\n')}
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
