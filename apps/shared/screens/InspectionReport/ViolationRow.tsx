import { getTheme, type Violation } from '@placard/domain';
import { getPlainSentence, formatTheme } from '@placard/messages';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Tag, Touchable } from '../../components';
import { FINDING_ICONS, ICONS, SPACING } from '../../constants';
import { useTranslate } from '../../contexts';

const CLAMPED_LINE_COUNT = 2;

export function ViolationRow({ violation }: { violation: Violation }) {
  const t = useTranslate();
  const { code, description, critical } = violation;
  const theme = getTheme(violation);
  const plainSentence = getPlainSentence(t, violation);
  // Without a plain sentence, the city's description is the only account of the violation.
  const [isExpanded, setIsExpanded] = useState(plainSentence === null);

  return (
    <View testID="violation" style={styles.row}>
      <View accessible style={styles.summary}>
        <View style={styles.heading}>
          <Icon icon={FINDING_ICONS[theme]} size={14} />
          <AppText variant="captionStrong" color="secondary" style={styles.text}>
            {formatTheme(t, theme)}
          </AppText>
          {critical === 'Critical' && <Tag label={t('detail.report.critical')} fill="dangerFill" />}
        </View>
        {plainSentence !== null && <AppText variant="bodyStrong">{plainSentence}</AppText>}
      </View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.description}
      >
        <AppText
          variant="caption"
          color={plainSentence === null ? 'text' : 'secondary'}
          numberOfLines={isExpanded ? undefined : CLAMPED_LINE_COUNT}
          style={styles.text}
        >
          {description === null
            ? t('detail.report.noDescription', { code })
            : t('detail.report.description', { code, description })}
        </AppText>
        <Icon icon={isExpanded ? ICONS.chevronUp : ICONS.chevronDown} size={12} color="accent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  summary: { gap: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  description: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
