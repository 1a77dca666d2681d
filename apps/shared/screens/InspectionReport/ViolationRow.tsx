import { themeOf, type Violation } from '@placard/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Tag } from '../../components';
import { SPACING } from '../../constants';

export function ViolationRow({ violation }: { violation: Violation }) {
  const { code, description, critical } = violation;
  return (
    <View accessible testID="violation" style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="rowTitle" style={styles.title}>
          {themeOf(code) ?? 'Other violation'}
        </AppText>
        {critical === 'Critical' && <Tag label="Critical" fill="dangerFill" />}
      </View>
      <AppText selectable>{description ?? 'The city gives no description.'}</AppText>
      <AppText variant="caption" color="secondary">
        Code {code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
