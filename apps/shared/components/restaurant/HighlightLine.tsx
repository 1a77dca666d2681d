import { type Highlight, scoreBand } from '@placard/domain';
import { StyleSheet, View } from 'react-native';
import { type ColorName, ICONS, TYPOGRAPHY } from '../../constants';
import { useTextLayout } from '../../hooks';
import { AppText } from '../base/AppText';
import { Icon, type IconDefinition } from '../base/Icon';

function getAppearance(highlight: Highlight): { icon: IconDefinition; color: ColorName } {
  switch (highlight.kind) {
    case 'unlisted':
      return { icon: ICONS.info, color: 'secondary' };
    case 'clean':
      return { icon: ICONS.success, color: 'success' };
    case 'closed':
      return { icon: ICONS.ban, color: 'danger' };
    case 'inspection': {
      const band = scoreBand(highlight.score ?? 0);
      if (band === 'C') return { icon: ICONS.alert, color: 'danger' };
      if (band === 'A' && highlight.pests.length === 0)
        return { icon: ICONS.info, color: 'secondary' };
      return { icon: ICONS.warning, color: 'caution' };
    }
  }
}

export function HighlightLine({ highlight, text }: { highlight: Highlight; text: string }) {
  const { icon, color } = getAppearance(highlight);
  const lineHeight = TYPOGRAPHY.captionStrong.lineHeight * useTextLayout().fontScale;
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon} size={12} color={color} />
      </View>
      <AppText variant="captionStrong" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 5 },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
