import { StyleSheet, View } from 'react-native';
import { DIMMED_OPACITY, ICONS, SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import { useSearchRemoval } from '../../hooks';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { IconButton } from './IconButton';

interface RecentSearchRowProps {
  query: string;
  onSelect: (query: string) => void;
}

export function RecentSearchRow({ query, onSelect }: RecentSearchRowProps) {
  const t = useTranslate();
  const { isRemoving, startRemoval } = useSearchRemoval(query);
  return (
    <View style={[styles.row, isRemoving && styles.dimmed]}>
      <Touchable disabled={isRemoving} onPress={() => onSelect(query)} style={styles.query}>
        <Icon icon={ICONS.history} />
        <AppText numberOfLines={2} style={styles.text}>
          {query}
        </AppText>
      </Touchable>
      <IconButton
        icon={ICONS.close}
        label={t('common.removeSearch', { query })}
        onPress={startRemoval}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -SPACING.md },
  dimmed: { opacity: DIMMED_OPACITY },
  query: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, marginVertical: SPACING.sm },
});
