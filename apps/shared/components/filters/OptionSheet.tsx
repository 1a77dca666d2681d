import { StyleSheet, View } from 'react-native';
import { ICONS, SPACING } from '../../constants';
import { useTranslate } from '../../contexts';
import { AppText } from '../base/AppText';
import { IconButton } from '../controls/IconButton';
import { Sheet } from '../layout/Sheet';
import { OptionList, type OptionListProps } from './OptionList';

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  isVisible: boolean;
  onClose: () => void;
}

export function OptionSheet<Value>({ isVisible, onClose, ...listProps }: OptionSheetProps<Value>) {
  const t = useTranslate();
  const { title, searchLabel } = listProps;
  // At full height, the search field stays in place while the list gets shorter.
  const isFullHeight = searchLabel !== undefined;
  return (
    <Sheet label={title} isVisible={isVisible} isFullHeight={isFullHeight} onClose={onClose}>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={ICONS.close} label={t('filters.close')} onPress={onClose} />
      </View>
      <OptionList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
