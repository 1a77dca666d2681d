import { StyleSheet, View } from 'react-native';
import { ICONS, SPACING } from '../../constants';
import { useServices } from '../../contexts';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { IconButton } from './IconButton';

interface RecentSearchRowProps {
  query: string;
  onSelect: (query: string) => void;
}

export function RecentSearchRow({ query, onSelect }: RecentSearchRowProps) {
  const { removeSearch } = useServices().recentSearches;
  return (
    <View style={styles.row}>
      <Touchable onPress={() => onSelect(query)} style={styles.query}>
        <Icon icon={ICONS.history} />
        <AppText numberOfLines={2} style={styles.text}>
          {query}
        </AppText>
      </Touchable>
      <IconButton
        icon={ICONS.close}
        label={`Remove ${query} from recent searches`}
        onPress={() => removeSearch(query)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -SPACING.md },
  query: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
