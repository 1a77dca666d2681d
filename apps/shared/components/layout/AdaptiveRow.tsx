import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTextLayout } from '../../hooks';

/** A row that becomes a column when enlarged text leaves its children too little width. */
export function AdaptiveRow({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const { isStacked } = useTextLayout();
  return (
    <View testID="adaptive-row" style={[isStacked ? styles.column : styles.row, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flexDirection: 'column' },
});
