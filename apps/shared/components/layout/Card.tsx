import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, RADIUS, SPACING } from '../../constants';
import { useTheme } from '../../contexts';
import { AppText } from '../base/AppText';

interface CardProps extends PropsWithChildren {
  variant?: 'bordered' | 'grouped';
  /** `rows` puts a hairline between children; `flush` leaves all padding to them. */
  layout?: 'padded' | 'rows' | 'flush';
}

export function Card({ variant = 'bordered', layout = 'padded', children }: CardProps) {
  const { colors } = useTheme();
  const borderStyle = { borderColor: colors.border };
  const fillStyle = variant === 'grouped' && { backgroundColor: colors.card };
  return (
    <View style={[styles[variant], styles[layout], borderStyle, fillStyle]}>
      {layout === 'rows'
        ? Children.toArray(children).map((child, index) => (
            <View key={index} style={index > 0 && [styles.separator, borderStyle]}>
              {child}
            </View>
          ))
        : children}
    </View>
  );
}

interface SectionProps extends PropsWithChildren {
  title: string;
  accessory?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <AppText role="heading" aria-level={2} variant="section" style={styles.sectionTitle}>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bordered: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  grouped: { borderRadius: RADIUS.group, boxShadow: CARD_SHADOW },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  rows: { paddingHorizontal: SPACING.lg },
  flush: {},
  separator: { borderTopWidth: StyleSheet.hairlineWidth },
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  sectionTitle: { flexGrow: 1, flexShrink: 1 },
});
