import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AdaptiveRow, AppText } from '../../components';
import { BADGE_COLORS, SPACING } from '../../constants';
import { useTheme, useTranslate } from '../../contexts';

const MARK_SIZE = 56;
const LETTER_PATH = 'M462 342h100l116 340h-92l-20-66H458l-20 66h-92zM512 436l-34 112h68z';

/** The shapes of assets/icon.svg. */
function AppMark() {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Placard">
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={228} fill={BADGE_COLORS.A} />
        <Rect x={242} y={177} width={540} height={670} rx={64} fill={colors.onFill} />
        <Rect
          x={291}
          y={226}
          width={442}
          height={572}
          rx={26}
          fill="none"
          stroke={BADGE_COLORS.A}
          strokeWidth={30}
        />
        <Path d={LETTER_PATH} fill={BADGE_COLORS.A} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

export function SignInHeader({ prompt }: { prompt: string }) {
  const t = useTranslate();
  return (
    <AdaptiveRow style={styles.header}>
      <AppMark />
      <View style={styles.text}>
        <AppText variant="section">{t('account.signIn.title')}</AppText>
        <AppText color="secondary">{prompt}</AppText>
      </View>
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg },
  text: { flexShrink: 1, gap: SPACING.xs },
});
