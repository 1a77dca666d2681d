import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants';
import { useTheme, useTranslate } from '../../contexts';

export function Skeleton({ rowCount = 5 }: { rowCount?: number }) {
  const t = useTranslate();
  const fillStyle = { backgroundColor: useTheme().colors.surface };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.badge, fillStyle]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.title, fillStyle]} />
            <View style={[styles.line, fillStyle]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  badge: { width: 48, height: 58, borderRadius: RADIUS.tag },
  lines: { flex: 1, justifyContent: 'center', gap: SPACING.md },
  line: { width: '80%', height: 12, borderRadius: RADIUS.tag },
  title: { width: '55%', height: 16 },
});
