import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants';
import { useTheme } from '../../contexts';
import { AppText } from '../base/AppText';

interface TagProps {
  label: string;
  fill: 'accentFill' | 'dangerFill';
}

export function Tag({ label, fill }: TagProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      <AppText variant="captionStrong" color="onFill">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.tag },
});
