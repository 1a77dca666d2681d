import { type Letter, type Standing } from '@placard/domain';
import { formatStanding } from '@placard/messages';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { BADGE_COLORS } from '../../constants';
import { useTranslate } from '../../contexts';

const SIZES = {
  small: { width: 22, height: 26, borderWidth: 2, letterSize: 14, wordSize: 0 },
  medium: { width: 50, height: 60, borderWidth: 3, letterSize: 36, wordSize: 8.5 },
  large: { width: 88, height: 108, borderWidth: 5, letterSize: 68, wordSize: 15 },
};

/** In English in every language, to match the card in the window. */
const WORDS: Record<Exclude<Standing, Letter>, string> = {
  Pending: 'Grade\nPending',
  NotYetGraded: 'Not\nYet\nGraded',
  None: 'No\ngrade',
  Closed: 'Closed',
  Unlisted: 'Not\nlisted',
};

const isLetterStanding = (standing: Standing): standing is Letter => !(standing in WORDS);

function getFrameColor(standing: Standing): string {
  if (isLetterStanding(standing)) return BADGE_COLORS[standing];
  return standing === 'Closed' ? BADGE_COLORS.closed : BADGE_COLORS.text;
}

interface GradeBadgeProps {
  standing: Standing;
  /** `small` fits a letter only. */
  size?: keyof typeof SIZES;
  /** Hides the badge from screen readers where its parent's label includes the grade. */
  isDecorative?: boolean;
}

/** Behaves as an image: it has a fixed size, and the text next to it scales instead. */
export const GradeBadge = memo(function GradeBadge({
  standing,
  size = 'medium',
  isDecorative,
}: GradeBadgeProps) {
  const t = useTranslate();
  const { letterSize, wordSize, ...frameSize } = SIZES[size];
  const frameColor = getFrameColor(standing);
  const isFilled = standing === 'Closed';
  const isLetter = isLetterStanding(standing);
  const fontSize = isLetter ? letterSize : wordSize;
  return (
    <View
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      role="img"
      aria-label={formatStanding(t, standing)}
      style={[
        styles.card,
        {
          padding: frameSize.borderWidth / 2,
          borderRadius: frameSize.borderWidth * 2,
          backgroundColor: isFilled ? frameColor : BADGE_COLORS.background,
        },
      ]}
    >
      <View
        style={[
          styles.frame,
          frameSize,
          { borderColor: frameColor, borderRadius: frameSize.borderWidth * 1.5 },
        ]}
      >
        <Text
          allowFontScaling={false}
          style={[
            styles.text,
            {
              fontSize,
              lineHeight: fontSize * 1.25,
              color: isFilled ? BADGE_COLORS.background : frameColor,
            },
          ]}
        >
          {isLetter ? standing : WORDS[standing]}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexShrink: 0 },
  frame: { alignItems: 'center', justifyContent: 'center' },
  text: {
    // Wider than the frame's interior, so that a wide system font cannot break a word.
    marginHorizontal: -8,
    fontWeight: '800',
    textAlign: 'center',
    textTransform: 'uppercase',
    includeFontPadding: false,
  },
});
