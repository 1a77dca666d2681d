import { ICONS } from '../../constants';
import { useStackNavigation } from '../../hooks';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface NotFoundStateProps {
  title: string;
  message?: string;
}

export function NotFoundState({
  title,
  message = 'The link may be mistyped or cut short.',
}: NotFoundStateProps) {
  const navigation = useStackNavigation();
  return (
    <EmptyState icon={ICONS.question} title={title} message={message}>
      <Button label="Go to Search" onPress={() => navigation.popTo('Tabs', { screen: 'Search' })} />
    </EmptyState>
  );
}
