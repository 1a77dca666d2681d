import { StyleSheet, View } from 'react-native';
import { type ColorName, ICONS, PINNED_MAX_FONT_SCALE, RADIUS, SPACING } from '../../constants';
import { useTheme, useTranslate } from '../../contexts';
import { AnnouncedText } from '../base/AnnouncedText';
import { Icon, type IconDefinition } from '../base/Icon';
import { IconButton } from '../controls/IconButton';
import { TextButton } from '../controls/TextButton';
import { AdaptiveRow } from '../layout/AdaptiveRow';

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
      <AdaptiveRow style={styles.content}>
        <AnnouncedText
          announcement={announcement}
          role={tone === 'error' ? 'alert' : 'status'}
          variant={tone === 'neutral' ? 'caption' : 'captionStrong'}
          color={text}
          maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AnnouncedText>
        {action && <TextButton {...action} color={tone === 'caution' ? text : 'accent'} />}
      </AdaptiveRow>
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
  content: { flex: 1, justifyContent: 'space-between', columnGap: SPACING.sm },
  message: { flexShrink: 1, paddingVertical: SPACING.sm },
});
