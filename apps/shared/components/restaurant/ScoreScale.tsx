import { BAND_RANGES, getBandPosition, LETTERS, scoreBand } from '@placard/domain';
import { formatPoints } from '@placard/messages';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants';
import { useTheme, useTranslate } from '../../contexts';
import { AppText } from '../base/AppText';

const MARKER_SIZE = 18;

interface ScoreScaleProps {
  label: string;
  score: number;
}

export function ScoreScale({ label, score }: ScoreScaleProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const band = scoreBand(score);
  const title = t('common.scoreScale.title', { label, points: formatPoints(t, score) });
  const markerStyle = {
    left: `${getBandPosition(score) * 100}%`,
    backgroundColor: colors.text,
    borderColor: colors.background,
  } as const;

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {t('common.scoreScale.hint')}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('common.scoreScale.band', { band, range: BAND_RANGES[band] })}
      >
        <View style={styles.track}>
          {LETTERS.map(letter => (
            <View
              key={letter}
              style={[styles.band, { backgroundColor: colors[`band${letter}`] }]}
            />
          ))}
          <View style={[styles.marker, markerStyle]} />
        </View>
        <View style={styles.labels}>
          {LETTERS.map(letter => (
            <AppText
              key={letter}
              variant={letter === band ? 'captionStrong' : 'caption'}
              color={letter === band ? 'text' : 'secondary'}
              style={styles.label}
            >
              {letter} {BAND_RANGES[letter]}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: { flexDirection: 'row', alignItems: 'center', gap: 2, height: MARKER_SIZE + 2 },
  band: { flex: 1, height: 6, borderRadius: 3 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: MARKER_SIZE / 2,
  },
  labels: { flexDirection: 'row' },
  label: { flex: 1, textAlign: 'center' },
});
