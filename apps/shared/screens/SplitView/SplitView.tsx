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

function DetailPane({ selectedId }: { selectedId: string | undefined }) {
  const t = useTranslate();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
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

interface SplitViewProps extends PropsWithChildren {
  /** The list has nothing to select, so it gets the whole width. */
  isEmpty?: boolean;
}

/** On a wide screen, shows the selected restaurant beside `children`. */
export function SplitView({ isEmpty, children }: SplitViewProps) {
  const { selectedId } = useSelection();
  const hasDetailPane = useIsSplitView() && (!isEmpty || !!selectedId);
  useMoveSelectionToStack();
  return (
    <View style={styles.container}>
      <View style={hasDetailPane ? styles.listPane : styles.fullWidth}>{children}</View>
      {hasDetailPane && <DetailPane selectedId={selectedId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  fullWidth: { flex: 1 },
  listPane: { width: LAYOUT.listPaneWidth },
  detailPane: { flex: 1, justifyContent: 'center', borderLeftWidth: StyleSheet.hairlineWidth },
});
