import { ICONS } from '../../constants';
import { useTranslate } from '../../contexts';
import { useStackNavigation } from '../../hooks';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface NotFoundStateProps {
  title: string;
  message?: string;
}

export function NotFoundState({ title, message }: NotFoundStateProps) {
  const t = useTranslate();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon={ICONS.question}
      title={title}
      message={message ?? t('common.notFound.message')}
    >
      <Button
        label={t('common.notFound.goToSearch')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
      />
    </EmptyState>
  );
}
