import { LANGUAGE_NAMES } from '@placard/messages';
import { useStore } from 'zustand';
import { useServices, useTranslate } from '../../contexts';
import { LANGUAGE_CHOICES, type LanguageChoice } from '../../services';
import { ChoiceSection } from './ChoiceSection';

export function LanguageSection() {
  const t = useTranslate();
  const { language, toasts } = useServices();
  const selected = useStore(language.choiceStore).choice;

  function selectChoice(choice: LanguageChoice) {
    language.chooseLanguage(choice).catch(() => toasts.showToast(t('account.language.loadFailed')));
  }

  return (
    <ChoiceSection
      title={t('account.language.title')}
      choices={LANGUAGE_CHOICES}
      selected={selected}
      getLabel={choice =>
        choice === 'system' ? t('account.language.device') : LANGUAGE_NAMES[choice]
      }
      onSelect={selectChoice}
      hasTwoColumns
    />
  );
}
