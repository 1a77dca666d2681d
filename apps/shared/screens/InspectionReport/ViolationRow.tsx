import { getTheme, type Violation } from '@placard/domain';
import { getPlainSentence, THEME_LABELS } from '@placard/messages';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Tag, Touchable } from '../../components';
import { FINDING_ICONS, ICONS, SPACING } from '../../constants';

const CLAMPED_LINE_COUNT = 2;

export function ViolationRow({ violation }: { violation: Violation }) {
  const { code, description, critical } = violation;
  const theme = getTheme(violation);
  const plainSentence = getPlainSentence(violation);
  // Without a plain sentence, the city's description is the only account of the violation.
  const [isExpanded, setIsExpanded] = useState(plainSentence === null);

  return (
    <View testID="violation" style={styles.row}>
      <View accessible style={styles.summary}>
        <View style={styles.heading}>
          <Icon icon={FINDING_ICONS[theme]} size={14} />
          <AppText variant="captionStrong" color="secondary" style={styles.text}>
            {THEME_LABELS[theme]}
          </AppText>
          {critical === 'Critical' && <Tag label="Critical" fill="dangerFill" />}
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
          Code {code}: {description ?? 'The city gives no description.'}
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
