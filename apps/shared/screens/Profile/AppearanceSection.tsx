import { useStore } from 'zustand';
import { useServices, useTranslate } from '../../contexts';
import { APPEARANCES } from '../../types';
import { ChoiceSection } from './ChoiceSection';

export function AppearanceSection() {
  const t = useTranslate();
  const { appearanceStore } = useServices();
  const selected = useStore(appearanceStore).appearance;
  return (
    <ChoiceSection
      title={t('account.appearance.title')}
      choices={APPEARANCES}
      selected={selected}
      getLabel={appearance => t(`account.appearance.options.${appearance}`)}
      onSelect={appearance => void appearanceStore.setState({ appearance })}
    />
  );
}
