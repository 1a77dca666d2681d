import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components';
import { ICONS, LAYOUT } from '../../constants';
import { useTheme, useTranslate } from '../../contexts';
import { useIsSplitView } from '../../hooks';
import { RestaurantDetail } from '../RestaurantDetail/RestaurantDetail';
import { useMoveSelectionToStack } from './useMoveSelectionToStack';
import { useSelection } from './useSelection';

function DetailPane() {
  const t = useTranslate();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { selectedId } = useSelection();
  return (
    <View style={[styles.detailPane, { borderColor: colors.border, paddingTop: insets.top }]}>
      {selectedId ? (
        <RestaurantDetail key={selectedId} id={selectedId} />
      ) : (
        <EmptyState icon={ICONS.clipboard} title={t('common.noSelection')} />
      )}
    </View>
  );
}

/** On a wide screen, shows the selected restaurant beside `children`. */
export function SplitView({ children }: PropsWithChildren) {
  const isSplitView = useIsSplitView();
  useMoveSelectionToStack();
  return (
    <View style={styles.container}>
      <View style={isSplitView ? styles.listPane : styles.fullWidth}>{children}</View>
      {isSplitView && <DetailPane />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  fullWidth: { flex: 1 },
  listPane: { width: LAYOUT.listPaneWidth },
  detailPane: { flex: 1, justifyContent: 'center', borderLeftWidth: StyleSheet.hairlineWidth },
});
