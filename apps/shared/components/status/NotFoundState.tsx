import { ICONS } from '../../constants';
import { useStackNavigation } from '../../hooks';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

export function NotFoundState({ title }: { title: string }) {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon={ICONS.question}
      title={title}
      message="The link may be mistyped or cut short."
    >
      <Button label="Go to Search" onPress={() => navigation.popTo('Tabs', { screen: 'Search' })} />
    </EmptyState>
  );
}
