import { StyleSheet, View } from 'react-native';
import { type ColorName, ICONS, RADIUS, SPACING } from '../../constants';
import { useTheme, useTranslate } from '../../contexts';
import { AnnouncedText } from '../base/AnnouncedText';
import { Icon, type IconDefinition } from '../base/Icon';
import { IconButton } from '../controls/IconButton';
import { TextButton } from '../controls/TextButton';

const TONES = {
  neutral: { text: 'secondary', fill: 'surface' },
  caution: { text: 'caution', fill: 'cautionSurface' },
  error: { text: 'danger', fill: 'surface' },
} satisfies Record<string, Record<string, ColorName>>;

interface BannerProps {
  icon: IconDefinition;
  message: string;
  /** Spoken in place of `message`. */
  announcement?: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
  isRounded?: boolean;
  onDismiss?: () => void;
}

export function Banner({
  icon,
  message,
  announcement,
  tone = 'neutral',
  action,
  isRounded,
  onDismiss,
}: BannerProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];
  return (
    <View style={[styles.banner, isRounded && styles.rounded, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} size={14} color={text} />
      <AnnouncedText
        announcement={announcement}
        role={tone === 'error' ? 'alert' : 'status'}
        variant={tone === 'neutral' ? 'caption' : 'captionStrong'}
        color={text}
        style={styles.message}
      >
        {message}
      </AnnouncedText>
      {action && <TextButton {...action} color={tone === 'caution' ? text : 'accent'} />}
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon={ICONS.close}
            label={t('common.dismiss')}
            color={text}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  dismiss: { marginRight: -SPACING.md },
  rounded: { borderRadius: RADIUS.control },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
